package medal

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/medal/medalapi"
	"homespawn/internal/medal/medaldb"
	"homespawn/internal/media"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/visibility"
)

// maxAwardDateOffset admits "today" in every time zone.
const maxAwardDateOffset = 24 * time.Hour

var errFutureAward = apierror.NewInvalidField("awardedAt", "future_award", "The date can’t be in the future")

// ListUserMedals returns the medals of a user.
func (h *Handler) ListUserMedals(ctx context.Context, request medalapi.ListUserMedalsRequestObject) (medalapi.ListUserMedalsResponseObject, error) {
	if err := visibility.RequireTarget(ctx, h.pool, user.BuildTarget(request.ID)); err != nil {
		return nil, err
	}
	rows, err := medaldb.New(h.pool).ListAwards(ctx, request.ID)
	if err != nil {
		return nil, fmt.Errorf("list medals of user %s: %w", request.ID, err)
	}
	medals := slice.Map(rows, func(row medaldb.ListAwardsRow) medalapi.AwardedMedal {
		return medalapi.AwardedMedal{
			ID: row.ID, Name: row.Name, Description: row.Description, IconURL: media.BuildThumbnailURL(ctx, row.IconID), AwardedAt: row.AwardedAt,
		}
	})
	return medalapi.ListUserMedals200JSONResponse{Items: medals}, nil
}

// AwardUserMedal awards a medal, dated now or in the past.
func (h *Handler) AwardUserMedal(ctx context.Context, request medalapi.AwardUserMedalRequestObject) (medalapi.AwardUserMedalResponseObject, error) {
	awardedAt := *cmp.Or(request.Body.AwardedAt, new(time.Now()))
	if time.Until(awardedAt) > maxAwardDateOffset {
		return nil, errFutureAward
	}
	for _, target := range []visibility.Target{user.BuildTarget(request.ID), buildTarget(request.MedalID)} {
		if err := visibility.RequireTarget(ctx, h.pool, target); err != nil {
			return nil, err
		}
	}
	return medalapi.AwardUserMedal204Response{}, AwardMedal(ctx, h.pool, request.ID, request.MedalID, awardedAt)
}

// RevokeUserMedal takes a medal back.
func (h *Handler) RevokeUserMedal(ctx context.Context, request medalapi.RevokeUserMedalRequestObject) (medalapi.RevokeUserMedalResponseObject, error) {
	return medalapi.RevokeUserMedal204Response{}, RevokeMedal(ctx, h.pool, request.ID, request.MedalID)
}

// AwardMedal gives medalID to userID. It does nothing when the user holds it.
func AwardMedal(ctx context.Context, db database.Executor, userID, medalID uuid.UUID, awardedAt time.Time) error {
	return medaldb.New(db).CreateAward(ctx, medaldb.CreateAwardParams{UserID: userID, MedalID: medalID, AwardedAt: awardedAt})
}

// RevokeMedal removes medalID from userID, if the user holds it.
func RevokeMedal(ctx context.Context, db database.Executor, userID, medalID uuid.UUID) error {
	return medaldb.New(db).DeleteAward(ctx, medaldb.DeleteAwardParams{UserID: userID, MedalID: medalID})
}
