package friend

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/friend/friendapi"
	"homespawn/internal/friend/frienddb"
	"homespawn/internal/notification"
	"homespawn/internal/notification/notificationapi"
	"homespawn/internal/user"
)

var (
	errRequestRefused  = apierror.NewForbidden("friend_request_refused", "You can’t send a friend request to this member")
	errAdNotFound      = apierror.NewNotFound("ad_not_found", "This ad is no longer available")
	errRequestNotFound = apierror.NewNotFound("friend_request_not_found", "This friend request was withdrawn")
)

// SendFriendRequest asks a user to be friends, or accepts when that user has already asked.
func (h *Handler) SendFriendRequest(ctx context.Context, request friendapi.SendFriendRequestRequestObject) (friendapi.SendFriendRequestResponseObject, error) {
	status, err := h.updateRelationship(ctx, request.ID, func(ctx context.Context, tx pgx.Tx, current relationship) error {
		if err := sendRequest(ctx, tx, current); err != nil || request.Params.AdID == nil {
			return err
		}
		return attachAd(ctx, tx, current.pair, *request.Params.AdID)
	})
	return friendapi.SendFriendRequest200JSONResponse{Status: status}, err
}

// AcceptFriendRequest makes the viewer a friend of a user who has asked.
func (h *Handler) AcceptFriendRequest(ctx context.Context, request friendapi.AcceptFriendRequestRequestObject) (friendapi.AcceptFriendRequestResponseObject, error) {
	status, err := h.updateRelationship(ctx, request.ID, acceptRequest)
	return friendapi.AcceptFriendRequest200JSONResponse{Status: status}, err
}

// DeleteFriendship ends a friendship, or withdraws or declines a request. The other user is not notified.
func (h *Handler) DeleteFriendship(ctx context.Context, request friendapi.DeleteFriendshipRequestObject) (friendapi.DeleteFriendshipResponseObject, error) {
	status, err := h.updateRelationship(ctx, request.ID, deleteFriendship)
	return friendapi.DeleteFriendship200JSONResponse{Status: status}, err
}

func sendRequest(ctx context.Context, tx pgx.Tx, current relationship) error {
	switch {
	case current.hasBlock:
		return errRequestRefused
	case current.status == friendapi.RelationshipStatusRequestReceived:
		return acceptRequest(ctx, tx, current)
	case current.status != friendapi.RelationshipStatusNone:
		return nil
	}
	if err := frienddb.New(tx).CreateFriendRequest(ctx, frienddb.CreateFriendRequestParams(current.pair)); err != nil {
		return fmt.Errorf("create friend request to user %s: %w", current.pair.UserID, err)
	}
	return notifyOtherUser(ctx, tx, current.pair, notificationapi.NotificationTypeFriend)
}

// attachAd shows the other user's ad adID on the pending request of pair. It leaves a friendship unchanged.
func attachAd(ctx context.Context, tx pgx.Tx, pair userPair, adID uuid.UUID) error {
	queries := frienddb.New(tx)
	isSeller, err := queries.IsSellerOfAd(ctx, frienddb.IsSellerOfAdParams{ViewerID: pair.ViewerID, UserID: pair.UserID, AdID: adID})
	if err != nil {
		return fmt.Errorf("check seller of ad %s: %w", adID, err)
	}
	if !isSeller {
		return errAdNotFound
	}
	return queries.SetFriendRequestAd(ctx, frienddb.SetFriendRequestAdParams{ViewerID: pair.ViewerID, UserID: pair.UserID, AdID: adID})
}

func acceptRequest(ctx context.Context, tx pgx.Tx, current relationship) error {
	if current.status == friendapi.RelationshipStatusFriends {
		return nil
	}
	if current.status != friendapi.RelationshipStatusRequestReceived {
		return errRequestNotFound
	}
	if err := frienddb.New(tx).AcceptFriendRequest(ctx, frienddb.AcceptFriendRequestParams(current.pair)); err != nil {
		return fmt.Errorf("accept friend request of user %s: %w", current.pair.UserID, err)
	}
	if err := deleteRequestNotification(ctx, tx, current); err != nil {
		return err
	}
	return notifyOtherUser(ctx, tx, current.pair, notificationapi.NotificationTypeFriendAccepted)
}

func deleteFriendship(ctx context.Context, tx pgx.Tx, current relationship) error {
	if err := frienddb.New(tx).DeleteFriendship(ctx, frienddb.DeleteFriendshipParams(current.pair)); err != nil {
		return fmt.Errorf("delete friendship with user %s: %w", current.pair.UserID, err)
	}
	return deleteRequestNotification(ctx, tx, current)
}

func notifyOtherUser(ctx context.Context, tx pgx.Tx, pair userPair, notificationType notificationapi.NotificationType) error {
	return notification.CreateNotification(ctx, tx, notification.NewNotification{
		Type:         notificationType,
		RecipientIDs: []uuid.UUID{pair.UserID},
		ActorID:      &pair.ViewerID,
		Target:       user.BuildTarget(pair.ViewerID),
	})
}

func deleteRequestNotification(ctx context.Context, tx pgx.Tx, current relationship) error {
	requesterID, recipientID := current.pair.ViewerID, current.pair.UserID
	if current.status == friendapi.RelationshipStatusRequestReceived {
		requesterID, recipientID = recipientID, requesterID
	}
	return notification.DeleteNotifications(ctx, tx, recipientID, notificationapi.NotificationTypeFriend, requesterID)
}
