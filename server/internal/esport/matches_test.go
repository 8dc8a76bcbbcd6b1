package esport_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/esport"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/slice"
	"homespawn/internal/testserver"
)

var liveResult = esportapi.MatchResultInput{Status: esportapi.MatchStatusLive}

func createModerator(t *testing.T) *testserver.Client {
	t.Helper()
	return testserver.New(t).CreateModerator(t)
}

func createModeratorAndMatch(t *testing.T, bestOf int32) (*testserver.Client, esportapi.Match) {
	t.Helper()
	moderator := createModerator(t)
	return moderator, moderator.CreateMatch(t, moderator.Server.BuildMatchInput(t, bestOf))
}

// fetchAsGuest reads path from the server of client, without its session.
func fetchAsGuest[T any](t *testing.T, client *testserver.Client, path string) T {
	t.Helper()
	return testserver.DecodeJSON[T](t, client.Server.Guest.Get(t, path))
}

func listMatchIDs(page esportapi.MatchPage) []uuid.UUID {
	return slice.Map(page.Items, func(match esportapi.Match) uuid.UUID { return match.ID })
}

func TestSeriesScoreIsMapsWon(t *testing.T) {
	t.Parallel()
	moderator, match := createModeratorAndMatch(t, 5)

	match = moderator.SetMatchResult(t, match, testserver.BuildFinishedResult("babb"))

	require.Equal(t, []int32{1, 3}, []int32{match.ScoreA, match.ScoreB})
	require.Equal(t, esportapi.MatchSideB, *match.Winner)
}

func TestBestOfOneScoreSumsHalvesAndOvertime(t *testing.T) {
	t.Parallel()
	moderator, match := createModeratorAndMatch(t, 1)
	score := esportapi.MatchMap{RoundsPerHalf: 15, OvertimeRoundsPerHalf: 3, H1A: 8, H1B: 7, H2A: 7, H2B: 8, OvertimeA: 4, OvertimeB: 2}

	match = moderator.SetMatchResult(t, match, esportapi.MatchResultInput{Status: esportapi.MatchStatusFinished, Maps: []esportapi.MatchMap{score}})

	require.Equal(t, []int32{19, 17}, []int32{match.ScoreA, match.ScoreB})
}

func TestImpossibleResultIsRefused(t *testing.T) {
	t.Parallel()
	moderator, match := createModeratorAndMatch(t, 3)
	wonMap, emptyMap := testserver.BuildFinishedResult("a").Maps[0], esportapi.MatchMap{RoundsPerHalf: 12, OvertimeRoundsPerHalf: 3}
	for name, testCase := range map[string]struct {
		result       esportapi.MatchResultInput
		expectedCode string
	}{
		"undecided":           {testserver.BuildFinishedResult("ab"), "series_undecided"},
		"map after decision":  {testserver.BuildFinishedResult("aab"), "invalid_map_score"},
		"four maps":           {testserver.BuildFinishedResult("abab"), "too_many_maps"},
		"skipped map":         {esportapi.MatchResultInput{Status: "live", Maps: []esportapi.MatchMap{emptyMap, wonMap}}, "invalid_map_score"},
		"rounds before start": {esportapi.MatchResultInput{Status: "scheduled", Maps: []esportapi.MatchMap{wonMap}}, "rounds_before_start"},
		"live forfeit":        {esportapi.MatchResultInput{Status: "live", ForfeitedBy: new(esportapi.MatchSideA)}, "forfeit_unfinished"},
		"map without format":  {esportapi.MatchResultInput{Status: "live", Maps: []esportapi.MatchMap{{}}}, "invalid_field"},
	} {
		t.Run(name, func(t *testing.T) {
			response := moderator.PutJSON(t, testserver.BuildMatchEditPath(match, "/result"), testCase.result)

			response.RequireError(t, http.StatusUnprocessableEntity, testCase.expectedCode)
		})
	}
}

