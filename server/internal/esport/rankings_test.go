package esport_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/esport/esportapi"
)

// buildRankingInput gives each of teamIDs a higher rating than the one before it.
func buildRankingInput(region, period string, teamIDs ...uuid.UUID) esportapi.RankingInput {
	input := esportapi.RankingInput{Game: "CS2", Region: region, Period: period}
	rating := int32(1500)
	for _, teamID := range teamIDs {
		rating += 100
		input.Entries = append(input.Entries, esportapi.RankingEntryInput{TeamID: teamID, Rating: rating})
	}
	return input
}

func TestNewestRankingShowsMovementSincePreviousPeriod(t *testing.T) {
	t.Parallel()
	moderator := createModerator(t)
	firstTeamID, secondTeamID := moderator.Server.InsertTeam(t), moderator.Server.InsertTeam(t)
	moderator.PostJSON(t, "/rankings", buildRankingInput("National", "2024-10", firstTeamID, secondTeamID))
	moderator.PostJSON(t, "/rankings", buildRankingInput("National", "2024-12", secondTeamID, firstTeamID))

	selection := fetchAsGuest[esportapi.RankingSelection](t, moderator, "/rankings")

	leader := selection.Ranking.Entries[0]
	require.Equal(t, firstTeamID, leader.Team.ID)
	require.Equal(t, []int32{1, 2}, []int32{leader.Position, *leader.PreviousPosition})
}

func TestRankingFilterFallsBackToNewestPeriodOfRegion(t *testing.T) {
	t.Parallel()
	moderator := createModerator(t)
	teamID := moderator.Server.InsertTeam(t)
	moderator.PostJSON(t, "/rankings", buildRankingInput("National", "2024-12", teamID))
	moderator.PostJSON(t, "/rankings", buildRankingInput("North", "2024-10", teamID))

	selection := fetchAsGuest[esportapi.RankingSelection](t, moderator, "/rankings?game=CS2&region=North&period=2024-12")

	require.Equal(t, "2024-10", selection.Ranking.Period)
	require.Equal(t, []string{"National", "North"}, selection.Regions)
	require.Equal(t, []string{"2024-10"}, selection.Periods)
}

func TestInvalidRankingIsRefused(t *testing.T) {
	t.Parallel()
	moderator := createModerator(t)
	teamID := moderator.Server.InsertTeam(t)
	moderator.PostJSON(t, "/rankings", buildRankingInput("National", "2024-12", teamID))
	for expectedCode, input := range map[string]esportapi.RankingInput{
		"ranking_exists":    buildRankingInput("National", "2024-12", teamID),
		"team_ranked_twice": buildRankingInput("National", "2025-01", teamID, teamID),
		"invalid_period":    buildRankingInput("National", "2025-13", teamID),
		"empty_ranking":     buildRankingInput("National", "2025-01"),
	} {
		moderator.PostJSON(t, "/rankings", input).RequireError(t, http.StatusUnprocessableEntity, expectedCode)
	}
}
