package media

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"homespawn/internal/database"
	"homespawn/internal/media/mediadb"
)

// DeleteExpiredUploadsArgs is the periodic job that removes uploads which nothing refers to.
type DeleteExpiredUploadsArgs struct{}

// Kind implements river.JobArgs.
func (DeleteExpiredUploadsArgs) Kind() string { return "delete_expired_uploads" }

func (h *Handler) deleteExpiredUploads(ctx context.Context) error {
	for {
		deletedCount, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (int, error) {
			return h.deleteUploadBatch(ctx, mediadb.New(tx))
		})
		if err != nil || deletedCount == 0 {
			return err
		}
	}
}

// deleteUploadBatch deletes files before rows, so that a failure leaves a row for the next run to retry.
func (h *Handler) deleteUploadBatch(ctx context.Context, queries *mediadb.Queries) (int, error) {
	uploadIDs, err := queries.LockExpiredUploads(ctx)
	if err != nil {
		return 0, fmt.Errorf("lock expired uploads: %w", err)
	}
	for _, uploadID := range uploadIDs {
		err := errors.Join(h.store.DeleteFile(ctx, buildFileKey(uploadID)), h.store.DeleteFile(ctx, buildThumbnailKey(uploadID)))
		if err != nil {
			return 0, fmt.Errorf("delete files of upload %s: %w", uploadID, err)
		}
	}
	return len(uploadIDs), queries.DeleteUploads(ctx, uploadIDs)
}
