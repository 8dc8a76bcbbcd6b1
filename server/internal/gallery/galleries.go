package gallery

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/gallery/galleryapi"
	"homespawn/internal/gallery/gallerydb"
	"homespawn/internal/markup"
	"homespawn/internal/media"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
)

var errGalleryNotFound = apierror.NewNotFound("gallery_not_found", "This page is no longer available")

// ListGalleries returns one page of the galleries of a kind, newest first.
func (h *Handler) ListGalleries(ctx context.Context, request galleryapi.ListGalleriesRequestObject) (galleryapi.ListGalleriesResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	rows, err := gallerydb.New(h.pool).ListGalleries(ctx, gallerydb.ListGalleriesParams{
		Kind: string(request.Params.Kind), AfterTime: cursor.Time, AfterID: cursor.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("list galleries of kind %s: %w", request.Params.Kind, err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row gallerydb.Gallery) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.CreatedAt, ID: row.ID}
	})
	galleries, err := buildGalleries(ctx, h.pool, rows)
	return galleryapi.ListGalleries200JSONResponse{Items: galleries, NextCursor: nextCursor}, err
}

// GetGallery returns one gallery.
func (h *Handler) GetGallery(ctx context.Context, request galleryapi.GetGalleryRequestObject) (galleryapi.GetGalleryResponseObject, error) {
	row, err := gallerydb.New(h.pool).GetGallery(ctx, request.ID)
	if err != nil {
		return nil, database.ReplaceNoRows(err, errGalleryNotFound)
	}
	gallery, err := buildGallery(ctx, h.pool, row)
	return galleryapi.GetGallery200JSONResponse(gallery), err
}

func buildGallery(ctx context.Context, db database.Executor, row gallerydb.Gallery) (galleryapi.Gallery, error) {
	galleries, err := buildGalleries(ctx, db, []gallerydb.Gallery{row})
	if err != nil {
		return galleryapi.Gallery{}, err
	}
	return galleries[0], nil
}

func buildGalleries(ctx context.Context, db database.Executor, rows []gallerydb.Gallery) ([]galleryapi.Gallery, error) {
	previewRows, err := gallerydb.New(db).ListGalleryPreviews(ctx, slice.Map(rows, func(row gallerydb.Gallery) uuid.UUID { return row.ID }))
	if err != nil {
		return nil, fmt.Errorf("list previews of %d galleries: %w", len(rows), err)
	}
	previews := make(map[uuid.UUID]gallerydb.ListGalleryPreviewsRow, len(previewRows))
	for _, preview := range previewRows {
		previews[preview.ID] = preview
	}
	return slice.Map(rows, func(row gallerydb.Gallery) galleryapi.Gallery {
		return galleryapi.Gallery{
			ID:          row.ID,
			Kind:        galleryapi.GalleryKind(row.Kind),
			Title:       row.Title,
			Subtitle:    row.Subtitle,
			Body:        row.Body,
			BodyNodes:   markup.Parse(row.Body).Nodes,
			CoverID:     row.CoverID,
			CoverURL:    media.BuildThumbnailURL(ctx, row.CoverID),
			PreviewUrls: slice.Map(previews[row.ID].ImageIds, func(imageID uuid.UUID) string { return *media.BuildThumbnailURL(ctx, &imageID) }),
			PhotoCount:  previews[row.ID].PhotoCount,
			CreatedAt:   row.CreatedAt,
		}
	}), nil
}
