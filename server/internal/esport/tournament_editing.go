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
	"homespawn/internal/visibility"
)

// CreateTournament adds a tournament.
func (h *Handler) CreateTournament(ctx context.Context, request esportapi.CreateTournamentRequestObject) (esportapi.CreateTournamentResponseObject, error) {
	params, err := buildTournamentParams(database.GenerateID(), *request.Body)
	if err != nil {
		return nil, err
	}
	row, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (esportdb.Tournament, error) {
		row, err := esportdb.New(tx).CreateTournament(ctx, params)
		if err != nil {
			return row, fmt.Errorf("create tournament %q: %w", params.Name, err)
		}
		return row, attachCover(ctx, tx, row)
	})
	return esportapi.CreateTournament201JSONResponse(buildTournament(ctx, row)), replaceConstraintError(err)
}

// UpdateTournament replaces the fields of a tournament.
func (h *Handler) UpdateTournament(ctx context.Context, request esportapi.UpdateTournamentRequestObject) (esportapi.UpdateTournamentResponseObject, error) {
	params, err := buildTournamentParams(request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	row, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (esportdb.Tournament, error) {
		row, err := esportdb.New(tx).UpdateTournament(ctx, esportdb.UpdateTournamentParams(params))
		if err != nil {
			return row, database.ReplaceNoRows(err, ErrTournamentNotFound)
		}
		if err := RequireRevision(row.Revision-1, request.Params.Revision); err != nil {
			return row, err
		}
		return row, attachCover(ctx, tx, row)
	})
	return esportapi.UpdateTournament200JSONResponse(buildTournament(ctx, row)), replaceConstraintError(err)
}

func buildTournamentParams(tournamentID uuid.UUID, input esportapi.TournamentInput) (esportdb.CreateTournamentParams, error) {
	return esportdb.CreateTournamentParams{
		ID:       tournamentID,
		Name:     markup.CollapseWhitespace(input.Name),
		Game:     markup.CollapseWhitespace(input.Game),
		Status:   string(input.Status),
		Format:   markup.CollapseWhitespace(input.Format),
		Location: markup.CollapseWhitespace(input.Location),
		StartsAt: input.StartsAt,
		CoverID:  input.CoverID,
	}, requireSupportedYear("startsAt", input.StartsAt)
}

func attachCover(ctx context.Context, tx pgx.Tx, row esportdb.Tournament) error {
	return media.ReplaceUploads(ctx, tx, buildTournamentTarget(row.ID), media.CollectIDs(row.CoverID))
}

func buildTournamentTarget(tournamentID uuid.UUID) visibility.Target {
	return visibility.Target{Type: "tournament", ID: tournamentID}
}
