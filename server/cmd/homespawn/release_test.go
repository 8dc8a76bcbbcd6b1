package main_test

import (
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/auth/authapi"
	"homespawn/internal/forum/forumapi"
	"homespawn/internal/testserver"
)

var importExampleArguments = []string{"import", "../../../docs/example-archive", "--time-zone", "Europe/Prague"}

// lockPostsStatement blocks other sessions' writes to posts.
const lockPostsStatement = "LOCK posts IN SHARE MODE"

func TestReleaseBinaryNeedsNoCgo(t *testing.T) {
	t.Parallel()

	cgoPackages, err := exec.Command("go", "list", "-deps", "-f", "{{if and .CgoFiles (not .Standard)}}{{.ImportPath}}{{end}}", ".").Output()

	require.NoError(t, err)
	require.Empty(t, string(cgoPackages))
}

func TestServeRefusesShortSecret(t *testing.T) {
	t.Parallel()
	command := buildCommand(t, testserver.New(t), "serve")
	command.Env = append(command.Env, "JWT_SECRET=short")

	output, err := command.CombinedOutput()

	require.Error(t, err)
	require.Contains(t, string(output), "JWT_SECRET has 5 bytes; the minimum is 32")
}

func TestEmptyDatabaseServesImportedArchiveToLegacyUser(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.ExecuteSQL(t, "DROP SCHEMA public CASCADE; CREATE SCHEMA public")
	runCommand(t, server, "migrate")
	runCommand(t, server, importExampleArguments...)
	client := &testserver.Client{Server: &testserver.Server{URL: startProcess(t, buildCommand(t, server, "serve"))}}

	credentials := authapi.SignInInput{Username: "oldfox", Password: "headshot2002"}
	client.Token = testserver.DecodeJSON[authapi.SignInResult](t, client.PostJSON(t, "/auth/login", credentials)).Token

	require.Len(t, testserver.DecodeJSON[forumapi.TopicPage](t, client.Get(t, "/topics")).Items, 2)
}

func TestImportWithProblemExitsWithError(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "users.jsonl"), []byte(`{"id":1}`), 0o600))

	output, err := buildCommand(t, testserver.New(t), "import", directory).CombinedOutput()

	require.Error(t, err)
	require.Contains(t, string(output), "users.jsonl:1: username is missing")
}

func TestKilledImportAndRerunGiveSameRowsAsOneRun(t *testing.T) {
	t.Parallel()
	const dumpQuery = `SELECT ARRAY(
		SELECT users::text FROM users UNION ALL SELECT topics::text FROM topics
		UNION ALL SELECT posts::text FROM posts UNION ALL SELECT legacy_ids::text FROM legacy_ids
		UNION ALL SELECT concat(id, target_id) FROM uploads ORDER BY 1)`
	uninterrupted, interrupted := testserver.New(t), testserver.New(t)
	runCommand(t, uninterrupted, importExampleArguments...)
	unlockPosts := interrupted.HoldLock(t, lockPostsStatement)
	command := buildCommand(t, interrupted, importExampleArguments...)
	require.NoError(t, command.Start())
	interrupted.WaitUntilBlocked(t, 1)
	require.NoError(t, command.Process.Kill())
	require.Error(t, command.Wait())
	unlockPosts()

	runCommand(t, interrupted, importExampleArguments...)

	require.Equal(t, testserver.QueryValue[[]string](t, uninterrupted, dumpQuery), testserver.QueryValue[[]string](t, interrupted, dumpQuery))
}

func TestShutdownCompletesRequestInProgress(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author := server.CreateMember(t)
	input := forumapi.PostInput{TopicID: author.CreateThread(t, 1), Body: "gg"}
	command := buildCommand(t, server, "serve")
	author = author.WithServer(&testserver.Server{URL: startProcess(t, command)})
	unlockPosts := server.HoldLock(t, lockPostsStatement)
	statuses := make(chan int, 1)
	go func() { statuses <- sendReply(t, author, input) }()
	server.WaitUntilBlocked(t, 1)

	require.NoError(t, command.Process.Signal(syscall.SIGTERM))
	unlockPosts()

	require.Equal(t, http.StatusCreated, <-statuses)
	require.NoError(t, command.Wait())
}
