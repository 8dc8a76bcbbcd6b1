package marketplace

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/marketplace/marketplaceapi"
	"homespawn/internal/marketplace/marketplacedb"
	"homespawn/internal/markup"
	"homespawn/internal/media"
	"homespawn/internal/tokenizer"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

var errNotSeller = apierror.NewForbidden("not_author", "Only the seller can change this ad")

// CreateAd publishes an ad of the viewer.
func (h *Handler) CreateAd(ctx context.Context, request marketplaceapi.CreateAdRequestObject) (marketplaceapi.CreateAdResponseObject, error) {
	ad, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (marketplaceapi.Ad, error) {
		return saveAd(ctx, tx, database.GenerateID(), *request.Body)
	})
	return marketplaceapi.CreateAd201JSONResponse(ad), err
}

// UpdateAd replaces the text, price and photos of the viewer's own ad.
func (h *Handler) UpdateAd(ctx context.Context, request marketplaceapi.UpdateAdRequestObject) (marketplaceapi.UpdateAdResponseObject, error) {
	ad, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (marketplaceapi.Ad, error) {
		if err := lockOwnAd(ctx, tx, request.ID); err != nil {
			return marketplaceapi.Ad{}, err
		}
		return saveAd(ctx, tx, request.ID, *request.Body)
	})
	return marketplaceapi.UpdateAd200JSONResponse(ad), err
}

// SetAdStatus marks the viewer's own ad as sold, or as for sale again.
func (h *Handler) SetAdStatus(ctx context.Context, request marketplaceapi.SetAdStatusRequestObject) (marketplaceapi.SetAdStatusResponseObject, error) {
	ad, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (marketplaceapi.Ad, error) {
		if err := lockOwnAd(ctx, tx, request.ID); err != nil {
			return marketplaceapi.Ad{}, err
		}
		if err := marketplacedb.New(tx).SetAdStatus(ctx, marketplacedb.SetAdStatusParams{ID: request.ID, Status: string(request.Body.Status)}); err != nil {
			return marketplaceapi.Ad{}, fmt.Errorf("set status of ad %s: %w", request.ID, err)
		}
		return loadAd(ctx, tx, request.ID)
	})
	return marketplaceapi.SetAdStatus200JSONResponse(ad), err
}

// DeleteAd deletes the viewer's own ad and its photos.
func (h *Handler) DeleteAd(ctx context.Context, request marketplaceapi.DeleteAdRequestObject) (marketplaceapi.DeleteAdResponseObject, error) {
	return marketplaceapi.DeleteAd204Response{}, pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		if err := lockOwnAd(ctx, tx, request.ID); err != nil {
			return err
		}
		if err := marketplacedb.New(tx).DeleteAd(ctx, request.ID); err != nil {
			return fmt.Errorf("delete ad %s: %w", request.ID, err)
		}
		return media.DetachUploads(ctx, tx, request.ID)
	})
}

// SetAdHidden hides or restores an ad.
func SetAdHidden(ctx context.Context, tx pgx.Tx, adID uuid.UUID, isHidden bool) error {
	_, err := marketplacedb.New(tx).SetAdHidden(ctx, marketplacedb.SetAdHiddenParams{ID: adID, Hidden: isHidden})
	return database.ReplaceNoRows(err, errAdNotFound)
}

func lockOwnAd(ctx context.Context, tx pgx.Tx, adID uuid.UUID) error {
	if err := marketplacedb.New(tx).LockAd(ctx, adID); err != nil {
		return fmt.Errorf("lock ad %s: %w", adID, err)
	}
	row, err := getAdRow(ctx, tx, adID)
	if err == nil && row.SellerID != viewer.GetUserID(ctx) {
		return errNotSeller
	}
	return err
}

func saveAd(ctx context.Context, tx pgx.Tx, adID uuid.UUID, input marketplaceapi.AdInput) (marketplaceapi.Ad, error) {
	plainText, err := validateAd(input)
	if err != nil {
		return marketplaceapi.Ad{}, err
	}
	if err := media.ReplaceUploads(ctx, tx, visibility.Target{Type: "ad", ID: adID}, input.PhotoIDs); err != nil {
		return marketplaceapi.Ad{}, err
	}
	err = marketplacedb.New(tx).SaveAd(ctx, marketplacedb.SaveAdParams{
		ID:          adID,
		SellerID:    viewer.GetUserID(ctx),
		Title:       markup.CollapseWhitespace(input.Title),
		Body:        input.Body,
		Price:       input.Price,
		Currency:    input.Currency,
		SearchTerms: tokenizer.ListIndexTerms(input.Title + " " + plainText),
	})
	if err != nil {
		return marketplaceapi.Ad{}, fmt.Errorf("save ad %s: %w", adID, err)
	}
	return loadAd(ctx, tx, adID)
}
