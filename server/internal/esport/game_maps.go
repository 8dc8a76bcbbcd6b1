package esport

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/esport/esportdb"
	"homespawn/internal/media"
	"homespawn/internal/slice"
)

var errGameMapNotFound = apierror.NewNotFound("map_not_found", "This map is no longer available")

// ListGameMaps returns every map by name.
func (h *Handler) ListGameMaps(ctx context.Context, _ esportapi.ListGameMapsRequestObject) (esportapi.ListGameMapsResponseObject, error) {
	rows, err := esportdb.New(h.pool).ListGameMaps(ctx)
	if err != nil {
		return nil, fmt.Errorf("list maps: %w", err)
	}
	gameMaps := slice.Map(rows, func(row esportdb.GameMap) esportapi.GameMap { return buildGameMap(ctx, row) })
	return esportapi.ListGameMaps200JSONResponse{Items: gameMaps}, nil
}

// GetGameMap returns a map with its statistics.
func (h *Handler) GetGameMap(ctx context.Context, request esportapi.GetGameMapRequestObject) (esportapi.GetGameMapResponseObject, error) {
	queries := esportdb.New(h.pool)
	row, err := queries.GetGameMap(ctx, request.ID)
	if err != nil {
		return nil, database.ReplaceNoRows(err, errGameMapNotFound)
	}
	recordRows, err := queries.ListTopMapRecords(ctx, row.GameMap.Name)
	if err != nil {
		return nil, fmt.Errorf("list records of map %s: %w", request.ID, err)
	}
	topTeams, err := buildMapRecords(ctx, h.pool, recordRows)
	return esportapi.GetGameMap200JSONResponse{
		Map: buildGameMap(ctx, row.GameMap), PlayedCount: row.PlayedCount, OvertimeCount: row.OvertimeCount,
		CtRoundCount: row.CtRoundCount, TRoundCount: row.TRoundCount, TopTeams: topTeams,
	}, err
}

func buildGameMap(ctx context.Context, row esportdb.GameMap) esportapi.GameMap {
	return esportapi.GameMap{
		ID: row.ID, Name: row.Name, ArtworkID: row.ArtworkID, ArtworkURL: media.BuildThumbnailURL(ctx, row.ArtworkID), Revision: row.Revision,
	}
}

func buildMapRecords(ctx context.Context, db database.Executor, rows []esportdb.TeamMapRecord) ([]esportapi.TeamMapRecord, error) {
	teams, err := LoadTeams(ctx, db, slice.Map(rows, func(row esportdb.TeamMapRecord) uuid.UUID { return row.TeamID }))
	return slice.Map(rows, func(row esportdb.TeamMapRecord) esportapi.TeamMapRecord {
		return esportapi.TeamMapRecord{Team: teams[row.TeamID], MapName: row.MapName, PlayedCount: row.PlayedCount, WinCount: row.WinCount}
	}), err
}
