-- name: ListDisabledTypes :many
SELECT type FROM disabled_notification_types WHERE user_id = @user_id ORDER BY type;

-- name: DisableType :exec
INSERT INTO disabled_notification_types (user_id, type) VALUES (@user_id, @type) ON CONFLICT DO NOTHING;

-- name: EnableType :exec
DELETE FROM disabled_notification_types WHERE user_id = @user_id AND type = @type;
