-- name: ListGalleryPhotos :many
SELECT * FROM sized_photos
WHERE gallery_id = @gallery_id AND (created_at, id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY created_at, id LIMIT 21;

-- name: ListMemoryPhotos :many
SELECT photo.* FROM sized_photos photo
WHERE photo.year BETWEEN @first_year::integer AND @last_year::integer AND (photo.year, photo.id) > (@after_year::integer, @after_id::uuid)
  AND photo.gallery_id IN (SELECT galleries.id FROM galleries WHERE kind = 'memories')
ORDER BY photo.year, photo.id LIMIT 21;

-- name: CountMemoryPhotos :one
SELECT count(*)::integer FROM memory_photos
WHERE year BETWEEN @first_year::integer AND @last_year::integer AND gallery_id IN (SELECT id FROM galleries WHERE kind = 'memories');

-- name: ListUserPhotos :many
SELECT photo.* FROM photo_tags tag JOIN sized_photos photo ON photo.id = tag.photo_id
WHERE tag.user_id = @user_id AND (photo.year, photo.id) > (@after_year::integer, @after_id::uuid)
ORDER BY photo.year, photo.id LIMIT 21;

-- name: ListSharedPhotos :many
SELECT photo.* FROM photo_tags tag
JOIN photo_tags viewer_tag ON viewer_tag.photo_id = tag.photo_id AND viewer_tag.user_id = @viewer_id::uuid
JOIN sized_photos photo ON photo.id = tag.photo_id
WHERE tag.user_id = @user_id::uuid AND (photo.year, photo.id) > (@after_year::integer, @after_id::uuid)
ORDER BY photo.year, photo.id LIMIT 21;

-- name: GetPhoto :one
SELECT sqlc.embed(photo), galleries.title AS gallery_title, galleries.kind AS gallery_kind,
       previous_photo.id AS previous_id, next_photo.id AS next_id
FROM sized_photos photo
JOIN galleries ON galleries.id = photo.gallery_id
LEFT JOIN memory_photos previous_photo ON previous_photo.id = (
    SELECT other.id FROM memory_photos other
    WHERE other.gallery_id = photo.gallery_id AND (other.created_at, other.id) < (photo.created_at, photo.id)
    ORDER BY other.created_at DESC, other.id DESC LIMIT 1)
LEFT JOIN memory_photos next_photo ON next_photo.id = (
    SELECT other.id FROM memory_photos other
    WHERE other.gallery_id = photo.gallery_id AND (other.created_at, other.id) > (photo.created_at, photo.id)
    ORDER BY other.created_at, other.id LIMIT 1)
WHERE photo.id = @id;

-- name: CreatePhoto :exec
INSERT INTO memory_photos (id, gallery_id, image_id, year, caption) VALUES (@id, @gallery_id, @image_id, @year, @caption);

-- name: UpdatePhoto :exec
UPDATE memory_photos SET year = @year, caption = @caption WHERE id = @id;

-- name: DeletePhoto :one
DELETE FROM memory_photos WHERE id = @id RETURNING id;
