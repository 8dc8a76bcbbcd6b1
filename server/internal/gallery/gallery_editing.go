package gallery

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/comment"
	"homespawn/internal/database"
	"homespawn/internal/gallery/galleryapi"
	"homespawn/internal/gallery/gallerydb"
	"homespawn/internal/markup"
	"homespawn/internal/media"
	"homespawn/internal/slice"
	"homespawn/internal/validation"
	"homespawn/internal/visibility"
)

// CreateGallery adds an album or a memorial page.
func (h *Handler) CreateGallery(ctx context.Context, request galleryapi.CreateGalleryRequestObject) (galleryapi.CreateGalleryResponseObject, error) {
	gallery, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (galleryapi.Gallery, error) {
		return saveGallery(ctx, tx, database.GenerateID(), *request.Body)
	})
	return galleryapi.CreateGallery201JSONResponse(gallery), err
}

// UpdateGallery replaces the fields of a gallery, except its kind.
func (h *Handler) UpdateGallery(ctx context.Context, request galleryapi.UpdateGalleryRequestObject) (galleryapi.UpdateGalleryResponseObject, error) {
	gallery, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (galleryapi.Gallery, error) {
		if _, err := gallerydb.New(tx).LockGallery(ctx, request.ID); err != nil {
			return galleryapi.Gallery{}, database.ReplaceNoRows(err, errGalleryNotFound)
		}
		return saveGallery(ctx, tx, request.ID, *request.Body)
	})
	return galleryapi.UpdateGallery200JSONResponse(gallery), err
}

// DeleteGallery deletes a gallery with its photos.
func (h *Handler) DeleteGallery(ctx context.Context, request galleryapi.DeleteGalleryRequestObject) (galleryapi.DeleteGalleryResponseObject, error) {
	return galleryapi.DeleteGallery204Response{}, pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		queries := gallerydb.New(tx)
		if _, err := queries.LockGallery(ctx, request.ID); err != nil {
			return database.ReplaceNoRows(err, errGalleryNotFound)
		}
		photoIDs, err := queries.DeleteGalleryPhotos(ctx, request.ID)
		if err != nil {
			return fmt.Errorf("delete photos of gallery %s: %w", request.ID, err)
		}
		if err := queries.DeleteGallery(ctx, request.ID); err != nil {
			return fmt.Errorf("delete gallery %s: %w", request.ID, err)
		}
		deletedIDs := slices.Concat(photoIDs, []uuid.UUID{request.ID})
		if err := comment.DeleteComments(ctx, tx, deletedIDs...); err != nil {
			return err
		}
		return media.DetachUploads(ctx, tx, deletedIDs...)
	})
}

func saveGallery(ctx context.Context, tx pgx.Tx, galleryID uuid.UUID, input galleryapi.GalleryInput) (galleryapi.Gallery, error) {
	if err := validation.ValidateOptionalBody(input.Body); err != nil {
		return galleryapi.Gallery{}, err
	}
	if err := media.ReplaceUploads(ctx, tx, visibility.Target{Type: "gallery", ID: galleryID}, slice.CollectNonNil(input.CoverID)); err != nil {
		return galleryapi.Gallery{}, err
	}
	row, err := gallerydb.New(tx).SaveGallery(ctx, gallerydb.SaveGalleryParams{
		ID:       galleryID,
		Kind:     string(input.Kind),
		Title:    markup.CollapseWhitespace(input.Title),
		Subtitle: markup.CollapseWhitespace(input.Subtitle),
		Body:     input.Body,
		CoverID:  input.CoverID,
	})
	if err != nil {
		return galleryapi.Gallery{}, fmt.Errorf("save gallery %s: %w", galleryID, err)
	}
	return buildGallery(ctx, tx, row)
}
