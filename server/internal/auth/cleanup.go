package auth

import (
	"context"
	"errors"

	"homespawn/internal/auth/authdb"
)

type deleteExpiredRowsArgs struct{}

func (deleteExpiredRowsArgs) Kind() string { return "delete_expired_auth_rows" }

func (h *Handler) deleteExpiredRows(ctx context.Context) error {
	queries := authdb.New(h.pool)
	return errors.Join(queries.DeleteExpiredSessions(ctx), queries.DeleteExpiredSignInFailures(ctx))
}
