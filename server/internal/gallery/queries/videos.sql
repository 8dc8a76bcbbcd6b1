-- name: ListMemoryVideos :many
SELECT sqlc.embed(video), uploads.file_name, uploads.byte_count
FROM memory_videos video JOIN uploads ON uploads.id = video.file_id
WHERE video.year BETWEEN @first_year::integer AND @last_year::integer
  AND (video.created_at, video.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY video.created_at DESC, video.id DESC LIMIT 21;

-- name: GetMemoryVideo :one
SELECT sqlc.embed(video), uploads.file_name, uploads.byte_count
FROM memory_videos video JOIN uploads ON uploads.id = video.file_id
WHERE video.id = @id;

-- name: LockMemoryVideo :one
SELECT id FROM memory_videos WHERE id = @id FOR UPDATE;

-- name: SaveMemoryVideo :exec
INSERT INTO memory_videos (id, title, year, file_id, poster_id) VALUES (@id, @title, @year, @file_id, @poster_id)
ON CONFLICT (id) DO UPDATE SET title = excluded.title, year = excluded.year, file_id = excluded.file_id, poster_id = excluded.poster_id;

-- name: DeleteMemoryVideo :one
DELETE FROM memory_videos WHERE id = @id RETURNING id;
