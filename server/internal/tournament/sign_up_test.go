package tournament_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/esport/esportapi"
	"homespawn/internal/testserver"
	"homespawn/internal/tournament/tournamentapi"
)

func TestConcurrentSignUpsRespectCapacity(t *testing.T) {
	t.Parallel()
	f := openTournament(t, singleElimination, 0)

	responses := testserver.RunConcurrently(10, func(int) *testserver.Response {
		captain := f.CreateMember(t)
		return f.signUpTeam(t, captain, f.InsertTeam(t, captain))
	})

	require.Equal(t, map[int]int{http.StatusNoContent: 6, http.StatusUnprocessableEntity: 4}, testserver.CountStatuses(responses))
	require.EqualValues(t, 6, f.fetchTournament(t).TeamCount)
}

func TestSignUpAfterDeadlineIsRefused(t *testing.T) {
	t.Parallel()
	f := openTournament(t, singleElimination, 0)
	captain := f.CreateMember(t)
	f.ExecuteSQL(t, "UPDATE tournaments SET sign_up_ends_at = now() - interval '1 second'")

	f.signUpTeam(t, captain, f.InsertTeam(t, captain)).RequireError(t, http.StatusUnprocessableEntity, "sign_up_closed")
}

func TestPlayerEntersWithOneTeamOnly(t *testing.T) {
	t.Parallel()
	f := openTournament(t, singleElimination, 1)
	captain := f.CreateMember(t)

	response := f.signUpTeam(t, captain, f.InsertTeam(t, captain, f.captains[0]))

	require.Contains(t, response.RequireError(t, http.StatusUnprocessableEntity, "player_already_entered").Message, f.captains[0].Username)
	require.Len(t, f.fetchEntries(t), 1)
}

func TestRosterSnapshotChangesOnlyWithNewSignUp(t *testing.T) {
	t.Parallel()
	f := openTournament(t, singleElimination, 0)
	captain, player := f.CreateMember(t), f.CreateMember(t)
	teamID := f.InsertTeam(t, captain, player)
	f.signUpTeam(t, captain, teamID)

	f.EndTeamMemberships(t, player)
	require.Len(t, f.fetchEntries(t)[0].Players, 2)

	f.signUpTeam(t, captain, teamID)
	require.Len(t, f.fetchEntries(t)[0].Players, 1)
}

func TestCaptainCannotChangeEntryOfAnotherTeam(t *testing.T) {
	t.Parallel()
	f := openTournament(t, singleElimination, 2)

	f.signUpTeam(t, f.captains[0], f.teamIDs[1]).RequireError(t, http.StatusForbidden, "not_captain")
	f.captains[0].Delete(t, f.buildEntryPath(f.teamIDs[1])).RequireError(t, http.StatusForbidden, "not_captain")
}

func TestWithdrawalRemovalAndDisbandingFreeCapacity(t *testing.T) {
	t.Parallel()
	f := openTournament(t, singleElimination, 3)

	f.captains[0].Delete(t, f.buildEntryPath(f.teamIDs[0]))
	f.moderator.Delete(t, f.path+"/seeds/"+f.teamIDs[1].String())
	f.captains[2].Delete(t, "/clans/"+f.teamIDs[2].String())

	require.Zero(t, f.fetchTournament(t).TeamCount)
}

func TestStartedTournamentKeepsItsTeamsAndRules(t *testing.T) {
	t.Parallel()
	f := startTournament(t, singleElimination, 3)

	f.captains[0].Delete(t, f.buildEntryPath(f.teamIDs[0])).RequireError(t, http.StatusUnprocessableEntity, "tournament_started")
	f.captains[0].Delete(t, "/clans/"+f.teamIDs[0].String()).RequireError(t, http.StatusUnprocessableEntity, "clan_has_open_matches")
	f.moderator.PutJSON(t, f.path+"/rules?revision=2", buildRules("round_robin")).RequireError(t, http.StatusUnprocessableEntity, "tournament_started")
}

func TestStartNeedsTwoTeams(t *testing.T) {
	t.Parallel()
	f := openTournament(t, singleElimination, 1)

	f.moderator.PostJSON(t, f.path+"/start", nil).RequireError(t, http.StatusUnprocessableEntity, "too_few_teams")
}

func TestSeedsOrderBracket(t *testing.T) {
	t.Parallel()
	f := openTournament(t, singleElimination, 2)

	f.moderator.PutJSON(t, f.path+"/seeds", tournamentapi.TournamentSeedsInput{TeamIDs: []uuid.UUID{f.teamIDs[1], f.teamIDs[0]}})

	require.Equal(t, f.teamIDs[1], f.fetchBracket(t).Teams[0].ID)
}

func TestSeedsMustNameEachTeamOnce(t *testing.T) {
	t.Parallel()
	f := openTournament(t, singleElimination, 2)

	for _, teamIDs := range [][]uuid.UUID{nil, {f.teamIDs[0], f.teamIDs[0]}, {f.teamIDs[0], f.teamIDs[1], uuid.New()}} {
		response := f.moderator.PutJSON(t, f.path+"/seeds", tournamentapi.TournamentSeedsInput{TeamIDs: teamIDs})
		response.RequireError(t, http.StatusUnprocessableEntity, "seeds_mismatch")
	}
}

func TestTournamentListFiltersByStatus(t *testing.T) {
	t.Parallel()
	f := startTournament(t, singleElimination, 2)

	for status, expectedCount := range map[string]int{"upcoming": 0, "live": 1, "finished": 0} {
		page := testserver.DecodeJSON[esportapi.TournamentPage](t, f.Guest.Get(t, "/tournaments?status="+status))
		require.Len(t, page.Items, expectedCount, status)
	}
}
