package gallery

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgerrcode"
	openapitypes "github.com/oapi-codegen/runtime/types"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/gallery/galleryapi"
	"homespawn/internal/gallery/gallerydb"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
)

var errDayTaken = apierror.NewInvalidField("date", "day_taken", "That day already has a picture. Choose another day, or remove it from the schedule")

// GetCurrentPictureOfDay returns the result of LoadPictureOfDay.
func (h *Handler) GetCurrentPictureOfDay(ctx context.Context, _ galleryapi.GetCurrentPictureOfDayRequestObject) (galleryapi.GetCurrentPictureOfDayResponseObject, error) {
	picture, err := LoadPictureOfDay(ctx, h.pool)
	return galleryapi.GetCurrentPictureOfDay200JSONResponse{Picture: picture}, err
}

// LoadPictureOfDay returns the picture of the current UTC day, or else the latest earlier one, or else nil, in one query.
func LoadPictureOfDay(ctx context.Context, db database.Executor) (*galleryapi.PictureOfDay, error) {
	row, err := gallerydb.New(db).GetCurrentPictureOfDay(ctx)
	if err != nil {
		return nil, database.ReplaceNoRows(err, nil)
	}
	return new(buildPictureOfDay(ctx, gallerydb.ListPicturesOfDayRow(row))), nil
}

// ListPictureSchedule returns one page of the past and scheduled pictures, from the latest date.
func (h *Handler) ListPictureSchedule(ctx context.Context, request galleryapi.ListPictureScheduleRequestObject) (galleryapi.ListPictureScheduleResponseObject, error) {
	beforeDate, err := pagination.DecodeCursor(request.Params.After, time.Date(10000, time.January, 1, 0, 0, 0, 0, time.UTC))
	if err != nil {
		return nil, err
	}
	rows, err := gallerydb.New(h.pool).ListPicturesOfDay(ctx, beforeDate)
	if err != nil {
		return nil, fmt.Errorf("list pictures of the day: %w", err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row gallerydb.ListPicturesOfDayRow) time.Time { return row.Date })
	pictures := slice.Map(rows, func(row gallerydb.ListPicturesOfDayRow) galleryapi.PictureOfDay { return buildPictureOfDay(ctx, row) })
	return galleryapi.ListPictureSchedule200JSONResponse{Items: pictures, NextCursor: nextCursor}, nil
}

// SchedulePictureOfDay sets the picture of a day that has no other.
func (h *Handler) SchedulePictureOfDay(ctx context.Context, request galleryapi.SchedulePictureOfDayRequestObject) (galleryapi.SchedulePictureOfDayResponseObject, error) {
	savedCount, err := gallerydb.New(h.pool).SchedulePictureOfDay(ctx, gallerydb.SchedulePictureOfDayParams{Date: request.Date.Time, PhotoID: request.Body.PhotoID})
	switch {
	case database.HasErrorCode(err, pgerrcode.ForeignKeyViolation):
		return nil, errPhotoNotFound
	case err != nil:
		return nil, fmt.Errorf("schedule photo %s for %s: %w", request.Body.PhotoID, request.Date, err)
	case savedCount == 0:
		return nil, errDayTaken
	}
	return galleryapi.SchedulePictureOfDay204Response{}, nil
}

// UnschedulePictureOfDay removes the picture of a day. The photo stays in its gallery.
func (h *Handler) UnschedulePictureOfDay(ctx context.Context, request galleryapi.UnschedulePictureOfDayRequestObject) (galleryapi.UnschedulePictureOfDayResponseObject, error) {
	return galleryapi.UnschedulePictureOfDay204Response{}, gallerydb.New(h.pool).UnschedulePictureOfDay(ctx, request.Date.Time)
}

func buildPictureOfDay(ctx context.Context, row gallerydb.ListPicturesOfDayRow) galleryapi.PictureOfDay {
	return galleryapi.PictureOfDay{Date: openapitypes.Date{Time: row.Date}, Photo: buildPhoto(ctx, row.SizedPhoto), GalleryTitle: row.GalleryTitle}
}
