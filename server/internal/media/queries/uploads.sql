-- name: SaveUpload :exec
INSERT INTO uploads (id, owner_id, content_type, thumbnail_content_type, file_name, byte_count, width, height)
VALUES (@id, @owner_id, @content_type, @thumbnail_content_type, @file_name, @byte_count, @width, @height)
ON CONFLICT (id) DO UPDATE
SET content_type = excluded.content_type, thumbnail_content_type = excluded.thumbnail_content_type,
    byte_count = excluded.byte_count, width = excluded.width, height = excluded.height, created_at = now();

-- name: GetVisibleUpload :one
SELECT * FROM uploads
WHERE uploads.id = @id AND CASE
    WHEN uploads.target_id IS NULL THEN owner_id = @viewer_id::uuid
    WHEN is_target_visible(@viewer_id::uuid, uploads.target_type, uploads.target_id) THEN true
    -- Moderators also read the uploads of reported and hidden content.
    ELSE EXISTS (SELECT FROM users WHERE users.id = @viewer_id::uuid AND role = 'moderator')
        AND EXISTS (SELECT FROM moderation_cases WHERE moderation_cases.target_id = uploads.target_id)
END;

-- name: CountUploadsOfType :one
SELECT count(*) FROM uploads WHERE id = ANY (@upload_ids::uuid[]) AND starts_with(content_type, @content_type_prefix::text);

-- name: DetachTargetUploads :exec
SELECT detach_uploads(ARRAY(SELECT id FROM uploads WHERE target_id = ANY (@target_ids::uuid[])));

-- name: DetachOtherUploads :exec
SELECT detach_uploads(ARRAY(
    SELECT id FROM uploads
    WHERE target_type = @target_type::text AND target_id = @target_id::uuid AND id <> ALL (coalesce(@upload_ids::uuid[], '{}'))
));

-- name: AttachUploads :execrows
UPDATE uploads
SET target_type = @target_type::text, target_id = @target_id::uuid, position = array_position(@upload_ids::uuid[], id)
WHERE id = ANY (@upload_ids::uuid[])
  AND ((target_id IS NULL AND owner_id = @viewer_id::uuid) OR (target_type = @target_type::text AND target_id = @target_id::uuid));

-- name: ListAttachedImages :many
SELECT id, target_id::uuid, width, height FROM uploads
WHERE target_id = ANY ((SELECT @target_ids::uuid[])::uuid[]) AND thumbnail_content_type IS NOT NULL
ORDER BY position;

-- name: LockExpiredUploads :many
-- An upload with an owner may belong to a draft. One without was detached, and a backup in progress may refer to it.
SELECT id FROM uploads
WHERE target_id IS NULL
  AND greatest(created_at, detached_at) < now() - CASE WHEN owner_id IS NULL THEN interval '1 day' ELSE interval '30 days' END
LIMIT 100 FOR UPDATE SKIP LOCKED;

-- name: DeleteUploads :exec
DELETE FROM uploads WHERE id = ANY (@ids::uuid[]);
