-- name: ListDownloads :many
SELECT sqlc.embed(downloads), uploads.file_name, uploads.byte_count
FROM downloads LEFT JOIN uploads ON uploads.id = downloads.file_id
WHERE (released_at, downloads.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY released_at DESC, downloads.id DESC LIMIT 21;

-- name: GetDownload :one
SELECT sqlc.embed(downloads), uploads.file_name, uploads.byte_count
FROM downloads LEFT JOIN uploads ON uploads.id = downloads.file_id
WHERE downloads.id = @id;

-- name: LockDownload :one
SELECT id FROM downloads WHERE id = @id FOR UPDATE;

-- name: SaveDownload :exec
INSERT INTO downloads (id, title, version, body, file_id, url) VALUES (@id, @title, @version, @body, @file_id, @url)
ON CONFLICT (id) DO UPDATE
SET title = excluded.title, version = excluded.version, body = excluded.body, file_id = excluded.file_id, url = excluded.url,
    released_at = CASE
        WHEN (downloads.version, downloads.file_id, downloads.url) IS DISTINCT FROM (excluded.version, excluded.file_id, excluded.url)
        THEN now() ELSE downloads.released_at
    END;

-- name: DeleteDownload :one
DELETE FROM downloads WHERE id = @id RETURNING id;
