package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/auth"
	"homespawn/internal/database"
	"homespawn/internal/markup"
	"homespawn/internal/moderation/moderationapi"
	"homespawn/internal/moderation/moderationdb"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/visibility"
)

var (
	errExpiryInPast    = apierror.NewInvalidField("expiresAt", "invalid_field", "The ban must end in the future")
	errUserIsModerator = apierror.NewRuleViolation("user_is_moderator", "A moderator can’t be banned")
)

// BanUser keeps a user from signing in, and revokes their sessions.
func (h *Handler) BanUser(ctx context.Context, request moderationapi.BanUserRequestObject) (moderationapi.BanUserResponseObject, error) {
	if expiresAt := request.Body.ExpiresAt; expiresAt != nil && expiresAt.Before(time.Now()) {
		return nil, errExpiryInPast
	}
	return moderationapi.BanUser204Response{}, pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		queries := moderationdb.New(tx)
		role, err := queries.GetUserRole(ctx, request.ID)
		if err != nil {
			return database.ReplaceNoRows(err, visibility.ErrTargetNotFound)
		}
		if role == user.RoleModerator {
			return errUserIsModerator
		}
		params := moderationdb.SaveBanParams{UserID: request.ID, Reason: markup.CollapseWhitespace(request.Body.Reason), ExpiresAt: request.Body.ExpiresAt}
		if err := queries.SaveBan(ctx, params); err != nil {
			return fmt.Errorf("save ban of user %s: %w", request.ID, err)
		}
		return auth.RevokeBannedSessions(ctx, tx, request.ID)
	})
}

// LiftBan lets a user sign in again.
func (h *Handler) LiftBan(ctx context.Context, request moderationapi.LiftBanRequestObject) (moderationapi.LiftBanResponseObject, error) {
	return moderationapi.LiftBan204Response{}, moderationdb.New(h.pool).DeleteBan(ctx, request.ID)
}

// ListBans returns one page of the bans in force.
func (h *Handler) ListBans(ctx context.Context, request moderationapi.ListBansRequestObject) (moderationapi.ListBansResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	rows, err := moderationdb.New(h.pool).ListActiveBans(ctx, moderationdb.ListActiveBansParams{AfterTime: cursor.Time, AfterID: cursor.ID})
	if err != nil {
		return nil, fmt.Errorf("list bans: %w", err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row moderationdb.ActiveBan) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.CreatedAt, ID: row.UserID}
	})
	users, err := user.LoadSummaries(ctx, h.pool, slice.Map(rows, func(row moderationdb.ActiveBan) uuid.UUID { return row.UserID }))
	bans := slice.Map(rows, func(row moderationdb.ActiveBan) moderationapi.Ban {
		return moderationapi.Ban{User: users[row.UserID], Reason: row.Reason, CreatedAt: row.CreatedAt, ExpiresAt: row.ExpiresAt}
	})
	return moderationapi.ListBans200JSONResponse{Items: bans, NextCursor: nextCursor}, err
}
