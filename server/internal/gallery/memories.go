package gallery

import (
	"context"
	"fmt"
	"math"

	"homespawn/internal/apierror"
	"homespawn/internal/gallery/galleryapi"
	"homespawn/internal/gallery/gallerydb"
	"homespawn/internal/pagination"
)

// yearRange is an inclusive range of years.
type yearRange struct {
	FirstYear int32
	LastYear  int32
}

var (
	memoryYears = yearRange{FirstYear: 2002, LastYear: 2005}
	allYears    = yearRange{FirstYear: 0, LastYear: math.MaxInt32}

	errNotMemoryYear = apierror.NewInvalidField("year", "invalid_year", "Memories cover the years 2002 to 2005")
)

// GetMemoryCounts counts the memory photos and the demos of one year, or of all.
func (h *Handler) GetMemoryCounts(ctx context.Context, request galleryapi.GetMemoryCountsRequestObject) (galleryapi.GetMemoryCountsResponseObject, error) {
	queries := gallerydb.New(h.pool)
	photoCount, err := queries.CountMemoryPhotos(ctx, gallerydb.CountMemoryPhotosParams(selectYears(request.Params.Year, memoryYears)))
	if err != nil {
		return nil, fmt.Errorf("count memory photos: %w", err)
	}
	demoCount, err := queries.CountDemos(ctx, gallerydb.CountDemosParams(selectYears(request.Params.Year, allYears)))
	return galleryapi.GetMemoryCounts200JSONResponse{PhotoCount: photoCount, DemoCount: demoCount}, err
}

// ListMemoryPhotos returns one page of the photos in the galleries of kind memories, oldest first.
func (h *Handler) ListMemoryPhotos(ctx context.Context, request galleryapi.ListMemoryPhotosRequestObject) (galleryapi.ListMemoryPhotosResponseObject, error) {
	years := selectYears(request.Params.Year, memoryYears)
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NumberCursor{Number: years.FirstYear})
	if err != nil {
		return nil, err
	}
	rows, err := gallerydb.New(h.pool).ListMemoryPhotos(ctx, gallerydb.ListMemoryPhotosParams{
		FirstYear: years.FirstYear, LastYear: years.LastYear, AfterYear: cursor.Number, AfterID: cursor.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("list memory photos: %w", err)
	}
	return galleryapi.ListMemoryPhotos200JSONResponse(buildPageByYear(ctx, rows)), nil
}

// selectYears returns the range of year alone, or defaultYears when year is nil.
func selectYears(year *int32, defaultYears yearRange) yearRange {
	if year == nil {
		return defaultYears
	}
	return yearRange{FirstYear: *year, LastYear: *year}
}

func requireMemoryYear(year int32) error {
	if year < memoryYears.FirstYear || year > memoryYears.LastYear {
		return errNotMemoryYear
	}
	return nil
}
