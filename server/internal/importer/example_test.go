package importer_test

import (
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homespawn/internal/importer"
	"homespawn/internal/testserver"
)

func importExample(t *testing.T, server *testserver.Server, isDryRun bool) {
	t.Helper()
	require.Empty(t, runImport(t, server, importer.Importer{Archive: os.DirFS("../../../docs/example-archive"), TimeZone: time.UTC, IsDryRun: isDryRun}))
}

func startExampleServer(t *testing.T) *testserver.Server {
	t.Helper()
	server := testserver.New(t)
	importExample(t, server, false)
	return server
}

func TestExampleArchiveIsServedByEachFeature(t *testing.T) {
	t.Parallel()
	server := startExampleServer(t)
	oldfox := signInOldfox(t, server)
	// A variable such as $users is the ID of the row with the legacy ID 1 in that file.
	for pathTemplate, expectedText := range map[string]string{
		"/me":                             `"points":120`,
		"/sections":                       "Old Guard",
		"/topics/$topics":                 `"unreadCount":1`,
		"/users/$users/friends":           "[OG]Šípek",
		"/users/$users/guestbook-entries": "What a last round!",
		"/users/$users/medals":            "Champion",
		"/users/$users/photos":            "The trophy",
		"/demos?q=castle":                 "final.dem",
		"/articles/$articles":             `"commentCount":1`,
		"/search?type=posts&q=final":      "16:14",
		"/conversations":                  "Already in the car.",
		"/teams/$teams":                   "oldfox",
		"/matches/$matches":               `"scoreA":16,"scoreB":14`,
	} {
		t.Run(pathTemplate, func(t *testing.T) {
			response := oldfox.Get(t, os.Expand(pathTemplate, func(fileName string) string { return getImportedID(t, server, fileName, "1").String() }))

			response.RequireStatus(t, http.StatusOK)
			require.Contains(t, string(response.Body), expectedText)
		})
	}
}

func TestDryRunOfExampleStoresNoFile(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	importExample(t, server, true)

	entries, err := os.ReadDir(server.Dependencies.Config.Storage.MediaDirectory)
	require.NoError(t, err)
	require.Empty(t, entries)
}

func TestImportNotifiesNobody(t *testing.T) {
	t.Parallel()
	server := startExampleServer(t)

	require.Zero(t, testserver.QueryValue[int](t, server, "SELECT (SELECT count(*) FROM notifications) + (SELECT count(*) FROM river_job)"))
}

func TestRerunKeepsOneOpeningLedgerEntry(t *testing.T) {
	t.Parallel()
	server := startExampleServer(t)

	importExample(t, server, false)

	require.Equal(t, []int{120, 120}, testserver.QueryValue[[]int](t, server, "SELECT array_agg(amount) || (SELECT max(points) FROM users) FROM point_entries"))
}

func TestRerunDoesNotRestoreEndedFriendship(t *testing.T) {
	t.Parallel()
	server := startExampleServer(t)
	server.ExecuteSQL(t, "DELETE FROM friendships")

	importExample(t, server, false)

	require.Zero(t, testserver.QueryValue[int](t, server, "SELECT count(*) FROM friendships"))
}
