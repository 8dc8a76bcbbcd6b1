package esport

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/database"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/esport/esportdb"
	"homespawn/internal/jobs"
	"homespawn/internal/markup"
	"homespawn/internal/realtime"
	"homespawn/internal/validation"
)

// ScorePredictionsArgs is the job that brings the points of a match's picks in line with its result.
type ScorePredictionsArgs struct {
	MatchID uuid.UUID `json:"matchId"`
}

// Kind implements river.JobArgs.
func (ScorePredictionsArgs) Kind() string { return "score_predictions" }

// matchState is a match with its maps, as a matchChange edits them.
type matchState struct {
	esportdb.Match
	maps []esportapi.MatchMap
}

// matchChange edits state in memory. It leaves the score, winner and map outcomes to changeMatch.
type matchChange func(state *matchState) error

// MatchEdit applies a moderator's edit and returns the changed match.
type MatchEdit func() (esportapi.Match, error)

// MatchEditInterceptor calls edit in tx. It lets a bracket take its lock first, refuse the edit, or advance a winner.
type MatchEditInterceptor func(ctx context.Context, tx pgx.Tx, matchID uuid.UUID, edit MatchEdit) (esportapi.Match, error)

// editMatch applies change in its own transaction, unless the match has changed since baseRevision.
func (h *Handler) editMatch(ctx context.Context, matchID uuid.UUID, baseRevision int32, change matchChange) (esportapi.Match, error) {
	return database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (esportapi.Match, error) {
		return h.interceptMatchEdit(ctx, tx, matchID, func() (esportapi.Match, error) {
			return changeMatch(ctx, tx, matchID, func(state *matchState) error {
				if err := validation.RequireRevision(state.Revision, baseRevision); err != nil {
					return err
				}
				return change(state)
			})
		})
	})
}

// changeMatch is the only writer of an existing match. It locks the match, applies change, validates
// and stores the result, and then updates what depends on it.
func changeMatch(ctx context.Context, tx pgx.Tx, matchID uuid.UUID, change matchChange) (esportapi.Match, error) {
	previous, err := esportdb.New(tx).LockMatch(ctx, matchID)
	if err != nil {
		return esportapi.Match{}, database.ReplaceNoRows(err, ErrMatchNotFound)
	}
	mapsByMatchID, err := loadMatchMaps(ctx, tx, matchID)
	if err != nil {
		return esportapi.Match{}, err
	}
	state := matchState{Match: previous, maps: mapsByMatchID[matchID]}
	if err := change(&state); err != nil {
		return esportapi.Match{}, err
	}
	if err := deriveFields(&state, previous); err != nil {
		return esportapi.Match{}, err
	}
	if err := storeMatch(ctx, tx, state); err != nil {
		return esportapi.Match{}, replaceConstraintError(err)
	}
	if err := propagateChange(ctx, tx, state, previous); err != nil {
		return esportapi.Match{}, err
	}
	return LoadMatch(ctx, tx, matchID)
}

func deriveFields(state *matchState, previous esportdb.Match) error {
	state.Revision++
	if now := time.Now(); state.StartsAt.After(now) && hasStatus(state.Match, esportapi.MatchStatusLive, esportapi.MatchStatusFinished) {
		state.StartsAt = now
	}
	// The picks of a best of 1 are checked against the match's format, which must be that of its map.
	if state.BestOf == 1 && len(state.maps) == 1 {
		state.RoundsPerHalf, state.OvertimeRoundsPerHalf = state.maps[0].RoundsPerHalf, state.maps[0].OvertimeRoundsPerHalf
	}
	if invalidatesPicks(state.Match, previous) {
		state.PickGeneration++
	}
	return DeriveResult(&state.Match, state.maps)
}

func invalidatesPicks(match, previous esportdb.Match) bool {
	return match.TeamAID != previous.TeamAID || match.TeamBID != previous.TeamBID ||
		match.BestOf != previous.BestOf || match.IsClanMatch != previous.IsClanMatch ||
		(match.BestOf == 1 && match.RoundsPerHalf != previous.RoundsPerHalf)
}

func storeMatch(ctx context.Context, tx pgx.Tx, state matchState) error {
	queries := esportdb.New(tx)
	err := queries.UpdateMatch(ctx, esportdb.UpdateMatchParams{
		ID: state.ID, TournamentID: state.TournamentID, Stage: state.Stage, TeamAID: state.TeamAID, TeamBID: state.TeamBID,
		StartsAt: state.StartsAt, BestOf: state.BestOf, RoundsPerHalf: state.RoundsPerHalf, OvertimeRoundsPerHalf: state.OvertimeRoundsPerHalf,
		AllowsDraw: state.AllowsDraw, AllowsAllRounds: state.AllowsAllRounds, IsClanMatch: state.IsClanMatch,
		Status: state.Status, ScoreA: state.ScoreA, ScoreB: state.ScoreB, Winner: state.Winner, ForfeitedBy: state.ForfeitedBy,
		RoundLog: state.RoundLog, PickGeneration: state.PickGeneration, Revision: state.Revision,
	})
	if err != nil {
		return fmt.Errorf("update match %s: %w", state.ID, err)
	}
	if err := queries.DeleteMatchMaps(ctx, state.ID); err != nil {
		return fmt.Errorf("delete maps of match %s: %w", state.ID, err)
	}
	for _, score := range state.maps {
		err := queries.CreateMatchMap(ctx, esportdb.CreateMatchMapParams{
			MatchID: state.ID, MapName: markup.CollapseWhitespace(score.MapName), StartingSideA: (*string)(score.StartingSideA),
			RoundsPerHalf: score.RoundsPerHalf, OvertimeRoundsPerHalf: score.OvertimeRoundsPerHalf, Outcome: string(score.Outcome),
			H1A: score.H1A, H1B: score.H1B, H2A: score.H2A, H2B: score.H2B, OvertimeA: score.OvertimeA, OvertimeB: score.OvertimeB,
		})
		if err != nil {
			return fmt.Errorf("create map %q of match %s: %w", score.MapName, state.ID, err)
		}
	}
	return nil
}

// propagateChange updates the map records, the points of the picks and the connected clients.
func propagateChange(ctx context.Context, tx pgx.Tx, state matchState, previous esportdb.Match) error {
	if hasStatus(state.Match, esportapi.MatchStatusFinished) || hasStatus(previous, esportapi.MatchStatusFinished) {
		teamIDs := []uuid.UUID{state.TeamAID, state.TeamBID, previous.TeamAID, previous.TeamBID}
		if err := esportdb.New(tx).UpdateTeamMapRecords(ctx, teamIDs); err != nil {
			return fmt.Errorf("update map records of the teams of match %s: %w", state.ID, err)
		}
	}
	isScoreOnly := isLiveScoreChange(state.Match, previous)
	if !isScoreOnly {
		if err := jobs.EnqueueJob(ctx, tx, ScorePredictionsArgs{MatchID: state.ID}); err != nil {
			return err
		}
	}
	return realtime.PublishEvent(ctx, tx, realtime.Event{
		Type: realtime.EventMatchUpdate, IsPublic: true,
		Data: esportapi.MatchUpdateEvent{Score: buildMatchScore(state.Match, state.maps), IsScoreOnly: isScoreOnly},
	})
}

// isLiveScoreChange reports whether match is live and differs from previous in its score alone.
func isLiveScoreChange(match, previous esportdb.Match) bool {
	previous.ScoreA, previous.ScoreB, previous.RoundLog, previous.Revision = match.ScoreA, match.ScoreB, match.RoundLog, match.Revision
	return match == previous && hasStatus(match, esportapi.MatchStatusLive)
}
