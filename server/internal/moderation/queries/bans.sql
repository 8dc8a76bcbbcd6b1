-- name: GetUserRole :one
SELECT role FROM users WHERE id = @id AND deleted_at IS NULL;

-- name: SaveBan :exec
INSERT INTO bans (user_id, reason, expires_at) VALUES (@user_id, @reason, @expires_at)
ON CONFLICT (user_id) DO UPDATE SET reason = excluded.reason, expires_at = excluded.expires_at, created_at = now();

-- name: DeleteBan :exec
DELETE FROM bans WHERE user_id = @user_id;

-- name: ListActiveBans :many
SELECT * FROM active_bans WHERE (created_at, user_id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY created_at DESC, user_id DESC LIMIT 21;
