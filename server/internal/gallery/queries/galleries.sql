-- name: ListGalleries :many
SELECT * FROM galleries
WHERE kind = @kind AND (created_at, id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY created_at DESC, id DESC LIMIT 21;

-- name: GetGallery :one
SELECT * FROM galleries WHERE id = @id;

-- name: LockGallery :one
SELECT * FROM galleries WHERE id = @id FOR UPDATE;

-- name: ListGalleryPreviews :many
SELECT galleries.id,
       (SELECT count(*) FROM memory_photos WHERE gallery_id = galleries.id)::integer AS photo_count,
       ARRAY(SELECT image_id FROM memory_photos photo WHERE photo.gallery_id = galleries.id
             ORDER BY photo.created_at, photo.id LIMIT 3)::uuid[] AS image_ids
FROM galleries WHERE galleries.id = ANY (@gallery_ids::uuid[]);

-- name: SaveGallery :one
INSERT INTO galleries (id, kind, title, subtitle, body, cover_id) VALUES (@id, @kind, @title, @subtitle, @body, @cover_id)
ON CONFLICT (id) DO UPDATE SET title = excluded.title, subtitle = excluded.subtitle, body = excluded.body, cover_id = excluded.cover_id
RETURNING *;

-- name: DeleteGalleryPhotos :many
DELETE FROM memory_photos WHERE gallery_id = @gallery_id RETURNING id;

-- name: DeleteGallery :exec
DELETE FROM galleries WHERE id = @id;
