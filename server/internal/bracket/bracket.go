// Package bracket derives the pairings and final ranks of a tournament from its team count and results.
package bracket

// Seed identifies a team by its position in the seeding, from 1 for the strongest.
type Seed int32

// The values of a slot that holds no team.
const (
	Undecided Seed = 0
	Bye       Seed = -1
)

// IsTeam reports whether s is neither Undecided nor Bye.
func (s Seed) IsTeam() bool {
	return s > 0
}

// Format is the API's BracketFormat.
type Format string

// The supported formats.
const (
	SingleElimination Format = "single_elimination"
	DoubleElimination Format = "double_elimination"
	RoundRobin        Format = "round_robin"
)

// Section is the API's BracketSection.
type Section string

// The sections of a bracket.
const (
	SectionUpper  Section = "upper"
	SectionLower  Section = "lower"
	SectionFinal  Section = "final"
	SectionLeague Section = "league"
)

// Key identifies a node. Round and Position start at 1. Keys are stored, so a format's layout must not change.
type Key struct {
	Section  Section
	Round    int32
	Position int32
}

// Node is one pairing.
type Node struct {
	Key
	// Stage is the name of the node's round, as text for the user.
	Stage string
	// ScheduleIndex is the number of rounds that are played before this one.
	ScheduleIndex int32
	IsGrandFinal  bool
	SeedA, SeedB  Seed
}

// IsPlayable reports whether both of the node's teams are known.
func (n Node) IsPlayable() bool {
	return n.SeedA.IsTeam() && n.SeedB.IsTeam()
}

// Result is the outcome of a match that is over. Winner is Undecided when the match was cancelled.
type Result struct {
	SeedA, SeedB, Winner Seed
	// RoundDifference is the rounds that SeedA won minus those that SeedB won.
	RoundDifference int32
}

// Bracket is the state of a tournament.
type Bracket struct {
	// Nodes lists each node after those that decide its teams.
	Nodes []Node
	// Standings is the table of a round robin.
	Standings []Standing
	// FinalRanks holds ranks 1 to 3, and is empty until the tournament is decided.
	FinalRanks map[Seed]int32

	results map[Key]Result
}

// Build returns the bracket of teamCount teams, which is empty for fewer than two.
// It ignores a result whose teams are not those of its node.
func Build(format Format, teamCount int, results map[Key]Result) Bracket {
	bracket := Bracket{FinalRanks: map[Seed]int32{}, results: results}
	if teamCount < 2 {
		return bracket
	}
	switch format {
	case SingleElimination:
		bracket.addSingleElimination(teamCount)
	case DoubleElimination:
		bracket.addDoubleElimination(teamCount)
	case RoundRobin:
		bracket.addRoundRobin(teamCount)
	}
	return bracket
}

func (b *Bracket) findResult(node Node) (Result, bool) {
	result, ok := b.results[node.Key]
	return result, ok && result.SeedA == node.SeedA && result.SeedB == node.SeedB
}

// setFinalRanks does nothing while champion is Undecided.
func (b *Bracket) setFinalRanks(champion, runnerUp Seed, thirdRanked []Seed) {
	if !champion.IsTeam() {
		return
	}
	b.FinalRanks[champion], b.FinalRanks[runnerUp] = 1, 2
	for _, seed := range thirdRanked {
		if seed.IsTeam() {
			b.FinalRanks[seed] = 3
		}
	}
}
