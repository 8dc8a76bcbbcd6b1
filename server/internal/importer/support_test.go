package importer_test

import (
	"io"
	"io/fs"
	"maps"
	"testing"
	"testing/fstest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/auth/authapi"
	"homespawn/internal/forum/forumapi"
	"homespawn/internal/importer"
	"homespawn/internal/slice"
	"homespawn/internal/testserver"
)

const (
	// oldfoxLine has the md5 hash of "headshot2002".
	oldfoxLine    = `{"id":1,"username":"oldfox","joinedAt":1020000000,"password":{"scheme":"md5","hash":"f96a647378a1d8c87c978e277408791b"}}` + "\n"
	firstPostLine = `{"id":1,"topicId":1,"authorId":1,"body":"First","createdAt":1030000000}` + "\n"
)

// archiveFiles holds file contents by path.
type archiveFiles map[string]string

// buildArchive returns one user, section, topic and post, with overrides replacing whole files.
func buildArchive(overrides archiveFiles) fs.FS {
	files := archiveFiles{
		"users.jsonl":    oldfoxLine,
		"sections.jsonl": `{"id":1,"title":"General","kind":"general"}`,
		"topics.jsonl":   `{"id":1,"sectionId":1,"authorId":1,"title":"Hello","createdAt":1030000000}`,
		"posts.jsonl":    firstPostLine,
	}
	maps.Copy(files, overrides)
	archive := fstest.MapFS{}
	for path, content := range files {
		archive[path] = &fstest.MapFile{Data: []byte(content)}
	}
	return archive
}

// runImport returns the reported problems.
func runImport(t *testing.T, server *testserver.Server, archiveImporter importer.Importer) (problems []string) {
	t.Helper()
	archiveImporter.Pool, archiveImporter.FileStore = server.Pool, server.Dependencies.FileStore
	archiveImporter.ReportProblem = func(problem importer.Problem) { problems = append(problems, problem.String()) }
	archiveImporter.TrackProgress = func(string, int64) io.Writer { return io.Discard }
	_, err := archiveImporter.ImportArchive(t.Context())
	require.NoError(t, err)
	return problems
}

func importFiles(t *testing.T, server *testserver.Server, overrides archiveFiles) (problems []string) {
	t.Helper()
	return runImport(t, server, importer.Importer{Archive: buildArchive(overrides)})
}

func startImportedServer(t *testing.T, overrides archiveFiles) *testserver.Server {
	t.Helper()
	server := testserver.New(t)
	require.Empty(t, importFiles(t, server, overrides))
	return server
}

func getImportedID(t *testing.T, server *testserver.Server, fileName, legacyID string) uuid.UUID {
	t.Helper()
	return testserver.QueryValue[uuid.UUID](t, server, "SELECT id FROM legacy_ids WHERE file_name = $1 AND legacy_id = $2", fileName, legacyID)
}

func fetchPosts(t *testing.T, server *testserver.Server) []forumapi.Post {
	t.Helper()
	return server.Guest.FetchPostPage(t, getImportedID(t, server, "topics", "1"), "").Items
}

func fetchBodies(t *testing.T, server *testserver.Server) []string {
	t.Helper()
	return slice.Map(fetchPosts(t, server), func(post forumapi.Post) string { return post.Body })
}

func sendSignIn(t *testing.T, server *testserver.Server, password string) *testserver.Response {
	t.Helper()
	return server.Guest.PostJSON(t, "/auth/login", authapi.SignInInput{Username: "oldfox", Password: password})
}

func signInOldfox(t *testing.T, server *testserver.Server) *testserver.Client {
	t.Helper()
	result := testserver.DecodeJSON[authapi.SignInResult](t, sendSignIn(t, server, "headshot2002"))
	return &testserver.Client{Server: server, UserID: result.User.ID, Token: result.Token}
}
