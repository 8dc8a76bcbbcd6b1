package bracket_test

import (
	"encoding/json"
	"os"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/bracket"
)

type expectedBracket struct {
	Rounds                    [][][2]bracket.Seed `json:"rounds_when_lower_seed_number_wins"`
	RoundCount                int32               `json:"round_count"`
	NodeCount                 int                 `json:"match_row_count"`
	PlayedMatchCount          int                 `json:"played_match_count"`
	PlayedMatchCountWithReset int                 `json:"played_match_count_with_reset"`
}

type referenceCase struct {
	TeamCount         int             `json:"team_count"`
	SingleElimination expectedBracket `json:"single_elimination"`
	DoubleElimination expectedBracket `json:"double_elimination"`
	RoundRobin        expectedBracket `json:"round_robin"`
}

func loadReferenceCases(t *testing.T) []referenceCase {
	t.Helper()
	content, err := os.ReadFile("testdata/brackets.json")
	require.NoError(t, err)
	var file struct{ Cases []referenceCase }
	require.NoError(t, json.Unmarshal(content, &file))
	require.NotEmpty(t, file.Cases)
	return file.Cases
}

// playTournament records a result for every playable node until none is left.
func playTournament(format bracket.Format, teamCount int, selectWinner func(bracket.Node) bracket.Seed) (bracket.Bracket, map[bracket.Key]bracket.Result) {
	results := map[bracket.Key]bracket.Result{}
	for {
		current, previousCount := bracket.Build(format, teamCount, results), len(results)
		for _, node := range current.Nodes {
			if _, hasResult := results[node.Key]; node.IsPlayable() && !hasResult {
				results[node.Key] = bracket.Result{SeedA: node.SeedA, SeedB: node.SeedB, Winner: selectWinner(node)}
			}
		}
		if len(results) == previousCount {
			return current, results
		}
	}
}

func selectStrongerSeed(node bracket.Node) bracket.Seed {
	return min(node.SeedA, node.SeedB)
}

func TestSingleEliminationMatchesReference(t *testing.T) {
	for _, testCase := range loadReferenceCases(t) {
		played, results := playTournament(bracket.SingleElimination, testCase.TeamCount, selectStrongerSeed)

		rounds := make([][][2]bracket.Seed, testCase.SingleElimination.RoundCount)
		for _, node := range played.Nodes {
			// The reference writes a bye as null, which decodes to 0.
			rounds[node.Round-1] = append(rounds[node.Round-1], [2]bracket.Seed{max(node.SeedA, 0), max(node.SeedB, 0)})
		}
		require.Equal(t, testCase.SingleElimination.Rounds, rounds)
		require.Len(t, results, testCase.SingleElimination.PlayedMatchCount)
	}
}

func TestDoubleEliminationMatchesReference(t *testing.T) {
	for _, testCase := range loadReferenceCases(t) {
		played, results := playTournament(bracket.DoubleElimination, testCase.TeamCount, selectStrongerSeed)

		require.Len(t, played.Nodes, testCase.DoubleElimination.NodeCount)
		require.Len(t, results, testCase.DoubleElimination.PlayedMatchCount)
		require.Equal(t, map[bracket.Seed]int32{1: 1, 2: 2, 3: 3}, played.FinalRanks)
	}
}

func TestGrandFinalIsResetWhenLowerBracketTeamWins(t *testing.T) {
	for _, testCase := range loadReferenceCases(t) {
		_, results := playTournament(bracket.DoubleElimination, testCase.TeamCount, func(node bracket.Node) bracket.Seed { return node.SeedB })

		require.Len(t, results, testCase.DoubleElimination.PlayedMatchCountWithReset)
	}
}

func TestRoundRobinMatchesReference(t *testing.T) {
	for _, testCase := range loadReferenceCases(t) {
		nodes := bracket.Build(bracket.RoundRobin, testCase.TeamCount, nil).Nodes

		require.Len(t, nodes, testCase.RoundRobin.PlayedMatchCount)
		require.Equal(t, testCase.RoundRobin.RoundCount, nodes[len(nodes)-1].Round)
	}
}

func TestRoundDifferenceBreaksTiedWins(t *testing.T) {
	// Seed 1 beats 2, 2 beats 3, and 3 beats 1 by the largest margin.
	results := map[bracket.Key]bracket.Result{
		{Section: bracket.SectionLeague, Round: 1, Position: 1}: {SeedA: 2, SeedB: 3, Winner: 2, RoundDifference: 2},
		{Section: bracket.SectionLeague, Round: 2, Position: 1}: {SeedA: 1, SeedB: 3, Winner: 3, RoundDifference: -10},
		{Section: bracket.SectionLeague, Round: 3, Position: 1}: {SeedA: 1, SeedB: 2, Winner: 1, RoundDifference: 2},
	}

	require.Equal(t, map[bracket.Seed]int32{3: 1, 2: 2, 1: 3}, bracket.Build(bracket.RoundRobin, 3, results).FinalRanks)
}

func TestResultOfReplacedTeamIsIgnored(t *testing.T) {
	_, results := playTournament(bracket.SingleElimination, 4, selectStrongerSeed)
	results[bracket.Key{Section: bracket.SectionUpper, Round: 1, Position: 1}] = bracket.Result{SeedA: 1, SeedB: 4, Winner: 4}

	corrected := bracket.Build(bracket.SingleElimination, 4, results)

	require.True(t, slices.ContainsFunc(corrected.Nodes, func(node bracket.Node) bool { return node.IsGrandFinal && node.SeedA == 4 }))
	require.Empty(t, corrected.FinalRanks)
}
