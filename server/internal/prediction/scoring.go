package prediction

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/esport"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/points"
	"homespawn/internal/prediction/predictiondb"
	"homespawn/internal/slice"
)

const (
	exactScorePoints = 3
	outcomePoints    = 1
)

// The states of a pick, as the ApplyAwards statement reads them.
const (
	statePending = "pending"
	stateVoid    = "void"
	stateScored  = "scored"
)

type (
	matchResult  = predictiondb.GetMatchResultRow
	distinctPick = predictiondb.ListDistinctPicksRow
)

// LockScoring excludes other writers of prediction points until tx ends. They would lock the same users' rows in another order.
func LockScoring(ctx context.Context, tx pgx.Tx) error {
	if err := predictiondb.New(tx).LockScoring(ctx); err != nil {
		return fmt.Errorf("lock scoring: %w", err)
	}
	return nil
}

func (h *Handler) scoreMatch(ctx context.Context, args esport.ScorePredictionsArgs) error {
	return pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error { return ScorePredictions(ctx, tx, args.MatchID) })
}

// ScorePredictions posts the difference between what each pick on matchID is worth now and what it has been awarded.
// It may therefore run any number of times, and in any order with changes of the result.
func ScorePredictions(ctx context.Context, tx pgx.Tx, matchID uuid.UUID) error {
	if err := LockScoring(ctx, tx); err != nil {
		return err
	}
	queries := predictiondb.New(tx)
	result, err := queries.GetMatchResult(ctx, matchID)
	if err != nil {
		return fmt.Errorf("get result of match %s: %w", matchID, err)
	}
	picks, err := queries.ListDistinctPicks(ctx, matchID)
	if err != nil {
		return fmt.Errorf("list picks of match %s: %w", matchID, err)
	}
	awards := predictiondb.ApplyAwardsParams{MatchID: matchID, Period: result.StartsAt.Format(esport.PeriodLayout), ExactPoints: exactScorePoints}
	for _, pick := range picks {
		state, pointCount := evaluatePick(pick, result)
		awards.PickGenerations = append(awards.PickGenerations, pick.PickGeneration)
		awards.PicksA, awards.PicksB = append(awards.PicksA, pick.PickA), append(awards.PicksB, pick.PickB)
		awards.States, awards.Points = append(awards.States, state), append(awards.Points, pointCount)
	}
	differences, err := queries.ApplyAwards(ctx, awards)
	if err != nil {
		return fmt.Errorf("apply awards of match %s: %w", matchID, err)
	}
	return points.CreditBalances(ctx, tx, slice.Map(differences, func(difference predictiondb.ApplyAwardsRow) points.Entry {
		return points.Entry{
			UserID:      difference.UserID,
			SourceKey:   fmt.Sprintf("prediction:%s:%d", matchID, result.Revision),
			Amount:      difference.Amount,
			Reason:      points.ReasonPrediction,
			Description: result.TeamAName + " vs " + result.TeamBName,
		}
	}))
}

func evaluatePick(pick distinctPick, result matchResult) (state string, pointCount int32) {
	switch status := esportapi.MatchStatus(result.Status); {
	case esport.IsPickVoid(status, result.PickGeneration, pick.PickGeneration):
		return stateVoid, 0
	case status == esportapi.MatchStatusFinished:
		return stateScored, scorePick(pick, result)
	default:
		return statePending, 0
	}
}

// scorePick returns the points of pick on a finished match. A forfeit has a winner but no exact score.
func scorePick(pick distinctPick, result matchResult) int32 {
	switch {
	case result.ForfeitedBy == nil && pick.PickA == result.ScoreA && pick.PickB == result.ScoreB:
		return exactScorePoints
	case cmp.Compare(pick.PickA, pick.PickB) == compareTeams(result):
		return outcomePoints
	default:
		return 0
	}
}

// compareTeams returns 1 when team A won, -1 when team B won, and 0 for a draw.
func compareTeams(result matchResult) int {
	switch {
	case result.Winner == nil:
		return 0
	case *result.Winner == string(esportapi.MatchSideA):
		return 1
	default:
		return -1
	}
}
