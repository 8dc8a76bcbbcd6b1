package esport

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	openapitypes "github.com/oapi-codegen/runtime/types"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/esport/esportdb"
	"homespawn/internal/slice"
)

var (
	errAlreadyOnRoster = apierror.NewRuleViolation("already_on_roster", "The player is already in that team on or after this date")
	// ErrNotOnRoster is the answer for a player who is not a current member of a team.
	ErrNotOnRoster = apierror.NewRuleViolation("not_on_roster", "The player isn’t on that team’s current roster")
)

// RosterChange is a player joining or leaving a team on a date.
type RosterChange struct {
	TeamID   uuid.UUID
	PlayerID uuid.UUID
	Date     time.Time
}

// SetTeamMemberRole changes the role of a player on a current roster.
func (h *Handler) SetTeamMemberRole(ctx context.Context, request esportapi.SetTeamMemberRoleRequestObject) (esportapi.SetTeamMemberRoleResponseObject, error) {
	return esportapi.SetTeamMemberRole204Response{}, SetMemberRole(ctx, h.pool, request.ID, request.Body.PlayerID, request.Body.Role)
}

// StartMembership adds a player to a roster and returns the ID of the new team_members row.
func StartMembership(ctx context.Context, tx pgx.Tx, change RosterChange, role esportapi.TeamRole) (uuid.UUID, error) {
	queries := esportdb.New(tx)
	// The lock keeps a concurrent change from adding an overlapping membership.
	if _, err := queries.LockPlayer(ctx, change.PlayerID); err != nil {
		return uuid.Nil, database.ReplaceNoRows(err, errPlayerNotFound)
	}
	hasOverlap, err := queries.HasMembershipAfter(ctx, esportdb.HasMembershipAfterParams(change))
	if err != nil {
		return uuid.Nil, fmt.Errorf("check memberships of player %s: %w", change.PlayerID, err)
	}
	if hasOverlap {
		return uuid.Nil, errAlreadyOnRoster
	}
	memberID := database.GenerateID()
	return memberID, replaceConstraintError(queries.StartMembership(ctx, esportdb.StartMembershipParams{
		ID: memberID, TeamID: change.TeamID, PlayerID: change.PlayerID, Role: string(role), FromDate: change.Date,
	}))
}

// EndMembership removes a player from a current roster and returns the ID of the ended team_members row.
func EndMembership(ctx context.Context, tx pgx.Tx, change RosterChange) (uuid.UUID, error) {
	memberID, err := esportdb.New(tx).EndMembership(ctx, esportdb.EndMembershipParams{
		TeamID: change.TeamID, PlayerID: change.PlayerID, ToDate: change.Date,
	})
	return memberID, replaceConstraintError(database.ReplaceNoRows(err, ErrNotOnRoster))
}

// SetMemberRole changes the role of a player on a current roster.
func SetMemberRole(ctx context.Context, db database.Executor, teamID, playerID uuid.UUID, role esportapi.TeamRole) error {
	_, err := esportdb.New(db).SetMemberRole(ctx, esportdb.SetMemberRoleParams{TeamID: teamID, PlayerID: playerID, Role: string(role)})
	return database.ReplaceNoRows(err, ErrNotOnRoster)
}

// LoadLineups returns the members of each of teamIDs on date, captain first.
func LoadLineups(ctx context.Context, db database.Executor, date time.Time, teamIDs ...uuid.UUID) (map[uuid.UUID][]esportapi.TeamMember, error) {
	rows, err := esportdb.New(db).ListLineups(ctx, esportdb.ListLineupsParams{TeamIds: teamIDs, Date: date})
	if err != nil {
		return nil, fmt.Errorf("list lineups of %d teams: %w", len(teamIDs), err)
	}
	members, err := buildTeamMembers(ctx, db, rows)
	if err != nil {
		return nil, err
	}
	lineups := map[uuid.UUID][]esportapi.TeamMember{}
	for _, teamID := range teamIDs {
		lineups[teamID] = []esportapi.TeamMember{}
	}
	for _, member := range members {
		lineups[member.Team.ID] = append(lineups[member.Team.ID], member)
	}
	return lineups, nil
}

func buildTeamMembers(ctx context.Context, db database.Executor, rows []esportdb.TeamMember) ([]esportapi.TeamMember, error) {
	players, err := LoadPlayers(ctx, db, slice.Map(rows, func(row esportdb.TeamMember) uuid.UUID { return row.PlayerID }))
	if err != nil {
		return nil, err
	}
	teams, err := LoadTeams(ctx, db, slice.Map(rows, func(row esportdb.TeamMember) uuid.UUID { return row.TeamID }))
	return slice.Map(rows, func(row esportdb.TeamMember) esportapi.TeamMember {
		member := esportapi.TeamMember{
			ID: row.ID, Team: teams[row.TeamID], Player: players[row.PlayerID],
			Role: esportapi.TeamRole(row.Role), FromDate: openapitypes.Date{Time: row.FromDate},
		}
		if row.ToDate != nil {
			member.ToDate = &openapitypes.Date{Time: *row.ToDate}
		}
		return member
	}), err
}
