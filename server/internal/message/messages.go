package message

import (
	"context"
	"fmt"
	"strconv"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/markup"
	"homespawn/internal/media"
	"homespawn/internal/message/messageapi"
	"homespawn/internal/message/messagedb"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/viewer"
)

var errMessageNotFound = apierror.NewNotFound("message_not_found", "This message is no longer available")

type messageRow = messagedb.ListMessagesRow

// ListMessages returns the messages after a message number in the viewer's conversation with a user.
func (h *Handler) ListMessages(ctx context.Context, request messageapi.ListMessagesRequestObject) (messageapi.ListMessagesResponseObject, error) {
	params := messagedb.ListMessagesParams{ViewerID: viewer.GetUserID(ctx), OtherUserID: request.ID}
	if request.Params.After != nil {
		params.AfterMessageNumber = *request.Params.After
	}
	rows, err := messagedb.New(h.pool).ListMessages(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list messages with user %s: %w", request.ID, err)
	}
	var nextCursor *string
	if len(rows) > pagination.PageSize {
		rows = rows[:pagination.PageSize]
		nextCursor = new(strconv.Itoa(int(rows[len(rows)-1].MessageNumber)))
	}
	items, err := buildMessages(ctx, h.pool, rows)
	return messageapi.ListMessages200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// GetMessage returns a message that the viewer sent or received.
func (h *Handler) GetMessage(ctx context.Context, request messageapi.GetMessageRequestObject) (messageapi.GetMessageResponseObject, error) {
	row, err := messagedb.New(h.pool).GetMessage(ctx, messagedb.GetMessageParams{ViewerID: viewer.GetUserID(ctx), ID: request.ID})
	if err != nil {
		return nil, database.ReplaceNoRows(err, errMessageNotFound)
	}
	message, err := buildMessage(ctx, h.pool, messageRow(row))
	return messageapi.GetMessage200JSONResponse(message), err
}

func buildMessage(ctx context.Context, db database.Executor, row messageRow) (messageapi.Message, error) {
	messages, err := buildMessages(ctx, db, []messageRow{row})
	if err != nil {
		return messageapi.Message{}, err
	}
	return messages[0], nil
}

func buildMessages(ctx context.Context, db database.Executor, rows []messageRow) ([]messageapi.Message, error) {
	var imageMessageIDs []uuid.UUID
	for _, row := range rows {
		if row.HasImage {
			imageMessageIDs = append(imageMessageIDs, row.ID)
		}
	}
	images, err := media.LoadImages(ctx, db, imageMessageIDs)
	if err != nil {
		return nil, err
	}
	return slice.Map(rows, func(row messageRow) messageapi.Message {
		document := markup.Parse(row.Body)
		message := messageapi.Message{
			ID:            row.ID,
			MessageNumber: row.MessageNumber,
			IsOwn:         row.SenderID == viewer.GetUserID(ctx),
			BodyNodes:     document.Nodes,
			PlainText:     document.PlainText(),
			Images:        images.GetImages(row.ID),
			AdID:          row.AdID,
			CreatedAt:     row.CreatedAt,
		}
		if message.IsOwn {
			message.IdempotencyKey = row.IdempotencyKey
		}
		return message
	}), nil
}
