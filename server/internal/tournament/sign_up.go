package tournament

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/clan"
	"homespawn/internal/tournament/tournamentapi"
	"homespawn/internal/tournament/tournamentdb"
)

var (
	errSignUpClosed   = apierror.NewRuleViolation("sign_up_closed", "Sign-up for this tournament is closed")
	errTournamentFull = apierror.NewRuleViolation("tournament_full", "This tournament is full")
)

// SignUpForTournament enters a team that the viewer captains. Signing up again renews its roster snapshot.
func (h *Handler) SignUpForTournament(ctx context.Context, request tournamentapi.SignUpForTournamentRequestObject) (tournamentapi.SignUpForTournamentResponseObject, error) {
	return tournamentapi.SignUpForTournament204Response{}, h.changeOwnEntry(ctx, request.ID, request.TeamID, func(tx pgx.Tx, tournament tournamentdb.Tournament) error {
		if tournament.BracketFormat == nil || time.Now().After(tournament.SignUpEndsAt) {
			return errSignUpClosed
		}
		if err := ensureEntry(ctx, tx, tournament, request.TeamID); err != nil {
			return err
		}
		return replaceRosterSnapshot(ctx, tx, tournament.ID, request.TeamID)
	})
}

// WithdrawFromTournament removes a team that the viewer captains from an upcoming tournament.
func (h *Handler) WithdrawFromTournament(ctx context.Context, request tournamentapi.WithdrawFromTournamentRequestObject) (tournamentapi.WithdrawFromTournamentResponseObject, error) {
	return tournamentapi.WithdrawFromTournament204Response{}, h.changeOwnEntry(ctx, request.ID, request.TeamID, buildEntryRemoval(ctx, request.TeamID))
}

// changeOwnEntry is changeUpcomingTournament for the captain of teamID.
func (h *Handler) changeOwnEntry(ctx context.Context, tournamentID, teamID uuid.UUID, change tournamentChange) error {
	return pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		if err := clan.LockAsCaptain(ctx, tx, teamID); err != nil {
			return err
		}
		return applyTournamentChange(ctx, tx, tournamentID, change)
	})
}

func buildEntryRemoval(ctx context.Context, teamID uuid.UUID) tournamentChange {
	return func(tx pgx.Tx, tournament tournamentdb.Tournament) error {
		return tournamentdb.New(tx).DeleteEntry(ctx, tournamentdb.DeleteEntryParams{TournamentID: tournament.ID, TeamID: teamID})
	}
}

func ensureEntry(ctx context.Context, tx pgx.Tx, tournament tournamentdb.Tournament, teamID uuid.UUID) error {
	queries, params := tournamentdb.New(tx), tournamentdb.HasEntryParams{TournamentID: tournament.ID, TeamID: teamID}
	hasEntry, err := queries.HasEntry(ctx, params)
	switch {
	case err != nil:
		return fmt.Errorf("check entry of team %s: %w", teamID, err)
	case hasEntry:
		return nil
	case tournament.TeamCount >= tournament.Capacity:
		return errTournamentFull
	default:
		return queries.CreateEntry(ctx, tournamentdb.CreateEntryParams(params))
	}
}

func replaceRosterSnapshot(ctx context.Context, tx pgx.Tx, tournamentID, teamID uuid.UUID) error {
	queries, params := tournamentdb.New(tx), tournamentdb.DeleteRosterSnapshotParams{TournamentID: tournamentID, TeamID: teamID}
	if err := queries.DeleteRosterSnapshot(ctx, params); err != nil {
		return fmt.Errorf("delete roster snapshot of team %s: %w", teamID, err)
	}
	nicknames, err := queries.ListSignedUpNicknames(ctx, tournamentdb.ListSignedUpNicknamesParams(params))
	if err != nil {
		return fmt.Errorf("list signed-up players of team %s: %w", teamID, err)
	}
	if len(nicknames) > 0 {
		return apierror.NewRuleViolation("player_already_entered", "Already signed up with another team: "+strings.Join(nicknames, ", "))
	}
	return queries.CreateRosterSnapshot(ctx, tournamentdb.CreateRosterSnapshotParams(params))
}
