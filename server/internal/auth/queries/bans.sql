-- name: GetActiveBan :one
SELECT reason, expires_at FROM active_bans WHERE user_id = @user_id;

-- name: LockCredentialOfUser :exec
SELECT FROM credentials WHERE user_id = @user_id FOR UPDATE;
