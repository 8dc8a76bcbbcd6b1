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
	row, err := esportdb.New(tx).CreateTeam(ctx, buildTeamParams(database.GenerateID(), input))
	if err != nil {
		return esportapi.Team{}, replaceConstraintError(fmt.Errorf("create team %q: %w", input.Name, err))
	}
	return buildTeam(ctx, row), media.AttachUploads(ctx, tx, buildTeamTarget(row.ID), media.CollectIDs(input.LogoID))
}

// UpdateTeam replaces the fields of a team, unless it has changed since baseRevision.
func UpdateTeam(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, baseRevision int32, input esportapi.TeamInput) (esportapi.Team, error) {
	row, err := esportdb.New(tx).UpdateTeam(ctx, esportdb.UpdateTeamParams(buildTeamParams(teamID, input)))
	if err != nil {
		return esportapi.Team{}, replaceConstraintError(database.ReplaceNoRows(err, errTeamNotFound))
	}
	if err := RequireRevision(row.Revision-1, baseRevision); err != nil {
		return esportapi.Team{}, err
	}
	return buildTeam(ctx, row), media.ReplaceUploads(ctx, tx, buildTeamTarget(teamID), media.CollectIDs(input.LogoID))
}

func buildTeamParams(teamID uuid.UUID, input esportapi.TeamInput) esportdb.CreateTeamParams {
	return esportdb.CreateTeamParams{
		ID:     teamID,
		Name:   markup.CollapseWhitespace(input.Name),
		Tag:    markup.CollapseWhitespace(input.Tag),
		Game:   markup.CollapseWhitespace(input.Game),
		Color:  string(input.Color),
		LogoID: input.LogoID,
	}
}

func buildTeamTarget(teamID uuid.UUID) visibility.Target {
	return visibility.Target{Type: "team", ID: teamID}
}
