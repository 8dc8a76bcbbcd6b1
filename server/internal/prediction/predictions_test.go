package prediction_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/esport/esportapi"
	"homespawn/internal/prediction/predictionapi"
	"homespawn/internal/testserver"
)

// fixture is a scheduled best of 3, a moderator and a member.
type fixture struct {
	server            *testserver.Server
	moderator, member *testserver.Client
	matchInput        esportapi.MatchInput
	match             esportapi.Match
}

func createFixture(t *testing.T) fixture {
	t.Helper()
	server := testserver.New(t)
	f := fixture{server: server, moderator: server.CreateModerator(t), member: server.CreateMember(t), matchInput: server.BuildMatchInput(t, 3)}
	f.match = f.moderator.CreateMatch(t, f.matchInput)
	return f
}

func postPick(t *testing.T, member *testserver.Client, match esportapi.Match, pickA, pickB int32) *testserver.Response {
	t.Helper()
	return member.PostJSON(t, "/predictions", predictionapi.PredictionInput{MatchID: match.ID, PickA: pickA, PickB: pickB})
}

func fetchOnlyPrediction(t *testing.T, member *testserver.Client) esportapi.Prediction {
	t.Helper()
	page := testserver.DecodeJSON[esportapi.MatchPage](t, member.Get(t, "/predictions"))
	require.Len(t, page.Items, 1)
	return *page.Items[0].OwnPrediction
}

func TestSecondPickReplacesTheFirst(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	postPick(t, f.member, f.match, 2, 1)

	postPick(t, f.member, f.match, 0, 2)

	require.Equal(t, esportapi.Prediction{MatchID: f.match.ID, PickA: 0, PickB: 2}, fetchOnlyPrediction(t, f.member))
}

func TestImpossiblePickIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	postPick(t, f.member, f.match, 2, 2).RequireError(t, http.StatusUnprocessableEntity, "impossible_pick")
}

func TestPicksLockAtStartTimeOfScheduledMatch(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.server.ExecuteSQL(t, "UPDATE matches SET starts_at = now()")

	postPick(t, f.member, f.match, 2, 1).RequireError(t, http.StatusUnprocessableEntity, "picks_locked")
}

func TestPicksLockWhenMatchStartsEarly(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.moderator.SetMatchResult(t, f.match, esportapi.MatchResultInput{Status: esportapi.MatchStatusLive})

	postPick(t, f.member, f.match, 2, 1).RequireError(t, http.StatusUnprocessableEntity, "picks_locked")
}

func TestClanMatchTakesNoPicks(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.matchInput.IsClanMatch = true

	response := postPick(t, f.member, f.moderator.CreateMatch(t, f.matchInput), 2, 1)

	response.RequireError(t, http.StatusUnprocessableEntity, "picks_not_offered")
}

func TestSplitIsRevealedAtTheStart(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	postPick(t, f.member, f.match, 2, 1)
	postPick(t, f.moderator, f.match, 2, 0)
	splitPath := "/matches/" + f.match.ID.String() + "/prediction-split"
	require.Zero(t, testserver.DecodeJSON[predictionapi.PredictionSplit](t, f.server.Guest.Get(t, splitPath)))

	f.server.ExecuteSQL(t, "UPDATE matches SET starts_at = now()")

	require.Equal(t, predictionapi.PredictionSplit{CountA: 2}, testserver.DecodeJSON[predictionapi.PredictionSplit](t, f.server.Guest.Get(t, splitPath)))
}
