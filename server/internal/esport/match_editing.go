package esport

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/database"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/esport/esportdb"
	"homespawn/internal/markup"
)

// StandardOvertimeRoundsPerHalf is the overtime format of clan matches and bracket matches.
const StandardOvertimeRoundsPerHalf = 3

// CreateMatch schedules a match.
func (h *Handler) CreateMatch(ctx context.Context, request esportapi.CreateMatchRequestObject) (esportapi.CreateMatchResponseObject, error) {
	match, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (esportapi.Match, error) {
		return CreateMatch(ctx, tx, *request.Body)
	})
	return esportapi.CreateMatch201JSONResponse(match), err
}

// UpdateMatch replaces the teams, time and format of a match. A new time schedules a postponed match again.
func (h *Handler) UpdateMatch(ctx context.Context, request esportapi.UpdateMatchRequestObject) (esportapi.UpdateMatchResponseObject, error) {
	match, err := h.editMatch(ctx, request.ID, request.Params.Revision, buildDetailsChange(*request.Body))
	return esportapi.UpdateMatch200JSONResponse(match), err
}

// SetMatchResult replaces the status and map scores of a match.
func (h *Handler) SetMatchResult(ctx context.Context, request esportapi.SetMatchResultRequestObject) (esportapi.SetMatchResultResponseObject, error) {
	match, err := h.editMatch(ctx, request.ID, request.Params.Revision, buildResultChange(*request.Body))
	return esportapi.SetMatchResult200JSONResponse(match), err
}

// CreateMatch inserts a scheduled match. input has passed its validate tags.
func CreateMatch(ctx context.Context, tx pgx.Tx, input esportapi.MatchInput) (esportapi.Match, error) {
	if err := requireSupportedYear("startsAt", input.StartsAt); err != nil {
		return esportapi.Match{}, err
	}
	matchID := database.GenerateID()
	err := esportdb.New(tx).CreateMatch(ctx, esportdb.CreateMatchParams{
		ID: matchID, TournamentID: input.TournamentID, Stage: markup.CollapseWhitespace(input.Stage),
		TeamAID: input.TeamAID, TeamBID: input.TeamBID, StartsAt: input.StartsAt,
		BestOf: input.BestOf, RoundsPerHalf: input.RoundsPerHalf, OvertimeRoundsPerHalf: input.OvertimeRoundsPerHalf,
		AllowsDraw: input.AllowsDraw, AllowsAllRounds: input.AllowsAllRounds, IsClanMatch: input.IsClanMatch,
	})
	if err != nil {
		return esportapi.Match{}, replaceConstraintError(fmt.Errorf("create match: %w", err))
	}
	return LoadMatch(ctx, tx, matchID)
}

// RecordResult replaces the status and map scores of a match. result has passed its validate tags.
func RecordResult(ctx context.Context, tx pgx.Tx, matchID uuid.UUID, result esportapi.MatchResultInput) (esportapi.Match, error) {
	return changeMatch(ctx, tx, matchID, buildResultChange(result))
}

// EvaluateResult returns the score that RecordResult would store, or its error, and writes nothing.
// It sets the Outcome of each of result.Maps.
func EvaluateResult(match esportapi.Match, result esportapi.MatchResultInput) (scoreA, scoreB int32, err error) {
	row := esportdb.Match{
		BestOf: match.BestOf, AllowsDraw: match.AllowsDraw, AllowsAllRounds: match.AllowsAllRounds, IsClanMatch: match.IsClanMatch,
		Status: string(result.Status), ForfeitedBy: (*string)(result.ForfeitedBy),
	}
	err = DeriveResult(&row, result.Maps)
	return row.ScoreA, row.ScoreB, err
}

// ReplaceMatchTeams sets the teams of a match. A change of either voids its picks.
func ReplaceMatchTeams(ctx context.Context, tx pgx.Tx, matchID, teamAID, teamBID uuid.UUID) (esportapi.Match, error) {
	return changeMatch(ctx, tx, matchID, func(state *matchState) error {
		state.TeamAID, state.TeamBID = teamAID, teamBID
		return nil
	})
}

func buildDetailsChange(input esportapi.MatchInput) matchChange {
	return func(state *matchState) error {
		// Clients keep times to the millisecond, so a smaller difference is not a new time.
		if hasStatus(state.Match, esportapi.MatchStatusPostponed) && input.StartsAt.UnixMilli() != state.StartsAt.UnixMilli() {
			state.Status = string(esportapi.MatchStatusScheduled)
		}
		for index, score := range state.maps {
			if score.RoundsPerHalf == state.RoundsPerHalf && score.OvertimeRoundsPerHalf == state.OvertimeRoundsPerHalf {
				state.maps[index].RoundsPerHalf, state.maps[index].OvertimeRoundsPerHalf = input.RoundsPerHalf, input.OvertimeRoundsPerHalf
			}
		}
		state.TournamentID, state.Stage = input.TournamentID, markup.CollapseWhitespace(input.Stage)
		state.TeamAID, state.TeamBID, state.StartsAt = input.TeamAID, input.TeamBID, input.StartsAt
		state.BestOf, state.RoundsPerHalf, state.OvertimeRoundsPerHalf = input.BestOf, input.RoundsPerHalf, input.OvertimeRoundsPerHalf
		state.AllowsDraw, state.AllowsAllRounds, state.IsClanMatch = input.AllowsDraw, input.AllowsAllRounds, input.IsClanMatch
		return requireSupportedYear("startsAt", input.StartsAt)
	}
}

func buildResultChange(result esportapi.MatchResultInput) matchChange {
	return func(state *matchState) error {
		// Typed scores have no order of rounds, so nothing before them can be undone.
		if !slices.Equal(listPlayedScores(state.maps), listPlayedScores(result.Maps)) {
			state.RoundLog = ""
		}
		state.Status, state.ForfeitedBy, state.maps = string(result.Status), (*string)(result.ForfeitedBy), slices.Clone(result.Maps)
		return nil
	}
}

func listPlayedScores(maps []esportapi.MatchMap) []int32 {
	var scores []int32
	for _, score := range maps {
		if hasRounds(score) {
			scores = append(scores, score.H1A, score.H1B, score.H2A, score.H2B, score.OvertimeA, score.OvertimeB)
		}
	}
	return scores
}
