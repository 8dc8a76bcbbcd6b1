package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/auth/authapi"
	"homespawn/internal/auth/authdb"
	"homespawn/internal/user"
)

const (
	maxFailureCount = 5
	lockDuration    = 60 * time.Second
	// minFailureDuration exceeds the slowest hash, so that timing reveals neither an account nor its scheme.
	minFailureDuration = 400 * time.Millisecond
)

var errWrongCredentials = apierror.New(http.StatusUnauthorized, "wrong_credentials", "Wrong username or password")

// SignIn verifies a password and opens a session.
func (h *Handler) SignIn(ctx context.Context, request authapi.SignInRequestObject) (authapi.SignInResponseObject, error) {
	failureTimer := time.After(minFailureDuration)
	result, err := h.attemptSignIn(ctx, *request.Body)
	if errors.Is(err, errWrongCredentials) {
		<-failureTimer
	}
	return authapi.SignIn200JSONResponse(result), err
}

func (h *Handler) attemptSignIn(ctx context.Context, input authapi.SignInInput) (result authapi.SignInResult, err error) {
	if err := h.signInSemaphore.Acquire(ctx, 1); err != nil {
		return result, err
	}
	defer h.signInSemaphore.Release(1)

	usernameKey := user.NormalizeUsername(input.Username)
	// A wrong password is reported after the commit, because the failure count must be stored.
	var isWrongPassword bool
	err = pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		queries := authdb.New(tx)
		failureCount, err := lockFailureCount(ctx, queries, usernameKey)
		if err != nil {
			return err
		}
		userID, err := verifyCredential(ctx, tx, usernameKey, input.Password)
		if isWrongPassword = errors.Is(err, errWrongCredentials); isWrongPassword {
			return queries.SetSignInFailureCount(ctx, authdb.SetSignInFailureCountParams{UsernameKey: usernameKey, FailureCount: failureCount + 1})
		}
		if err != nil {
			return err
		}
		if result, err = h.sessions.CreateSession(ctx, tx, userID, input.DeviceName); err != nil {
			return err
		}
		return queries.DeleteSignInFailures(ctx, usernameKey)
	})
	if err == nil && isWrongPassword {
		return result, errWrongCredentials
	}
	return result, err
}

// lockFailureCount returns the failures of usernameKey since its last success or lock, or a 429 while it is locked.
func lockFailureCount(ctx context.Context, queries *authdb.Queries, usernameKey string) (int32, error) {
	row, err := queries.LockSignInFailures(ctx, usernameKey)
	if err != nil {
		return 0, fmt.Errorf("lock sign-in failures: %w", err)
	}
	if row.FailureCount < maxFailureCount {
		return row.FailureCount, nil
	}
	if retryAfter := row.LastFailedAt.Add(lockDuration).Sub(row.DatabaseTime); retryAfter > 0 {
		return 0, apierror.NewRateLimited("sign_in_locked", "Too many failed attempts. Sign-in is locked for 60 seconds", retryAfter)
	}
	return 0, nil
}
