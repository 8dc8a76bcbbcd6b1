package clan

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/clan/clanapi"
	"homespawn/internal/clan/clandb"
	"homespawn/internal/commonapi"
	"homespawn/internal/database"
	"homespawn/internal/esport"
	"homespawn/internal/friend"
	"homespawn/internal/notification"
	"homespawn/internal/notification/notificationapi"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

const maxRosterSize = 20

var (
	errAlreadyMember     = apierror.NewInvalidField("username", "already_on_roster", "This member is already in the clan")
	errInvitationRefused = apierror.NewInvalidField("username", "invitation_refused", "You can’t invite this member")
	errRosterFull        = apierror.NewRuleViolation("roster_full", fmt.Sprintf("A clan can have at most %d members and open invitations", maxRosterSize))
)

// CreateClanInvitation invites a user to a clan that the viewer captains. A repeated invitation notifies nobody.
func (h *Handler) CreateClanInvitation(ctx context.Context, request clanapi.CreateClanInvitationRequestObject) (clanapi.CreateClanInvitationResponseObject, error) {
	return clanapi.CreateClanInvitation204Response{}, h.changeClanAsCaptain(ctx, request.ID, func(tx pgx.Tx, clan clanapi.Clan) error {
		userID, err := findInvitableUser(ctx, tx, clan, request.Body.Username)
		if err != nil {
			return err
		}
		rowCount, err := clandb.New(tx).CreateInvitation(ctx, clandb.CreateInvitationParams{TeamID: clan.ID, UserID: userID})
		if err != nil || rowCount == 0 {
			return err
		}
		return notification.CreateNotification(ctx, tx, notification.NewNotification{
			Type: notificationapi.NotificationTypeClanInvitation, RecipientIDs: []uuid.UUID{userID}, ActorID: new(viewer.GetUserID(ctx)),
			Target: visibility.Target{Type: "team", ID: clan.ID}, Subject: clan.Team.Name,
		})
	})
}

// DeleteClanInvitation withdraws an invitation as the captain, or declines it as the invited user.
func (h *Handler) DeleteClanInvitation(ctx context.Context, request clanapi.DeleteClanInvitationRequestObject) (clanapi.DeleteClanInvitationResponseObject, error) {
	return clanapi.DeleteClanInvitation204Response{}, h.changeClan(ctx, request.ID, func(tx pgx.Tx, clan clanapi.Clan) error {
		if request.UserID != viewer.GetUserID(ctx) && !isCaptain(clan) {
			return errNotCaptain
		}
		return deleteInvitation(ctx, tx, clan.ID, request.UserID)
	})
}

func findInvitableUser(ctx context.Context, tx pgx.Tx, clan clanapi.Clan, username string) (uuid.UUID, error) {
	userID, err := esport.ResolveUsername(ctx, tx, username)
	if err != nil {
		return uuid.Nil, err
	}
	if err := friend.RequireNoBlock(ctx, tx, userID, errInvitationRefused); err != nil {
		return uuid.Nil, err
	}
	conditions, err := clandb.New(tx).GetInvitationConditions(ctx, clandb.GetInvitationConditionsParams{TeamID: clan.ID, UserID: userID})
	switch {
	case err != nil:
		return uuid.Nil, fmt.Errorf("check invitation of user %s: %w", userID, err)
	case conditions.IsMember:
		return uuid.Nil, errAlreadyMember
	case clan.MemberCount+conditions.OtherInvitationCount >= maxRosterSize:
		return uuid.Nil, errRosterFull
	default:
		return userID, nil
	}
}

func deleteInvitation(ctx context.Context, tx pgx.Tx, teamID, userID uuid.UUID) error {
	if err := clandb.New(tx).DeleteInvitation(ctx, clandb.DeleteInvitationParams{TeamID: teamID, UserID: userID}); err != nil {
		return fmt.Errorf("delete invitation of user %s: %w", userID, err)
	}
	return notification.DeleteNotifications(ctx, tx, userID, notificationapi.NotificationTypeClanInvitation, teamID)
}

func loadInvitedUsers(ctx context.Context, db database.Executor, clan clanapi.Clan) ([]commonapi.UserSummary, error) {
	if !isCaptain(clan) {
		return []commonapi.UserSummary{}, nil
	}
	userIDs, err := clandb.New(db).ListInvitedUserIDs(ctx, clan.ID)
	if err != nil {
		return nil, fmt.Errorf("list invitations of team %s: %w", clan.ID, err)
	}
	users, err := user.LoadSummaries(ctx, db, userIDs)
	return slice.Map(userIDs, func(userID uuid.UUID) commonapi.UserSummary { return users[userID] }), err
}
