package esport

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/esport/esportdb"
	"homespawn/internal/markup"
	"homespawn/internal/user"
	"homespawn/internal/validation"
)

var errUnknownUsername = apierror.NewInvalidField("username", "unknown_username", "No member has this username")

// CreatePlayer creates a player without a team.
func (h *Handler) CreatePlayer(ctx context.Context, request esportapi.CreatePlayerRequestObject) (esportapi.CreatePlayerResponseObject, error) {
	player, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (esportapi.Player, error) {
		return savePlayer(ctx, tx, database.GenerateID(), *request.Body)
	})
	return esportapi.CreatePlayer201JSONResponse(player), err
}

// UpdatePlayer replaces the fields of a player.
func (h *Handler) UpdatePlayer(ctx context.Context, request esportapi.UpdatePlayerRequestObject) (esportapi.UpdatePlayerResponseObject, error) {
	player, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (esportapi.Player, error) {
		revision, err := esportdb.New(tx).LockPlayer(ctx, request.ID)
		if err != nil {
			return esportapi.Player{}, database.ReplaceNoRows(err, errPlayerNotFound)
		}
		if err := validation.RequireRevision(revision, request.Params.Revision); err != nil {
			return esportapi.Player{}, err
		}
		return savePlayer(ctx, tx, request.ID, *request.Body)
	})
	return esportapi.UpdatePlayer200JSONResponse(player), err
}

// EnsureUserPlayer returns the ID of the player linked to the existing user userID, and creates one when there is none.
func EnsureUserPlayer(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (uuid.UUID, error) {
	playerID, err := esportdb.New(tx).EnsureUserPlayer(ctx, esportdb.EnsureUserPlayerParams{ID: database.GenerateID(), UserID: userID})
	if err != nil {
		return uuid.Nil, fmt.Errorf("ensure player of user %s: %w", userID, err)
	}
	return playerID, nil
}

// ResolveUsername returns the ID of the user that the request field username names, or a 422.
func ResolveUsername(ctx context.Context, db database.Executor, username string) (uuid.UUID, error) {
	userID, err := user.FindUserID(ctx, db, username)
	if errors.Is(err, user.ErrNotFound) {
		return uuid.Nil, errUnknownUsername
	}
	return userID, err
}

func savePlayer(ctx context.Context, tx pgx.Tx, playerID uuid.UUID, input esportapi.PlayerInput) (esportapi.Player, error) {
	params := esportdb.SavePlayerParams{
		ID: playerID, Nickname: markup.CollapseWhitespace(input.Nickname), Country: markup.CollapseWhitespace(input.Country),
	}
	if !markup.IsBlank(input.Username) {
		userID, err := ResolveUsername(ctx, tx, input.Username)
		if err != nil {
			return esportapi.Player{}, err
		}
		params.UserID = &userID
	}
	if err := esportdb.New(tx).SavePlayer(ctx, params); err != nil {
		return esportapi.Player{}, replaceConstraintError(fmt.Errorf("save player %s: %w", playerID, err))
	}
	return loadPlayer(ctx, tx, playerID)
}
