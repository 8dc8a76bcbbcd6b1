package message

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/message/messageapi"
	"homespawn/internal/message/messagedb"
	"homespawn/internal/realtime"
	"homespawn/internal/viewer"
)

// ArchiveConversation removes a conversation from the viewer's inbox until its next message.
func (h *Handler) ArchiveConversation(ctx context.Context, request messageapi.ArchiveConversationRequestObject) (messageapi.ArchiveConversationResponseObject, error) {
	return messageapi.ArchiveConversation204Response{}, h.setArchived(ctx, request.ID, true)
}

// UnarchiveConversation returns a conversation to the viewer's inbox.
func (h *Handler) UnarchiveConversation(ctx context.Context, request messageapi.UnarchiveConversationRequestObject) (messageapi.UnarchiveConversationResponseObject, error) {
	return messageapi.UnarchiveConversation204Response{}, h.setArchived(ctx, request.ID, false)
}

func (h *Handler) setArchived(ctx context.Context, otherUserID uuid.UUID, isArchived bool) error {
	return pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		updatedCount, err := messagedb.New(tx).SetConversationArchived(ctx, messagedb.SetConversationArchivedParams{
			UserID: viewer.GetUserID(ctx), OtherUserID: otherUserID, Archived: isArchived,
		})
		if err != nil {
			return fmt.Errorf("set archived of conversation with user %s: %w", otherUserID, err)
		}
		if updatedCount == 0 {
			return errConversationNotFound
		}
		return publishStateChange(ctx, tx, realtime.EventMessageArchived, otherUserID)
	})
}

// publishStateChange informs the viewer's own devices. The other user never learns of archive or read state.
func publishStateChange(ctx context.Context, tx pgx.Tx, eventType string, otherUserID uuid.UUID) error {
	return realtime.PublishEvent(ctx, tx, realtime.Event{
		Type: eventType, Data: messageapi.ConversationStateEvent{UserID: otherUserID}, UserIDs: []uuid.UUID{viewer.GetUserID(ctx)},
	})
}
