package esport

import (
	"fmt"
	"slices"

	"homespawn/internal/apierror"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/esport/esportdb"
)

var (
	errSeriesUndecided     = apierror.NewRuleViolation("series_undecided", "These scores don’t decide the match. Complete the maps or record a forfeit")
	errRoundsBeforeStart   = apierror.NewInvalidField("status", "rounds_before_start", "A match with played rounds is live, finished or cancelled")
	errForfeitIsUnfinished = apierror.NewInvalidField("forfeitedBy", "forfeit_unfinished", "Only a finished match can have a forfeit")
)

// seriesSummary describes the completed maps of a match.
type seriesSummary struct {
	winCountA, winCountB int32
	completedMapCount    int32
	isDecided            bool
}

// IsPossibleScore reports whether match can finish with this score: maps won, or rounds in a best of 1.
func IsPossibleScore(match esportapi.Match, scoreA, scoreB int32) bool {
	highScore, lowScore := max(scoreA, scoreB), min(scoreA, scoreB)
	if match.BestOf == 1 {
		return isPossibleMapScore(match, highScore, lowScore)
	}
	requiredWins := countRequiredWins(match.BestOf)
	if lowScore < 0 || highScore > requiredWins || highScore+lowScore > match.BestOf {
		return false
	}
	return highScore == requiredWins || highScore+lowScore == match.BestOf || match.AllowsDraw
}

// isPossibleMapScore spreads the two totals over the periods of the match's only map, and evaluates that.
func isPossibleMapScore(match esportapi.Match, highScore, lowScore int32) bool {
	score := esportapi.MatchMap{RoundsPerHalf: match.RoundsPerHalf, OvertimeRoundsPerHalf: match.OvertimeRoundsPerHalf}
	if lowScore >= score.RoundsPerHalf {
		score.OvertimeA, score.OvertimeB = highScore-score.RoundsPerHalf, lowScore-score.RoundsPerHalf
	}
	score.H1B = lowScore - score.OvertimeB
	score.H1A = score.RoundsPerHalf - score.H1B
	score.H2A = highScore - score.OvertimeA - score.H1A
	outcome, err := EvaluateMapScore("", score, match.AllowsAllRounds)
	return err == nil && isMapCompleted(outcome, match.AllowsDraw)
}

func countRequiredWins(bestOf int32) int32 {
	return bestOf/2 + 1
}

func isMapCompleted(outcome esportapi.MapOutcome, allowsDraw bool) bool {
	return outcome != esportapi.MapOutcomeInProgress && (outcome != esportapi.MapOutcomeTied || allowsDraw)
}

// summarizeSeries requires that each of maps has its Outcome.
func summarizeSeries(match esportdb.Match, maps []esportapi.MatchMap) seriesSummary {
	var summary seriesSummary
	for _, score := range maps {
		if !isMapCompleted(score.Outcome, match.AllowsDraw) {
			break
		}
		summary.completedMapCount++
		if score.Outcome == esportapi.MapOutcomeA {
			summary.winCountA++
		}
		if score.Outcome == esportapi.MapOutcomeB {
			summary.winCountB++
		}
	}
	summary.isDecided = summary.completedMapCount == match.BestOf || max(summary.winCountA, summary.winCountB) >= countRequiredWins(match.BestOf)
	return summary
}

// evaluateMaps validates maps as the series of match, and sets the Outcome of each.
func evaluateMaps(match esportdb.Match, maps []esportapi.MatchMap) (err error) {
	if len(maps) > int(match.BestOf) {
		return apierror.NewRuleViolation("too_many_maps", fmt.Sprintf("A best of %d can’t have %d maps", match.BestOf, len(maps)))
	}
	for index, score := range maps {
		mapLabel := fmt.Sprintf("Map %d", index+1)
		if maps[index].Outcome, err = EvaluateMapScore(mapLabel, score, match.AllowsAllRounds || match.IsClanMatch); err != nil {
			return err
		}
		earlierMaps := summarizeSeries(match, maps[:index])
		switch {
		case hasRounds(score) && earlierMaps.isDecided:
			return newMapScoreError(mapLabel, "the match was decided before this map")
		case hasRounds(score) && int(earlierMaps.completedMapCount) < index:
			return newMapScoreError(mapLabel, fmt.Sprintf("map %d hasn’t ended yet", earlierMaps.completedMapCount+1))
		}
	}
	return nil
}

// DeriveResult validates the status of match against maps, and sets its score and winner.
func DeriveResult(match *esportdb.Match, maps []esportapi.MatchMap) error {
	if err := evaluateMaps(*match, maps); err != nil {
		return err
	}
	summary, status := summarizeSeries(*match, maps), esportapi.MatchStatus(match.Status)
	switch {
	case isBeforeStart(status) && slices.ContainsFunc(maps, hasRounds):
		return errRoundsBeforeStart
	case status != esportapi.MatchStatusFinished && match.ForfeitedBy != nil:
		return errForfeitIsUnfinished
	case status == esportapi.MatchStatusFinished && match.ForfeitedBy == nil && !summary.isDecided:
		return errSeriesUndecided
	}
	match.ScoreA, match.ScoreB = summary.winCountA, summary.winCountB
	if match.BestOf == 1 && len(maps) == 1 {
		match.ScoreA, match.ScoreB = countRounds(maps[0])
	}
	match.Winner = (*string)(findWinner(*match))
	return nil
}

func findWinner(match esportdb.Match) *esportapi.MatchSide {
	forfeitedBy := (*esportapi.MatchSide)(match.ForfeitedBy)
	switch {
	case !hasStatus(match, esportapi.MatchStatusFinished):
		return nil
	case forfeitedBy != nil && *forfeitedBy == esportapi.MatchSideA:
		return new(esportapi.MatchSideB)
	case forfeitedBy != nil || match.ScoreA > match.ScoreB:
		return new(esportapi.MatchSideA)
	case match.ScoreA < match.ScoreB:
		return new(esportapi.MatchSideB)
	default:
		return nil
	}
}

func hasStatus(match esportdb.Match, statuses ...esportapi.MatchStatus) bool {
	return slices.Contains(statuses, esportapi.MatchStatus(match.Status))
}

// IsOver reports whether a match with status has finished or was cancelled.
func IsOver(status esportapi.MatchStatus) bool {
	return status == esportapi.MatchStatusFinished || status == esportapi.MatchStatusCancelled
}

func isBeforeStart(status esportapi.MatchStatus) bool {
	return status == esportapi.MatchStatusScheduled || status == esportapi.MatchStatusPostponed
}
