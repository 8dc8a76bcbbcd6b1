package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/auth/authdb"
	"homespawn/internal/database"
)

// RevokeBannedSessions ends every session of a user whose ban tx has stored.
func RevokeBannedSessions(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	// The lock waits for a sign-in in progress, whose session is then revoked too.
	if err := authdb.New(tx).LockCredentialOfUser(ctx, userID); err != nil {
		return fmt.Errorf("lock credential of user %s: %w", userID, err)
	}
	return RevokeSessions(ctx, tx, userID)
}

// requireNoBan returns a 403 with the reason and the end of the user's ban.
func requireNoBan(ctx context.Context, db database.Executor, userID uuid.UUID) error {
	ban, err := authdb.New(db).GetActiveBan(ctx, userID)
	if err != nil {
		return database.ReplaceNoRows(err, nil)
	}
	duration := "permanently"
	if ban.ExpiresAt != nil {
		duration = ban.ExpiresAt.Format("until 2 January 2006, 15:04 UTC")
	}
	return apierror.NewForbidden("account_banned", fmt.Sprintf("This account is banned %s. Reason: %s", duration, ban.Reason))
}
