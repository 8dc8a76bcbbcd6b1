package gallery

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/gallery/galleryapi"
	"homespawn/internal/gallery/gallerydb"
	"homespawn/internal/media"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

var errPhotoNotFound = apierror.NewNotFound("photo_not_found", "This photo is no longer available")

// ListGalleryPhotos returns one page of a gallery's photos, in the order of adding.
func (h *Handler) ListGalleryPhotos(ctx context.Context, request galleryapi.ListGalleryPhotosRequestObject) (galleryapi.ListGalleryPhotosResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.TimeCursor{})
	if err != nil {
		return nil, err
	}
	queries := gallerydb.New(h.pool)
	if _, err := queries.GetGallery(ctx, request.ID); err != nil {
		return nil, database.ReplaceNoRows(err, errGalleryNotFound)
	}
	rows, err := queries.ListGalleryPhotos(ctx, gallerydb.ListGalleryPhotosParams{GalleryID: request.ID, AfterTime: cursor.Time, AfterID: cursor.ID})
	if err != nil {
		return nil, fmt.Errorf("list photos of gallery %s: %w", request.ID, err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row gallerydb.SizedPhoto) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.CreatedAt, ID: row.ID}
	})
	return galleryapi.ListGalleryPhotos200JSONResponse{Items: buildPhotos(ctx, rows), NextCursor: nextCursor}, nil
}

// ListUserPhotos returns one page of the photos in which a user has confirmed a tag, oldest first.
func (h *Handler) ListUserPhotos(ctx context.Context, request galleryapi.ListUserPhotosRequestObject) (galleryapi.ListUserPhotosResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NumberCursor{})
	if err != nil {
		return nil, err
	}
	if err := visibility.RequireTarget(ctx, h.pool, user.BuildTarget(request.ID)); err != nil {
		return nil, err
	}
	rows, err := gallerydb.New(h.pool).ListUserPhotos(ctx, gallerydb.ListUserPhotosParams{UserID: request.ID, AfterYear: cursor.Number, AfterID: cursor.ID})
	if err != nil {
		return nil, fmt.Errorf("list photos of user %s: %w", request.ID, err)
	}
	return galleryapi.ListUserPhotos200JSONResponse(buildPageByYear(ctx, rows)), nil
}

// ListSharedPhotos returns one page of the photos that show both the viewer and a user, oldest first.
func (h *Handler) ListSharedPhotos(ctx context.Context, request galleryapi.ListSharedPhotosRequestObject) (galleryapi.ListSharedPhotosResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NumberCursor{})
	if err != nil {
		return nil, err
	}
	if err := visibility.RequireTarget(ctx, h.pool, user.BuildTarget(request.ID)); err != nil {
		return nil, err
	}
	rows, err := gallerydb.New(h.pool).ListSharedPhotos(ctx, gallerydb.ListSharedPhotosParams{
		ViewerID: viewer.GetUserID(ctx), UserID: request.ID, AfterYear: cursor.Number, AfterID: cursor.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("list photos shared with user %s: %w", request.ID, err)
	}
	return galleryapi.ListSharedPhotos200JSONResponse(buildPageByYear(ctx, rows)), nil
}

// GetPhoto returns a photo with its gallery and its neighbours there.
func (h *Handler) GetPhoto(ctx context.Context, request galleryapi.GetPhotoRequestObject) (galleryapi.GetPhotoResponseObject, error) {
	detail, err := loadPhotoDetail(ctx, h.pool, request.ID)
	return galleryapi.GetPhoto200JSONResponse(detail), err
}

func loadPhotoDetail(ctx context.Context, db database.Executor, photoID uuid.UUID) (galleryapi.PhotoDetail, error) {
	row, err := gallerydb.New(db).GetPhoto(ctx, photoID)
	return galleryapi.PhotoDetail{
		Photo:        buildPhoto(ctx, row.SizedPhoto),
		GalleryTitle: row.GalleryTitle,
		GalleryKind:  galleryapi.GalleryKind(row.GalleryKind),
		PreviousID:   row.PreviousID,
		NextID:       row.NextID,
	}, database.ReplaceNoRows(err, errPhotoNotFound)
}

func buildPageByYear(ctx context.Context, rows []gallerydb.SizedPhoto) galleryapi.PhotoPage {
	rows, nextCursor := pagination.TrimPage(rows, func(row gallerydb.SizedPhoto) pagination.NumberCursor {
		return pagination.NumberCursor{Number: row.Year, ID: row.ID}
	})
	return galleryapi.PhotoPage{Items: buildPhotos(ctx, rows), NextCursor: nextCursor}
}

func buildPhotos(ctx context.Context, rows []gallerydb.SizedPhoto) []galleryapi.Photo {
	return slice.Map(rows, func(row gallerydb.SizedPhoto) galleryapi.Photo { return buildPhoto(ctx, row) })
}

func buildPhoto(ctx context.Context, row gallerydb.SizedPhoto) galleryapi.Photo {
	return galleryapi.Photo{
		ID: row.ID, GalleryID: row.GalleryID, Image: media.BuildImage(ctx, row.ImageID, row.Width, row.Height), Year: row.Year, Caption: row.Caption,
	}
}
