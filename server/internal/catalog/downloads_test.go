package catalog_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/catalog/catalogapi"
	"homespawn/internal/media/mediaapi"
	"homespawn/internal/testserver"
)

func createDownload(t *testing.T, moderator *testserver.Client) catalogapi.Download {
	t.Helper()
	file := testserver.DecodeJSON[mediaapi.StoredFile](t, moderator.PostRawFile(t, "/uploads/files", "match.cfg", []byte("mp_c4timer 35")))
	return testserver.DecodeJSON[catalogapi.Download](t, moderator.PostJSON(t, "/downloads", catalogapi.DownloadInput{Title: "Config", FileID: &file.ID}))
}

func TestGuestGetsADownloadWithItsSize(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	createDownload(t, server.CreateModerator(t))

	download := testserver.DecodeJSON[catalogapi.DownloadPage](t, server.Guest.Get(t, "/downloads")).Items[0]

	require.EqualValues(t, 13, download.File.ByteCount)
	require.Equal(t, "mp_c4timer 35", string(server.Guest.Get(t, download.URL).Body))
}

func TestDeletedDownloadLeavesNoFileReadable(t *testing.T) {
	t.Parallel()
	moderator := testserver.New(t).CreateModerator(t)
	download := createDownload(t, moderator)

	moderator.Delete(t, "/downloads/"+download.ID.String()).RequireStatus(t, http.StatusNoContent)

	moderator.Get(t, download.URL).RequireStatus(t, http.StatusNotFound)
}

func TestNewTitleKeepsTheReleaseTime(t *testing.T) {
	t.Parallel()
	moderator := testserver.New(t).CreateModerator(t)
	download := createDownload(t, moderator)

	response := moderator.PutJSON(t, "/downloads/"+download.ID.String(), catalogapi.DownloadInput{Title: "Match config", FileID: &download.File.ID})

	require.Equal(t, download.ReleasedAt, testserver.DecodeJSON[catalogapi.Download](t, response).ReleasedAt)
}

func TestLinkWithoutASchemeUsesHTTPS(t *testing.T) {
	t.Parallel()

	response := testserver.New(t).CreateModerator(t).PostJSON(t, "/downloads", catalogapi.DownloadInput{Title: "Maps", URL: " example.org/maps.zip"})

	require.Equal(t, "https://example.org/maps.zip", testserver.DecodeJSON[catalogapi.Download](t, response).URL)
}

func TestDownloadNeedsAFileOrAWebLink(t *testing.T) {
	t.Parallel()
	moderator := testserver.New(t).CreateModerator(t)

	for _, link := range []string{"", "maps", "javascript:void(0)", "ftp://example.org/maps.zip", "mailto:admin@example.org"} {
		moderator.PostJSON(t, "/downloads", catalogapi.DownloadInput{Title: "Maps", URL: link}).RequireStatus(t, http.StatusUnprocessableEntity)
	}
}
