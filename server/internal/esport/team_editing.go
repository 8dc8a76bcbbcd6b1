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

// CreateTeam creates a team with an empty roster.
func (h *Handler) CreateTeam(ctx context.Context, request esportapi.CreateTeamRequestObject) (esportapi.CreateTeamResponseObject, error) {
	team, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (esportapi.Team, error) {
		return CreateTeam(ctx, tx, *request.Body)
	})
	return esportapi.CreateTeam201JSONResponse(team), err
}

// UpdateTeam replaces the fields of a team.
func (h *Handler) UpdateTeam(ctx context.Context, request esportapi.UpdateTeamRequestObject) (esportapi.UpdateTeamResponseObject, error) {
	team, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (esportapi.Team, error) {
		return UpdateTeam(ctx, tx, request.ID, request.Params.Revision, *request.Body)
	})
	return esportapi.UpdateTeam200JSONResponse(team), err
}

// CreateTeam inserts a team. input has passed its validate tags.
func CreateTeam(ctx context.Context, tx pgx.Tx, input esportapi.TeamInput) (esportapi.Team, error) {
	return saveTeam(ctx, tx, database.GenerateID(), input)
}

// UpdateTeam replaces the fields of a team, unless it has changed since baseRevision.
func UpdateTeam(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, baseRevision int32, input esportapi.TeamInput) (esportapi.Team, error) {
	revision, err := esportdb.New(tx).LockTeam(ctx, teamID)
	if err != nil {
		return esportapi.Team{}, database.ReplaceNoRows(err, errTeamNotFound)
	}
	if err := validation.RequireRevision(revision, baseRevision); err != nil {
		return esportapi.Team{}, err
	}
	return saveTeam(ctx, tx, teamID, input)
}

func saveTeam(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, input esportapi.TeamInput) (esportapi.Team, error) {
	if err := media.ReplaceUploads(ctx, tx, buildTeamTarget(teamID), slice.CollectNonNil(input.LogoID)); err != nil {
		return esportapi.Team{}, err
	}
	row, err := esportdb.New(tx).SaveTeam(ctx, esportdb.SaveTeamParams{
		ID:     teamID,
		Name:   markup.CollapseWhitespace(input.Name),
		Tag:    markup.CollapseWhitespace(input.Tag),
		Game:   markup.CollapseWhitespace(input.Game),
		Color:  string(input.Color),
		LogoID: input.LogoID,
	})
	if err != nil {
		return esportapi.Team{}, fmt.Errorf("save team %s: %w", teamID, err)
	}
	return buildTeam(ctx, row), nil
}

func buildTeamTarget(teamID uuid.UUID) visibility.Target {
	return visibility.Target{Type: "team", ID: teamID}
}
