package tournament_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/esport/esportapi"
	"homespawn/internal/prediction/predictionapi"
	"homespawn/internal/testserver"
	"homespawn/internal/tournament/tournamentapi"
)

const singleElimination = esportapi.BracketFormatSingleElimination

// The node indexes of a single elimination of four teams.
const (
	firstSemiFinal = iota
	secondSemiFinal
	final
)

func TestSixTeamTournamentRunsFromSignUpToChampion(t *testing.T) {
	t.Parallel()
	f := startTournament(t, singleElimination, 6)
	nodes := f.fetchBracket(t).Nodes
	require.Equal(t, []int32{1, 2}, []int32{*nodes[4].SeedA, *nodes[5].SeedA}, "seeds with a bye")

	f.recordWins(t, "a", 1, 3, 4, 5, 6)

	require.Equal(t, 5, testserver.QueryValue[int](t, f.Server, "SELECT count(*) FROM matches"))
	require.EqualValues(t, 1, *f.fetchBracket(t).ChampionSeed)
	require.Equal(t, esportapi.TournamentStatusFinished, f.fetchTournament(t).Status)
	require.Equal(t, []string{"100 Champion", "50 Runner-up", "25 Third place", "25 Third place", "0", "0"}, f.listAwards(t))
}

func TestReversedSemiFinalReplacesFinalistAndVoidsPicks(t *testing.T) {
	t.Parallel()
	f := startTournament(t, singleElimination, 4)
	f.recordWins(t, "a", firstSemiFinal, secondSemiFinal)
	f.moderator.PostJSON(t, "/predictions", predictionapi.PredictionInput{MatchID: f.fetchMatch(t, final).ID, PickA: 13, PickB: 9})

	f.recordWins(t, "b", firstSemiFinal)

	match := f.fetchMatch(t, final)
	require.Equal(t, f.teamIDs[3], match.TeamA.ID)
	require.True(t, match.OwnPrediction.IsVoid)
}

func TestReversedSemiFinalIsRefusedOnceFinalHasStarted(t *testing.T) {
	t.Parallel()
	f := startTournament(t, singleElimination, 4)
	f.recordWins(t, "a", firstSemiFinal, secondSemiFinal)
	f.sendResult(t, final, esportapi.MatchResultInput{Status: esportapi.MatchStatusLive})

	response := f.sendResult(t, firstSemiFinal, testserver.BuildFinishedResult("b"))

	response.RequireError(t, http.StatusUnprocessableEntity, "later_match_started")
	require.Equal(t, esportapi.MatchSideA, *f.fetchMatch(t, firstSemiFinal).Winner)
}

func TestScoreCorrectionWithSameWinnerIsAcceptedAfterFinal(t *testing.T) {
	t.Parallel()
	f := startTournament(t, singleElimination, 4)
	f.recordWins(t, "a", firstSemiFinal, secondSemiFinal, final)
	result := testserver.BuildFinishedResult("a")
	result.Maps[0].H2B = 1

	f.sendResult(t, firstSemiFinal, result).RequireStatus(t, http.StatusOK)

	require.Equal(t, "100 Champion", f.listAwards(t)[0])
}

func TestReopenedSemiFinalCancelsFinal(t *testing.T) {
	t.Parallel()
	f := startTournament(t, singleElimination, 4)
	f.recordWins(t, "a", firstSemiFinal, secondSemiFinal)
	finalID := f.fetchMatch(t, final).ID

	f.sendResult(t, firstSemiFinal, esportapi.MatchResultInput{Status: esportapi.MatchStatusLive})

	require.Nil(t, f.fetchBracket(t).Nodes[final].Match)
	require.Equal(t, "cancelled", testserver.QueryValue[string](t, f.Server, "SELECT status FROM matches WHERE id = $1", finalID))
}

func TestReversedFinalMovesAwards(t *testing.T) {
	t.Parallel()
	f := startTournament(t, singleElimination, 2)
	f.recordWins(t, "a", 0)

	f.recordWins(t, "b", 0)

	require.Equal(t, []string{"50 Runner-up", "100 Champion"}, f.listAwards(t))
	f.RequireBalancesMatchLedger(t)
}

func TestConcurrentSemiFinalResultsCreateOneFinal(t *testing.T) {
	t.Parallel()
	f := startTournament(t, singleElimination, 4)

	responses := testserver.RunConcurrently(2, func(index int) *testserver.Response {
		return f.sendResult(t, index, testserver.BuildFinishedResult("a"))
	})

	require.Equal(t, map[int]int{http.StatusOK: 2}, testserver.CountStatuses(responses))
	require.Equal(t, 3, testserver.QueryValue[int](t, f.Server, "SELECT count(*) FROM matches"))
}

func TestEliminationMatchCannotBeCancelled(t *testing.T) {
	t.Parallel()
	f := startTournament(t, singleElimination, 2)

	response := f.sendResult(t, 0, esportapi.MatchResultInput{Status: esportapi.MatchStatusCancelled})

	response.RequireError(t, http.StatusUnprocessableEntity, "winner_required")
}

func TestTeamsOfBracketMatchCannotBeEdited(t *testing.T) {
	t.Parallel()
	f := startTournament(t, singleElimination, 2)

	response := f.moderator.PutJSON(t, testserver.BuildMatchEditPath(f.fetchMatch(t, 0), ""), f.BuildMatchInput(t, 1))

	response.RequireError(t, http.StatusUnprocessableEntity, "pairing_fixed")
}

func TestDoubleEliminationEndsAfterGrandFinalReset(t *testing.T) {
	t.Parallel()
	f := startTournament(t, esportapi.BracketFormatDoubleElimination, 2)
	f.recordWins(t, "a", 0)

	f.recordWins(t, "b", 1, 2)

	require.Equal(t, []string{"50 Runner-up", "100 Champion"}, f.listAwards(t))
}

func TestRoundRobinTableSkipsCancelledMatch(t *testing.T) {
	t.Parallel()
	f := startTournament(t, esportapi.BracketFormatRoundRobin, 3)

	f.recordWins(t, "b", 0, 1)
	f.sendResult(t, 2, esportapi.MatchResultInput{Status: esportapi.MatchStatusCancelled})

	require.Equal(t, []tournamentapi.BracketStanding{
		{Seed: 3, WinCount: 2, RoundDifference: 8}, {Seed: 1, LossCount: 1, RoundDifference: -4}, {Seed: 2, LossCount: 1, RoundDifference: -4},
	}, f.fetchBracket(t).Standings)
	require.Equal(t, "100 Champion", f.listAwards(t)[2])
}

func TestNewMatchNotifiesItsPlayers(t *testing.T) {
	t.Parallel()
	f := startTournament(t, singleElimination, 3)

	require.Empty(t, f.captains[0].FetchNotifications(t))
	require.Equal(t, "Winter Cup · Semi-final", f.captains[1].FetchNotifications(t)[0].Subject)
}
