package profile

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/markup"
	"homespawn/internal/profile/profileapi"
	"homespawn/internal/profile/profiledb"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
)

var (
	errProfileHidden    = apierror.NewForbidden("profile_hidden", "A moderator has hidden your profile details. Contact the staff to restore them")
	errUnknownFavourite = apierror.NewInvalidField("favourites", "unknown_favourite", "One of your favourites no longer exists. Remove it and save again")
)

// UpdateProfile replaces the viewer's avatar, bio, gear and favourites.
func (h *Handler) UpdateProfile(ctx context.Context, request profileapi.UpdateProfileRequestObject) (profileapi.UpdateProfileResponseObject, error) {
	userID, input := viewer.GetUserID(ctx), request.Body
	return profileapi.UpdateProfile204Response{}, pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		queries := profiledb.New(tx)
		// The upsert also locks the profile against a concurrent edit.
		isHidden, err := queries.SetBio(ctx, profiledb.SetBioParams{UserID: userID, Bio: markup.CollapseWhitespace(input.Bio)})
		if err != nil {
			return fmt.Errorf("set bio of user %s: %w", userID, err)
		}
		if isHidden {
			return errProfileHidden
		}
		if err := user.SetAvatar(ctx, tx, userID, input.AvatarID); err != nil {
			return err
		}
		if err := queries.DeleteDetails(ctx, userID); err != nil {
			return fmt.Errorf("delete gear and favourites of user %s: %w", userID, err)
		}
		if err := createGear(ctx, queries, userID, input.Gear); err != nil {
			return fmt.Errorf("create gear of user %s: %w", userID, err)
		}
		return createFavourites(ctx, queries, userID, input.Favourites)
	})
}

// SetProfileHidden hides or restores the bio, gear and favourites of userID for moderation.
func SetProfileHidden(ctx context.Context, tx pgx.Tx, userID uuid.UUID, isHidden bool) error {
	return profiledb.New(tx).SetProfileHidden(ctx, profiledb.SetProfileHiddenParams{UserID: userID, Hidden: isHidden})
}

func createGear(ctx context.Context, queries *profiledb.Queries, userID uuid.UUID, gear []profileapi.GearItem) error {
	return queries.CreateGear(ctx, profiledb.CreateGearParams{
		UserID: userID,
		Kinds:  slice.Map(gear, func(item profileapi.GearItem) string { return string(item.Kind) }),
		Names:  slice.Map(gear, func(item profileapi.GearItem) string { return markup.CollapseWhitespace(item.Name) }),
	})
}

func createFavourites(ctx context.Context, queries *profiledb.Queries, userID uuid.UUID, favourites []profileapi.FavouriteInput) error {
	params := profiledb.CreateFavouritesParams{UserID: userID}
	for _, favourite := range favourites {
		var name string
		if favourite.Kind == profileapi.FavouriteKindGame {
			name = markup.CollapseWhitespace(favourite.Name)
		}
		params.Kinds = append(params.Kinds, string(favourite.Kind))
		params.RefIds = append(params.RefIds, *cmp.Or(favourite.RefID, &uuid.Nil))
		params.Names = append(params.Names, name)
	}
	unknownCount, err := queries.CreateFavourites(ctx, params)
	if unknownCount > 0 {
		return errUnknownFavourite
	}
	return err
}
