package esport_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homespawn/internal/esport/esportapi"
	"homespawn/internal/testserver"
)

func createPlayedMap(t *testing.T) (*testserver.Client, esportapi.Match, string) {
	t.Helper()
	moderator, match := createModeratorAndMatch(t, 3)
	gameMap := testserver.DecodeJSON[esportapi.GameMap](t, moderator.PostJSON(t, "/maps", esportapi.GameMapInput{Name: "ARCHWAY"}))
	return moderator, moderator.SetMatchResult(t, match, testserver.BuildFinishedResult("aba")), "/maps/" + gameMap.ID.String()
}

func TestMapStatisticsCountRoundsBySide(t *testing.T) {
	t.Parallel()
	moderator, _, mapPath := createPlayedMap(t)

	detail := fetchAsGuest[esportapi.GameMapDetail](t, moderator, mapPath)

	require.Equal(t, []int32{3, 35, 31}, []int32{detail.PlayedCount, detail.CtRoundCount, detail.TRoundCount})
}

func TestRenamedMapKeepsItsStatistics(t *testing.T) {
	t.Parallel()
	moderator, _, mapPath := createPlayedMap(t)

	moderator.PutJSON(t, mapPath+"?revision=1", esportapi.GameMapInput{Name: "Gateway"})

	require.Equal(t, "Gateway", fetchAsGuest[esportapi.GameMapDetail](t, moderator, mapPath).TopTeams[0].MapName)
}

func TestTeamRecordsFollowCorrectedResult(t *testing.T) {
	t.Parallel()
	moderator, match, _ := createPlayedMap(t)

	moderator.SetMatchResult(t, match, testserver.BuildFinishedResult("bb"))

	detail := fetchAsGuest[esportapi.TeamDetail](t, moderator, "/teams/"+match.TeamA.ID.String())
	require.Equal(t, []int32{2, 0}, []int32{detail.MapRecords[0].PlayedCount, detail.MapRecords[0].WinCount})
	require.Equal(t, []esportapi.FormResult{esportapi.FormResultLoss}, detail.RecentForm)
}

func TestTournamentStatisticsCoverFinishedMatches(t *testing.T) {
	t.Parallel()
	moderator := createModerator(t)
	tournament := testserver.DecodeJSON[esportapi.Tournament](t, moderator.PostJSON(t, "/tournaments", esportapi.TournamentInput{
		Name: "Winter Cup", Game: "CS2", Status: esportapi.TournamentStatusLive, StartsAt: time.Now(),
	}))
	input := moderator.Server.BuildMatchInput(t, 3)
	input.TournamentID = &tournament.ID
	moderator.CreateMatch(t, input)
	match := moderator.SetMatchResult(t, moderator.CreateMatch(t, input), testserver.BuildFinishedResult("bab"))

	statistics := fetchAsGuest[esportapi.TournamentStatistics](t, moderator, fmt.Sprintf("/tournaments/%s/statistics", tournament.ID))

	require.Equal(t, esportapi.TournamentStatistics{
		MatchCount: 1, MapCount: 3, RoundCount: 66,
		Maps: []esportapi.TournamentMapCount{{MapName: "Archway", PlayedCount: 3}},
		Teams: []esportapi.TournamentTeamRecord{
			{Team: match.TeamB, WinCount: 1, RoundDifference: 4}, {Team: match.TeamA, LossCount: 1, RoundDifference: -4},
		},
	}, statistics)
}
