package clan

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/clan/clanapi"
	"homespawn/internal/clan/clandb"
	"homespawn/internal/database"
	"homespawn/internal/esport"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/validation"
	"homespawn/internal/viewer"
)

var (
	errOwnOpponent            = apierror.NewRuleViolation("own_opponent", "You can’t challenge a clan that you captain")
	errOpponentWithoutCaptain = apierror.NewRuleViolation("opponent_without_captain", "This team has no captain who could answer")
	errChallengePending       = apierror.NewRuleViolation("challenge_pending", "This clan hasn’t answered your last challenge yet")
	errMatchStarted           = apierror.NewRuleViolation("match_started", "The start has passed. Report the result, a forfeit, or that the match wasn’t played")
)

// CreateClanChallenge challenges another clan on behalf of one that the viewer captains.
func (h *Handler) CreateClanChallenge(ctx context.Context, request clanapi.CreateClanChallengeRequestObject) (clanapi.CreateClanChallengeResponseObject, error) {
	input := *request.Body
	challenge, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (clanapi.ClanChallenge, error) {
		if err := LockAsCaptain(ctx, tx, input.ChallengerID); err != nil {
			return clanapi.ClanChallenge{}, err
		}
		if err := validateChallenge(ctx, tx, input); err != nil {
			return clanapi.ClanChallenge{}, err
		}
		params := clandb.CreateChallengeParams{
			ID: database.GenerateID(), TeamAID: input.ChallengerID, TeamBID: input.OpponentID,
			StartsAt: input.StartsAt, BestOf: input.BestOf, RoundsPerHalf: input.RoundsPerHalf,
		}
		if err := clandb.New(tx).CreateChallenge(ctx, params); err != nil {
			return clanapi.ClanChallenge{}, fmt.Errorf("create challenge to team %s: %w", input.OpponentID, err)
		}
		return announceChallenge(ctx, tx, params.ID)
	})
	return clanapi.CreateClanChallenge201JSONResponse(challenge), err
}

// AcceptClanChallenge schedules the match of a pending challenge.
func (h *Handler) AcceptClanChallenge(ctx context.Context, request clanapi.AcceptClanChallengeRequestObject) (clanapi.AcceptClanChallengeResponseObject, error) {
	challenge, err := h.changeChallengeAsCaptain(ctx, request.ID, func(tx pgx.Tx, challenge clanapi.ClanChallenge) error {
		if *challenge.CaptainSide != esportapi.MatchSideB {
			return errNotOpposingCaptain
		}
		if challenge.Status != clanapi.ClanChallengeStatusPending {
			return errChallengeChanged
		}
		match, err := esport.CreateMatch(ctx, tx, esportapi.MatchInput{
			TeamAID: challenge.TeamA.ID, TeamBID: challenge.TeamB.ID, StartsAt: challenge.StartsAt, IsClanMatch: true,
			BestOf: challenge.BestOf, RoundsPerHalf: challenge.RoundsPerHalf, OvertimeRoundsPerHalf: esport.StandardOvertimeRoundsPerHalf, AllowsDraw: true,
		})
		if err != nil {
			return err
		}
		return clandb.New(tx).AcceptChallenge(ctx, clandb.AcceptChallengeParams{ID: challenge.ID, MatchID: match.ID})
	})
	return clanapi.AcceptClanChallenge200JSONResponse(challenge), err
}

// CancelClanChallenge declines or withdraws a pending challenge, or cancels an accepted one before its start.
func (h *Handler) CancelClanChallenge(ctx context.Context, request clanapi.CancelClanChallengeRequestObject) (clanapi.CancelClanChallengeResponseObject, error) {
	challenge, err := h.changeChallengeAsCaptain(ctx, request.ID, func(tx pgx.Tx, challenge clanapi.ClanChallenge) error {
		switch challenge.Status {
		case clanapi.ClanChallengeStatusPending:
			status := clanapi.ClanChallengeStatusCancelled
			if *challenge.CaptainSide == esportapi.MatchSideB {
				status = clanapi.ClanChallengeStatusDeclined
			}
			return clandb.New(tx).SetChallengeStatus(ctx, clandb.SetChallengeStatusParams{ID: challenge.ID, Status: string(status)})
		case clanapi.ClanChallengeStatusAccepted:
			// A later cancellation would let the losing captain erase a played match.
			if time.Now().After(challenge.StartsAt) {
				return errMatchStarted
			}
			_, err := esport.RecordResult(ctx, tx, challenge.Match.ID, esportapi.MatchResultInput{Status: esportapi.MatchStatusCancelled})
			return err
		default:
			return errChallengeChanged
		}
	})
	return clanapi.CancelClanChallenge200JSONResponse(challenge), err
}

func validateChallenge(ctx context.Context, tx pgx.Tx, input clanapi.ClanChallengeInput) error {
	if _, err := loadClan(ctx, tx, input.OpponentID); err != nil {
		return err
	}
	queries := clandb.New(tx)
	captainIDs, err := queries.ListCaptainIDs(ctx, []uuid.UUID{input.OpponentID})
	if err != nil {
		return fmt.Errorf("list captains of team %s: %w", input.OpponentID, err)
	}
	hasPendingChallenge, err := queries.HasPendingChallenge(ctx, clandb.HasPendingChallengeParams{TeamAID: input.ChallengerID, TeamBID: input.OpponentID})
	switch {
	case err != nil:
		return fmt.Errorf("check pending challenges to team %s: %w", input.OpponentID, err)
	case len(captainIDs) == 0:
		return errOpponentWithoutCaptain
	case slices.Contains(captainIDs, viewer.GetUserID(ctx)):
		return errOwnOpponent
	case hasPendingChallenge:
		return errChallengePending
	default:
		return validation.RequireNearFuture("startsAt", input.StartsAt)
	}
}
