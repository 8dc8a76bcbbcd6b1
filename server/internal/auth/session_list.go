package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/auth/authapi"
	"homespawn/internal/auth/authdb"
	"homespawn/internal/database"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/viewer"
)

// ListSessions returns one page of the viewer's sessions.
func (h *Handler) ListSessions(ctx context.Context, request authapi.ListSessionsRequestObject) (authapi.ListSessionsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	sender := viewer.FromContext(ctx)
	rows, err := authdb.New(h.pool).ListSessions(ctx, authdb.ListSessionsParams{UserID: sender.UserID, AfterTime: cursor.Time, AfterID: cursor.ID})
	if err != nil {
		return nil, fmt.Errorf("list sessions of user %s: %w", sender.UserID, err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row authdb.ListSessionsRow) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.CreatedAt, ID: row.ID}
	})
	sessions := slice.Map(rows, func(row authdb.ListSessionsRow) authapi.DeviceSession {
		return authapi.DeviceSession{ID: row.ID, DeviceName: row.DeviceName, CreatedAt: row.CreatedAt, IsCurrent: row.ID == sender.SessionID}
	})
	return authapi.ListSessions200JSONResponse{Items: sessions, NextCursor: nextCursor}, nil
}

// RevokeSession revokes a session, if it is the viewer's.
func (h *Handler) RevokeSession(ctx context.Context, request authapi.RevokeSessionRequestObject) (authapi.RevokeSessionResponseObject, error) {
	params := authdb.DeleteOwnSessionParams{ID: request.ID, UserID: viewer.GetUserID(ctx)}
	return authapi.RevokeSession204Response{}, authdb.New(h.pool).DeleteOwnSession(ctx, params)
}

// RevokeOtherSessions revokes the viewer's sessions except that of the request.
func (h *Handler) RevokeOtherSessions(ctx context.Context, _ authapi.RevokeOtherSessionsRequestObject) (authapi.RevokeOtherSessionsResponseObject, error) {
	return authapi.RevokeOtherSessions204Response{}, RevokeSessions(ctx, h.pool, viewer.GetUserID(ctx))
}

// RevokeSessions revokes the sessions of userID, except the session of ctx.
func RevokeSessions(ctx context.Context, db database.Executor, userID uuid.UUID) error {
	return authdb.New(db).DeleteOtherSessions(ctx, authdb.DeleteOtherSessionsParams{UserID: userID, KeptSessionID: viewer.FromContext(ctx).SessionID})
}
