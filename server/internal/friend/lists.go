package friend

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/commonapi"
	"homespawn/internal/friend/friendapi"
	"homespawn/internal/friend/frienddb"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/tokenizer"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

// candidateCursor is the sort key of FindFriendCandidates.
type candidateCursor struct {
	IsPartialMatch bool   `json:"isPartialMatch"`
	UsernameKey    string `json:"usernameKey"`
}

// ListFriends returns one page of any user's friends, by name.
func (h *Handler) ListFriends(ctx context.Context, request friendapi.ListFriendsRequestObject) (friendapi.ListFriendsResponseObject, error) {
	afterUsernameKey, err := pagination.DecodeCursor(request.Params.After, "")
	if err != nil {
		return nil, err
	}
	if err := visibility.RequireTarget(ctx, h.pool, user.BuildTarget(request.ID)); err != nil {
		return nil, err
	}
	rows, err := frienddb.New(h.pool).ListFriends(ctx, frienddb.ListFriendsParams{
		ViewerID: viewer.GetUserID(ctx), UserID: request.ID, AfterUsernameKey: afterUsernameKey,
	})
	if err != nil {
		return nil, fmt.Errorf("list friends of user %s: %w", request.ID, err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row frienddb.ListFriendsRow) string { return row.UsernameKey })
	friendIDs := slice.Map(rows, func(row frienddb.ListFriendsRow) uuid.UUID { return row.ID })
	summaries, err := user.LoadSummaries(ctx, h.pool, friendIDs)
	items := slice.Map(friendIDs, func(friendID uuid.UUID) commonapi.UserSummary { return summaries[friendID] })
	return friendapi.ListFriends200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// ListFriendRequests returns one page of the viewer's received and sent requests, newest first.
func (h *Handler) ListFriendRequests(ctx context.Context, request friendapi.ListFriendRequestsRequestObject) (friendapi.ListFriendRequestsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	rows, err := frienddb.New(h.pool).ListFriendRequests(ctx, frienddb.ListFriendRequestsParams{
		ViewerID: viewer.GetUserID(ctx), AfterTime: cursor.Time, AfterID: cursor.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("list friend requests: %w", err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row frienddb.ListFriendRequestsRow) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.CreatedAt, ID: row.ID}
	})
	items, err := h.addUserSummaries(ctx, slice.Map(rows, func(row frienddb.ListFriendRequestsRow) friendapi.RelatedUser {
		return friendapi.RelatedUser{ID: row.ID, Status: friendapi.RelationshipStatus(row.Status), AdID: row.AdID}
	}))
	return friendapi.ListFriendRequests200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// ListBlockedUsers returns one page of the users whom the viewer has blocked, newest first.
func (h *Handler) ListBlockedUsers(ctx context.Context, request friendapi.ListBlockedUsersRequestObject) (friendapi.ListBlockedUsersResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	rows, err := frienddb.New(h.pool).ListBlockedUsers(ctx, frienddb.ListBlockedUsersParams{
		ViewerID: viewer.GetUserID(ctx), AfterTime: cursor.Time, AfterID: cursor.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("list blocked users: %w", err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row frienddb.ListBlockedUsersRow) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.CreatedAt, ID: row.ID}
	})
	items, err := h.addUserSummaries(ctx, slice.Map(rows, func(row frienddb.ListBlockedUsersRow) friendapi.RelatedUser {
		return friendapi.RelatedUser{ID: row.ID, Status: friendapi.RelationshipStatusBlocked}
	}))
	return friendapi.ListBlockedUsers200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// FindFriendCandidates returns one page of the users whose name matches the query, an exact match first.
func (h *Handler) FindFriendCandidates(ctx context.Context, request friendapi.FindFriendCandidatesRequestObject) (friendapi.FindFriendCandidatesResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, candidateCursor{})
	if err != nil {
		return nil, err
	}
	usernameKey := user.NormalizeUsername(request.Params.Q)
	rows, err := frienddb.New(h.pool).FindFriendCandidates(ctx, frienddb.FindFriendCandidatesParams{
		ViewerID:            viewer.GetUserID(ctx),
		UsernameKey:         usernameKey,
		SearchQuery:         tokenizer.BuildQuery(request.Params.Q),
		AfterIsPartialMatch: cursor.IsPartialMatch,
		AfterUsernameKey:    cursor.UsernameKey,
	})
	if err != nil {
		return nil, fmt.Errorf("find friend candidates: %w", err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row frienddb.FindFriendCandidatesRow) candidateCursor {
		return candidateCursor{IsPartialMatch: row.UsernameKey != usernameKey, UsernameKey: row.UsernameKey}
	})
	items, err := h.addUserSummaries(ctx, slice.Map(rows, func(row frienddb.FindFriendCandidatesRow) friendapi.RelatedUser {
		return friendapi.RelatedUser{ID: row.ID, Status: friendapi.RelationshipStatus(row.Status)}
	}))
	return friendapi.FindFriendCandidates200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// addUserSummaries sets the User of each item from its ID.
func (h *Handler) addUserSummaries(ctx context.Context, items []friendapi.RelatedUser) ([]friendapi.RelatedUser, error) {
	summaries, err := user.LoadSummaries(ctx, h.pool, slice.Map(items, func(item friendapi.RelatedUser) uuid.UUID { return item.ID }))
	for index := range items {
		items[index].User = summaries[items[index].ID]
	}
	return items, err
}
