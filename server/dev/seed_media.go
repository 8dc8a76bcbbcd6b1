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

// seedMedia is a file of dev/seed/media and the uploads that the SQL files reserved for it.
type seedMedia struct {
	FileName  string
	UploadIDs []uuid.UUID
	IsImage   bool
}

// storeSeedMedia stores each file that the SQL files attached, and completes its uploads rows.
func storeSeedMedia(ctx context.Context, tx pgx.Tx, fileStore filestore.Store) error {
	rows, err := tx.Query(ctx, `
		SELECT file_name, array_agg(upload_id), true FROM seed.images GROUP BY file_name
		UNION ALL
		SELECT file_name, array_agg(upload_id), false FROM seed.files GROUP BY file_name`)
	if err != nil {
		return err
	}
	files, err := pgx.CollectRows(rows, pgx.RowToStructByPos[seedMedia])
	if err != nil {
		return err
	}
	for _, file := range files {
		storeFile := storeSeedFile
		if file.IsImage {
			storeFile = storeSeedImage
		}
		if err := storeFile(ctx, tx, fileStore, file); err != nil {
			return fmt.Errorf("store seed file %s: %w", file.FileName, err)
		}
	}
	return nil
}

func storeSeedImage(ctx context.Context, tx pgx.Tx, fileStore filestore.Store, image seedMedia) error {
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

func storeSeedFile(ctx context.Context, tx pgx.Tx, fileStore filestore.Store, file seedMedia) error {
	content, err := os.Open(filepath.Join(seedDirectory, "media", file.FileName))
	if err != nil {
		return err
	}
	defer content.Close()
	kind := media.KindFile
	if filepath.Ext(file.FileName) == ".mp4" {
		kind = media.KindVideo
	}
	for _, uploadID := range file.UploadIDs {
		if _, err := media.SaveFile(ctx, tx, fileStore, media.NewFile{ID: uploadID, Kind: kind, Content: content}); err != nil {
			return err
		}
	}
	return nil
}
