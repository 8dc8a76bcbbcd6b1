package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/notification/notificationapi"
	"homespawn/internal/notification/notificationdb"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
)

var errNotificationNotFound = apierror.NewNotFound("notification_not_found", "This notification is no longer available")

// ListNotifications returns one page of the viewer's notifications, newest first.
func (h *Handler) ListNotifications(ctx context.Context, request notificationapi.ListNotificationsRequestObject) (notificationapi.ListNotificationsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	rows, err := notificationdb.New(h.pool).ListNotifications(ctx, notificationdb.ListNotificationsParams{
		ViewerID: viewer.GetUserID(ctx), AfterTime: cursor.Time, AfterID: cursor.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("list notifications: %w", err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row notificationdb.Notification) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.CreatedAt, ID: row.ID}
	})
	items, err := buildNotifications(ctx, h.pool, rows)
	return notificationapi.ListNotifications200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// GetNotification returns one of the viewer's notifications.
func (h *Handler) GetNotification(ctx context.Context, request notificationapi.GetNotificationRequestObject) (notificationapi.GetNotificationResponseObject, error) {
	row, err := notificationdb.New(h.pool).GetNotification(ctx, notificationdb.GetNotificationParams{ViewerID: viewer.GetUserID(ctx), ID: request.ID})
	if err != nil {
		return nil, database.ReplaceNoRows(err, errNotificationNotFound)
	}
	items, err := buildNotifications(ctx, h.pool, []notificationdb.Notification{row})
	if err != nil {
		return nil, err
	}
	return notificationapi.GetNotification200JSONResponse(items[0]), nil
}

// CountUnreadNotifications returns the number on the viewer's bell.
func (h *Handler) CountUnreadNotifications(ctx context.Context, _ notificationapi.CountUnreadNotificationsRequestObject) (notificationapi.CountUnreadNotificationsResponseObject, error) {
	count, err := notificationdb.New(h.pool).CountUnreadNotifications(ctx, viewer.GetUserID(ctx))
	return notificationapi.CountUnreadNotifications200JSONResponse{Count: count}, err
}

// MarkNotificationRead also succeeds for an unknown ID, since a newer notification may have replaced that one.
func (h *Handler) MarkNotificationRead(ctx context.Context, request notificationapi.MarkNotificationReadRequestObject) (notificationapi.MarkNotificationReadResponseObject, error) {
	err := notificationdb.New(h.pool).MarkNotificationRead(ctx, notificationdb.MarkNotificationReadParams{UserID: viewer.GetUserID(ctx), ID: request.ID})
	return notificationapi.MarkNotificationRead204Response{}, err
}

// MarkAllNotificationsRead marks each of the viewer's notifications as read.
func (h *Handler) MarkAllNotificationsRead(ctx context.Context, _ notificationapi.MarkAllNotificationsReadRequestObject) (notificationapi.MarkAllNotificationsReadResponseObject, error) {
	err := notificationdb.New(h.pool).MarkAllNotificationsRead(ctx, viewer.GetUserID(ctx))
	return notificationapi.MarkAllNotificationsRead204Response{}, err
}

func buildNotifications(ctx context.Context, db database.Executor, rows []notificationdb.Notification) ([]notificationapi.Notification, error) {
	var actorIDs []uuid.UUID
	for _, row := range rows {
		if row.ActorID != nil {
			actorIDs = append(actorIDs, *row.ActorID)
		}
	}
	actors, err := user.LoadSummaries(ctx, db, actorIDs)
	if err != nil {
		return nil, err
	}
	return slice.Map(rows, func(row notificationdb.Notification) notificationapi.Notification {
		notification := notificationapi.Notification{
			ID:         row.ID,
			Type:       notificationapi.NotificationType(row.Type),
			TargetType: row.TargetType,
			TargetID:   row.TargetID,
			Subject:    row.Subject,
			IsRead:     row.ReadAt != nil,
			CreatedAt:  row.CreatedAt,
		}
		if row.ActorID != nil {
			notification.Actor = new(actors[*row.ActorID])
		}
		return notification
	}), nil
}
