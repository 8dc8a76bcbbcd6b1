package tournament

import (
	"context"
	"errors"
	"fmt"
	"maps"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/bracket"
	"homespawn/internal/esport"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/tournament/tournamentdb"
)

var (
	errPairingFixed   = apierror.NewRuleViolation("pairing_fixed", "The bracket decides the teams and the tournament of this match")
	errWinnerRequired = apierror.NewRuleViolation("winner_required", "A bracket match needs a winner. Record a result or a forfeit")
)

// InterceptMatchEdit is an esport.MatchEditInterceptor that keeps a bracket in line with the results of its matches.
func InterceptMatchEdit(ctx context.Context, tx pgx.Tx, matchID uuid.UUID, edit esport.MatchEdit) (esportapi.Match, error) {
	// The tournament is locked before any match, because one edit can change several of them.
	tournament, err := tournamentdb.New(tx).LockTournamentOfMatch(ctx, matchID)
	if errors.Is(err, pgx.ErrNoRows) {
		return edit()
	}
	if err != nil {
		return esportapi.Match{}, fmt.Errorf("lock tournament of match %s: %w", matchID, err)
	}
	previous, err := esport.LoadMatch(ctx, tx, matchID)
	if err != nil {
		return previous, err
	}
	match, err := edit()
	if err != nil {
		return match, err
	}
	if err := validateMatchEdit(tournament, match, previous); err != nil {
		return match, err
	}
	if esport.IsOver(match.Status) || esport.IsOver(previous.Status) {
		return match, advanceBracket(ctx, tx, tournament)
	}
	return match, nil
}

func validateMatchEdit(tournament tournamentdb.Tournament, match, previous esportapi.Match) error {
	switch {
	case match.TeamA.ID != previous.TeamA.ID, match.TeamB.ID != previous.TeamB.ID, match.Tournament == nil, match.Tournament.ID != tournament.ID:
		return errPairingFixed
	case match.Status == esportapi.MatchStatusFinished && match.Winner == nil,
		match.Status == esportapi.MatchStatusCancelled && bracket.Format(*tournament.BracketFormat) != bracket.RoundRobin:
		return errWinnerRequired
	default:
		return nil
	}
}

// advanceBracket derives the matches, awards and status of the locked tournament from its results.
func advanceBracket(ctx context.Context, tx pgx.Tx, tournament tournamentdb.Tournament) error {
	state, err := loadBracketState(ctx, tx, tournament)
	if err != nil {
		return err
	}
	obsoleteMatches := maps.Clone(state.matches)
	for _, node := range state.Nodes {
		if !node.IsPlayable() {
			continue
		}
		delete(obsoleteMatches, node.Key)
		if err := ensureNodeMatch(ctx, tx, state, node); err != nil {
			return err
		}
	}
	for _, match := range obsoleteMatches {
		if err := cancelNodeMatch(ctx, tx, match); err != nil {
			return err
		}
	}
	if err := updateAwards(ctx, tx, state); err != nil {
		return err
	}
	status := esportapi.TournamentStatusLive
	if len(state.FinalRanks) > 0 {
		status = esportapi.TournamentStatusFinished
	}
	return tournamentdb.New(tx).SetStatus(ctx, tournamentdb.SetStatusParams{ID: tournament.ID, Status: string(status)})
}
