-- name: ListUserTags :many
SELECT tag.* FROM visible_user_tags(@viewer_id::uuid) tag
WHERE tag.target_id = @target_id::uuid AND (tag.created_at, tag.id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY tag.created_at, tag.id LIMIT 21;

-- name: ListTagSuggestions :many
SELECT tag.id, tag.suggester_id, tag.target_id, tag.created_at, photo.image_id,
       coalesce(demos.title, nullif(photo.caption, ''), galleries.title)::text AS title, coalesce(demos.year, photo.year)::integer AS year
FROM visible_user_tags(@viewer_id::uuid) tag
LEFT JOIN demos ON demos.id = tag.demo_id
LEFT JOIN memory_photos photo ON photo.id = tag.photo_id
LEFT JOIN galleries ON galleries.id = photo.gallery_id
WHERE tag.user_id = @viewer_id::uuid AND tag.status = 'suggested' AND (tag.created_at, tag.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY tag.created_at DESC, tag.id DESC LIMIT 21;

-- name: CreateUserTag :one
-- Returns no row when the user already has a tag, except that a user's own tag replaces a suggested or declined one.
INSERT INTO user_tags (id, photo_id, demo_id, user_id, suggester_id, status)
VALUES (@id, @photo_id, @demo_id, @user_id, @suggester_id, @status)
ON CONFLICT (target_id, user_id) DO UPDATE SET status = 'confirmed'
WHERE excluded.status = 'confirmed' AND user_tags.status <> 'removed'
RETURNING *;

-- name: LockUserTag :one
SELECT * FROM user_tags WHERE id = @id AND status IN ('suggested', 'confirmed') FOR UPDATE;

-- name: SetUserTagStatus :exec
UPDATE user_tags SET status = @status WHERE id = @id;

-- name: DeleteUserTag :exec
DELETE FROM user_tags WHERE id = @id;
