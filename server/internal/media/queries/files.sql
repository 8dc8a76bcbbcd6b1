-- name: CountUploadsOfType :one
SELECT count(*) FROM uploads WHERE id = ANY (@upload_ids::uuid[]) AND starts_with(content_type, @content_type_prefix::text);

-- name: DetachTargetUploads :exec
UPDATE uploads SET target_type = NULL, target_id = NULL, owner_id = NULL WHERE target_id = ANY (@target_ids::uuid[]);
