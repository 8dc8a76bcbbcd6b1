package message

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/database"
	"homespawn/internal/message/messagedb"
)

// SetMessageHidden hides or restores a message for both of its users. It does not authorize the viewer.
func SetMessageHidden(ctx context.Context, tx pgx.Tx, messageID uuid.UUID, isHidden bool) error {
	queries := messagedb.New(tx)
	message, err := queries.SetMessageHidden(ctx, messagedb.SetMessageHiddenParams{ID: messageID, Hidden: isHidden})
	if err != nil {
		return database.ReplaceNoRows(err, errMessageNotFound)
	}
	// SendMessage also locks the conversation before its members, so the two cannot deadlock.
	if err := queries.LockConversation(ctx, message.ConversationID); err != nil {
		return fmt.Errorf("lock conversation %s: %w", message.ConversationID, err)
	}
	for _, member := range []messagedb.LockUnreadCountParams{
		{UserID: message.SenderID, OtherUserID: message.RecipientID},
		{UserID: message.RecipientID, OtherUserID: message.SenderID},
	} {
		if _, err := queries.LockUnreadCount(ctx, member); err != nil {
			return fmt.Errorf("lock member %s of conversation %s: %w", member.UserID, message.ConversationID, err)
		}
		if err := updateUnreadState(ctx, tx, member.UserID, member.OtherUserID); err != nil {
			return err
		}
	}
	return nil
}
