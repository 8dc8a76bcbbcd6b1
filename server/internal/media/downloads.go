package media

import (
	"context"
	"fmt"
	"io"
	"mime"
	"net/http"

	"github.com/google/uuid"

	"homespawn/internal/database"
	"homespawn/internal/httpapi"
	"homespawn/internal/media/mediaapi"
	"homespawn/internal/media/mediadb"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

// DownloadFile sends the full-size file of an upload.
func (h *Handler) DownloadFile(ctx context.Context, request mediaapi.DownloadFileRequestObject) (mediaapi.DownloadFileResponseObject, error) {
	upload, err := h.getVisibleUpload(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return h.openFileResponse(ctx, upload, buildFileKey(upload.ID), upload.ContentType)
}

// DownloadThumbnail sends the thumbnail of an uploaded image.
func (h *Handler) DownloadThumbnail(ctx context.Context, request mediaapi.DownloadThumbnailRequestObject) (mediaapi.DownloadThumbnailResponseObject, error) {
	upload, err := h.getVisibleUpload(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if upload.ThumbnailContentType == nil {
		return nil, visibility.ErrTargetNotFound
	}
	return h.openFileResponse(ctx, upload, buildThumbnailKey(upload.ID), *upload.ThumbnailContentType)
}

func (h *Handler) getVisibleUpload(ctx context.Context, uploadID uuid.UUID) (mediadb.Upload, error) {
	upload, err := mediadb.New(h.pool).GetVisibleUpload(ctx, mediadb.GetVisibleUploadParams{ID: uploadID, ViewerID: viewer.GetUserID(ctx)})
	return upload, database.ReplaceNoRows(err, visibility.ErrTargetNotFound)
}

func (h *Handler) openFileResponse(ctx context.Context, upload mediadb.Upload, key, contentType string) (fileResponse, error) {
	content, err := h.store.OpenFile(ctx, key)
	if err != nil {
		return fileResponse{}, fmt.Errorf("open file of upload %s: %w", upload.ID, err)
	}
	return fileResponse{request: httpapi.GetRequest(ctx), upload: upload, contentType: contentType, content: content}, nil
}

// fileResponse sends content through http.ServeContent, which handles Range and conditional requests.
type fileResponse struct {
	request     *http.Request
	upload      mediadb.Upload
	contentType string
	content     io.ReadSeekCloser
}

func (f fileResponse) VisitDownloadFileResponse(w http.ResponseWriter) error {
	defer f.content.Close()
	w.Header().Set("Content-Type", f.contentType)
	// A shared cache would serve the file to viewers who may not read it.
	w.Header().Set("Cache-Control", "private, max-age=31536000, immutable")
	if f.upload.FileName != "" {
		w.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": f.upload.FileName}))
	}
	http.ServeContent(w, f.request, "", f.upload.CreatedAt, f.content)
	return nil
}

func (f fileResponse) VisitDownloadThumbnailResponse(w http.ResponseWriter) error {
	return f.VisitDownloadFileResponse(w)
}
