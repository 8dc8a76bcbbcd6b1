package bracket_test

import (
	"math/rand/v2"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/bracket"
)

const runsPerTeamCount = 3

var allFormats = []bracket.Format{bracket.SingleElimination, bracket.DoubleElimination, bracket.RoundRobin}

type playedTournament struct {
	bracket.Bracket
	teamCount int
	results   map[bracket.Key]bracket.Result
}

// checkAllTeamCounts plays tournaments of 2 to 64 teams with seeded random winners, and checks property on each.
func checkAllTeamCounts(t *testing.T, format bracket.Format, property func(t *testing.T, played playedTournament)) {
	t.Helper()
	random := rand.New(rand.NewPCG(1, 2))
	selectWinner := func(node bracket.Node) bracket.Seed { return []bracket.Seed{node.SeedA, node.SeedB}[random.IntN(2)] }
	for teamCount := 2; teamCount <= 64; teamCount++ {
		t.Run(string(format)+"/"+strconv.Itoa(teamCount), func(t *testing.T) {
			for range runsPerTeamCount {
				played, results := playTournament(format, teamCount, selectWinner)
				property(t, playedTournament{Bracket: played, teamCount: teamCount, results: results})
			}
		})
	}
}

func (p playedTournament) countLosses() map[bracket.Seed]int {
	lossCounts := map[bracket.Seed]int{}
	for _, result := range p.results {
		lossCounts[result.SeedA]++
		lossCounts[result.SeedB]++
		lossCounts[result.Winner]--
	}
	return lossCounts
}

func TestEveryTeamButChampionIsEliminated(t *testing.T) {
	for format, lossLimit := range map[bracket.Format]int{bracket.SingleElimination: 1, bracket.DoubleElimination: 2} {
		checkAllTeamCounts(t, format, func(t *testing.T, played playedTournament) {
			lossCounts := played.countLosses()
			require.Len(t, lossCounts, played.teamCount)
			for seed, lossCount := range lossCounts {
				require.LessOrEqual(t, lossCount, lossLimit)
				require.Equal(t, played.FinalRanks[seed] == 1, lossCount < lossLimit, "seed %d", seed)
			}
		})
	}
}

func TestTournamentHasOneChampionAndOneRunnerUp(t *testing.T) {
	for _, format := range allFormats {
		checkAllTeamCounts(t, format, func(t *testing.T, played playedTournament) {
			teamCountsByRank := map[int32]int{}
			for _, rank := range played.FinalRanks {
				teamCountsByRank[rank]++
			}
			require.Equal(t, []int{1, 1}, []int{teamCountsByRank[1], teamCountsByRank[2]})
		})
	}
}

func TestEachTeamPlaysInScheduleOrder(t *testing.T) {
	for _, format := range allFormats {
		checkAllTeamCounts(t, format, func(t *testing.T, played playedTournament) {
			nextIndexes := map[bracket.Seed]int32{}
			for _, node := range played.Nodes {
				if node.IsPlayable() {
					require.GreaterOrEqual(t, node.ScheduleIndex, max(nextIndexes[node.SeedA], nextIndexes[node.SeedB]))
					nextIndexes[node.SeedA], nextIndexes[node.SeedB] = node.ScheduleIndex+1, node.ScheduleIndex+1
				}
			}
		})
	}
}

func TestRoundRobinPairsEveryTwoTeamsOnce(t *testing.T) {
	checkAllTeamCounts(t, bracket.RoundRobin, func(t *testing.T, played playedTournament) {
		pairs := map[[2]bracket.Seed]bool{}
		for _, node := range played.Nodes {
			pairs[[2]bracket.Seed{min(node.SeedA, node.SeedB), max(node.SeedA, node.SeedB)}] = true
		}
		expectedCount := played.teamCount * (played.teamCount - 1) / 2
		require.Equal(t, []int{expectedCount, expectedCount}, []int{len(pairs), len(played.Nodes)})
	})
}
