package clan

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/clan/clanapi"
	"homespawn/internal/clan/clandb"
	"homespawn/internal/database"
	"homespawn/internal/esport"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/viewer"
)

const maxClansPerUser = 5

var (
	errNotInvited         = apierror.NewRuleViolation("not_invited", "This invitation is no longer open")
	errCaptainCannotLeave = apierror.NewRuleViolation("captain_cannot_leave", "Make someone else captain first, or disband the clan")
	errPlayerWithoutUser  = apierror.NewRuleViolation("player_without_account", "Only a player with an account can be captain")
	errTooManyClans       = apierror.NewRuleViolation("too_many_clans", fmt.Sprintf("You can be in at most %d clans", maxClansPerUser))
)

// JoinClan accepts the viewer's invitation.
func (h *Handler) JoinClan(ctx context.Context, request clanapi.JoinClanRequestObject) (clanapi.JoinClanResponseObject, error) {
	return clanapi.JoinClan204Response{}, h.changeClan(ctx, request.ID, func(tx pgx.Tx, clan clanapi.Clan) error {
		if clan.OwnRole != nil {
			return nil
		}
		if !clan.IsInvited {
			return errNotInvited
		}
		if err := deleteInvitation(ctx, tx, clan.ID, viewer.GetUserID(ctx)); err != nil {
			return err
		}
		return startOwnMembership(ctx, tx, clan.ID, esportapi.TeamRolePlayer)
	})
}

// LeaveClan ends the viewer's membership.
func (h *Handler) LeaveClan(ctx context.Context, request clanapi.LeaveClanRequestObject) (clanapi.LeaveClanResponseObject, error) {
	return clanapi.LeaveClan204Response{}, h.changeClan(ctx, request.ID, func(tx pgx.Tx, clan clanapi.Clan) error {
		if clan.OwnRole == nil {
			return nil
		}
		if isCaptain(clan) {
			return errCaptainCannotLeave
		}
		playerID, err := esport.EnsureUserPlayer(ctx, tx, viewer.GetUserID(ctx))
		if err != nil {
			return err
		}
		_, err = esport.EndMembership(ctx, tx, buildRosterChange(clan.ID, playerID))
		return err
	})
}

// RemoveClanMember removes another player from a clan that the viewer captains.
func (h *Handler) RemoveClanMember(ctx context.Context, request clanapi.RemoveClanMemberRequestObject) (clanapi.RemoveClanMemberResponseObject, error) {
	return clanapi.RemoveClanMember204Response{}, h.changeClanAsCaptain(ctx, request.ID, func(tx pgx.Tx, clan clanapi.Clan) error {
		userID, err := getMemberUserID(ctx, tx, clan.ID, request.PlayerID)
		if err != nil {
			return err
		}
		if userID != nil && *userID == viewer.GetUserID(ctx) {
			return errCaptainCannotLeave
		}
		_, err = esport.EndMembership(ctx, tx, buildRosterChange(clan.ID, request.PlayerID))
		return err
	})
}

// TransferClanCaptaincy makes another user on the roster captain, and the viewer a player.
func (h *Handler) TransferClanCaptaincy(ctx context.Context, request clanapi.TransferClanCaptaincyRequestObject) (clanapi.TransferClanCaptaincyResponseObject, error) {
	return clanapi.TransferClanCaptaincy204Response{}, h.changeClanAsCaptain(ctx, request.ID, func(tx pgx.Tx, clan clanapi.Clan) error {
		userID, err := getMemberUserID(ctx, tx, clan.ID, request.Body.PlayerID)
		if err != nil {
			return err
		}
		if userID == nil {
			return errPlayerWithoutUser
		}
		ownPlayerID, err := esport.EnsureUserPlayer(ctx, tx, viewer.GetUserID(ctx))
		if err != nil {
			return err
		}
		if err := esport.SetMemberRole(ctx, tx, clan.ID, ownPlayerID, esportapi.TeamRolePlayer); err != nil {
			return err
		}
		return esport.SetMemberRole(ctx, tx, clan.ID, request.Body.PlayerID, esportapi.TeamRoleCaptain)
	})
}

func startOwnMembership(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, role esportapi.TeamRole) error {
	userID := viewer.GetUserID(ctx)
	// EnsureUserPlayer locks the player, so concurrent requests count each other's memberships.
	playerID, err := esport.EnsureUserPlayer(ctx, tx, userID)
	if err != nil {
		return err
	}
	teamCount, err := clandb.New(tx).CountUserTeams(ctx, userID)
	if err != nil {
		return fmt.Errorf("count teams of user %s: %w", userID, err)
	}
	if teamCount >= maxClansPerUser {
		return errTooManyClans
	}
	_, err = esport.StartMembership(ctx, tx, buildRosterChange(teamID, playerID), role)
	return err
}

// getMemberUserID returns the user of a player on the current roster, which is nil for a player without one.
func getMemberUserID(ctx context.Context, tx pgx.Tx, teamID, playerID uuid.UUID) (*uuid.UUID, error) {
	userID, err := clandb.New(tx).GetMemberUserID(ctx, clandb.GetMemberUserIDParams{TeamID: teamID, PlayerID: playerID})
	return userID, database.ReplaceNoRows(err, esport.ErrNotOnRoster)
}

func buildRosterChange(teamID, playerID uuid.UUID) esport.RosterChange {
	return esport.RosterChange{TeamID: teamID, PlayerID: playerID, Date: time.Now().UTC()}
}
