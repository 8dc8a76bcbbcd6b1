package media_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/testserver"
)

func TestUploadSucceedsOnceOnRetryAfterFileStoreFailure(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.CreateMember(t).WithHeader("Idempotency-Key", "key-1")
	// A regular file in place of the directory makes every write fail.
	mediaDirectory := server.Dependencies.Config.Storage.MediaDirectory
	require.NoError(t, os.Remove(mediaDirectory))
	require.NoError(t, os.WriteFile(mediaDirectory, nil, 0o600))
	owner.PostFile(t, "/uploads", "image.png", testserver.EncodePNG(t, 40, 30)).RequireStatus(t, http.StatusInternalServerError)
	require.NoError(t, os.Remove(mediaDirectory))

	upload := owner.UploadImage(t)

	owner.Get(t, upload.URL).RequireStatus(t, http.StatusOK)
	require.Equal(t, 1, testserver.QueryValue[int](t, server, "SELECT count(*) FROM uploads"))
}
