package forum

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/database"
	"homespawn/internal/forum/forumapi"
	"homespawn/internal/forum/forumdb"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
)

// reactionKinds is the order of the counts in a response.
var reactionKinds = []string{"thumb", "laugh", "fire", "heart", "gg", "wow", "sad"}

// SetReaction replaces the viewer's reaction to a post.
func (h *Handler) SetReaction(ctx context.Context, request forumapi.SetReactionRequestObject) (forumapi.SetReactionResponseObject, error) {
	state, err := h.replaceReaction(ctx, request.ID, new(string(request.Body.Kind)))
	return forumapi.SetReaction200JSONResponse(state), err
}

// DeleteReaction removes the viewer's reaction to a post, if there is one.
func (h *Handler) DeleteReaction(ctx context.Context, request forumapi.DeleteReactionRequestObject) (forumapi.DeleteReactionResponseObject, error) {
	state, err := h.replaceReaction(ctx, request.ID, nil)
	return forumapi.DeleteReaction200JSONResponse(state), err
}

// ListReactions returns one page of the users who reacted to a post.
func (h *Handler) ListReactions(ctx context.Context, request forumapi.ListReactionsRequestObject) (forumapi.ListReactionsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	if _, err := getPostRow(ctx, h.pool, request.ID); err != nil {
		return nil, err
	}
	rows, err := forumdb.New(h.pool).ListReactions(ctx, forumdb.ListReactionsParams{PostID: request.ID, AfterTime: cursor.Time, AfterID: cursor.ID})
	if err != nil {
		return nil, fmt.Errorf("list reactions to post %s: %w", request.ID, err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row forumdb.ListReactionsRow) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.CreatedAt, ID: row.UserID}
	})
	users, err := user.LoadSummaries(ctx, h.pool, slice.Map(rows, func(row forumdb.ListReactionsRow) uuid.UUID { return row.UserID }))
	if err != nil {
		return nil, err
	}
	reactions := slice.Map(rows, func(row forumdb.ListReactionsRow) forumapi.Reaction {
		return forumapi.Reaction{User: users[row.UserID], Kind: forumapi.ReactionKind(row.Kind)}
	})
	return forumapi.ListReactions200JSONResponse{Items: reactions, NextCursor: nextCursor}, nil
}

// replaceReaction removes the viewer's reaction and, unless kind is nil, adds one of kind.
func (h *Handler) replaceReaction(ctx context.Context, postID uuid.UUID, kind *string) (forumapi.ReactionState, error) {
	kinds, err := forumdb.New(h.pool).ReplaceReaction(ctx, forumdb.ReplaceReactionParams{ViewerID: viewer.GetUserID(ctx), PostID: postID, Kind: kind})
	if kind != nil {
		kinds = append(kinds, *kind)
	}
	return forumapi.ReactionState{Reactions: buildReactionCounts(kinds), OwnReaction: kind}, database.ReplaceNoRows(err, errPostNotFound)
}

// buildReactionCounts takes the kind of each reaction to one post.
func buildReactionCounts(kinds []string) []forumapi.ReactionCount {
	countsByKind := map[string]int32{}
	for _, kind := range kinds {
		countsByKind[kind]++
	}
	reactions := []forumapi.ReactionCount{}
	for _, kind := range reactionKinds {
		if count := countsByKind[kind]; count > 0 {
			reactions = append(reactions, forumapi.ReactionCount{Kind: forumapi.ReactionKind(kind), Count: count})
		}
	}
	return reactions
}
