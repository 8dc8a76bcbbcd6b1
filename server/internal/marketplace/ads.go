package marketplace

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/marketplace/marketplaceapi"
	"homespawn/internal/marketplace/marketplacedb"
	"homespawn/internal/markup"
	"homespawn/internal/media"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
)

var errAdNotFound = apierror.NewNotFound("ad_not_found", "This ad is no longer available")

// adRow is the row of every statement that reads ads.
type adRow = marketplacedb.ListAdsByStatusRow

// ListAds returns one page of ads, newest first.
func (h *Handler) ListAds(ctx context.Context, request marketplaceapi.ListAdsRequestObject) (marketplaceapi.ListAdsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	filter := marketplaceapi.AdFilterActive
	if request.Params.Filter != nil {
		filter = *request.Params.Filter
	}
	rows, err := listAdRows(ctx, h.pool, filter, cursor)
	if err != nil {
		return nil, fmt.Errorf("list ads with filter %s: %w", filter, err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row adRow) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.CreatedAt, ID: row.ID}
	})
	ads, err := buildAds(ctx, h.pool, rows)
	return marketplaceapi.ListAds200JSONResponse{Items: ads, NextCursor: nextCursor}, err
}

// GetAd returns one ad.
func (h *Handler) GetAd(ctx context.Context, request marketplaceapi.GetAdRequestObject) (marketplaceapi.GetAdResponseObject, error) {
	ad, err := loadAd(ctx, h.pool, request.ID)
	return marketplaceapi.GetAd200JSONResponse(ad), err
}

func listAdRows(ctx context.Context, db database.Executor, filter marketplaceapi.AdFilter, cursor pagination.TimeCursor) ([]adRow, error) {
	queries, viewerID := marketplacedb.New(db), viewer.GetUserID(ctx)
	if filter == marketplaceapi.AdFilterMine {
		rows, err := queries.ListOwnAds(ctx, marketplacedb.ListOwnAdsParams{ViewerID: viewerID, AfterTime: cursor.Time, AfterID: cursor.ID})
		return slice.Map(rows, func(row marketplacedb.ListOwnAdsRow) adRow { return adRow(row) }), err
	}
	return queries.ListAdsByStatus(ctx, marketplacedb.ListAdsByStatusParams{
		ViewerID: viewerID, Status: string(filter), AfterTime: cursor.Time, AfterID: cursor.ID,
	})
}

func getAdRow(ctx context.Context, db database.Executor, adID uuid.UUID) (adRow, error) {
	row, err := marketplacedb.New(db).GetAd(ctx, marketplacedb.GetAdParams{ViewerID: viewer.GetUserID(ctx), ID: adID})
	return adRow(row), database.ReplaceNoRows(err, errAdNotFound)
}

func loadAd(ctx context.Context, db database.Executor, adID uuid.UUID) (marketplaceapi.Ad, error) {
	row, err := getAdRow(ctx, db, adID)
	if err != nil {
		return marketplaceapi.Ad{}, err
	}
	ads, err := buildAds(ctx, db, []adRow{row})
	if err != nil {
		return marketplaceapi.Ad{}, err
	}
	return ads[0], nil
}

// buildAds loads the sellers and photos of rows, in one query each.
func buildAds(ctx context.Context, db database.Executor, rows []adRow) ([]marketplaceapi.Ad, error) {
	sellers, err := user.LoadSummaries(ctx, db, slice.Map(rows, func(row adRow) uuid.UUID { return row.SellerID }))
	if err != nil {
		return nil, err
	}
	photos, err := media.LoadImages(ctx, db, slice.Map(rows, func(row adRow) uuid.UUID { return row.ID }))
	if err != nil {
		return nil, err
	}
	return slice.Map(rows, func(row adRow) marketplaceapi.Ad {
		return marketplaceapi.Ad{
			ID:        row.ID,
			Seller:    sellers[row.SellerID],
			Title:     row.Title,
			Body:      row.Body,
			BodyNodes: markup.Parse(row.Body).Nodes,
			Price:     row.Price,
			Currency:  row.Currency,
			Status:    marketplaceapi.AdStatus(row.Status),
			Photos:    photos.GetImages(row.ID),
			CreatedAt: row.CreatedAt,
		}
	}), nil
}
