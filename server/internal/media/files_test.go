package media_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/media/mediaapi"
	"homespawn/internal/testserver"
)

func TestVideoIsServedByRange(t *testing.T) {
	t.Parallel()
	moderator := testserver.New(t).CreateModerator(t)
	file := testserver.DecodeJSON[mediaapi.StoredFile](t, moderator.PostRawFile(t, "/uploads/videos", "lan.mp4", []byte("\x00\x00\x00\x10ftypisom0123")))

	response := moderator.WithHeader("Range", "bytes=4-7").Get(t, file.URL)

	response.RequireStatus(t, http.StatusPartialContent)
	require.Equal(t, "video/mp4", response.Header.Get("Content-Type"))
	require.Equal(t, "ftyp", string(response.Body))
}

func TestVideoInAnotherFormatIsRefused(t *testing.T) {
	t.Parallel()
	moderator := testserver.New(t).CreateModerator(t)

	for _, content := range []string{"", "RIFF\x00\x00\x00\x00AVI LIST", "\x00\x00\x00\x14ftypqt  0000", "\x00\x00\x00\x18ftypheic0000"} {
		moderator.PostRawFile(t, "/uploads/videos", "lan.mp4", []byte(content)).RequireError(t, http.StatusUnprocessableEntity, "unsupported_video")
	}
}

func TestUploadedPageIsServedAsAnAttachment(t *testing.T) {
	t.Parallel()
	moderator := testserver.New(t).CreateModerator(t)
	file := testserver.DecodeJSON[mediaapi.StoredFile](t, moderator.PostRawFile(t, "/uploads/files", "rules.html", []byte("<html>")))

	response := moderator.Get(t, file.URL)

	require.Equal(t, "application/octet-stream", response.Header.Get("Content-Type"))
	require.Equal(t, "attachment; filename=rules.html", response.Header.Get("Content-Disposition"))
}

func TestFileMayExceedTheImageLimit(t *testing.T) {
	t.Parallel()
	const byteCount = 17 << 20

	response := testserver.New(t).CreateModerator(t).PostRawFile(t, "/uploads/files", "maps.zip", make([]byte, byteCount))

	require.EqualValues(t, byteCount, testserver.DecodeJSON[mediaapi.StoredFile](t, response).ByteCount)
}

func TestEmptyFileIsRefused(t *testing.T) {
	t.Parallel()

	testserver.New(t).CreateModerator(t).PostRawFile(t, "/uploads/files", "final.dem", nil).RequireError(t, http.StatusUnprocessableEntity, "file_empty")
}

func TestMemberCannotUploadAFile(t *testing.T) {
	t.Parallel()

	testserver.New(t).CreateMember(t).PostRawFile(t, "/uploads/files", "final.dem", []byte("HLDEMO")).RequireStatus(t, http.StatusForbidden)
}
