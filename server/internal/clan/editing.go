package clan

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/clan/clanapi"
	"homespawn/internal/clan/clandb"
	"homespawn/internal/database"
	"homespawn/internal/esport"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/forum"
	"homespawn/internal/markup"
)

var (
	errNameTaken       = apierror.NewInvalidField("name", "clan_name_taken", "Another team has this name")
	errOpenCompetition = apierror.NewRuleViolation("clan_has_open_matches", "A clan can’t disband while it has an open match or is in a running tournament")
)

// CreateClan creates a team with a private forum and the viewer as captain.
func (h *Handler) CreateClan(ctx context.Context, request clanapi.CreateClanRequestObject) (clanapi.CreateClanResponseObject, error) {
	input := *request.Body
	team, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (esportapi.Team, error) {
		if err := reserveName(ctx, tx, uuid.Nil, input.Name); err != nil {
			return esportapi.Team{}, err
		}
		team, err := esport.CreateTeam(ctx, tx, buildTeamInput(input))
		if err != nil {
			return team, err
		}
		if err := startOwnMembership(ctx, tx, team.ID, esportapi.TeamRoleCaptain); err != nil {
			return team, err
		}
		if _, err := ensureForumSection(ctx, tx, team); err != nil {
			return team, err
		}
		return team, setDescription(ctx, tx, team.ID, input.Description)
	})
	return clanapi.CreateClan201JSONResponse(team), err
}

// UpdateClan replaces the fields of a clan that the viewer captains.
func (h *Handler) UpdateClan(ctx context.Context, request clanapi.UpdateClanRequestObject) (clanapi.UpdateClanResponseObject, error) {
	input := *request.Body
	var team esportapi.Team
	err := h.changeClanAsCaptain(ctx, request.ID, func(tx pgx.Tx, clan clanapi.Clan) (err error) {
		if err := reserveName(ctx, tx, clan.ID, input.Name); err != nil {
			return err
		}
		if team, err = esport.UpdateTeam(ctx, tx, clan.ID, request.Params.Revision, buildTeamInput(input)); err != nil {
			return err
		}
		if err := forum.RenameTeamSection(ctx, tx, clan.ID, clan.Team.Name, team.Name); err != nil {
			return fmt.Errorf("rename forum section of team %s: %w", clan.ID, err)
		}
		return setDescription(ctx, tx, clan.ID, input.Description)
	})
	return clanapi.UpdateClan200JSONResponse(team), err
}

// DisbandClan ends every membership of a clan that the viewer captains.
func (h *Handler) DisbandClan(ctx context.Context, request clanapi.DisbandClanRequestObject) (clanapi.DisbandClanResponseObject, error) {
	return clanapi.DisbandClan204Response{}, h.changeClanAsCaptain(ctx, request.ID, func(tx pgx.Tx, clan clanapi.Clan) error {
		queries := clandb.New(tx)
		if err := queries.DisbandClan(ctx, clan.ID); err != nil {
			return fmt.Errorf("disband team %s: %w", clan.ID, err)
		}
		// The check comes second, because DisbandClan waits for a concurrent acceptance of a challenge or start of a tournament.
		hasOpenCompetition, err := queries.HasOpenCompetition(ctx, clan.ID)
		if err != nil {
			return fmt.Errorf("check open matches of team %s: %w", clan.ID, err)
		}
		if hasOpenCompetition {
			return errOpenCompetition
		}
		return nil
	})
}

// SetClanHidden hides or restores a team, and its label beside the nicknames of its roster.
func SetClanHidden(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, isHidden bool) error {
	queries := clandb.New(tx)
	if _, err := queries.SetClanHidden(ctx, clandb.SetClanHiddenParams{ID: teamID, Hidden: isHidden}); err != nil {
		return database.ReplaceNoRows(err, errClanNotFound)
	}
	return queries.UpdateRosterLabels(ctx, teamID)
}

// reserveName refuses a name that a team other than teamID has, and locks the name until tx ends.
func reserveName(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, typedName string) error {
	queries, name := clandb.New(tx), markup.CollapseWhitespace(typedName)
	if err := queries.LockClanName(ctx, name); err != nil {
		return fmt.Errorf("lock clan name %q: %w", name, err)
	}
	isTaken, err := queries.IsNameTaken(ctx, clandb.IsNameTakenParams{TeamID: teamID, Name: name})
	if isTaken {
		return errNameTaken
	}
	return err
}

func setDescription(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, description string) error {
	return clandb.New(tx).SetDescription(ctx, clandb.SetDescriptionParams{ID: teamID, Description: strings.TrimSpace(description)})
}

func buildTeamInput(input clanapi.ClanInput) esportapi.TeamInput {
	return esportapi.TeamInput{Name: input.Name, Tag: input.Tag, Game: input.Game, Color: input.Color, LogoID: input.LogoID}
}
