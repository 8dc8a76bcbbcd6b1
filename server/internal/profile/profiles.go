package profile

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/database"
	"homespawn/internal/medal/medalapi"
	"homespawn/internal/media"
	"homespawn/internal/profile/profileapi"
	"homespawn/internal/profile/profiledb"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
)

// medalRow is an element of the medals column of GetProfile.
type medalRow struct {
	medalapi.AwardedMedal
	IconID *uuid.UUID `json:"iconId"`
}

// GetProfile returns the header of a profile.
func (h *Handler) GetProfile(ctx context.Context, request profileapi.GetProfileRequestObject) (profileapi.GetProfileResponseObject, error) {
	row, err := profiledb.New(h.pool).GetProfile(ctx, profiledb.GetProfileParams{UserID: request.ID, ViewerID: viewer.GetUserID(ctx)})
	if err != nil {
		return nil, database.ReplaceNoRows(err, user.ErrNotFound)
	}
	medals, err := decodeMedals(ctx, row.Medals)
	if err != nil {
		return nil, fmt.Errorf("decode medals of user %s: %w", request.ID, err)
	}
	summary, err := user.LoadSummary(ctx, h.pool, request.ID)
	response := profileapi.GetProfile200JSONResponse{
		User:                   summary,
		AvatarID:               row.AvatarID,
		Bio:                    row.Bio,
		JoinedAt:               row.JoinedAt,
		IsModerator:            row.Role == user.RoleModerator,
		Points:                 row.Points,
		PostCount:              row.PostCount,
		FriendCount:            row.FriendCount,
		LobbyCount:             row.LobbyCount,
		BeerCount:              row.BeerCount,
		MedalCount:             row.MedalCount,
		Medals:                 medals,
		HasBeerFromViewerToday: row.HasBeerFromViewerToday,
	}
	if row.CoverID != nil {
		response.CoverURL = new(media.BuildFileURL(ctx, *row.CoverID))
	}
	return response, err
}

// FindUserByName resolves a mention or a typed name to a user.
func (h *Handler) FindUserByName(ctx context.Context, request profileapi.FindUserByNameRequestObject) (profileapi.FindUserByNameResponseObject, error) {
	userID, err := user.FindUserID(ctx, h.pool, request.Params.Username)
	if err != nil {
		return nil, err
	}
	summary, err := user.LoadSummary(ctx, h.pool, userID)
	return profileapi.FindUserByName200JSONResponse(summary), err
}

func decodeMedals(ctx context.Context, encoded []byte) ([]medalapi.AwardedMedal, error) {
	var rows []medalRow
	err := json.Unmarshal(encoded, &rows)
	return slice.Map(rows, func(row medalRow) medalapi.AwardedMedal {
		row.IconURL = media.BuildThumbnailURL(ctx, row.IconID)
		return row.AwardedMedal
	}), err
}
