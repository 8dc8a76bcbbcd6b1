-- name: CreateSession :exec
INSERT INTO sessions (id, user_id, device_name, expires_at) VALUES (@id, @user_id, @device_name, @expires_at);

-- name: ListSessionUsers :many
SELECT sessions.id, sessions.user_id, (SELECT role FROM users WHERE users.id = sessions.user_id) AS role,
       (SELECT version FROM user_summary_version) AS user_summary_version
FROM sessions WHERE sessions.id = ANY ((SELECT @session_ids::uuid[])::uuid[]) AND expires_at > now();

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = @id;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at < now();

-- name: GetCurrentUser :one
SELECT legacy, points, users.role,
       EXISTS (SELECT FROM current_team_users member WHERE member.user_id = users.id AND member.role = 'captain') AS is_captain
FROM users WHERE id = @id;

-- name: ListSessions :many
SELECT id, device_name, created_at FROM sessions
WHERE user_id = @user_id AND expires_at > now() AND (created_at, id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY created_at DESC, id DESC LIMIT 21;

-- name: DeleteOwnSession :exec
DELETE FROM sessions WHERE id = @id AND user_id = @user_id;

-- name: DeleteOtherSessions :exec
DELETE FROM sessions WHERE user_id = @user_id AND id <> @kept_session_id;
