package help

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/help/helpapi"
	"homespawn/internal/help/helpdb"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/user"
)

var errContactMessageNotFound = apierror.NewNotFound("contact_message_not_found", "This message is no longer available")

// ListContactMessages returns one page of the open or the resolved contact messages, newest first.
func (h *Handler) ListContactMessages(ctx context.Context, request helpapi.ListContactMessagesRequestObject) (helpapi.ListContactMessagesResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	rows, err := helpdb.New(h.pool).ListContactMessages(ctx, helpdb.ListContactMessagesParams{
		Status: string(request.Params.Status), AfterTime: cursor.Time, AfterID: cursor.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("list contact messages with status %s: %w", request.Params.Status, err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row helpdb.ContactMessage) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.CreatedAt, ID: row.ID}
	})
	items, err := buildContactMessages(ctx, h.pool, rows)
	return helpapi.ListContactMessages200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// SetContactMessageStatus resolves or reopens a contact message.
func (h *Handler) SetContactMessageStatus(ctx context.Context, request helpapi.SetContactMessageStatusRequestObject) (helpapi.SetContactMessageStatusResponseObject, error) {
	_, err := helpdb.New(h.pool).SetContactMessageStatus(ctx, helpdb.SetContactMessageStatusParams{ID: request.ID, Status: string(request.Body.Status)})
	return helpapi.SetContactMessageStatus204Response{}, database.ReplaceNoRows(err, errContactMessageNotFound)
}

// DeleteContactMessage deletes a contact message.
func (h *Handler) DeleteContactMessage(ctx context.Context, request helpapi.DeleteContactMessageRequestObject) (helpapi.DeleteContactMessageResponseObject, error) {
	_, err := helpdb.New(h.pool).DeleteContactMessage(ctx, request.ID)
	return helpapi.DeleteContactMessage204Response{}, database.ReplaceNoRows(err, errContactMessageNotFound)
}

func buildContactMessages(ctx context.Context, db database.Executor, rows []helpdb.ContactMessage) ([]helpapi.ContactMessage, error) {
	senderIDs := slice.CollectNonNil(slice.Map(rows, func(row helpdb.ContactMessage) *uuid.UUID { return row.SenderID })...)
	senders, err := user.LoadSummaries(ctx, db, senderIDs)
	return slice.Map(rows, func(row helpdb.ContactMessage) helpapi.ContactMessage {
		message := helpapi.ContactMessage{
			ID: row.ID, Email: row.Email, Subject: row.Subject, Message: row.Message,
			Status: helpapi.ContactMessageStatus(row.Status), CreatedAt: row.CreatedAt,
		}
		if row.SenderID != nil {
			message.Sender = new(senders[*row.SenderID])
		}
		return message
	}), err
}
