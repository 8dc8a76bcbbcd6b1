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

// CreateTournament adds a tournament.
func (h *Handler) CreateTournament(ctx context.Context, request esportapi.CreateTournamentRequestObject) (esportapi.CreateTournamentResponseObject, error) {
	tournament, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (esportapi.Tournament, error) {
		return saveTournament(ctx, tx, database.GenerateID(), *request.Body)
	})
	return esportapi.CreateTournament201JSONResponse(tournament), err
}

// UpdateTournament replaces the fields of a tournament.
func (h *Handler) UpdateTournament(ctx context.Context, request esportapi.UpdateTournamentRequestObject) (esportapi.UpdateTournamentResponseObject, error) {
	tournament, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (esportapi.Tournament, error) {
		revision, err := esportdb.New(tx).LockTournament(ctx, request.ID)
		if err != nil {
			return esportapi.Tournament{}, database.ReplaceNoRows(err, ErrTournamentNotFound)
		}
		if err := validation.RequireRevision(revision, request.Params.Revision); err != nil {
			return esportapi.Tournament{}, err
		}
		return saveTournament(ctx, tx, request.ID, *request.Body)
	})
	return esportapi.UpdateTournament200JSONResponse(tournament), err
}

func saveTournament(ctx context.Context, tx pgx.Tx, tournamentID uuid.UUID, input esportapi.TournamentInput) (esportapi.Tournament, error) {
	if err := requireSupportedYear("startsAt", input.StartsAt); err != nil {
		return esportapi.Tournament{}, err
	}
	if err := media.ReplaceUploads(ctx, tx, buildTournamentTarget(tournamentID), slice.CollectNonNil(input.CoverID)); err != nil {
		return esportapi.Tournament{}, err
	}
	row, err := esportdb.New(tx).SaveTournament(ctx, esportdb.SaveTournamentParams{
		ID:       tournamentID,
		Name:     markup.CollapseWhitespace(input.Name),
		Game:     markup.CollapseWhitespace(input.Game),
		Status:   string(input.Status),
		Format:   markup.CollapseWhitespace(input.Format),
		Location: markup.CollapseWhitespace(input.Location),
		StartsAt: input.StartsAt,
		CoverID:  input.CoverID,
	})
	if err != nil {
		return esportapi.Tournament{}, fmt.Errorf("save tournament %s: %w", tournamentID, err)
	}
	return buildTournament(ctx, row), nil
}

func buildTournamentTarget(tournamentID uuid.UUID) visibility.Target {
	return visibility.Target{Type: "tournament", ID: tournamentID}
}
