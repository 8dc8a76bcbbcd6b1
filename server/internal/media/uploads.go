package media

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/commonapi"
	"homespawn/internal/database"
	"homespawn/internal/filestore"
	"homespawn/internal/httpapi"
	"homespawn/internal/media/mediaapi"
	"homespawn/internal/media/mediadb"
	"homespawn/internal/viewer"
)

const maxImageBytes = 15 << 20

var errFileMissing = apierror.NewInvalidField("file", "file_missing", "Choose a file to upload")

// UploadImage stores an image that only its owner can read until a write attaches it.
func (h *Handler) UploadImage(ctx context.Context, request mediaapi.UploadImageRequestObject) (mediaapi.UploadImageResponseObject, error) {
	part, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	content, err := io.ReadAll(http.MaxBytesReader(nil, part, maxImageBytes))
	if err != nil {
		return nil, httpapi.ConvertDecodingError(err)
	}
	processed, err := ProcessImage(ctx, content)
	if err != nil {
		return nil, err
	}
	image, err := database.RunIdempotentTransaction(database.WithRequestContent(ctx, content), h.pool, func(tx pgx.Tx) (commonapi.Image, error) {
		return SaveImage(ctx, tx, h.store, NewImage{ID: database.GenerateID(), OwnerID: new(viewer.GetUserID(ctx)), Image: processed})
	})
	return mediaapi.UploadImage201JSONResponse(image), err
}

func findFilePart(reader *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := reader.NextPart()
		switch {
		case errors.Is(err, io.EOF):
			return nil, errFileMissing
		case err != nil:
			return nil, httpapi.ConvertDecodingError(err)
		case part.FormName() == "file":
			return part, nil
		}
	}
}

// NewImage is an image to save. OwnerID is nil for an imported file.
type NewImage struct {
	ID      uuid.UUID
	OwnerID *uuid.UUID
	Image   ProcessedImage
}

// SaveImage writes both sizes of upload to store, and then its uploads row.
// A new row is unattached; saving an existing ID again replaces its content and keeps its target.
func SaveImage(ctx context.Context, db database.Executor, store filestore.Store, upload NewImage) (commonapi.Image, error) {
	image := upload.Image
	if err := store.PutFile(ctx, buildFileKey(upload.ID), bytes.NewReader(image.fullSize.content)); err != nil {
		return commonapi.Image{}, fmt.Errorf("store upload %s: %w", upload.ID, err)
	}
	if err := store.PutFile(ctx, buildThumbnailKey(upload.ID), bytes.NewReader(image.thumbnail.content)); err != nil {
		return commonapi.Image{}, fmt.Errorf("store thumbnail of upload %s: %w", upload.ID, err)
	}
	params := mediadb.SaveUploadParams{
		ID:                   upload.ID,
		OwnerID:              upload.OwnerID,
		ContentType:          image.fullSize.contentType,
		ThumbnailContentType: &image.thumbnail.contentType,
		ByteCount:            int64(len(image.fullSize.content)),
		Width:                int32(image.size.X),
		Height:               int32(image.size.Y),
	}
	if err := mediadb.New(db).SaveUpload(ctx, params); err != nil {
		return commonapi.Image{}, fmt.Errorf("create upload %s: %w", upload.ID, err)
	}
	return BuildImage(ctx, upload.ID, params.Width, params.Height), nil
}
