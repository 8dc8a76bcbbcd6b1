package importer_test

import (
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"

	"homespawn/internal/importer"
	"homespawn/internal/testserver"
)

func listPostIndexes(t *testing.T, server *testserver.Server) []string {
	t.Helper()
	return testserver.QueryValue[[]string](t, server, "SELECT array_agg(indexdef ORDER BY indexdef) FROM pg_indexes WHERE tablename = 'posts'")
}

func TestFirstImportKeepsThePostIndexes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	expectedIndexes := listPostIndexes(t, server)

	importFiles(t, server, nil)

	require.Equal(t, expectedIndexes, listPostIndexes(t, server))
}

func TestFailedImportKeepsThePostIndexes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	expectedIndexes := listPostIndexes(t, server)
	archiveImporter := importer.Importer{Pool: server.Pool, Archive: fstest.MapFS{}}

	_, err := archiveImporter.ImportArchive(t.Context())

	require.ErrorContains(t, err, "no archive file")
	require.Equal(t, expectedIndexes, listPostIndexes(t, server))
}

func TestRerunBuildsTheIndexThatAKilledImportDropped(t *testing.T) {
	t.Parallel()
	server := startImportedServer(t, nil)
	expectedIndexes := listPostIndexes(t, server)
	server.ExecuteSQL(t, "INSERT INTO dropped_indexes VALUES (pg_get_indexdef('posts_search_idx'::regclass)); DROP INDEX posts_search_idx")

	importFiles(t, server, nil)

	require.Equal(t, expectedIndexes, listPostIndexes(t, server))
}
