package prediction

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/esport"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/pagination"
	"homespawn/internal/prediction/predictionapi"
	"homespawn/internal/prediction/predictiondb"
	"homespawn/internal/viewer"
)

var (
	errPicksLocked     = apierror.NewRuleViolation("picks_locked", "Picks for this match are locked")
	errPicksNotOffered = apierror.NewRuleViolation("picks_not_offered", "Matches reported by captains take no picks")
)

// SavePrediction sets or replaces the viewer's pick on a match that has not started.
func (h *Handler) SavePrediction(ctx context.Context, request predictionapi.SavePredictionRequestObject) (predictionapi.SavePredictionResponseObject, error) {
	input := *request.Body
	prediction, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (esportapi.Prediction, error) {
		return esportapi.Prediction{MatchID: input.MatchID, PickA: input.PickA, PickB: input.PickB}, savePick(ctx, tx, input)
	})
	return predictionapi.SavePrediction201JSONResponse(prediction), err
}

// ListPredictedMatches returns one page of the matches on which the viewer has a pick.
func (h *Handler) ListPredictedMatches(ctx context.Context, request predictionapi.ListPredictedMatchesRequestObject) (predictionapi.ListPredictedMatchesResponseObject, error) {
	page, err := esport.LoadMatchPage(ctx, h.pool, request.Params.After, func(cursor pagination.TimeCursor) ([]predictiondb.ListPredictionKeysRow, error) {
		return predictiondb.New(h.pool).ListPredictionKeys(ctx, predictiondb.ListPredictionKeysParams{
			UserID: viewer.GetUserID(ctx), AfterTime: cursor.Time, AfterID: cursor.ID,
		})
	})
	return predictionapi.ListPredictedMatches200JSONResponse(page), err
}

// GetPredictionSplit counts the picks for each outcome, once they are locked.
func (h *Handler) GetPredictionSplit(ctx context.Context, request predictionapi.GetPredictionSplitRequestObject) (predictionapi.GetPredictionSplitResponseObject, error) {
	match, err := esport.LoadMatch(ctx, h.pool, request.ID)
	if err != nil || match.AcceptsPicks {
		return predictionapi.GetPredictionSplit200JSONResponse{}, err
	}
	split, err := predictiondb.New(h.pool).GetPredictionSplit(ctx, match.ID)
	return predictionapi.GetPredictionSplit200JSONResponse(split), err
}

func savePick(ctx context.Context, tx pgx.Tx, input predictionapi.PredictionInput) error {
	queries := predictiondb.New(tx)
	pickGeneration, err := queries.LockMatchForPick(ctx, input.MatchID)
	if err != nil {
		return database.ReplaceNoRows(err, esport.ErrMatchNotFound)
	}
	match, err := esport.LoadMatch(ctx, tx, input.MatchID)
	switch {
	case err != nil:
		return err
	case match.IsClanMatch:
		return errPicksNotOffered
	case !match.AcceptsPicks:
		return errPicksLocked
	case !esport.IsPossibleScore(match, input.PickA, input.PickB):
		return newImpossiblePickError(match, input)
	}
	return queries.SavePrediction(ctx, predictiondb.SavePredictionParams{
		MatchID: match.ID, UserID: viewer.GetUserID(ctx), PickA: input.PickA, PickB: input.PickB, PickGeneration: pickGeneration,
	})
}

func newImpossiblePickError(match esportapi.Match, input predictionapi.PredictionInput) error {
	message := fmt.Sprintf("A best of %d can’t end %d:%d", match.BestOf, input.PickA, input.PickB)
	if match.BestOf == 1 {
		message = fmt.Sprintf("This map can’t end %d:%d. It takes %d rounds to win, or %d in the first overtime, with a lead of two",
			input.PickA, input.PickB, match.RoundsPerHalf+1, match.RoundsPerHalf+match.OvertimeRoundsPerHalf+1)
	}
	return apierror.NewRuleViolation("impossible_pick", message)
}