func TestForfeitGivesTheWinToTheOtherTeam(t *testing.T) {
	t.Parallel()
	moderator, match := createModeratorAndMatch(t, 3)
	result := testserver.BuildFinishedResult("a")
	result.ForfeitedBy = new(esportapi.MatchSideA)

	match = moderator.SetMatchResult(t, match, result)

	require.Equal(t, esportapi.MatchSideB, *match.Winner)
}

func TestTiedMapIsDrawWhenAllowed(t *testing.T) {
	t.Parallel()
	moderator := createModerator(t)
	input := moderator.Server.BuildMatchInput(t, 1)
	input.AllowsDraw = true
	result := testserver.BuildFinishedResult("a")
	result.Maps[0].H2A, result.Maps[0].H2B = 4, 8

	match := moderator.SetMatchResult(t, moderator.CreateMatch(t, input), result)

	require.Equal(t, esportapi.MatchStatusFinished, match.Status)
	require.Nil(t, match.Winner)
}

func TestClanMatchMayPlayAllRounds(t *testing.T) {
	t.Parallel()
	moderator := createModerator(t)
	input := moderator.Server.BuildMatchInput(t, 1)
	input.IsClanMatch = true
	result := testserver.BuildFinishedResult("a")
	result.Maps[0].H2A = 7

	match := moderator.SetMatchResult(t, moderator.CreateMatch(t, input), result)

	require.EqualValues(t, 15, match.ScoreA)
}

func TestStartingEarlyMovesStartTime(t *testing.T) {
	t.Parallel()
	moderator, match := createModeratorAndMatch(t, 3)

	match = moderator.SetMatchResult(t, match, liveResult)

	require.False(t, match.StartsAt.After(time.Now()))
}

func TestNewTimeSchedulesPostponedMatch(t *testing.T) {
	t.Parallel()
	moderator := createModerator(t)
	input := moderator.Server.BuildMatchInput(t, 3)
	match := moderator.SetMatchResult(t, moderator.CreateMatch(t, input), esportapi.MatchResultInput{Status: esportapi.MatchStatusPostponed})
	input.StartsAt = input.StartsAt.Add(24 * time.Hour)

	match = testserver.DecodeJSON[esportapi.Match](t, moderator.PutJSON(t, testserver.BuildMatchEditPath(match, ""), input))

	require.Equal(t, esportapi.MatchStatusScheduled, match.Status)
}

func TestMatchWithInvalidReferenceIsRefused(t *testing.T) {
	t.Parallel()
	moderator := createModerator(t)
	input := moderator.Server.BuildMatchInput(t, 3)
	sameTeams, unknownTeam, unknownTournament := input, input, input
	sameTeams.TeamBID, unknownTeam.TeamBID, unknownTournament.TournamentID = input.TeamAID, uuid.New(), new(uuid.New())

	moderator.PostJSON(t, "/matches", sameTeams).RequireError(t, http.StatusUnprocessableEntity, "same_team")
	moderator.PostJSON(t, "/matches", unknownTeam).RequireError(t, http.StatusNotFound, "team_not_found")
	moderator.PostJSON(t, "/matches", unknownTournament).RequireError(t, http.StatusNotFound, "tournament_not_found")
}

func TestCurrentMatchesArePagedLiveFirst(t *testing.T) {
	t.Parallel()
	moderator := createModerator(t)
	input := moderator.Server.BuildMatchInput(t, 1)
	input.StartsAt = time.Now().Add(-time.Hour)
	var scheduledIDs []uuid.UUID
	for range 20 {
		scheduledIDs = append(scheduledIDs, moderator.CreateMatch(t, input).ID)
	}
	liveMatch := moderator.SetMatchResult(t, moderator.CreateMatch(t, input), liveResult)

	firstPage := fetchAsGuest[esportapi.MatchPage](t, moderator, "/matches")
	secondPage := fetchAsGuest[esportapi.MatchPage](t, moderator, "/matches?after="+*firstPage.NextCursor)

	require.Equal(t, append([]uuid.UUID{liveMatch.ID}, scheduledIDs...), append(listMatchIDs(firstPage), listMatchIDs(secondPage)...))
}

