package gallery

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/comment"
	"homespawn/internal/database"
	"homespawn/internal/gallery/galleryapi"
	"homespawn/internal/gallery/gallerydb"
	"homespawn/internal/markup"
	"homespawn/internal/media"
	"homespawn/internal/visibility"
)

// CreatePhotos adds uploaded images to the end of a gallery.
func (h *Handler) CreatePhotos(ctx context.Context, request galleryapi.CreatePhotosRequestObject) (galleryapi.CreatePhotosResponseObject, error) {
	gallery, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (galleryapi.Gallery, error) {
		row, err := gallerydb.New(tx).LockGallery(ctx, request.ID)
		if err != nil {
			return galleryapi.Gallery{}, database.ReplaceNoRows(err, errGalleryNotFound)
		}
		if err := requirePhotoYear(galleryapi.GalleryKind(row.Kind), request.Body.Year); err != nil {
			return galleryapi.Gallery{}, err
		}
		if err := createPhotos(ctx, tx, request.ID, *request.Body); err != nil {
			return galleryapi.Gallery{}, err
		}
		return buildGallery(ctx, tx, row)
	})
	return galleryapi.CreatePhotos201JSONResponse(gallery), err
}

// UpdatePhoto replaces the caption and the year of a photo.
func (h *Handler) UpdatePhoto(ctx context.Context, request galleryapi.UpdatePhotoRequestObject) (galleryapi.UpdatePhotoResponseObject, error) {
	detail, err := loadPhotoDetail(ctx, h.pool, request.ID)
	if err != nil {
		return nil, err
	}
	if err := requirePhotoYear(detail.GalleryKind, request.Body.Year); err != nil {
		return nil, err
	}
	detail.Photo.Year, detail.Photo.Caption = request.Body.Year, markup.CollapseWhitespace(request.Body.Caption)
	err = gallerydb.New(h.pool).UpdatePhoto(ctx, gallerydb.UpdatePhotoParams{ID: request.ID, Year: detail.Photo.Year, Caption: detail.Photo.Caption})
	return galleryapi.UpdatePhoto200JSONResponse(detail), err
}

// DeletePhoto deletes a photo with its tags and its days as the picture of the day.
func (h *Handler) DeletePhoto(ctx context.Context, request galleryapi.DeletePhotoRequestObject) (galleryapi.DeletePhotoResponseObject, error) {
	return galleryapi.DeletePhoto204Response{}, pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		if _, err := gallerydb.New(tx).DeletePhoto(ctx, request.ID); err != nil {
			return database.ReplaceNoRows(err, errPhotoNotFound)
		}
		if err := comment.DeleteComments(ctx, tx, request.ID); err != nil {
			return err
		}
		return media.DetachUploads(ctx, tx, request.ID)
	})
}

func createPhotos(ctx context.Context, tx pgx.Tx, galleryID uuid.UUID, input galleryapi.PhotoBatchInput) error {
	if err := media.RequireKind(ctx, tx, media.KindImage, input.ImageIDs...); err != nil {
		return err
	}
	for _, imageID := range input.ImageIDs {
		photoID := database.GenerateID()
		if err := media.AttachUploads(ctx, tx, visibility.Target{Type: "photo", ID: photoID}, []uuid.UUID{imageID}); err != nil {
			return err
		}
		err := gallerydb.New(tx).CreatePhoto(ctx, gallerydb.CreatePhotoParams{
			ID: photoID, GalleryID: galleryID, ImageID: imageID, Year: input.Year, Caption: markup.CollapseWhitespace(input.Caption),
		})
		if err != nil {
			return fmt.Errorf("create photo in gallery %s: %w", galleryID, err)
		}
	}
	return nil
}

func requirePhotoYear(kind galleryapi.GalleryKind, year int32) error {
	if kind != galleryapi.GalleryKindMemories {
		return nil
	}
	return requireMemoryYear(year)
}
