package catalog

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/catalog/catalogapi"
	"homespawn/internal/catalog/catalogdb"
	"homespawn/internal/database"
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
	if err != nil {
		return nil, fmt.Errorf("list game servers: %w", err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row catalogdb.ListGameServersRow) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.GameServer.CreatedAt, ID: row.GameServer.ID}
	})
	gameServers := slice.Map(rows, func(row catalogdb.ListGameServersRow) catalogapi.GameServer { return buildGameServer(ctx, row) })
	return catalogapi.ListGameServers200JSONResponse{Items: gameServers, NextCursor: nextCursor}, nil
}

// GetGameServer returns one game server.
func (h *Handler) GetGameServer(ctx context.Context, request catalogapi.GetGameServerRequestObject) (catalogapi.GetGameServerResponseObject, error) {
	gameServer, err := loadGameServer(ctx, h.pool, request.ID)
	return catalogapi.GetGameServer200JSONResponse(gameServer), err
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
