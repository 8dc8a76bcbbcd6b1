package clan_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homespawn/internal/clan/clanapi"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/testserver"
)

func TestClanNameIsUniqueAfterFolding(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	createClan(t, server, "Old Guard")

	response := server.CreateMember(t).PostJSON(t, "/clans", buildClanInput(" old  GUARD"))

	response.RequireError(t, http.StatusUnprocessableEntity, "clan_name_taken")
}

func TestRenamingClanRenamesItsForum(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	own := createClan(t, server, "Old Guard")

	own.captain.PutJSON(t, own.path+"?revision=1", buildClanInput("OLD GUARD")).RequireStatus(t, http.StatusOK)

	require.Equal(t, "OLD GUARD", testserver.QueryValue[string](t, server, "SELECT title FROM forum_sections"))
}

func TestCaptainCanChangeNothingOfAnotherTeam(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	target, other, invitee := createClan(t, server, "Old Guard"), createClan(t, server, "Tidewall"), server.CreateMember(t)
	member := target.addMember(t)
	target.inviteUser(t, invitee)
	expected := target.fetchDetail(t, target.captain)
	challenge := clanapi.ClanChallengeInput{ChallengerID: target.id, OpponentID: other.id, StartsAt: time.Now().Add(time.Hour), BestOf: 1, RoundsPerHalf: 12}

	for _, client := range []*testserver.Client{other.captain, member, server.CreateModerator(t)} {
		for _, response := range []*testserver.Response{
			client.PutJSON(t, target.path+"?revision=1", buildClanInput("Renamed")),
			client.Delete(t, target.path),
			client.PostJSON(t, target.path+"/invitations", clanapi.ClanInvitationInput{Username: other.captain.Username}),
			client.Delete(t, fmt.Sprintf("%s/invitations/%s", target.path, invitee.UserID)),
			client.Delete(t, target.buildMemberPath(t, target.captain)),
			client.PutJSON(t, target.path+"/captain", clanapi.ClanCaptainInput{PlayerID: getPlayerID(t, member)}),
			client.PostJSON(t, "/clan-challenges", challenge),
		} {
			response.RequireError(t, http.StatusForbidden, "not_captain")
		}
	}

	require.Equal(t, expected, target.fetchDetail(t, target.captain))
}

func TestCaptainCannotRemovePlayerOfAnotherTeamThroughOwnClan(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	own, other := createClan(t, server, "Old Guard"), createClan(t, server, "Tidewall")

	own.captain.Delete(t, own.buildMemberPath(t, other.captain)).RequireError(t, http.StatusUnprocessableEntity, "not_on_roster")
}

func TestJoiningNeedsOpenInvitation(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	own, invitee := createClan(t, server, "Old Guard"), server.CreateMember(t)
	own.inviteUser(t, invitee)

	invitee.Delete(t, fmt.Sprintf("%s/invitations/%s", own.path, invitee.UserID))

	invitee.PutJSON(t, own.path+"/membership", nil).RequireError(t, http.StatusUnprocessableEntity, "not_invited")
}

func TestInvitationIsShownToInviteeAndCaptainOnly(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	own, invitee := createClan(t, server, "Old Guard"), server.CreateMember(t)

	own.inviteUser(t, invitee)

	require.Equal(t, "Old Guard", invitee.FetchNotifications(t)[0].Subject)
	require.True(t, testserver.DecodeJSON[clanapi.OwnClanList](t, invitee.Get(t, "/own-clans")).Items[0].IsInvited)
	require.Len(t, own.fetchDetail(t, own.captain).InvitedUsers, 1)
	require.Empty(t, own.fetchDetail(t, server.Guest).InvitedUsers)
}

func TestBlockRefusesInvitation(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	own, invitee := createClan(t, server, "Old Guard"), server.CreateMember(t)
	server.InsertBlock(t, invitee, own.captain)

	own.inviteUser(t, invitee).RequireError(t, http.StatusUnprocessableEntity, "invitation_refused")
}

func TestLeavingWritesLineupHistory(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	own := createClan(t, server, "Old Guard")

	own.addMember(t).Delete(t, own.path+"/membership")

	history := testserver.DecodeJSON[esportapi.TeamDetail](t, server.Guest.Get(t, "/teams/"+own.id.String())).Members
	require.NotNil(t, history[1].ToDate)
	require.Len(t, own.fetchDetail(t, server.Guest).Members, 1)
}

func TestCaptainLeavesOnlyAfterTransfer(t *testing.T) {
	t.Parallel()
	own := createClan(t, testserver.New(t), "Old Guard")
	member := own.addMember(t)
	own.captain.Delete(t, own.path+"/membership").RequireError(t, http.StatusUnprocessableEntity, "captain_cannot_leave")

	own.captain.PutJSON(t, own.path+"/captain", clanapi.ClanCaptainInput{PlayerID: getPlayerID(t, member)})

	own.captain.Delete(t, own.path+"/membership").RequireStatus(t, http.StatusNoContent)
	require.Equal(t, esportapi.TeamRoleCaptain, *own.fetchDetail(t, member).Clan.OwnRole)
}

func TestDisbandedClanLeavesListAndHasNoRoster(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	own, other := createClan(t, server, "Old Guard"), createClan(t, server, "Tidewall")
	own.addMember(t)

	own.captain.Delete(t, own.path)

	require.Empty(t, own.fetchDetail(t, server.Guest).Members)
	require.Equal(t, other.id, testserver.DecodeJSON[clanapi.ClanPage](t, server.Guest.Get(t, "/clans")).Items[0].ID)
}

func TestDeletedCaptainIsReplacedByLongestServingUser(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	own := createClan(t, server, "Old Guard")
	firstMember := own.addMember(t)
	own.addMember(t)

	server.ExecuteSQL(t, "SELECT remove_user_from_competitions($1)", own.captain.UserID)

	require.Equal(t, esportapi.TeamRoleCaptain, *own.fetchDetail(t, firstMember).Clan.OwnRole)
}

func TestDeletedOnlyMemberDisbandsClan(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	own := createClan(t, server, "Old Guard")

	server.ExecuteSQL(t, "SELECT remove_user_from_competitions($1)", own.captain.UserID)

	require.True(t, own.fetchDetail(t, server.Guest).Clan.IsDisbanded)
}

func TestHiddenClanNameIsShownNowhere(t *testing.T) {
	t.Parallel()
	f := acceptChallenge(t)

	f.HideContent(t, "team", f.challenger.id)

	for _, path := range []string{"/clans", "/teams", "/players", "/matches", f.challenger.path, "/teams/" + f.challenger.id.String()} {
		require.NotContains(t, string(f.Guest.Get(t, path).Body), "Old Guard", path)
	}
}
