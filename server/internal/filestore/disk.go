package filestore

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/renameio/v2"
)

type diskStore struct {
	rootDirectory string
}

func newDiskStore(rootDirectory string) (Store, error) {
	if err := os.MkdirAll(rootDirectory, 0o750); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	return diskStore{rootDirectory: rootDirectory}, nil
}

func (s diskStore) PutFile(_ context.Context, key string, content io.ReadSeeker) error {
	path := filepath.Join(s.rootDirectory, key)
	directory := filepath.Dir(path)
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return err
	}
	file, err := renameio.NewPendingFile(path, renameio.WithTempDir(directory), renameio.WithPermissions(0o640))
	if err != nil {
		return err
	}
	defer func() { _ = file.Cleanup() }()
	if _, err := io.Copy(file, content); err != nil {
		return err
	}
	if err := file.CloseAtomicallyReplace(); err != nil {
		return err
	}
	// renameio syncs the file's content. Its name, and a new directory's, are durable once their parents are synced.
	return errors.Join(syncDirectory(directory), syncDirectory(s.rootDirectory))
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	defer directory.Close()
	return directory.Sync()
}

func (s diskStore) OpenFile(_ context.Context, key string) (io.ReadSeekCloser, error) {
	return os.Open(filepath.Join(s.rootDirectory, key))
}

func (s diskStore) DeleteFile(_ context.Context, key string) error {
	if err := os.Remove(filepath.Join(s.rootDirectory, key)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
