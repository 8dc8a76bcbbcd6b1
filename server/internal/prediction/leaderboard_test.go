package prediction_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homespawn/internal/prediction/predictionapi"
	"homespawn/internal/slice"
	"homespawn/internal/testserver"
)

func fetchLeaderboard(t *testing.T, client *testserver.Client, scope string) predictionapi.LeaderboardPage {
	t.Helper()
	return testserver.DecodeJSON[predictionapi.LeaderboardPage](t, client.Get(t, "/prediction-leaderboard?scope="+scope))
}

// createScoredFixture gives the fixture's member 1 point, and returns leaderCount members with 3 points.
func createScoredFixture(t *testing.T, leaderCount int) (fixture, []*testserver.Client) {
	t.Helper()
	f := createFixture(t)
	postPick(t, f.member, f.match, 2, 0)
	leaders := make([]*testserver.Client, leaderCount)
	for index := range leaders {
		leaders[index] = f.server.CreateMember(t)
		postPick(t, leaders[index], f.match, 2, 1)
	}
	f.match = f.moderator.SetMatchResult(t, f.match, testserver.BuildFinishedResult("aba"))
	f.server.RunJobs(t)
	return f, leaders
}

func TestOwnRankIsShownBeyondTheFirstPage(t *testing.T) {
	t.Parallel()
	f, _ := createScoredFixture(t, 21)

	require.EqualValues(t, 22, fetchLeaderboard(t, f.member, "all").OwnEntry.Rank)
}

func TestEqualPointsShareRankAcrossPages(t *testing.T) {
	t.Parallel()
	f, _ := createScoredFixture(t, 21)

	entries := fetchLeaderboard(t, f.server.Guest, "all&after="+*fetchLeaderboard(t, f.server.Guest, "all").NextCursor).Items

	require.Equal(t, []int32{1, 22}, []int32{entries[0].Rank, entries[1].Rank})
}

func TestMatchMovedToEarlierMonthLeavesMonthlyLeaderboard(t *testing.T) {
	t.Parallel()
	f, _ := createScoredFixture(t, 0)
	f.matchInput.StartsAt = time.Now().AddDate(0, -2, 0)

	f.moderator.PutJSON(t, testserver.BuildMatchEditPath(f.match, ""), f.matchInput)
	f.server.RunJobs(t)

	require.Empty(t, fetchLeaderboard(t, f.member, "month").Items)
	require.Len(t, fetchLeaderboard(t, f.member, "all").Items, 1)
}

func TestFriendsLeaderboardRanksViewerAmongFriends(t *testing.T) {
	t.Parallel()
	f, leaders := createScoredFixture(t, 2)
	f.server.InsertFriendship(t, f.member, leaders[0])

	page := fetchLeaderboard(t, f.member, "friends")

	require.Len(t, page.Items, 2)
	require.EqualValues(t, 2, page.OwnEntry.Rank)
}

func TestRanksFollowCorrectedResult(t *testing.T) {
	t.Parallel()
	f, _ := createScoredFixture(t, 2)

	f.moderator.SetMatchResult(t, f.match, testserver.BuildFinishedResult("aa"))
	f.server.RunJobs(t)

	entries := fetchLeaderboard(t, f.member, "all").Items
	require.Equal(t, []int32{1, 2, 2}, slice.Map(entries, func(entry predictionapi.LeaderboardEntry) int32 { return entry.Rank }))
}

func TestRankImprovesWhenLeaderIsDeleted(t *testing.T) {
	t.Parallel()
	f, leaders := createScoredFixture(t, 2)

	f.server.ExecuteSQL(t, "DELETE FROM prediction_scores WHERE user_id = $1", leaders[0].UserID)

	require.EqualValues(t, 2, fetchLeaderboard(t, f.member, "all").OwnEntry.Rank)
}
