package tournament

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/esport"
	"homespawn/internal/tournament/tournamentapi"
	"homespawn/internal/tournament/tournamentdb"
	"homespawn/internal/validation"
)

var (
	errAlreadyStarted     = apierror.NewRuleViolation("tournament_started", "This tournament has already started")
	errTooFewTeams        = apierror.NewRuleViolation("too_few_teams", "A tournament needs at least two teams")
	errSeedsMismatch      = apierror.NewRuleViolation("seeds_mismatch", "The signed-up teams have changed. Check the order and save it again")
	errCapacityTooSmall   = apierror.NewInvalidField("capacity", "capacity_too_small", "More teams than this have already signed up")
	errDeadlineAfterStart = apierror.NewInvalidField("signUpEndsAt", "deadline_after_start", "Sign-up must end by the start of the tournament")
)

// SetTournamentRules opens an upcoming tournament for sign-up, or replaces its rules.
func (h *Handler) SetTournamentRules(ctx context.Context, request tournamentapi.SetTournamentRulesRequestObject) (tournamentapi.SetTournamentRulesResponseObject, error) {
	rules := request.Body
	return tournamentapi.SetTournamentRules204Response{}, h.changeUpcomingTournament(ctx, request.ID, func(tx pgx.Tx, tournament tournamentdb.Tournament) error {
		if err := validation.RequireRevision(tournament.Revision, request.Params.Revision); err != nil {
			return err
		}
		switch {
		case rules.Capacity < tournament.TeamCount:
			return errCapacityTooSmall
		case rules.SignUpEndsAt.After(tournament.StartsAt):
			return errDeadlineAfterStart
		}
		return tournamentdb.New(tx).SetRules(ctx, tournamentdb.SetRulesParams{
			ID: tournament.ID, BracketFormat: string(rules.Format), Capacity: rules.Capacity, SignUpEndsAt: rules.SignUpEndsAt,
			BestOf: rules.BestOf, FinalBestOf: rules.FinalBestOf, RoundsPerHalf: rules.RoundsPerHalf,
			RoundIntervalMinutes: rules.RoundIntervalMinutes, ChampionPoints: rules.ChampionPoints,
		})
	})
}

// SetTournamentSeeds orders the signed-up teams. The request must name each of them once.
func (h *Handler) SetTournamentSeeds(ctx context.Context, request tournamentapi.SetTournamentSeedsRequestObject) (tournamentapi.SetTournamentSeedsResponseObject, error) {
	teamIDs := request.Body.TeamIDs
	return tournamentapi.SetTournamentSeeds204Response{}, h.changeUpcomingTournament(ctx, request.ID, func(tx pgx.Tx, tournament tournamentdb.Tournament) error {
		rowCount, err := tournamentdb.New(tx).SetSeedOrder(ctx, tournamentdb.SetSeedOrderParams{TournamentID: tournament.ID, TeamIds: teamIDs})
		if err != nil {
			return fmt.Errorf("set seeds of tournament %s: %w", tournament.ID, err)
		}
		if rowCount != int64(tournament.TeamCount) || rowCount != int64(len(teamIDs)) {
			return errSeedsMismatch
		}
		return nil
	})
}

// RemoveTournamentEntry removes any team from an upcoming tournament.
func (h *Handler) RemoveTournamentEntry(ctx context.Context, request tournamentapi.RemoveTournamentEntryRequestObject) (tournamentapi.RemoveTournamentEntryResponseObject, error) {
	return tournamentapi.RemoveTournamentEntry204Response{}, h.changeUpcomingTournament(ctx, request.ID, buildEntryRemoval(ctx, request.TeamID))
}

// StartTournament closes sign-up and schedules the first matches.
func (h *Handler) StartTournament(ctx context.Context, request tournamentapi.StartTournamentRequestObject) (tournamentapi.StartTournamentResponseObject, error) {
	return tournamentapi.StartTournament204Response{}, h.changeUpcomingTournament(ctx, request.ID, func(tx pgx.Tx, tournament tournamentdb.Tournament) error {
		if tournament.TeamCount < 2 {
			return errTooFewTeams
		}
		return advanceBracket(ctx, tx, tournament)
	})
}

// tournamentChange writes to a tournament that is locked and has not started.
type tournamentChange func(tx pgx.Tx, tournament tournamentdb.Tournament) error

func (h *Handler) changeUpcomingTournament(ctx context.Context, tournamentID uuid.UUID, change tournamentChange) error {
	return pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error { return applyTournamentChange(ctx, tx, tournamentID, change) })
}

func applyTournamentChange(ctx context.Context, tx pgx.Tx, tournamentID uuid.UUID, change tournamentChange) error {
	if _, err := getTournament(ctx, tx, tournamentID); err != nil {
		return err
	}
	tournament, err := tournamentdb.New(tx).LockUpcomingTournament(ctx, tournamentID)
	if err != nil {
		return database.ReplaceNoRows(err, errAlreadyStarted)
	}
	return change(tx, tournament)
}

func getTournament(ctx context.Context, db database.Executor, tournamentID uuid.UUID) (tournamentdb.Tournament, error) {
	tournament, err := tournamentdb.New(db).GetTournament(ctx, tournamentID)
	return tournament, database.ReplaceNoRows(err, esport.ErrTournamentNotFound)
}
