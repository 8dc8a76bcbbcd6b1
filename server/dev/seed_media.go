package main

import (
	"context"
	"fmt"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/filestore"
	"homespawn/internal/media"
)

// seedImage is a file of dev/seed/media and the uploads that seed.attach_image reserved for it.
type seedImage struct {
	FileName  string
	UploadIDs []uuid.UUID
}

// storeSeedMedia processes each image that the SQL files attached, and completes its uploads rows.
func storeSeedMedia(ctx context.Context, tx pgx.Tx, fileStore filestore.Store) error {
	rows, err := tx.Query(ctx, "SELECT file_name, array_agg(upload_id) FROM seed.images GROUP BY file_name")
	if err != nil {
		return err
	}
	images, err := pgx.CollectRows(rows, pgx.RowToStructByPos[seedImage])
	if err != nil {
		return err
	}
	for _, image := range images {
		if err := storeSeedImage(ctx, tx, fileStore, image); err != nil {
			return fmt.Errorf("store seed image %s: %w", image.FileName, err)
		}
	}
	return nil
}

func storeSeedImage(ctx context.Context, tx pgx.Tx, fileStore filestore.Store, image seedImage) error {
	content, err := os.ReadFile(filepath.Join(seedDirectory, "media", image.FileName))
	if err != nil {
		return err
	}
	processed, err := media.ProcessImage(ctx, content)
	if err != nil {
		return err
	}
	for _, uploadID := range image.UploadIDs {
		if _, err := media.SaveImage(ctx, tx, fileStore, media.NewImage{ID: uploadID, Image: processed}); err != nil {
			return err
		}
	}
	return nil
}