func TestOverdueClanMatchLeavesCurrentMatches(t *testing.T) {
	t.Parallel()
	moderator := createModerator(t)
	input := moderator.Server.BuildMatchInput(t, 1)
	input.IsClanMatch, input.StartsAt = true, time.Now().Add(-4*time.Hour)
	moderator.CreateMatch(t, input)
	input.StartsAt = time.Now().Add(-2 * time.Hour)
	matchInPlay := moderator.CreateMatch(t, input)

	require.Equal(t, []uuid.UUID{matchInPlay.ID}, listMatchIDs(fetchAsGuest[esportapi.MatchPage](t, moderator, "/matches")))
}

func TestOverdueMatchThatModeratorsStartStaysInCurrentMatches(t *testing.T) {
	t.Parallel()
	moderator, match := createModeratorAndMatch(t, 1)

	moderator.Server.ExecuteSQL(t, "UPDATE matches SET starts_at = now() - interval '1 day'")

	require.Equal(t, []uuid.UUID{match.ID}, listMatchIDs(fetchAsGuest[esportapi.MatchPage](t, moderator, "/matches")))
}

func TestFinishedMatchMovesToResults(t *testing.T) {
	t.Parallel()
	moderator, match := createModeratorAndMatch(t, 1)

	moderator.SetMatchResult(t, match, testserver.BuildFinishedResult("a"))

	require.Empty(t, fetchAsGuest[esportapi.MatchPage](t, moderator, "/matches").Items)
	for _, path := range []string{"/match-results", "/teams/" + match.TeamB.ID.String() + "/matches"} {
		require.Equal(t, []uuid.UUID{match.ID}, listMatchIDs(fetchAsGuest[esportapi.MatchPage](t, moderator, path)))
	}
}

func TestHeadToHeadCountsEarlierMatchesOnEitherSide(t *testing.T) {
	t.Parallel()
	moderator := createModerator(t)
	input := moderator.Server.BuildMatchInput(t, 1)
	swapped := input
	swapped.TeamAID, swapped.TeamBID = input.TeamBID, input.TeamAID
	moderator.SetMatchResult(t, moderator.CreateMatch(t, input), testserver.BuildFinishedResult("a"))
	moderator.SetMatchResult(t, moderator.CreateMatch(t, swapped), testserver.BuildFinishedResult("b"))

	record := fetchAsGuest[esportapi.MatchDetail](t, moderator, "/matches/"+moderator.CreateMatch(t, input).ID.String()).HeadToHead

	require.Equal(t, []int32{2, 0}, []int32{record.WinCountA, record.WinCountB})
	require.Len(t, record.RecentMatches, 2)
}

func TestListLiveMatchesLeavesOutScheduledOnes(t *testing.T) {
	t.Parallel()
	moderator, match := createLiveMatch(t, 1)
	moderator.CreateMatch(t, moderator.Server.BuildMatchInput(t, 1))

	matches, err := esport.ListLiveMatches(t.Context(), moderator.Server.Pool, 5)

	require.NoError(t, err)
	require.Equal(t, []uuid.UUID{match.ID}, listMatchIDs(esportapi.MatchPage{Items: matches}))
}

func TestEvaluateResultReturnsMapsWon(t *testing.T) {
	scoreA, scoreB, err := esport.EvaluateResult(esportapi.Match{BestOf: 3}, testserver.BuildFinishedResult("aba"))

	require.NoError(t, err)
	require.Equal(t, []int32{2, 1}, []int32{scoreA, scoreB})
}

func TestEvaluateResultRefusesUndecidedSeries(t *testing.T) {
	_, _, err := esport.EvaluateResult(esportapi.Match{BestOf: 3}, testserver.BuildFinishedResult("ab"))

	require.ErrorContains(t, err, "series_undecided")
}
