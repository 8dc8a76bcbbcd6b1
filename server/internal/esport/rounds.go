package esport

import (
	"context"
	"slices"

	"homespawn/internal/apierror"
	"homespawn/internal/esport/esportapi"
)

var (
	errMatchNotLive  = apierror.NewRuleViolation("match_not_live", "Rounds can be changed only while the match is live")
	errSeriesDecided = apierror.NewRuleViolation("series_decided", "The match is decided. Finish it or undo the last round")
	errNoRoundToUndo = apierror.NewRuleViolation("no_round_to_undo", "There’s no round to undo. Edit the scores instead")
)

// AddMatchRound adds one round to the first map that is not completed.
func (h *Handler) AddMatchRound(ctx context.Context, request esportapi.AddMatchRoundRequestObject) (esportapi.AddMatchRoundResponseObject, error) {
	match, err := h.editMatch(ctx, request.ID, request.Params.Revision, func(state *matchState) error {
		return addRound(state, request.Body.Winner)
	})
	return esportapi.AddMatchRound200JSONResponse(match), err
}

// UndoMatchRound removes the round that was added last.
func (h *Handler) UndoMatchRound(ctx context.Context, request esportapi.UndoMatchRoundRequestObject) (esportapi.UndoMatchRoundResponseObject, error) {
	match, err := h.editMatch(ctx, request.ID, request.Params.Revision, undoRound)
	return esportapi.UndoMatchRound200JSONResponse(match), err
}

func addRound(state *matchState, winner esportapi.MatchSide) error {
	if !hasStatus(state.Match, esportapi.MatchStatusLive) {
		return errMatchNotLive
	}
	summary := summarizeSeries(state.Match, state.maps)
	if summary.isDecided {
		return errSeriesDecided
	}
	if int(summary.completedMapCount) == len(state.maps) {
		state.maps = append(state.maps, esportapi.MatchMap{RoundsPerHalf: state.RoundsPerHalf, OvertimeRoundsPerHalf: state.OvertimeRoundsPerHalf})
	}
	score := &state.maps[summary.completedMapCount]
	*selectRoundCounter(score, countPlayedRounds(*score)+1, winner)++
	state.RoundLog += string(winner)
	return nil
}

func undoRound(state *matchState) error {
	if !hasStatus(state.Match, esportapi.MatchStatusLive) {
		return errMatchNotLive
	}
	if state.RoundLog == "" {
		return errNoRoundToUndo
	}
	lastIndex := len(state.RoundLog) - 1
	winner := esportapi.MatchSide(state.RoundLog[lastIndex:])
	state.RoundLog = state.RoundLog[:lastIndex]
	for index, score := range slices.Backward(state.maps) {
		if hasRounds(score) {
			*selectRoundCounter(&state.maps[index], countPlayedRounds(score), winner)--
			break
		}
	}
	return nil
}
