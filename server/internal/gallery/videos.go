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
)

var errVideoNotFound = apierror.NewNotFound("video_not_found", "This video is no longer available")

// ListMemoryVideos returns one page of videos, from the latest addition.
func (h *Handler) ListMemoryVideos(ctx context.Context, request galleryapi.ListMemoryVideosRequestObject) (galleryapi.ListMemoryVideosResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	years := selectYears(request.Params.Year, allYears)
	rows, err := gallerydb.New(h.pool).ListMemoryVideos(ctx, gallerydb.ListMemoryVideosParams{
		FirstYear: years.FirstYear, LastYear: years.LastYear, AfterTime: cursor.Time, AfterID: cursor.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("list memory videos: %w", err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row gallerydb.ListMemoryVideosRow) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.MemoryVideo.CreatedAt, ID: row.MemoryVideo.ID}
	})
	videos := slice.Map(rows, func(row gallerydb.ListMemoryVideosRow) galleryapi.MemoryVideo { return buildVideo(ctx, row) })
	return galleryapi.ListMemoryVideos200JSONResponse{Items: videos, NextCursor: nextCursor}, nil
}

// GetMemoryVideo returns one video.
func (h *Handler) GetMemoryVideo(ctx context.Context, request galleryapi.GetMemoryVideoRequestObject) (galleryapi.GetMemoryVideoResponseObject, error) {
	video, err := loadVideo(ctx, h.pool, request.ID)
	return galleryapi.GetMemoryVideo200JSONResponse(video), err
}

func loadVideo(ctx context.Context, db database.Executor, videoID uuid.UUID) (galleryapi.MemoryVideo, error) {
	row, err := gallerydb.New(db).GetMemoryVideo(ctx, videoID)
	return buildVideo(ctx, gallerydb.ListMemoryVideosRow(row)), database.ReplaceNoRows(err, errVideoNotFound)
}

func buildVideo(ctx context.Context, row gallerydb.ListMemoryVideosRow) galleryapi.MemoryVideo {
	video := row.MemoryVideo
	return galleryapi.MemoryVideo{
		ID:        video.ID,
		Title:     video.Title,
		Year:      video.Year,
		File:      media.BuildFile(ctx, video.FileID, row.FileName, row.ByteCount),
		PosterID:  video.PosterID,
		PosterURL: media.BuildThumbnailURL(ctx, video.PosterID),
	}
}
