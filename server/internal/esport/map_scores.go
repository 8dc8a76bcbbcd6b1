package esport

import (
	"fmt"

	"homespawn/internal/apierror"
	"homespawn/internal/esport/esportapi"
)

const maxOvertimeRounds = 300

// EvaluateMapScore returns the outcome of score, or a 422 that starts with mapLabel when no map can reach it.
// With allowsAllRounds, a map may have been played to the end of its second half after its winning round.
func EvaluateMapScore(mapLabel string, score esportapi.MatchMap, allowsAllRounds bool) (esportapi.MapOutcome, error) {
	if violation := findScoreViolation(score, allowsAllRounds); violation != "" {
		return "", newMapScoreError(mapLabel, violation)
	}
	roundsA, roundsB := countRegulationRounds(score)
	tiedScore, winningScore := score.RoundsPerHalf, score.RoundsPerHalf+1
	if score.OvertimeA+score.OvertimeB > 0 {
		roundsA, roundsB = countLastOvertimeRounds(score)
		tiedScore, winningScore = 0, score.OvertimeRoundsPerHalf+1
	}
	switch {
	case roundsA >= winningScore:
		return esportapi.MapOutcomeA, nil
	case roundsB >= winningScore:
		return esportapi.MapOutcomeB, nil
	case roundsA == tiedScore && roundsB == tiedScore:
		return esportapi.MapOutcomeTied, nil
	default:
		return esportapi.MapOutcomeInProgress, nil
	}
}

func newMapScoreError(mapLabel, violation string) error {
	return apierror.NewRuleViolation("invalid_map_score", mapLabel+": "+violation)
}

// findScoreViolation returns the rule that score breaks as text for the user, or "".
func findScoreViolation(score esportapi.MatchMap, allowsAllRounds bool) string {
	halfLength := score.RoundsPerHalf
	firstHalf, secondHalf := score.H1A+score.H1B, score.H2A+score.H2B
	regulationA, regulationB := countRegulationRounds(score)
	switch {
	case min(score.H1A, score.H1B, score.H2A, score.H2B, score.OvertimeA, score.OvertimeB) < 0:
		return "a score can’t be negative"
	// Each score is compared as well as the sums, which can overflow.
	case max(score.H1A, score.H1B, score.H2A, score.H2B, firstHalf, secondHalf) > halfLength:
		return fmt.Sprintf("a half has at most %d rounds", halfLength)
	case secondHalf > 0 && firstHalf < halfLength:
		return fmt.Sprintf("the first half must add up to %d rounds", halfLength)
	case max(regulationA, regulationB) > halfLength+1 && (!allowsAllRounds || secondHalf < halfLength):
		return fmt.Sprintf("the map ends when a team reaches %d rounds", halfLength+1)
	case max(score.OvertimeA, score.OvertimeB) > maxOvertimeRounds:
		return fmt.Sprintf("an overtime score can be at most %d", maxOvertimeRounds)
	case score.OvertimeA+score.OvertimeB > 0 && (regulationA != halfLength || regulationB != halfLength):
		return fmt.Sprintf("overtime is played only after %d:%d", halfLength, halfLength)
	}
	if overtimeA, overtimeB := countLastOvertimeRounds(score); max(overtimeA, overtimeB) > score.OvertimeRoundsPerHalf+1 {
		return fmt.Sprintf("an overtime ends when a team wins %d of its rounds", score.OvertimeRoundsPerHalf+1)
	}
	return ""
}

func countRegulationRounds(score esportapi.MatchMap) (roundsA, roundsB int32) {
	return score.H1A + score.H2A, score.H1B + score.H2B
}

func countRounds(score esportapi.MatchMap) (roundsA, roundsB int32) {
	roundsA, roundsB = countRegulationRounds(score)
	return roundsA + score.OvertimeA, roundsB + score.OvertimeB
}

// countLastOvertimeRounds returns the overtime score without the periods that ended in a tie.
func countLastOvertimeRounds(score esportapi.MatchMap) (roundsA, roundsB int32) {
	tiedPeriodCount := min(score.OvertimeA, score.OvertimeB) / score.OvertimeRoundsPerHalf
	tiedScore := tiedPeriodCount * score.OvertimeRoundsPerHalf
	return score.OvertimeA - tiedScore, score.OvertimeB - tiedScore
}

func countPlayedRounds(score esportapi.MatchMap) int32 {
	roundsA, roundsB := countRounds(score)
	return roundsA + roundsB
}

func hasRounds(score esportapi.MatchMap) bool {
	return countPlayedRounds(score) > 0
}

// selectRoundCounter returns the field of score that counts a win by winner in roundNumber, which starts at 1.
func selectRoundCounter(score *esportapi.MatchMap, roundNumber int32, winner esportapi.MatchSide) *int32 {
	counterA, counterB := &score.OvertimeA, &score.OvertimeB
	switch {
	case roundNumber <= score.RoundsPerHalf:
		counterA, counterB = &score.H1A, &score.H1B
	case roundNumber <= 2*score.RoundsPerHalf:
		counterA, counterB = &score.H2A, &score.H2B
	}
	if winner == esportapi.MatchSideA {
		return counterA
	}
	return counterB
}
