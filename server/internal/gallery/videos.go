package gallery

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/gallery/galleryapi"
	"homespawn/internal/gallery/gallerydb"
	"homespawn/internal/markup"
	"homespawn/internal/media"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/visibility"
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
	rows, nextCursor := pagination.TrimPage(rows, func(row gallerydb.ListMemoryVideosRow) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.MemoryVideo.CreatedAt, ID: row.MemoryVideo.ID}
	})
	videos := slice.Map(rows, func(row gallerydb.ListMemoryVideosRow) galleryapi.MemoryVideo { return buildVideo(ctx, row) })
	return galleryapi.ListMemoryVideos200JSONResponse{Items: videos, NextCursor: nextCursor}, err
}

// GetMemoryVideo returns one video.
func (h *Handler) GetMemoryVideo(ctx context.Context, request galleryapi.GetMemoryVideoRequestObject) (galleryapi.GetMemoryVideoResponseObject, error) {
	video, err := loadVideo(ctx, h.pool, request.ID)
	return galleryapi.GetMemoryVideo200JSONResponse(video), err
}

// CreateMemoryVideo adds an uploaded video.
func (h *Handler) CreateMemoryVideo(ctx context.Context, request galleryapi.CreateMemoryVideoRequestObject) (galleryapi.CreateMemoryVideoResponseObject, error) {
	video, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (galleryapi.MemoryVideo, error) {
		return saveVideo(ctx, tx, database.GenerateID(), request.Body)
	})
	return galleryapi.CreateMemoryVideo201JSONResponse(video), err
}

// UpdateMemoryVideo replaces the fields of a video.
func (h *Handler) UpdateMemoryVideo(ctx context.Context, request galleryapi.UpdateMemoryVideoRequestObject) (galleryapi.UpdateMemoryVideoResponseObject, error) {
	video, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (galleryapi.MemoryVideo, error) {
		if _, err := gallerydb.New(tx).LockMemoryVideo(ctx, request.ID); err != nil {
			return galleryapi.MemoryVideo{}, database.ReplaceNoRows(err, errVideoNotFound)
		}
		return saveVideo(ctx, tx, request.ID, request.Body)
	})
	return galleryapi.UpdateMemoryVideo200JSONResponse(video), err
}

// DeleteMemoryVideo deletes a video with its files.
func (h *Handler) DeleteMemoryVideo(ctx context.Context, request galleryapi.DeleteMemoryVideoRequestObject) (galleryapi.DeleteMemoryVideoResponseObject, error) {
	return galleryapi.DeleteMemoryVideo204Response{}, pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		if _, err := gallerydb.New(tx).DeleteMemoryVideo(ctx, request.ID); err != nil {
			return database.ReplaceNoRows(err, errVideoNotFound)
		}
		return media.DetachUploads(ctx, tx, request.ID)
	})
}

func saveVideo(ctx context.Context, tx pgx.Tx, videoID uuid.UUID, input *galleryapi.MemoryVideoInput) (galleryapi.MemoryVideo, error) {
	if err := requireMemoryYear(input.Year); err != nil {
		return galleryapi.MemoryVideo{}, err
	}
	if err := media.RequireKind(ctx, tx, media.KindVideo, input.FileID); err != nil {
		return galleryapi.MemoryVideo{}, err
	}
	target := visibility.Target{Type: "memory_video", ID: videoID}
	if err := media.ReplaceUploads(ctx, tx, target, media.CollectIDs(&input.FileID, input.PosterID)); err != nil {
		return galleryapi.MemoryVideo{}, err
	}
	err := gallerydb.New(tx).SaveMemoryVideo(ctx, gallerydb.SaveMemoryVideoParams{
		ID: videoID, Title: markup.CollapseWhitespace(input.Title), Year: input.Year, FileID: input.FileID, PosterID: input.PosterID,
	})
	if err != nil {
		return galleryapi.MemoryVideo{}, fmt.Errorf("save video %s: %w", videoID, err)
	}
	return loadVideo(ctx, tx, videoID)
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
