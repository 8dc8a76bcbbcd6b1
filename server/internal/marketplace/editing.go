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
	"homespawn/internal/media"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

var errNotSeller = apierror.NewForbidden("not_author", "Only the seller can change this ad")

// CreateAd publishes an ad of the viewer.
func (h *Handler) CreateAd(ctx context.Context, request marketplaceapi.CreateAdRequestObject) (marketplaceapi.CreateAdResponseObject, error) {
	content, err := parseAdContent(database.GenerateID(), *request.Body)
	if err != nil {
		return nil, err
	}
	ad, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (marketplaceapi.Ad, error) {
		err := marketplacedb.New(tx).CreateAd(ctx, marketplacedb.CreateAdParams{
			ID: content.ID, SellerID: viewer.GetUserID(ctx), Title: content.Title, Body: content.Body,
			Price: content.Price, Currency: content.Currency, SearchTerms: content.SearchTerms,
		})
		if err != nil {
			return marketplaceapi.Ad{}, fmt.Errorf("create ad %s: %w", content.ID, err)
		}
		if err := media.AttachUploads(ctx, tx, buildAdTarget(content.ID), request.Body.PhotoIDs); err != nil {
			return marketplaceapi.Ad{}, err
		}
		return loadAd(ctx, tx, content.ID)
	})
	return marketplaceapi.CreateAd201JSONResponse(ad), err
}

// UpdateAd replaces the text, price and photos of the viewer's own ad.
func (h *Handler) UpdateAd(ctx context.Context, request marketplaceapi.UpdateAdRequestObject) (marketplaceapi.UpdateAdResponseObject, error) {
	content, err := parseAdContent(request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	err = h.changeOwnAd(ctx, request.ID, func(tx pgx.Tx) error {
		if err := marketplacedb.New(tx).UpdateAd(ctx, content); err != nil {
			return fmt.Errorf("update ad %s: %w", request.ID, err)
		}
		return media.ReplaceUploads(ctx, tx, buildAdTarget(request.ID), request.Body.PhotoIDs)
	})
	if err != nil {
		return nil, err
	}
	ad, err := loadAd(ctx, h.pool, request.ID)
	return marketplaceapi.UpdateAd200JSONResponse(ad), err
}

// SetAdStatus marks the viewer's own ad as sold, or as for sale again.
func (h *Handler) SetAdStatus(ctx context.Context, request marketplaceapi.SetAdStatusRequestObject) (marketplaceapi.SetAdStatusResponseObject, error) {
	err := h.changeOwnAd(ctx, request.ID, func(tx pgx.Tx) error {
		return marketplacedb.New(tx).SetAdStatus(ctx, marketplacedb.SetAdStatusParams{ID: request.ID, Status: string(request.Body.Status)})
	})
	if err != nil {
		return nil, err
	}
	ad, err := loadAd(ctx, h.pool, request.ID)
	return marketplaceapi.SetAdStatus200JSONResponse(ad), err
}

// DeleteAd deletes the viewer's own ad and its photos.
func (h *Handler) DeleteAd(ctx context.Context, request marketplaceapi.DeleteAdRequestObject) (marketplaceapi.DeleteAdResponseObject, error) {
	return marketplaceapi.DeleteAd204Response{}, h.changeOwnAd(ctx, request.ID, func(tx pgx.Tx) error {
		if err := marketplacedb.New(tx).DeleteAd(ctx, request.ID); err != nil {
			return fmt.Errorf("delete ad %s: %w", request.ID, err)
		}
		return media.ReplaceUploads(ctx, tx, buildAdTarget(request.ID), nil)
	})
}

// SetAdHidden hides or restores an ad. It does not authorize the viewer.
func SetAdHidden(ctx context.Context, tx pgx.Tx, adID uuid.UUID, isHidden bool) error {
	_, err := marketplacedb.New(tx).SetAdHidden(ctx, marketplacedb.SetAdHiddenParams{ID: adID, Hidden: isHidden})
	return database.ReplaceNoRows(err, errAdNotFound)
}

// changeOwnAd runs change in a transaction if the viewer is the seller of adID.
func (h *Handler) changeOwnAd(ctx context.Context, adID uuid.UUID, change func(tx pgx.Tx) error) error {
	row, err := getAdRow(ctx, h.pool, adID)
	if err != nil {
		return err
	}
	if row.SellerID != viewer.GetUserID(ctx) {
		return errNotSeller
	}
	return pgx.BeginFunc(ctx, h.pool, change)
}

func buildAdTarget(adID uuid.UUID) visibility.Target {
	return visibility.Target{Type: "ad", ID: adID}
}
