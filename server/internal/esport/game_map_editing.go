package esport

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/database"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/esport/esportdb"
	"homespawn/internal/markup"
	"homespawn/internal/media"
	"homespawn/internal/slice"
	"homespawn/internal/validation"
	"homespawn/internal/visibility"
)

// CreateGameMap adds a map.
func (h *Handler) CreateGameMap(ctx context.Context, request esportapi.CreateGameMapRequestObject) (esportapi.CreateGameMapResponseObject, error) {
	gameMap, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (esportapi.GameMap, error) {
		return saveGameMap(ctx, tx, database.GenerateID(), *request.Body)
	})
	return esportapi.CreateGameMap201JSONResponse(gameMap), err
}

// UpdateGameMap replaces the fields of a map. A new name also applies to the matches played on it.
func (h *Handler) UpdateGameMap(ctx context.Context, request esportapi.UpdateGameMapRequestObject) (esportapi.UpdateGameMapResponseObject, error) {
	gameMap, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (esportapi.GameMap, error) {
		previous, err := esportdb.New(tx).LockGameMap(ctx, request.ID)
		if err != nil {
			return esportapi.GameMap{}, database.ReplaceNoRows(err, errGameMapNotFound)
		}
		if err := validation.RequireRevision(previous.Revision, request.Params.Revision); err != nil {
			return esportapi.GameMap{}, err
		}
		gameMap, err := saveGameMap(ctx, tx, request.ID, *request.Body)
		if err != nil {
			return gameMap, err
		}
		return gameMap, renamePlayedMaps(ctx, tx, previous.Name, gameMap.Name)
	})
	return esportapi.UpdateGameMap200JSONResponse(gameMap), err
}

func saveGameMap(ctx context.Context, tx pgx.Tx, gameMapID uuid.UUID, input esportapi.GameMapInput) (esportapi.GameMap, error) {
	if err := media.ReplaceUploads(ctx, tx, visibility.Target{Type: "game_map", ID: gameMapID}, slice.CollectNonNil(input.ArtworkID)); err != nil {
		return esportapi.GameMap{}, err
	}
	row, err := esportdb.New(tx).SaveGameMap(ctx, esportdb.SaveGameMapParams{
		ID: gameMapID, Name: markup.CollapseWhitespace(input.Name), ArtworkID: input.ArtworkID,
	})
	if err != nil {
		return esportapi.GameMap{}, replaceConstraintError(fmt.Errorf("save map %s: %w", gameMapID, err))
	}
	return buildGameMap(ctx, row), nil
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
