-- name: IsTargetVisible :one
SELECT is_target_visible(@viewer_id::uuid, @target_type::text, @target_id::uuid)::boolean;
