package gallery

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/database"
	"homespawn/internal/gallery/galleryapi"
	"homespawn/internal/gallery/gallerydb"
	"homespawn/internal/markup"
	"homespawn/internal/media"
	"homespawn/internal/slice"
	"homespawn/internal/visibility"
)

// CreateMemoryVideo adds an uploaded video.
func (h *Handler) CreateMemoryVideo(ctx context.Context, request galleryapi.CreateMemoryVideoRequestObject) (galleryapi.CreateMemoryVideoResponseObject, error) {
	video, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (galleryapi.MemoryVideo, error) {
		return saveVideo(ctx, tx, database.GenerateID(), *request.Body)
	})
	return galleryapi.CreateMemoryVideo201JSONResponse(video), err
}

// UpdateMemoryVideo replaces the fields of a video.
func (h *Handler) UpdateMemoryVideo(ctx context.Context, request galleryapi.UpdateMemoryVideoRequestObject) (galleryapi.UpdateMemoryVideoResponseObject, error) {
	video, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (galleryapi.MemoryVideo, error) {
		if _, err := gallerydb.New(tx).LockMemoryVideo(ctx, request.ID); err != nil {
			return galleryapi.MemoryVideo{}, database.ReplaceNoRows(err, errVideoNotFound)
		}
		return saveVideo(ctx, tx, request.ID, *request.Body)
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

func saveVideo(ctx context.Context, tx pgx.Tx, videoID uuid.UUID, input galleryapi.MemoryVideoInput) (galleryapi.MemoryVideo, error) {
	if err := requireMemoryYear(input.Year); err != nil {
		return galleryapi.MemoryVideo{}, err
	}
	if err := media.RequireKind(ctx, tx, media.KindVideo, input.FileID); err != nil {
		return galleryapi.MemoryVideo{}, err
	}
	target := visibility.Target{Type: "memory_video", ID: videoID}
	if err := media.ReplaceUploads(ctx, tx, target, slice.CollectNonNil(&input.FileID, input.PosterID)); err != nil {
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
