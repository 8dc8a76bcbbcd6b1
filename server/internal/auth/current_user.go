package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/auth/authapi"
	"homespawn/internal/auth/authdb"
	"homespawn/internal/database"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
)

// GetCurrentUser returns the signed-in user.
func (h *Handler) GetCurrentUser(ctx context.Context, _ authapi.GetCurrentUserRequestObject) (authapi.GetCurrentUserResponseObject, error) {
	currentUser, err := loadCurrentUser(ctx, h.pool, viewer.GetUserID(ctx))
	return authapi.GetCurrentUser200JSONResponse(currentUser), err
}

func loadCurrentUser(ctx context.Context, db database.Executor, userID uuid.UUID) (authapi.CurrentUser, error) {
	row, err := authdb.New(db).GetCurrentUser(ctx, userID)
	if err != nil {
		return authapi.CurrentUser{}, fmt.Errorf("get user %s: %w", userID, err)
	}
	summary, err := user.LoadSummary(ctx, db, userID)
	if err != nil {
		return authapi.CurrentUser{}, err
	}
	role := authapi.UserRole(row.Role)
	if role == authapi.UserRoleMember && row.IsCaptain {
		role = authapi.UserRoleCaptain
	}
	return authapi.CurrentUser{
		ID:        userID,
		Username:  summary.Username,
		Legacy:    row.Legacy,
		Points:    row.Points,
		Role:      role,
		AvatarURL: summary.AvatarURL,
		HatURL:    summary.HatURL,
		GoldNick:  summary.GoldNick,
	}, nil
}
