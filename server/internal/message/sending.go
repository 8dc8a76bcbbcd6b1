package message

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/markup"
	"homespawn/internal/media"
	"homespawn/internal/message/messageapi"
	"homespawn/internal/message/messagedb"
	"homespawn/internal/notification"
	"homespawn/internal/notification/notificationapi"
	"homespawn/internal/realtime"
	"homespawn/internal/slice"
	"homespawn/internal/tokenizer"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

var (
	errNotFriends   = apierror.NewForbidden("not_friends", "You can only message your friends")
	errAdNotFound   = apierror.NewNotFound("ad_not_found", "The attached ad is no longer available")
	errEmptyMessage = apierror.NewInvalidField("body", "body_empty", "Message is empty")
)

// SendMessage appends a message to the viewer's conversation with a friend, and returns it to both inboxes.
func (h *Handler) SendMessage(ctx context.Context, request messageapi.SendMessageRequestObject) (messageapi.SendMessageResponseObject, error) {
	document, err := parseMessageBody(*request.Body)
	if err != nil {
		return nil, err
	}
	row, err := realtime.RunPublishingTransaction(ctx, h.publisher, func(ctx context.Context, tx pgx.Tx) (messageRow, error) {
		row, err := insertMessage(ctx, tx, request, document)
		if err != nil {
			return row, err
		}
		if err := realtime.PublishEvent(ctx, tx, buildMessageEvent(row, request.Body.RecipientID)); err != nil {
			return row, err
		}
		return row, notifyRecipient(ctx, tx, row.SenderID, request.Body.RecipientID)
	})
	if err != nil {
		return nil, err
	}
	message, err := buildMessage(ctx, h.pool, row)
	return messageapi.SendMessage201JSONResponse(message), err
}

func parseMessageBody(input messageapi.MessageInput) (markup.Document, error) {
	document, err := markup.ParseBody(input.Body)
	switch {
	case !errors.Is(err, markup.ErrEmptyBody):
		return document, err
	case input.ImageID == nil:
		return document, errEmptyMessage
	default:
		return document, nil
	}
}

func insertMessage(ctx context.Context, tx pgx.Tx, request messageapi.SendMessageRequestObject, document markup.Document) (messageRow, error) {
	input := request.Body
	if err := requireAd(ctx, tx, input.AdID); err != nil {
		return messageRow{}, err
	}
	row := messageRow{
		ID:             database.GenerateID(),
		SenderID:       viewer.GetUserID(ctx),
		Body:           input.Body,
		HasImage:       input.ImageID != nil,
		AdID:           input.AdID,
		IdempotencyKey: request.Params.IdempotencyKey,
	}
	created, err := messagedb.New(tx).CreateMessage(ctx, messagedb.CreateMessageParams{
		ID:                row.ID,
		NewConversationID: database.GenerateID(),
		SenderID:          row.SenderID,
		RecipientID:       input.RecipientID,
		Body:              row.Body,
		HasImage:          row.HasImage,
		AdID:              row.AdID,
		IdempotencyKey:    row.IdempotencyKey,
		SearchTerms:       tokenizer.ListIndexTerms(document.PlainText()),
	})
	if err != nil {
		return row, database.ReplaceNoRows(err, errNotFriends)
	}
	row.MessageNumber, row.CreatedAt = created.MessageNumber, created.CreatedAt
	return row, media.AttachUploads(ctx, tx, visibility.Target{Type: "message", ID: row.ID}, slice.CollectNonNil(input.ImageID))
}

func requireAd(ctx context.Context, tx pgx.Tx, adID *uuid.UUID) error {
	if adID == nil {
		return nil
	}
	err := visibility.RequireTarget(ctx, tx, visibility.Target{Type: "ad", ID: *adID})
	if errors.Is(err, visibility.ErrTargetNotFound) {
		return errAdNotFound
	}
	return err
}

// notifyRecipient targets the sender, so each message replaces the conversation's earlier notification.
func notifyRecipient(ctx context.Context, tx pgx.Tx, senderID, recipientID uuid.UUID) error {
	return notification.CreateNotification(ctx, tx, notification.NewNotification{
		Type:         notificationapi.NotificationTypeMessage,
		RecipientIDs: []uuid.UUID{recipientID},
		ActorID:      &senderID,
		Target:       visibility.Target{Type: "user", ID: senderID},
	})
}

func buildMessageEvent(row messageRow, recipientID uuid.UUID) realtime.Event {
	return realtime.Event{
		Type:    realtime.EventMessageNew,
		Data:    messageapi.MessageNewEvent{ID: row.ID, SenderID: row.SenderID, RecipientID: recipientID, MessageNumber: row.MessageNumber},
		UserIDs: []uuid.UUID{row.SenderID, recipientID},
	}
}
