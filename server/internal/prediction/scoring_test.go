package prediction_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"homespawn/internal/esport"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/prediction"
	"homespawn/internal/testproperty"
	"homespawn/internal/testserver"
)

// runScoring does the work of the job, without the queue.
func runScoring(t *testing.T, server *testserver.Server, matchID uuid.UUID) error {
	t.Helper()
	return pgx.BeginFunc(t.Context(), server.Pool, func(tx pgx.Tx) error { return prediction.ScorePredictions(t.Context(), tx, matchID) })
}

func TestFinishingMatchEnqueuesScoring(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	postPick(t, f.member, f.match, 2, 1)

	f.moderator.SetMatchResult(t, f.match, testserver.BuildFinishedResult("aba"))
	f.server.RunJobs(t)

	require.Equal(t, 3, f.member.FetchBalance(t))
	require.EqualValues(t, 3, *fetchOnlyPrediction(t, f.member).PointsAwarded)
}

func TestConcurrentScoringAwardsOnce(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	postPick(t, f.member, f.match, 2, 1)
	f.moderator.SetMatchResult(t, f.match, testserver.BuildFinishedResult("aba"))

	errs := testserver.RunConcurrently(5, func(int) error { return runScoring(t, f.server, f.match.ID) })

	require.Equal(t, make([]error, 5), errs)
	require.EqualValues(t, 3, fetchLeaderboard(t, f.member, "all").OwnEntry.Points)
}

func TestReplacingTeamVoidsPicks(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	postPick(t, f.member, f.match, 2, 1)
	newTeamID := f.server.InsertTeam(t)

	require.NoError(t, pgx.BeginFunc(t.Context(), f.server.Pool, func(tx pgx.Tx) (err error) {
		f.match, err = esport.ReplaceMatchTeams(t.Context(), tx, f.match.ID, f.match.TeamA.ID, newTeamID)
		return err
	}))
	f.moderator.SetMatchResult(t, f.match, testserver.BuildFinishedResult("aba"))
	f.server.RunJobs(t)

	require.True(t, fetchOnlyPrediction(t, f.member).IsVoid)
	require.Zero(t, f.member.FetchBalance(t))
}

func TestNewPickReplacesVoidOne(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	postPick(t, f.member, f.match, 2, 1)
	f.matchInput.BestOf = 5
	f.moderator.PutJSON(t, testserver.BuildMatchEditPath(f.match, ""), f.matchInput)
	require.NoError(t, runScoring(t, f.server, f.match.ID))

	postPick(t, f.member, f.match, 3, 1)

	require.Equal(t, esportapi.Prediction{MatchID: f.match.ID, PickA: 3, PickB: 1}, fetchOnlyPrediction(t, f.member))
}

func TestBalancesFollowTheLastResultInAnyOrderOfChangesAndRuns(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	picks := [3][2]int32{{2, 1}, {2, 0}, {0, 2}}
	outcomes := map[string]struct {
		result         esportapi.MatchResultInput
		expectedPoints [3]int
	}{
		"2:1":       {testserver.BuildFinishedResult("aba"), [3]int{3, 1, 0}},
		"2:0":       {testserver.BuildFinishedResult("aa"), [3]int{1, 3, 0}},
		"0:2":       {testserver.BuildFinishedResult("bb"), [3]int{0, 0, 3}},
		"forfeit":   {esportapi.MatchResultInput{Status: "finished", ForfeitedBy: new(esportapi.MatchSideA)}, [3]int{0, 0, 1}},
		"cancelled": {result: esportapi.MatchResultInput{Status: "cancelled"}},
		"live":      {result: esportapi.MatchResultInput{Status: "live"}},
	}
	outcomeNames := rapid.SampledFrom(slices.Sorted(maps.Keys(outcomes)))

	testproperty.CheckProperty(t, func(property *rapid.T) {
		match := f.moderator.CreateMatch(t, f.matchInput)
		var members [3]*testserver.Client
		for index, pick := range picks {
			members[index] = f.server.CreateMember(t)
			postPick(t, members[index], match, pick[0], pick[1])
		}
		names := rapid.SliceOfN(outcomeNames, 1, 4).Draw(property, "outcomes")

		for _, name := range names {
			match = f.moderator.SetMatchResult(t, match, outcomes[name].result)
			for range rapid.IntRange(0, 2).Draw(property, "runCount") {
				require.NoError(property, runScoring(t, f.server, match.ID))
			}
		}
		require.NoError(property, runScoring(t, f.server, match.ID))

		for index, expected := range outcomes[names[len(names)-1]].expectedPoints {
			totals := testserver.QueryValue[[]int](t, f.server, `SELECT ARRAY[points,
				(SELECT coalesce(sum(amount), 0) FROM point_entries WHERE user_id = $1),
				(SELECT coalesce(sum(points), 0) FROM prediction_scores WHERE user_id = $1 AND period = 'all'),
				(SELECT coalesce(sum(points), 0) FROM prediction_scores WHERE user_id = $1 AND period <> 'all')
			] FROM users WHERE id = $1`, members[index].UserID)
			require.Equal(property, slices.Repeat([]int{expected}, 4), totals, "balance, ledger, all-time and monthly totals")
		}
	})
}
