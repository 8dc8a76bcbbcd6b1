package filestore_test

import (
	"io"
	"io/fs"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"homespawn/internal/config"
	"homespawn/internal/filestore"
)

const fileKey = "ab/file"

// runOnEachStore runs test against the disk store and the S3 store, each holding "0123456789" at fileKey.
func runOnEachStore(t *testing.T, test func(t *testing.T, store filestore.Store)) {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("media"))
	s3Server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(s3Server.Close)

	for name, settings := range map[string]config.Storage{
		"disk": {MediaDirectory: t.TempDir()},
		"s3":   {S3Bucket: "media", S3Endpoint: s3Server.URL, S3Region: "test", S3AccessKeyID: "id", S3SecretAccessKey: "secret"},
	} {
		t.Run(name, func(t *testing.T) {
			store, err := filestore.New(settings)
			require.NoError(t, err)
			require.NoError(t, store.PutFile(t.Context(), fileKey, strings.NewReader("0123456789")))
			test(t, store)
		})
	}
}

func readFrom(t *testing.T, store filestore.Store, offset int64, whence int) string {
	t.Helper()
	file, err := store.OpenFile(t.Context(), fileKey)
	require.NoError(t, err)
	defer file.Close()
	_, err = file.Seek(offset, whence)
	require.NoError(t, err)
	content, err := io.ReadAll(file)
	require.NoError(t, err)
	return string(content)
}

func TestOpenFileReadsStoredContent(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store filestore.Store) {
		require.Equal(t, "0123456789", readFrom(t, store, 0, io.SeekStart))
	})
}

func TestOpenFileSeeksFromEnd(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store filestore.Store) {
		require.Equal(t, "789", readFrom(t, store, -3, io.SeekEnd))
	})
}

func TestOpenFileReportsDeletedFileAsMissing(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store filestore.Store) {
		require.NoError(t, store.DeleteFile(t.Context(), fileKey))

		_, err := store.OpenFile(t.Context(), fileKey)

		require.ErrorIs(t, err, fs.ErrNotExist)
	})
}

func TestDeleteFileAcceptsMissingKey(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store filestore.Store) {
		require.NoError(t, store.DeleteFile(t.Context(), "cd/absent"))
	})
}
