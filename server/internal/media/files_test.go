package media_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/media/mediaapi"
	"homespawn/internal/testserver"
)

const mp4Content = "\x00\x00\x00\x10ftypisom0123"

func TestVideoIsServedByRange(t *testing.T) {
	t.Parallel()
	moderator := testserver.New(t).CreateModerator(t)
	file := testserver.DecodeJSON[mediaapi.StoredFile](t, moderator.PostRawFile(t, "/uploads/videos", "lan.mp4", []byte(mp4Content)))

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

func TestFileOver2GiBIsRefusedBeforeItsContentArrives(t *testing.T) {
	t.Parallel()
	moderator := testserver.New(t).CreateModerator(t)
	for _, path := range []string{"/uploads/files", "/uploads/videos"} {
		t.Run(path, func(t *testing.T) {
			// The body blocks after an MP4 header, so the response cannot depend on the rest.
			pendingContent, contentWriter := io.Pipe()
			defer contentWriter.Close()
			body := io.MultiReader(strings.NewReader(mp4Content+strings.Repeat("0", 64<<10)), pendingContent)
			request := moderator.BuildRequest(t, http.MethodPost, path+"?fileName=lan.mp4", "application/octet-stream", body)
			request.ContentLength = 2<<30 + 1

			refusal := testserver.ExecuteRequest(t, request).RequireError(t, http.StatusRequestEntityTooLarge, "request_too_large")

			require.Equal(t, "This is too large to send. The limit is 2.0 GiB", refusal.Message)
		})
	}
}
