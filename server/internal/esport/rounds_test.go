package esport_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/esport/esportapi"
	"homespawn/internal/realtime"
	"homespawn/internal/testserver"
)

func createLiveMatch(t *testing.T, bestOf int32) (*testserver.Client, esportapi.Match) {
	t.Helper()
	moderator, match := createModeratorAndMatch(t, bestOf)
	return moderator, moderator.SetMatchResult(t, match, liveResult)
}

func postRound(t *testing.T, moderator *testserver.Client, match esportapi.Match, winner esportapi.MatchSide) *testserver.Response {
	t.Helper()
	return moderator.PostJSON(t, testserver.BuildMatchEditPath(match, "/rounds"), esportapi.MatchRoundInput{Winner: winner})
}

// addRounds adds one round per letter of winners.
func addRounds(t *testing.T, moderator *testserver.Client, match esportapi.Match, winners string) esportapi.Match {
	t.Helper()
	for _, winner := range winners {
		match = testserver.DecodeJSON[esportapi.Match](t, postRound(t, moderator, match, esportapi.MatchSide(winner)))
	}
	return match
}

func undoRound(t *testing.T, moderator *testserver.Client, match esportapi.Match) *testserver.Response {
	t.Helper()
	return moderator.Delete(t, testserver.BuildMatchEditPath(match, "/rounds/last"))
}

func TestRoundsFillBothHalvesAndThenOvertime(t *testing.T) {
	t.Parallel()
	moderator, match := createLiveMatch(t, 1)

	score := addRounds(t, moderator, match, strings.Repeat("a", 12)+strings.Repeat("b", 12)+"abb").Maps[0]

	require.Equal(t, []int32{12, 0, 0, 12, 1, 2}, []int32{score.H1A, score.H1B, score.H2A, score.H2B, score.OvertimeA, score.OvertimeB})
}

func TestRoundAfterDecisionIsRefused(t *testing.T) {
	t.Parallel()
	moderator, match := createLiveMatch(t, 1)
	match = addRounds(t, moderator, match, strings.Repeat("a", 13))

	postRound(t, moderator, match, "b").RequireError(t, http.StatusUnprocessableEntity, "series_decided")
}

func TestUndoCrossesIntoThePreviousMap(t *testing.T) {
	t.Parallel()
	moderator, match := createLiveMatch(t, 3)
	match = addRounds(t, moderator, match, strings.Repeat("a", 13)+"b")
	require.EqualValues(t, 1, match.Maps[1].H1B)

	for range 2 {
		match = testserver.DecodeJSON[esportapi.Match](t, undoRound(t, moderator, match))
	}

	require.Equal(t, []int32{0, 12, 0, 0}, []int32{match.ScoreA, match.Maps[0].H1A, match.Maps[0].H2A, match.Maps[1].H1B})
}

func TestTypedScoreCannotBeUndone(t *testing.T) {
	t.Parallel()
	moderator, match := createLiveMatch(t, 1)
	match = addRounds(t, moderator, match, "a")
	match.Maps[0].H1A, match.Maps[0].H1B = 0, 1

	match = moderator.SetMatchResult(t, match, esportapi.MatchResultInput{Status: match.Status, Maps: match.Maps})

	undoRound(t, moderator, match).RequireError(t, http.StatusUnprocessableEntity, "no_round_to_undo")
}

func TestConcurrentTapsOnOneRevisionAddOneRound(t *testing.T) {
	t.Parallel()
	moderator, match := createLiveMatch(t, 1)

	responses := testserver.RunConcurrently(5, func(int) *testserver.Response { return postRound(t, moderator, match, "a") })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 4}, testserver.CountStatuses(responses))
}

func TestRoundReachesGuestOnAnotherProcess(t *testing.T) {
	t.Parallel()
	moderator, match := createLiveMatch(t, 1)
	socket := moderator.Server.StartReplica(t).Guest.OpenSocket(t)

	addRounds(t, moderator, match, "b")

	events := testserver.DrainEventData[esportapi.MatchUpdateEvent](t, socket, realtime.EventMatchUpdate)
	require.Len(t, events, 1)
	require.True(t, events[0].IsScoreOnly)
	require.EqualValues(t, 1, events[0].Score.ScoreB)
}
