package catalog

import (
	"context"
	"fmt"
	"net/url"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/catalog/catalogapi"
	"homespawn/internal/catalog/catalogdb"
	"homespawn/internal/database"
	"homespawn/internal/markup"
	"homespawn/internal/media"
	"homespawn/internal/slice"
	"homespawn/internal/validation"
	"homespawn/internal/visibility"
)

var (
	errDownloadSource = apierror.NewInvalidField("url", "invalid_source", "Add either a file or a link")
	errInvalidLink    = apierror.NewInvalidField("url", "invalid_link", "Enter a web address, such as https://example.org/maps.zip")
)

// CreateDownload adds an uploaded file or an external link.
func (h *Handler) CreateDownload(ctx context.Context, request catalogapi.CreateDownloadRequestObject) (catalogapi.CreateDownloadResponseObject, error) {
	download, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (catalogapi.Download, error) {
		return saveDownload(ctx, tx, database.GenerateID(), *request.Body)
	})
	return catalogapi.CreateDownload201JSONResponse(download), err
}

// UpdateDownload replaces the fields of a download.
func (h *Handler) UpdateDownload(ctx context.Context, request catalogapi.UpdateDownloadRequestObject) (catalogapi.UpdateDownloadResponseObject, error) {
	download, err := database.RunTransaction(ctx, h.pool, func(tx pgx.Tx) (catalogapi.Download, error) {
		if _, err := catalogdb.New(tx).LockDownload(ctx, request.ID); err != nil {
			return catalogapi.Download{}, database.ReplaceNoRows(err, errDownloadNotFound)
		}
		return saveDownload(ctx, tx, request.ID, *request.Body)
	})
	return catalogapi.UpdateDownload200JSONResponse(download), err
}

// DeleteDownload deletes a download with its file.
func (h *Handler) DeleteDownload(ctx context.Context, request catalogapi.DeleteDownloadRequestObject) (catalogapi.DeleteDownloadResponseObject, error) {
	return catalogapi.DeleteDownload204Response{}, pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		if _, err := catalogdb.New(tx).DeleteDownload(ctx, request.ID); err != nil {
			return database.ReplaceNoRows(err, errDownloadNotFound)
		}
		return media.DetachUploads(ctx, tx, request.ID)
	})
}

func saveDownload(ctx context.Context, tx pgx.Tx, downloadID uuid.UUID, input catalogapi.DownloadInput) (catalogapi.Download, error) {
	link, err := parseLink(input.URL)
	if err != nil {
		return catalogapi.Download{}, err
	}
	if (link == "") == (input.FileID == nil) {
		return catalogapi.Download{}, errDownloadSource
	}
	if err := validation.ValidateOptionalBody(input.Body); err != nil {
		return catalogapi.Download{}, err
	}
	fileIDs := slice.CollectNonNil(input.FileID)
	if err := media.RequireKind(ctx, tx, media.KindFile, fileIDs...); err != nil {
		return catalogapi.Download{}, err
	}
	if err := media.ReplaceUploads(ctx, tx, visibility.Target{Type: "download", ID: downloadID}, fileIDs); err != nil {
		return catalogapi.Download{}, err
	}
	err = catalogdb.New(tx).SaveDownload(ctx, catalogdb.SaveDownloadParams{
		ID:      downloadID,
		Title:   markup.CollapseWhitespace(input.Title),
		Version: markup.CollapseWhitespace(input.Version),
		Body:    input.Body,
		FileID:  input.FileID,
		URL:     link,
	})
	if err != nil {
		return catalogapi.Download{}, fmt.Errorf("save download %s: %w", downloadID, err)
	}
	return loadDownload(ctx, tx, downloadID)
}

// parseLink returns an http or https address, or "" for blank text. The default scheme is https.
func parseLink(typedLink string) (string, error) {
	text := strings.TrimSpace(typedLink)
	if text == "" {
		return "", nil
	}
	if !strings.Contains(text, "://") {
		text = "https://" + text
	}
	link, err := url.Parse(text)
	if err != nil || (link.Scheme != "http" && link.Scheme != "https") || link.User != nil || !strings.Contains(link.Hostname(), ".") {
		return "", errInvalidLink
	}
	return link.String(), nil
}
