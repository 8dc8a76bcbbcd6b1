package notification

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/database"
	"homespawn/internal/jobs"
	"homespawn/internal/notification/notificationapi"
	"homespawn/internal/notification/notificationdb"
	"homespawn/internal/realtime"
	"homespawn/internal/visibility"
)

// NewNotification is one event to report to its recipients.
type NewNotification struct {
	// ID is optional. Calls with the same ID, such as the retries of a job, notify each recipient once.
	ID           uuid.UUID
	Type         notificationapi.NotificationType
	RecipientIDs []uuid.UUID
	// ActorID is nil for an event that no user caused.
	ActorID *uuid.UUID
	// Target is what the notification opens. The notification is shown only while its recipient may read Target.
	Target visibility.Target
	// Subject is optional text, such as the title of Target. It is never sent to the push relay.
	Subject string
}

// CreateNotification stores, publishes and pushes a notification. It skips the actor, and recipients who
// may not read the target, have turned the type off, or have a block with the actor in either direction.
// It replaces a recipient's earlier notification with the same type, actor and target.
func CreateNotification(ctx context.Context, tx pgx.Tx, notification NewNotification) error {
	if len(notification.RecipientIDs) == 0 {
		return nil
	}
	id, target := cmp.Or(notification.ID, database.GenerateID()), notification.Target
	recipients, err := notificationdb.New(tx).UpsertNotifications(ctx, notificationdb.UpsertNotificationsParams{
		ID:           id,
		Type:         string(notification.Type),
		RecipientIds: notification.RecipientIDs,
		ActorID:      notification.ActorID,
		TargetType:   target.Type,
		TargetID:     target.ID,
		Subject:      notification.Subject,
	})
	if err != nil {
		return fmt.Errorf("create %s notifications for %s %s: %w", notification.Type, target.Type, target.ID, err)
	}
	event := realtime.Event{
		Type: realtime.EventNotificationNew,
		Data: notificationapi.NotificationReference{ID: id, Type: notification.Type, TargetType: target.Type, TargetID: target.ID},
	}
	var pushJobs []sendPushArgs
	for _, recipient := range recipients {
		event.UserIDs = append(event.UserIDs, recipient.UserID)
		for _, sessionID := range recipient.PushSessionIds {
			pushJobs = append(pushJobs, sendPushArgs{SessionID: sessionID, NotificationID: id})
		}
	}
	if err := jobs.EnqueueJobBatch(ctx, tx, pushJobs); err != nil {
		return err
	}
	return realtime.PublishEvent(ctx, tx, event)
}

// MarkTargetRead marks userID's notifications of notificationType about targetID as read.
func MarkTargetRead(ctx context.Context, tx pgx.Tx, userID uuid.UUID, notificationType notificationapi.NotificationType, targetID uuid.UUID) error {
	return notificationdb.New(tx).MarkTargetNotificationsRead(ctx, notificationdb.MarkTargetNotificationsReadParams{
		UserID: userID, Type: string(notificationType), TargetID: targetID,
	})
}

// DeleteNotifications removes userID's notifications of notificationType about targetID, for an event that was undone.
func DeleteNotifications(ctx context.Context, tx pgx.Tx, userID uuid.UUID, notificationType notificationapi.NotificationType, targetID uuid.UUID) error {
	return notificationdb.New(tx).DeleteTargetNotifications(ctx, notificationdb.DeleteTargetNotificationsParams{
		UserID: userID, Type: string(notificationType), TargetID: targetID,
	})
}
