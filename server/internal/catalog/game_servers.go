package catalog

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/catalog/catalogapi"
	"homespawn/internal/catalog/catalogdb"
	"homespawn/internal/database"
	"homespawn/internal/markup"
	"homespawn/internal/media"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
)

var errGameServerNotFound = apierror.NewNotFound("game_server_not_found", "This server is no longer listed")

// ListGameServers returns one page of game servers with their last known status, in the order of adding.
func (h *Handler) ListGameServers(ctx context.Context, request catalogapi.ListGameServersRequestObject) (catalogapi.ListGameServersResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.TimeCursor{})
	if err != nil {
		return nil, err
	}
	rows, err := catalogdb.New(h.pool).ListGameServers(ctx, catalogdb.ListGameServersParams{AfterTime: cursor.Time, AfterID: cursor.ID})
	rows, nextCursor := pagination.TrimPage(rows, func(row catalogdb.ListGameServersRow) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.GameServer.CreatedAt, ID: row.GameServer.ID}
	})
	gameServers := slice.Map(rows, func(row catalogdb.ListGameServersRow) catalogapi.GameServer { return buildGameServer(ctx, row) })
	return catalogapi.ListGameServers200JSONResponse{Items: gameServers, NextCursor: nextCursor}, err
}

// GetGameServer returns one game server.
func (h *Handler) GetGameServer(ctx context.Context, request catalogapi.GetGameServerRequestObject) (catalogapi.GetGameServerResponseObject, error) {
	gameServer, err := loadGameServer(ctx, h.pool, request.ID)
	return catalogapi.GetGameServer200JSONResponse(gameServer), err
}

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

func loadGameServer(ctx context.Context, db database.Executor, gameServerID uuid.UUID) (catalogapi.GameServer, error) {
	row, err := catalogdb.New(db).GetGameServer(ctx, gameServerID)
	return buildGameServer(ctx, catalogdb.ListGameServersRow(row)), database.ReplaceNoRows(err, errGameServerNotFound)
}

func buildGameServer(ctx context.Context, row catalogdb.ListGameServersRow) catalogapi.GameServer {
	gameServer := row.GameServer
	return catalogapi.GameServer{
		ID:             gameServer.ID,
		Title:          gameServer.Title,
		Description:    gameServer.Description,
		Address:        gameServer.Address,
		Status:         catalogapi.GameServerStatus(gameServer.Status),
		Game:           gameServer.Game,
		MapName:        gameServer.MapName,
		MapArtworkURL:  media.BuildThumbnailURL(ctx, row.ArtworkID),
		PlayerCount:    gameServer.PlayerCount,
		MaxPlayerCount: gameServer.MaxPlayerCount,
		CheckedAt:      gameServer.CheckedAt,
	}
}
