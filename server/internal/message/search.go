package message

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/markup"
	"homespawn/internal/message/messageapi"
	"homespawn/internal/message/messagedb"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/tokenizer"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
)

// SearchMessages returns one page of matches from all of the viewer's conversations, archived ones included.
func (h *Handler) SearchMessages(ctx context.Context, request messageapi.SearchMessagesRequestObject) (messageapi.SearchMessagesResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	rows, err := messagedb.New(h.pool).SearchMessages(ctx, messagedb.SearchMessagesParams{
		ViewerID: viewer.GetUserID(ctx), SearchQuery: tokenizer.BuildQuery(request.Params.Q), AfterTime: cursor.Time, AfterID: cursor.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("search messages: %w", err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row messagedb.SearchMessagesRow) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.CreatedAt, ID: row.ID}
	})
	users, err := user.LoadSummaries(ctx, h.pool, slice.Map(rows, func(row messagedb.SearchMessagesRow) uuid.UUID { return row.OtherUserID }))
	items := slice.Map(rows, func(row messagedb.SearchMessagesRow) messageapi.MessageMatch {
		return messageapi.MessageMatch{
			ID:        row.ID,
			User:      users[row.OtherUserID],
			IsOwn:     row.SenderID != row.OtherUserID,
			Snippet:   tokenizer.BuildSnippet(markup.Parse(row.Body).PlainText(), request.Params.Q),
			CreatedAt: row.CreatedAt,
		}
	})
	return messageapi.SearchMessages200JSONResponse{Items: items, NextCursor: nextCursor}, err
}
