package media

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/database"
	"homespawn/internal/media/mediadb"
)

// Kind is a class of uploads. Its value is their content type, or the common prefix of their content types.
type Kind string

// The kinds of upload.
const (
	KindImage Kind = "image/"
	KindVideo Kind = "video/mp4"
	KindFile  Kind = "application/octet-stream"
)

// RequireKind returns a 422 unless each of uploadIDs is an upload of kind.
func RequireKind(ctx context.Context, db database.Executor, kind Kind, uploadIDs ...uuid.UUID) error {
	matchingCount, err := mediadb.New(db).CountUploadsOfType(ctx, mediadb.CountUploadsOfTypeParams{UploadIds: uploadIDs, ContentTypePrefix: string(kind)})
	if err != nil {
		return fmt.Errorf("count uploads of kind %s: %w", kind, err)
	}
	if matchingCount != int64(len(uploadIDs)) {
		return errUploadUnavailable
	}
	return nil
}
