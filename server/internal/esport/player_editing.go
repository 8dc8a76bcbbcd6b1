package esport

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/esport/esportdb"
	"homespawn/internal/markup"
	"homespawn/internal/user"
)

// ErrUnknownUsername is the answer for a username field that names no user.
var ErrUnknownUsername = apierror.NewInvalidField("username", "unknown_username", "No member has this username")

// CreatePlayer creates a player without a team.
func (h *Handler) CreatePlayer(ctx context.Context, request esportapi.CreatePlayerRequestObject) (esportapi.CreatePlayerResponseObject, error) {
	player, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (esportapi.Player, error) {
		params, err := buildPlayerParams(ctx, tx, database.GenerateID(), *request.Body)
		if err != nil {
			return esportapi.Player{}, err
		}
		if err := esportdb.New(tx).CreatePlayer(ctx, params); err != nil {
			return esportapi.Player{}, fmt.Errorf("create player %q: %w", params.Nickname, err)
		}
		return loadPlayer(ctx, tx, params.ID)
	})
	return esportapi.CreatePlayer201JSONResponse(player), replaceConstraintError(err)
}

// UpdatePlayer replaces the fields of a player.
func (h *Handler) UpdatePlayer(ctx context.Context, request esportapi.UpdatePlayerRequestObject) (esportapi.UpdatePlayerResponseObject, error) {
	player, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (esportapi.Player, error) {
		params, err := buildPlayerParams(ctx, tx, request.ID, *request.Body)
		if err != nil {
			return esportapi.Player{}, err
		}
		revision, err := esportdb.New(tx).UpdatePlayer(ctx, esportdb.UpdatePlayerParams(params))
		if err != nil {
			return esportapi.Player{}, database.ReplaceNoRows(err, errPlayerNotFound)
		}
		if err := RequireRevision(revision-1, request.Params.Revision); err != nil {
			return esportapi.Player{}, err
		}
		return loadPlayer(ctx, tx, params.ID)
	})
	return esportapi.UpdatePlayer200JSONResponse(player), replaceConstraintError(err)
}

// EnsureUserPlayer returns the ID of the player linked to the existing user userID, and creates one when there is none.
func EnsureUserPlayer(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (uuid.UUID, error) {
	playerID, err := esportdb.New(tx).EnsureUserPlayer(ctx, esportdb.EnsureUserPlayerParams{ID: database.GenerateID(), UserID: userID})
	if err != nil {
		return uuid.Nil, fmt.Errorf("ensure player of user %s: %w", userID, err)
	}
	return playerID, nil
}

func buildPlayerParams(ctx context.Context, tx pgx.Tx, playerID uuid.UUID, input esportapi.PlayerInput) (esportdb.CreatePlayerParams, error) {
	params := esportdb.CreatePlayerParams{
		ID: playerID, Nickname: markup.CollapseWhitespace(input.Nickname), Country: markup.CollapseWhitespace(input.Country),
	}
	if markup.IsBlank(input.Username) {
		return params, nil
	}
	userID, err := esportdb.New(tx).GetUserIDByName(ctx, user.NormalizeUsername(input.Username))
	params.UserID = &userID
	return params, database.ReplaceNoRows(err, ErrUnknownUsername)
}
