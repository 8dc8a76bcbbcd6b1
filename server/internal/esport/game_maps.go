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
	"homespawn/internal/media"
	"homespawn/internal/slice"
	"homespawn/internal/visibility"
)

var errGameMapNotFound = apierror.NewNotFound("map_not_found", "This map is no longer available")

// ListGameMaps returns every map by name.
func (h *Handler) ListGameMaps(ctx context.Context, _ esportapi.ListGameMapsRequestObject) (esportapi.ListGameMapsResponseObject, error) {
	rows, err := esportdb.New(h.pool).ListGameMaps(ctx)
	gameMaps := slice.Map(rows, func(row esportdb.GameMap) esportapi.GameMap { return buildGameMap(ctx, row) })
	return esportapi.ListGameMaps200JSONResponse{Items: gameMaps}, err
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

// CreateGameMap adds a map.
func (h *Handler) CreateGameMap(ctx context.Context, request esportapi.CreateGameMapRequestObject) (esportapi.CreateGameMapResponseObject, error) {
	row, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (esportdb.GameMap, error) {
		row, err := esportdb.New(tx).CreateGameMap(ctx, esportdb.CreateGameMapParams{
			ID: database.GenerateID(), Name: markup.CollapseWhitespace(request.Body.Name), ArtworkID: request.Body.ArtworkID,
		})
		if err != nil {
			return row, fmt.Errorf("create map %q: %w", request.Body.Name, err)
		}
		return row, attachArtwork(ctx, tx, row)
	})
	return esportapi.CreateGameMap201JSONResponse(buildGameMap(ctx, row)), replaceConstraintError(err)
}

// UpdateGameMap replaces the fields of a map. A new name also applies to the matches played on it.
func (h *Handler) UpdateGameMap(ctx context.Context, request esportapi.UpdateGameMapRequestObject) (esportapi.UpdateGameMapResponseObject, error) {
	row, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (esportdb.GameMap, error) {
		queries := esportdb.New(tx)
		previous, err := queries.LockGameMap(ctx, request.ID)
		if err != nil {
			return previous, database.ReplaceNoRows(err, errGameMapNotFound)
		}
		if err := RequireRevision(previous.Revision, request.Params.Revision); err != nil {
			return previous, err
		}
		row, err := queries.UpdateGameMap(ctx, esportdb.UpdateGameMapParams{
			ID: request.ID, Name: markup.CollapseWhitespace(request.Body.Name), ArtworkID: request.Body.ArtworkID,
		})
		if err != nil {
			return row, fmt.Errorf("update map %s: %w", request.ID, err)
		}
		if err := renamePlayedMaps(ctx, tx, previous.Name, row.Name); err != nil {
			return row, err
		}
		return row, attachArtwork(ctx, tx, row)
	})
	return esportapi.UpdateGameMap200JSONResponse(buildGameMap(ctx, row)), replaceConstraintError(err)
}

func renamePlayedMaps(ctx context.Context, tx pgx.Tx, oldName, newName string) error {
	if oldName == newName {
		return nil
	}
	teamIDs, err := esportdb.New(tx).RenamePlayedMaps(ctx, esportdb.RenamePlayedMapsParams{OldName: oldName, NewName: newName})
	if err != nil {
		return fmt.Errorf("rename played maps from %q to %q: %w", oldName, newName, err)
	}
	return esportdb.New(tx).UpdateTeamMapRecords(ctx, teamIDs)
}

func attachArtwork(ctx context.Context, tx pgx.Tx, row esportdb.GameMap) error {
	return media.ReplaceUploads(ctx, tx, visibility.Target{Type: "game_map", ID: row.ID}, media.CollectIDs(row.ArtworkID))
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
