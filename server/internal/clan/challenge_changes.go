package clan

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/clan/clanapi"
	"homespawn/internal/clan/clandb"
	"homespawn/internal/database"
	"homespawn/internal/notification"
	"homespawn/internal/notification/notificationapi"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

var (
	errChallengeChanged   = apierror.NewRuleViolation("challenge_changed", "This challenge has changed in the meantime")
	errNotOpposingCaptain = apierror.NewForbidden("not_opposing_captain", "Only the other clan’s captain can answer this")
)

// challengeChange writes to a challenge that is locked together with its match.
type challengeChange func(tx pgx.Tx, challenge clanapi.ClanChallenge) error

// changeChallenge applies change, notifies the captains, and returns the changed challenge.
func (h *Handler) changeChallenge(ctx context.Context, challengeID uuid.UUID, change challengeChange) (clanapi.ClanChallenge, error) {
	return database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (clanapi.ClanChallenge, error) {
		queries := clandb.New(tx)
		if err := queries.LockChallenge(ctx, challengeID); err != nil {
			return clanapi.ClanChallenge{}, fmt.Errorf("lock challenge %s: %w", challengeID, err)
		}
		if err := queries.LockChallengeMatch(ctx, challengeID); err != nil {
			return clanapi.ClanChallenge{}, fmt.Errorf("lock match of challenge %s: %w", challengeID, err)
		}
		challenge, err := loadChallenge(ctx, tx, challengeID)
		if err != nil {
			return challenge, err
		}
		if err := change(tx, challenge); err != nil {
			return challenge, err
		}
		return announceChallenge(ctx, tx, challengeID)
	})
}

// changeChallengeAsCaptain is changeChallenge for a captain of either team. change receives a non-nil CaptainSide.
func (h *Handler) changeChallengeAsCaptain(ctx context.Context, challengeID uuid.UUID, change challengeChange) (clanapi.ClanChallenge, error) {
	return h.changeChallenge(ctx, challengeID, func(tx pgx.Tx, challenge clanapi.ClanChallenge) error {
		if challenge.CaptainSide == nil {
			return errNotCaptain
		}
		return change(tx, challenge)
	})
}

// announceChallenge notifies the captains other than the viewer of the current state of a challenge, and returns it.
func announceChallenge(ctx context.Context, tx pgx.Tx, challengeID uuid.UUID) (clanapi.ClanChallenge, error) {
	challenge, err := loadChallenge(ctx, tx, challengeID)
	if err != nil {
		return challenge, err
	}
	captainIDs, err := clandb.New(tx).ListCaptainIDs(ctx, []uuid.UUID{challenge.TeamA.ID, challenge.TeamB.ID})
	if err != nil {
		return challenge, fmt.Errorf("list captains of challenge %s: %w", challengeID, err)
	}
	return challenge, notification.CreateNotification(ctx, tx, notification.NewNotification{
		Type: selectNotificationType(challenge.Status), RecipientIDs: captainIDs, ActorID: new(viewer.GetUserID(ctx)),
		Target: buildChallengeTarget(challengeID), Subject: challenge.TeamA.Name + " vs " + challenge.TeamB.Name,
	})
}

func selectNotificationType(status clanapi.ClanChallengeStatus) notificationapi.NotificationType {
	switch status {
	case clanapi.ClanChallengeStatusPending:
		return notificationapi.NotificationTypeClanChallenge
	case clanapi.ClanChallengeStatusReported:
		return notificationapi.NotificationTypeClanResult
	default:
		return notificationapi.NotificationTypeClanMatch
	}
}

func buildChallengeTarget(challengeID uuid.UUID) visibility.Target {
	return visibility.Target{Type: "clan_challenge", ID: challengeID}
}
