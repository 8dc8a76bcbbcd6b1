-- name: UpsertNotifications :many
WITH notification AS (
    INSERT INTO notifications (user_id, id, type, actor_id, target_type, target_id, subject)
    SELECT recipient.id, @id::uuid, @type::text, sqlc.narg(actor_id)::uuid, @target_type::text, @target_id::uuid, @subject::text
    FROM users recipient
    WHERE recipient.id IN (SELECT unnest(filter_target_viewers((SELECT @recipient_ids::uuid[]), @target_type::text, @target_id::uuid)))
      AND recipient.deleted_at IS NULL
      AND recipient.id IS DISTINCT FROM sqlc.narg(actor_id)::uuid
      AND NOT has_block_between(recipient.id, sqlc.narg(actor_id)::uuid)
      AND NOT EXISTS (SELECT FROM disabled_notification_types disabled WHERE disabled.user_id = recipient.id AND disabled.type = @type::text)
      AND NOT EXISTS (SELECT FROM notifications existing WHERE existing.user_id = recipient.id AND existing.id = @id::uuid)
    ON CONFLICT (user_id, target_id, type, actor_id) DO UPDATE
    SET id = excluded.id, subject = excluded.subject, created_at = excluded.created_at, read_at = NULL
    RETURNING user_id
)
SELECT notification.user_id, ARRAY(
    SELECT token.session_id FROM sessions JOIN push_tokens token ON token.session_id = sessions.id
    WHERE sessions.user_id = notification.user_id
)::uuid[] AS push_session_ids
FROM notification;

-- name: ListNotifications :many
SELECT notification.* FROM visible_notifications(@viewer_id::uuid) notification
WHERE (notification.created_at, notification.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY notification.created_at DESC, notification.id DESC
LIMIT 21;

-- name: GetNotification :one
SELECT notification.* FROM visible_notifications(@viewer_id::uuid) notification WHERE notification.id = @id::uuid;

-- name: CountUnreadNotifications :one
SELECT count(*) FROM visible_notifications(@viewer_id::uuid) notification WHERE notification.read_at IS NULL;

-- name: MarkNotificationRead :exec
UPDATE notifications SET read_at = now() WHERE user_id = @user_id AND id = @id AND read_at IS NULL;

-- name: MarkAllNotificationsRead :exec
UPDATE notifications SET read_at = now() WHERE user_id = @user_id AND read_at IS NULL;

-- name: MarkTargetNotificationsRead :exec
UPDATE notifications SET read_at = now() WHERE user_id = @user_id AND type = @type AND target_id = @target_id AND read_at IS NULL;

-- name: DeleteTargetNotifications :exec
DELETE FROM notifications WHERE user_id = @user_id AND type = @type AND target_id = @target_id;

-- name: DeleteExpiredNotifications :exec
DELETE FROM notifications WHERE created_at < now() - interval '90 days';
