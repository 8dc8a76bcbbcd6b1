package bracket

import (
	"cmp"
	"fmt"
	"slices"
)

// Standing is one row of a round robin's table.
type Standing struct {
	Seed                                 Seed
	WinCount, LossCount, RoundDifference int32
}

// addRoundRobin uses the circle method: the first slot stays, and the others rotate after each round.
func (b *Bracket) addRoundRobin(teamCount int) {
	var slots []Seed
	for index := range teamCount {
		slots = append(slots, Seed(index+1))
	}
	if teamCount%2 == 1 {
		slots = append(slots, Bye)
	}
	lastIndex := len(slots) - 1
	for round := int32(1); int(round) <= lastIndex; round++ {
		node := Node{Key: Key{Section: SectionLeague, Round: round}, Stage: fmt.Sprintf("Round %d", round), ScheduleIndex: round - 1}
		for index := range len(slots) / 2 {
			node.SeedA, node.SeedB = slots[index], slots[lastIndex-index]
			if node.IsPlayable() {
				node.Position++
				b.Nodes = append(b.Nodes, node)
			}
		}
		slots = slices.Concat(slots[:1], slots[lastIndex:], slots[1:lastIndex])
	}
	b.setStandings(teamCount)
}

// setStandings orders the teams by wins, round difference and seed, and ranks them once every match is over.
func (b *Bracket) setStandings(teamCount int) {
	b.Standings = make([]Standing, teamCount)
	for index := range b.Standings {
		b.Standings[index].Seed = Seed(index + 1)
	}
	resultCount := 0
	for _, node := range b.Nodes {
		if result, ok := b.findResult(node); ok {
			resultCount++
			b.Standings[node.SeedA-1].addResult(result.Winner, result.RoundDifference)
			b.Standings[node.SeedB-1].addResult(result.Winner, -result.RoundDifference)
		}
	}
	slices.SortStableFunc(b.Standings, func(first, second Standing) int {
		return cmp.Or(cmp.Compare(second.WinCount, first.WinCount), cmp.Compare(second.RoundDifference, first.RoundDifference))
	})
	if resultCount == len(b.Nodes) {
		for index, standing := range b.Standings[:min(3, teamCount)] {
			b.FinalRanks[standing.Seed] = int32(index + 1)
		}
	}
}

func (s *Standing) addResult(winner Seed, roundDifference int32) {
	if !winner.IsTeam() {
		return
	}
	s.RoundDifference += roundDifference
	if winner == s.Seed {
		s.WinCount++
	} else {
		s.LossCount++
	}
}
