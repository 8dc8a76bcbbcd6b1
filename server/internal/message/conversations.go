package message

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/commonapi"
	"homespawn/internal/database"
	"homespawn/internal/markup"
	"homespawn/internal/message/messageapi"
	"homespawn/internal/message/messagedb"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
)

const maxPreviewLength = 120

var errConversationNotFound = apierror.NewNotFound("conversation_not_found", "This conversation is not available")

// ListConversations returns one page of the viewer's conversations, by their last message.
func (h *Handler) ListConversations(ctx context.Context, request messageapi.ListConversationsRequestObject) (messageapi.ListConversationsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	params := messagedb.ListConversationsParams{ViewerID: viewer.GetUserID(ctx), AfterTime: cursor.Time, AfterID: cursor.ID}
	if filter := request.Params.Filter; filter != nil {
		params.Archived = *filter == messageapi.ConversationFilterArchived
		if *filter == messageapi.ConversationFilterUnread {
			params.MinUnreadCount = 1
		}
	}
	rows, err := messagedb.New(h.pool).ListConversations(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list conversations: %w", err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row messagedb.ListConversationsRow) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.LastMessageAt, ID: row.ConversationID}
	})
	users, err := user.LoadSummaries(ctx, h.pool, slice.Map(rows, func(row messagedb.ListConversationsRow) uuid.UUID { return row.OtherUserID }))
	items := slice.Map(rows, func(row messagedb.ListConversationsRow) messageapi.ConversationSummary {
		return buildConversationSummary(row, users[row.OtherUserID])
	})
	return messageapi.ListConversations200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// GetConversation returns the viewer's conversation with a user, also before its first message.
func (h *Handler) GetConversation(ctx context.Context, request messageapi.GetConversationRequestObject) (messageapi.GetConversationResponseObject, error) {
	row, err := messagedb.New(h.pool).GetConversation(ctx, messagedb.GetConversationParams{ViewerID: viewer.GetUserID(ctx), OtherUserID: request.ID})
	if err != nil {
		return nil, database.ReplaceNoRows(err, errConversationNotFound)
	}
	otherUser, err := user.LoadSummary(ctx, h.pool, request.ID)
	return messageapi.GetConversation200JSONResponse{
		User:                  otherUser,
		CanSend:               row.CanSend,
		IsArchived:            row.Archived,
		LastMessageNumber:     row.LastMessageNumber,
		LastReadMessageNumber: row.LastReadMessageNumber,
	}, err
}

// CountUnreadMessages returns the number on the viewer's Messages tab. Archived conversations do not count.
func (h *Handler) CountUnreadMessages(ctx context.Context, _ messageapi.CountUnreadMessagesRequestObject) (messageapi.CountUnreadMessagesResponseObject, error) {
	count, err := messagedb.New(h.pool).CountUnreadMessages(ctx, viewer.GetUserID(ctx))
	return messageapi.CountUnreadMessages200JSONResponse{Count: count}, err
}

func buildConversationSummary(row messagedb.ListConversationsRow, otherUser commonapi.UserSummary) messageapi.ConversationSummary {
	characters := []rune(markup.Parse(row.Body).PlainText())
	return messageapi.ConversationSummary{
		ID:          row.ConversationID,
		User:        otherUser,
		IsArchived:  row.Archived,
		UnreadCount: row.UnreadCount,
		LastMessage: messageapi.MessagePreview{
			IsOwn:     row.SenderID != row.OtherUserID,
			Text:      string(characters[:min(len(characters), maxPreviewLength)]),
			HasImage:  row.HasImage,
			CreatedAt: row.LastMessageAt,
		},
	}
}
