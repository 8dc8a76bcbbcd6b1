package catalog

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"homespawn/internal/catalog/catalogapi"
	"homespawn/internal/catalog/catalogdb"
	"homespawn/internal/database"
	"homespawn/internal/markup"
)

// CreateGameServer adds a game server. Its status is unknown until the next check.
func (h *Handler) CreateGameServer(ctx context.Context, request catalogapi.CreateGameServerRequestObject) (catalogapi.CreateGameServerResponseObject, error) {
	address, err := parseAddress(request.Body.Address)
	if err != nil {
		return nil, err
	}
	gameServer, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (catalogapi.GameServer, error) {
		params := catalogdb.CreateGameServerParams{
			ID:          database.GenerateID(),
			Title:       markup.CollapseWhitespace(request.Body.Title),
			Description: markup.CollapseWhitespace(request.Body.Description),
			Address:     address,
		}
		if err := catalogdb.New(tx).CreateGameServer(ctx, params); err != nil {
			return catalogapi.GameServer{}, fmt.Errorf("create game server %s: %w", address, err)
		}
		return loadGameServer(ctx, tx, params.ID)
	})
	return catalogapi.CreateGameServer201JSONResponse(gameServer), err
}

// UpdateGameServer replaces the fields of a game server. A new address resets its status.
func (h *Handler) UpdateGameServer(ctx context.Context, request catalogapi.UpdateGameServerRequestObject) (catalogapi.UpdateGameServerResponseObject, error) {
	address, err := parseAddress(request.Body.Address)
	if err != nil {
		return nil, err
	}
	gameServer, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (catalogapi.GameServer, error) {
		queries := catalogdb.New(tx)
		err := queries.UpdateGameServer(ctx, catalogdb.UpdateGameServerParams{
			ID: request.ID, Title: markup.CollapseWhitespace(request.Body.Title), Description: markup.CollapseWhitespace(request.Body.Description),
		})
		if err != nil {
			return catalogapi.GameServer{}, fmt.Errorf("update game server %s: %w", request.ID, err)
		}
		if err := queries.ChangeGameServerAddress(ctx, catalogdb.ChangeGameServerAddressParams{ID: request.ID, Address: address}); err != nil {
			return catalogapi.GameServer{}, fmt.Errorf("change address of game server %s: %w", request.ID, err)
		}
		return loadGameServer(ctx, tx, request.ID)
	})
	return catalogapi.UpdateGameServer200JSONResponse(gameServer), err
}

// DeleteGameServer removes a game server from the list.
func (h *Handler) DeleteGameServer(ctx context.Context, request catalogapi.DeleteGameServerRequestObject) (catalogapi.DeleteGameServerResponseObject, error) {
	_, err := catalogdb.New(h.pool).DeleteGameServer(ctx, request.ID)
	return catalogapi.DeleteGameServer204Response{}, database.ReplaceNoRows(err, errGameServerNotFound)
}
