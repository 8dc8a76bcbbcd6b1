-- name: SavePushToken :exec
-- A device token that another session registered moves to session_id, so a device serves one user.
WITH replaced AS (
    DELETE FROM push_tokens WHERE session_id = @session_id AND device_token <> @device_token
)
INSERT INTO push_tokens (device_token, session_id, platform) VALUES (@device_token, @session_id, @platform)
ON CONFLICT (device_token) DO UPDATE SET session_id = excluded.session_id, platform = excluded.platform;

-- name: DeletePushToken :exec
DELETE FROM push_tokens WHERE device_token = @device_token;

-- name: GetPendingPush :one
SELECT token.platform, token.device_token, notification.type, notification.target_type, notification.target_id
FROM push_tokens token
JOIN sessions ON sessions.id = token.session_id AND sessions.expires_at > now()
JOIN notifications notification ON notification.user_id = sessions.user_id
WHERE token.session_id = @session_id AND notification.id = @notification_id AND notification.read_at IS NULL
  AND is_target_visible(notification.user_id, notification.target_type, notification.target_id)
  AND NOT has_block_between(notification.user_id, notification.actor_id);
