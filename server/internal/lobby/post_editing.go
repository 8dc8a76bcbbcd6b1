package lobby

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/comment"
	"homespawn/internal/database"
	"homespawn/internal/lobby/lobbyapi"
	"homespawn/internal/lobby/lobbydb"
	"homespawn/internal/markup"
	"homespawn/internal/validation"
	"homespawn/internal/viewer"
)

var errNotPostAuthor = apierror.NewForbidden("not_author", "Only the author can change this post")

// CreateLobbyPost creates a free game or looking-for-team post.
func (h *Handler) CreateLobbyPost(ctx context.Context, request lobbyapi.CreateLobbyPostRequestObject) (lobbyapi.CreateLobbyPostResponseObject, error) {
	post, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (lobbyapi.LobbyPost, error) {
		return savePost(ctx, tx, database.GenerateID(), *request.Body)
	})
	return lobbyapi.CreateLobbyPost201JSONResponse(post), err
}

// UpdateLobbyPost replaces the fields of the viewer's own post. A new expiry lists an expired post again.
func (h *Handler) UpdateLobbyPost(ctx context.Context, request lobbyapi.UpdateLobbyPostRequestObject) (lobbyapi.UpdateLobbyPostResponseObject, error) {
	post, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (lobbyapi.LobbyPost, error) {
		if err := lockOwnPost(ctx, tx, request.ID); err != nil {
			return lobbyapi.LobbyPost{}, err
		}
		return savePost(ctx, tx, request.ID, *request.Body)
	})
	return lobbyapi.UpdateLobbyPost200JSONResponse(post), err
}

// DeleteLobbyPost deletes the viewer's own post with its comments.
func (h *Handler) DeleteLobbyPost(ctx context.Context, request lobbyapi.DeleteLobbyPostRequestObject) (lobbyapi.DeleteLobbyPostResponseObject, error) {
	return lobbyapi.DeleteLobbyPost204Response{}, pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		if err := lockOwnPost(ctx, tx, request.ID); err != nil {
			return err
		}
		if err := lobbydb.New(tx).DeletePost(ctx, request.ID); err != nil {
			return fmt.Errorf("delete lobby post %s: %w", request.ID, err)
		}
		return comment.DeleteComments(ctx, tx, request.ID)
	})
}

// SetLobbyPostHidden hides or restores a post.
func SetLobbyPostHidden(ctx context.Context, tx pgx.Tx, postID uuid.UUID, isHidden bool) error {
	_, err := lobbydb.New(tx).SetPostHidden(ctx, lobbydb.SetPostHiddenParams{ID: postID, Hidden: isHidden})
	return database.ReplaceNoRows(err, errPostNotFound)
}

func lockOwnPost(ctx context.Context, tx pgx.Tx, postID uuid.UUID) error {
	if err := lobbydb.New(tx).LockPost(ctx, postID); err != nil {
		return fmt.Errorf("lock lobby post %s: %w", postID, err)
	}
	row, err := getPostRow(ctx, tx, postID)
	if err == nil && row.AuthorID != viewer.GetUserID(ctx) {
		return errNotPostAuthor
	}
	return err
}

func savePost(ctx context.Context, tx pgx.Tx, postID uuid.UUID, input lobbyapi.LobbyPostInput) (lobbyapi.LobbyPost, error) {
	if _, err := markup.ParseBody(input.Body); err != nil {
		return lobbyapi.LobbyPost{}, err
	}
	if err := validation.RequireNearFuture("expiresAt", input.ExpiresAt); err != nil {
		return lobbyapi.LobbyPost{}, err
	}
	row, err := lobbydb.New(tx).SavePost(ctx, lobbydb.SavePostParams{
		ID: postID, AuthorID: viewer.GetUserID(ctx), Kind: string(input.Kind), Body: input.Body, ExpiresAt: input.ExpiresAt,
		Title: markup.CollapseWhitespace(input.Title), Game: markup.CollapseWhitespace(input.Game),
	})
	if err != nil {
		return lobbyapi.LobbyPost{}, fmt.Errorf("save lobby post %s: %w", postID, err)
	}
	return buildPost(ctx, tx, row)
}
