package lobby

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/esport"
	"homespawn/internal/lobby/lobbyapi"
	"homespawn/internal/lobby/lobbydb"
	"homespawn/internal/markup"
	"homespawn/internal/viewer"
)

var errNotPostAuthor = apierror.NewForbidden("not_author", "Only the author can change this post")

// CreateLobbyPost creates a free game or looking-for-team post.
func (h *Handler) CreateLobbyPost(ctx context.Context, request lobbyapi.CreateLobbyPostRequestObject) (lobbyapi.CreateLobbyPostResponseObject, error) {
	params, err := buildPostParams(ctx, database.GenerateID(), *request.Body)
	if err != nil {
		return nil, err
	}
	row, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (lobbydb.LobbyPost, error) {
		return lobbydb.New(tx).CreatePost(ctx, params)
	})
	if err != nil {
		return nil, err
	}
	post, err := buildSinglePost(ctx, h.pool, row)
	return lobbyapi.CreateLobbyPost201JSONResponse(post), err
}

// UpdateLobbyPost replaces the fields of the viewer's own post. A new expiry lists an expired post again.
func (h *Handler) UpdateLobbyPost(ctx context.Context, request lobbyapi.UpdateLobbyPostRequestObject) (lobbyapi.UpdateLobbyPostResponseObject, error) {
	if err := requireOwnPost(ctx, h.pool, request.ID); err != nil {
		return nil, err
	}
	params, err := buildPostParams(ctx, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	row, err := lobbydb.New(h.pool).UpdatePost(ctx, lobbydb.UpdatePostParams(params))
	if err != nil {
		return nil, database.ReplaceNoRows(err, errPostNotFound)
	}
	post, err := buildSinglePost(ctx, h.pool, row)
	return lobbyapi.UpdateLobbyPost200JSONResponse(post), err
}

// DeleteLobbyPost deletes the viewer's own post with its comments.
func (h *Handler) DeleteLobbyPost(ctx context.Context, request lobbyapi.DeleteLobbyPostRequestObject) (lobbyapi.DeleteLobbyPostResponseObject, error) {
	if err := requireOwnPost(ctx, h.pool, request.ID); err != nil {
		return nil, err
	}
	return lobbyapi.DeleteLobbyPost204Response{}, lobbydb.New(h.pool).DeletePost(ctx, request.ID)
}

// SetLobbyPostHidden hides or restores a post.
func SetLobbyPostHidden(ctx context.Context, tx pgx.Tx, postID uuid.UUID, isHidden bool) error {
	_, err := lobbydb.New(tx).SetPostHidden(ctx, lobbydb.SetPostHiddenParams{ID: postID, Hidden: isHidden})
	return database.ReplaceNoRows(err, errPostNotFound)
}

func requireOwnPost(ctx context.Context, db database.Executor, postID uuid.UUID) error {
	row, err := getPostRow(ctx, db, postID)
	if err == nil && row.AuthorID != viewer.GetUserID(ctx) {
		return errNotPostAuthor
	}
	return err
}

func buildPostParams(ctx context.Context, postID uuid.UUID, input lobbyapi.LobbyPostInput) (lobbydb.CreatePostParams, error) {
	if _, err := markup.ParseBody(input.Body); err != nil {
		return lobbydb.CreatePostParams{}, err
	}
	return lobbydb.CreatePostParams{
		ID: postID, AuthorID: viewer.GetUserID(ctx), Kind: string(input.Kind), Body: input.Body, ExpiresAt: input.ExpiresAt,
		Title: markup.CollapseWhitespace(input.Title), Game: markup.CollapseWhitespace(input.Game),
	}, esport.RequireNearFuture("expiresAt", input.ExpiresAt)
}
