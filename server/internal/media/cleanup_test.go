package media_test

import (
	"net/http"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/media"
	"homespawn/internal/testserver"
)

func TestCleanupDeletesOnlyOldUnattachedUploads(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.CreateMember(t)
	expired, attached := owner.UploadImage(t), owner.UploadImage(t)
	owner.CreatePost(t, owner.CreateThread(t, 1), "Screenshot", attached.ID)
	server.ExecuteSQL(t, "UPDATE uploads SET created_at = now() - interval '31 days'")
	recent := owner.UploadImage(t)

	server.RunJobs(t, media.DeleteExpiredUploadsArgs{})

	require.ElementsMatch(t, []uuid.UUID{attached.ID, recent.ID}, testserver.QueryValue[[]uuid.UUID](t, server, "SELECT array_agg(id) FROM uploads"))
	remainingFiles, err := filepath.Glob(filepath.Join(server.Dependencies.Config.Storage.MediaDirectory, "*", expired.ID.String()+"*"))
	require.NoError(t, err)
	require.Empty(t, remainingFiles)
}

// detachOldUpload returns a server whose only upload is a year old, and was removed from its post just now.
func detachOldUpload(t *testing.T) *testserver.Server {
	t.Helper()
	server := testserver.New(t)
	author := server.CreateMember(t)
	post := author.CreatePost(t, author.CreateThread(t, 1), "Screenshot", author.UploadImage(t).ID)
	server.ExecuteSQL(t, "UPDATE uploads SET created_at = now() - interval '1 year'")
	author.Delete(t, "/posts/"+post.ID.String()).RequireStatus(t, http.StatusNoContent)
	return server
}

func TestCleanupKeepsDetachedUploadForOneDay(t *testing.T) {
	t.Parallel()
	server := detachOldUpload(t)

	server.RunJobs(t, media.DeleteExpiredUploadsArgs{})

	require.Equal(t, 1, testserver.QueryValue[int](t, server, "SELECT count(*) FROM uploads"))
}

func TestCleanupDeletesDetachedUploadAfterOneDay(t *testing.T) {
	t.Parallel()
	server := detachOldUpload(t)
	server.ExecuteSQL(t, "UPDATE uploads SET detached_at = detached_at - interval '1 day'")

	server.RunJobs(t, media.DeleteExpiredUploadsArgs{})

	require.Zero(t, testserver.QueryValue[int](t, server, "SELECT count(*) FROM uploads"))
}
