package notification

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"homespawn/internal/database"
	"homespawn/internal/jobs"
	"homespawn/internal/notification/notificationdb"
	"homespawn/internal/push"
)

// maxPushAttempts spans about 80 minutes with River's default backoff.
const maxPushAttempts = 8

type sendPushArgs struct {
	SessionID      uuid.UUID `json:"sessionId"`
	NotificationID uuid.UUID `json:"notificationId"`
}

func (sendPushArgs) Kind() string { return "send_push" }

func (sendPushArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{MaxAttempts: maxPushAttempts}
}

type deleteExpiredNotificationsArgs struct{}

func (deleteExpiredNotificationsArgs) Kind() string { return "delete_expired_notifications" }

// RegisterJobs adds push delivery and the removal of old notifications to registry.
func (h *Handler) RegisterJobs(registry *jobs.Registry) {
	jobs.AddWorker(registry, h.sendPush)
	jobs.AddPeriodicJob[deleteExpiredNotificationsArgs](registry, "40 3 * * *", notificationdb.New(h.pool).DeleteExpiredNotifications)
}

// sendPush sends nothing when the session has ended, or the notification is read, replaced or no longer visible.
func (h *Handler) sendPush(ctx context.Context, args sendPushArgs) error {
	if h.pushSender == nil {
		return nil
	}
	queries := notificationdb.New(h.pool)
	row, err := queries.GetPendingPush(ctx, notificationdb.GetPendingPushParams(args))
	if err != nil {
		return database.ReplaceNoRows(err, nil)
	}
	err = h.pushSender.SendPush(ctx, push.Message{
		Platform:    row.Platform,
		DeviceToken: row.DeviceToken,
		Data: map[string]string{
			"id": args.NotificationID.String(), "type": row.Type, "targetType": row.TargetType, "targetId": row.TargetID.String(),
		},
	})
	if errors.Is(err, push.ErrTokenGone) {
		return queries.DeletePushToken(ctx, row.DeviceToken)
	}
	return err
}
