package catalog

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/catalog/catalogapi"
	"homespawn/internal/catalog/catalogdb"
	"homespawn/internal/database"
	"homespawn/internal/markup"
	"homespawn/internal/media"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
)

var errDownloadNotFound = apierror.NewNotFound("download_not_found", "This download is no longer available")

// ListDownloads returns one page of downloads, from the latest release.
func (h *Handler) ListDownloads(ctx context.Context, request catalogapi.ListDownloadsRequestObject) (catalogapi.ListDownloadsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	rows, err := catalogdb.New(h.pool).ListDownloads(ctx, catalogdb.ListDownloadsParams{AfterTime: cursor.Time, AfterID: cursor.ID})
	if err != nil {
		return nil, fmt.Errorf("list downloads: %w", err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row catalogdb.ListDownloadsRow) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.Download.ReleasedAt, ID: row.Download.ID}
	})
	downloads := slice.Map(rows, func(row catalogdb.ListDownloadsRow) catalogapi.Download { return buildDownload(ctx, row) })
	return catalogapi.ListDownloads200JSONResponse{Items: downloads, NextCursor: nextCursor}, nil
}

// GetDownload returns one download.
func (h *Handler) GetDownload(ctx context.Context, request catalogapi.GetDownloadRequestObject) (catalogapi.GetDownloadResponseObject, error) {
	download, err := loadDownload(ctx, h.pool, request.ID)
	return catalogapi.GetDownload200JSONResponse(download), err
}

func loadDownload(ctx context.Context, db database.Executor, downloadID uuid.UUID) (catalogapi.Download, error) {
	row, err := catalogdb.New(db).GetDownload(ctx, downloadID)
	return buildDownload(ctx, catalogdb.ListDownloadsRow(row)), database.ReplaceNoRows(err, errDownloadNotFound)
}

func buildDownload(ctx context.Context, row catalogdb.ListDownloadsRow) catalogapi.Download {
	download := catalogapi.Download{
		ID:         row.Download.ID,
		Title:      row.Download.Title,
		Version:    row.Download.Version,
		Body:       row.Download.Body,
		BodyNodes:  markup.Parse(row.Download.Body).Nodes,
		URL:        row.Download.URL,
		ReleasedAt: row.Download.ReleasedAt,
	}
	if row.Download.FileID != nil {
		download.File = new(media.BuildFile(ctx, *row.Download.FileID, *row.FileName, *row.ByteCount))
		download.URL = download.File.URL
	}
	return download
}
