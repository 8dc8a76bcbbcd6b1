// Package filestore keeps uploaded files on a local disk or in an S3-compatible bucket.
package filestore

import (
	"context"
	"io"

	"homespawn/internal/config"
)

// Store holds immutable files by key. A key is a slash-separated relative path.
type Store interface {
	// PutFile stores content durably. A reader sees either all of it or no file.
	PutFile(ctx context.Context, key string, content io.ReadSeeker) error
	// OpenFile returns an error that wraps fs.ErrNotExist for a missing key.
	OpenFile(ctx context.Context, key string) (io.ReadSeekCloser, error)
	// DeleteFile succeeds for a missing key.
	DeleteFile(ctx context.Context, key string) error
}

// New returns the store that settings select.
func New(settings config.Storage) (Store, error) {
	if settings.S3Bucket != "" {
		return newS3Store(settings)
	}
	return newDiskStore(settings.MediaDirectory)
}
