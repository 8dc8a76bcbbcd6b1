package profile

import (
	"context"
	"fmt"

	"homespawn/internal/media"
	"homespawn/internal/pagination"
	"homespawn/internal/profile/profileapi"
	"homespawn/internal/profile/profiledb"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/validation"
	"homespawn/internal/visibility"
)

// GetProfileDetails returns a profile's gear and favourites.
func (h *Handler) GetProfileDetails(ctx context.Context, request profileapi.GetProfileDetailsRequestObject) (profileapi.GetProfileDetailsResponseObject, error) {
	if err := visibility.RequireTarget(ctx, h.pool, user.BuildTarget(request.ID)); err != nil {
		return nil, err
	}
	queries := profiledb.New(h.pool)
	gearRows, err := queries.ListGear(ctx, request.ID)
	if err != nil {
		return nil, fmt.Errorf("list gear of user %s: %w", request.ID, err)
	}
	favouriteRows, err := queries.ListFavourites(ctx, request.ID)
	if err != nil {
		return nil, fmt.Errorf("list favourites of user %s: %w", request.ID, err)
	}
	return profileapi.GetProfileDetails200JSONResponse{
		Gear: slice.Map(gearRows, func(row profiledb.ListGearRow) profileapi.GearItem {
			return profileapi.GearItem{Kind: profileapi.GearKind(row.Kind), Name: row.Name}
		}),
		Favourites: slice.Map(favouriteRows, func(row profiledb.ListFavouritesRow) profileapi.Favourite {
			return profileapi.Favourite{Kind: profileapi.FavouriteKind(row.Kind), RefID: row.RefID, Name: row.Name, ImageURL: media.BuildThumbnailURL(ctx, row.ImageID)}
		}),
	}, nil
}

// ListFavouriteOptions returns one page of the rows of a kind whose name contains the query.
func (h *Handler) ListFavouriteOptions(ctx context.Context, request profileapi.ListFavouriteOptionsRequestObject) (profileapi.ListFavouriteOptionsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.TextCursor{})
	if err != nil {
		return nil, err
	}
	kind := request.Params.Kind
	rows, err := profiledb.New(h.pool).ListFavouriteOptions(ctx, profiledb.ListFavouriteOptionsParams{
		Kind: string(kind), SearchText: validation.NormalizeSearchText(request.Params.Q), AfterNameKey: cursor.Text, AfterID: cursor.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("list favourite options of kind %s: %w", kind, err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row profiledb.FavouriteOption) pagination.TextCursor {
		return pagination.TextCursor{Text: row.NameKey, ID: row.ID}
	})
	options := slice.Map(rows, func(row profiledb.FavouriteOption) profileapi.Favourite {
		return profileapi.Favourite{Kind: kind, RefID: &row.ID, Name: row.Name, ImageURL: media.BuildThumbnailURL(ctx, row.ImageID)}
	})
	return profileapi.ListFavouriteOptions200JSONResponse{Items: options, NextCursor: nextCursor}, nil
}
