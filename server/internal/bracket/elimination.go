package bracket

import (
	"fmt"
	"slices"
)

const grandFinalStage = "Grand final"

func (b *Bracket) addSingleElimination(teamCount int) {
	slots := listFirstRoundSlots(teamCount)
	var losers, previousLosers []Seed
	for round := int32(1); len(slots) > 1; round++ {
		previousLosers = losers
		slots, losers = b.addRound(slots, Node{
			Key: Key{Section: SectionUpper, Round: round}, Stage: formatEliminationStage(len(slots)),
			ScheduleIndex: round - 1, IsGrandFinal: len(slots) == 2,
		})
	}
	b.setFinalRanks(slots[0], losers[0], previousLosers)
}

func (b *Bracket) addDoubleElimination(teamCount int) {
	upperSlots, lowerSlots := b.addUpperRound(1, listFirstRoundSlots(teamCount))
	var upperLosers, lowerLosers []Seed
	for round := int32(2); len(upperSlots) > 1; round++ {
		upperSlots, upperLosers = b.addUpperRound(round, upperSlots)
		// Reversing every other round delays rematches.
		if round%2 == 0 {
			slices.Reverse(upperLosers)
		}
		lowerSlots, _ = b.addLowerRound(2*round-3, lowerSlots, false)
		lowerSlots, lowerLosers = b.addLowerRound(2*round-2, interleaveSlots(upperLosers, lowerSlots), len(upperSlots) == 1)
	}
	champion, runnerUp := b.addGrandFinal(upperSlots[0], lowerSlots[0])
	b.setFinalRanks(champion, runnerUp, lowerLosers)
}

func (b *Bracket) addUpperRound(round int32, slots []Seed) (winners, losers []Seed) {
	stage := fmt.Sprintf("Upper round %d", round)
	if len(slots) == 2 {
		stage = "Upper final"
	}
	return b.addRound(slots, Node{Key: Key{Section: SectionUpper, Round: round}, Stage: stage, ScheduleIndex: round - 1})
}

func (b *Bracket) addLowerRound(round int32, slots []Seed, isLastRound bool) (winners, losers []Seed) {
	stage := fmt.Sprintf("Lower round %d", round)
	if isLastRound {
		stage = "Lower final"
	}
	return b.addRound(slots, Node{Key: Key{Section: SectionLower, Round: round}, Stage: stage, ScheduleIndex: round})
}

// addGrandFinal adds a second match when lowerWinner wins the first, which is upperWinner's first loss.
func (b *Bracket) addGrandFinal(upperWinner, lowerWinner Seed) (champion, runnerUp Seed) {
	finalists := []Seed{upperWinner, lowerWinner}
	template := Node{
		Key: Key{Section: SectionFinal, Round: 1}, Stage: grandFinalStage,
		ScheduleIndex: b.Nodes[len(b.Nodes)-1].ScheduleIndex + 1, IsGrandFinal: true,
	}
	winners, losers := b.addRound(finalists, template)
	if winners[0].IsTeam() && winners[0] == lowerWinner {
		template.Round, template.Stage = 2, "Grand final reset"
		template.ScheduleIndex++
		winners, losers = b.addRound(finalists, template)
	}
	return winners[0], losers[0]
}

// addRound adds one copy of template for each two adjacent slots.
func (b *Bracket) addRound(slots []Seed, template Node) (winners, losers []Seed) {
	node := template
	for pair := range slices.Chunk(slots, 2) {
		node.Position++
		node.SeedA, node.SeedB = pair[0], pair[1]
		b.Nodes = append(b.Nodes, node)
		winner, loser := b.resolveNode(node)
		winners, losers = append(winners, winner), append(losers, loser)
	}
	return winners, losers
}

func (b *Bracket) resolveNode(node Node) (winner, loser Seed) {
	result, hasResult := b.findResult(node)
	switch {
	case node.SeedB == Bye || (hasResult && result.Winner == node.SeedA):
		return node.SeedA, node.SeedB
	case node.SeedA == Bye || (hasResult && result.Winner == node.SeedB):
		return node.SeedB, node.SeedA
	default:
		return Undecided, Undecided
	}
}

// listFirstRoundSlots pads the seeds with byes to a power of two, ordered so that the strongest meet last.
func listFirstRoundSlots(teamCount int) []Seed {
	slots := []Seed{1}
	for len(slots) < teamCount {
		opponents := make([]Seed, len(slots))
		for index, seed := range slots {
			opponents[index] = Seed(2*len(slots)+1) - seed
			if int(opponents[index]) > teamCount {
				opponents[index] = Bye
			}
		}
		slots = interleaveSlots(slots, opponents)
	}
	return slots
}

func interleaveSlots(slotsA, slotsB []Seed) []Seed {
	var slots []Seed
	for index := range slotsA {
		slots = append(slots, slotsA[index], slotsB[index])
	}
	return slots
}

func formatEliminationStage(slotCount int) string {
	switch slotCount {
	case 2:
		return grandFinalStage
	case 4:
		return "Semi-final"
	case 8:
		return "Quarter-final"
	default:
		return fmt.Sprintf("Round of %d", slotCount)
	}
}
