package media

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/commonapi"
	"homespawn/internal/database"
	"homespawn/internal/media/mediadb"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

var errUploadUnavailable = apierror.NewRuleViolation("upload_unavailable", "An attachment is no longer available. Remove it and add it again")

// AttachUploads makes uploadIDs, in that order, readable by whoever may read target.
// Each must be an unattached upload of the viewer, or already attached to target.
func AttachUploads(ctx context.Context, tx pgx.Tx, target visibility.Target, uploadIDs []uuid.UUID) error {
	if len(uploadIDs) == 0 {
		return nil
	}
	attachedCount, err := mediadb.New(tx).AttachUploads(ctx, mediadb.AttachUploadsParams{
		TargetType: target.Type, TargetID: target.ID, UploadIds: uploadIDs, ViewerID: viewer.GetUserID(ctx),
	})
	if err != nil {
		return fmt.Errorf("attach uploads to %s %s: %w", target.Type, target.ID, err)
	}
	if attachedCount != int64(len(uploadIDs)) {
		return errUploadUnavailable
	}
	return nil
}

// ReplaceUploads is AttachUploads for an edit or a deletion: target's other uploads become unreadable and expire.
func ReplaceUploads(ctx context.Context, tx pgx.Tx, target visibility.Target, uploadIDs []uuid.UUID) error {
	err := mediadb.New(tx).DetachOtherUploads(ctx, mediadb.DetachOtherUploadsParams{
		TargetType: target.Type, TargetID: target.ID, UploadIds: uploadIDs,
	})
	if err != nil {
		return fmt.Errorf("detach uploads from %s %s: %w", target.Type, target.ID, err)
	}
	return AttachUploads(ctx, tx, target, uploadIDs)
}

// DetachUploads makes all uploads of the deleted rows targetIDs unreadable, so that they expire.
func DetachUploads(ctx context.Context, tx pgx.Tx, targetIDs ...uuid.UUID) error {
	if err := mediadb.New(tx).DetachTargetUploads(ctx, targetIDs); err != nil {
		return fmt.Errorf("detach uploads from %d targets: %w", len(targetIDs), err)
	}
	return nil
}

// ImagesByTarget holds attached images by the ID of their target.
type ImagesByTarget map[uuid.UUID][]commonapi.Image

// GetImages returns the images of targetID in order. The result is never nil.
func (i ImagesByTarget) GetImages(targetID uuid.UUID) []commonapi.Image {
	return append([]commonapi.Image{}, i[targetID]...)
}

// LoadImages returns the images attached to targetIDs, in one query.
func LoadImages(ctx context.Context, db database.Executor, targetIDs []uuid.UUID) (ImagesByTarget, error) {
	images := ImagesByTarget{}
	if len(targetIDs) == 0 {
		return images, nil
	}
	rows, err := mediadb.New(db).ListAttachedImages(ctx, targetIDs)
	if err != nil {
		return nil, fmt.Errorf("list images of %d targets: %w", len(targetIDs), err)
	}
	for _, row := range rows {
		images[row.TargetID] = append(images[row.TargetID], BuildImage(ctx, row.ID, row.Width, row.Height))
	}
	return images, nil
}
