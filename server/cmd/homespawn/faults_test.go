package main_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/forum/forumapi"
	"homespawn/internal/testserver"
)

const (
	writerCount          = 8
	replyCountPerWriter  = 10
	replyCountUntilFault = 20
)

// sendReply uses the body as the idempotency key. It returns the status, or 0 when no response arrives.
func sendReply(t *testing.T, author *testserver.Client, input forumapi.PostInput) int {
	t.Helper()
	body, err := json.Marshal(input)
	require.NoError(t, err)
	request := author.WithHeader("Idempotency-Key", input.Body).BuildRequest(t, http.MethodPost, "/posts", "application/json", bytes.NewReader(body))
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return 0
	}
	defer response.Body.Close()
	return response.StatusCode
}

// writeThroughFault sends replies to the process at baseURL, and calls injectFault while they are in progress.
// injectFault returns the base URL to continue with. As in the app, only an unacknowledged reply is sent again.
func writeThroughFault(t *testing.T, server *testserver.Server, baseURL string, injectFault func() string) {
	t.Helper()
	topicID := server.CreateMember(t).CreateThread(t, 1)
	var target atomic.Pointer[testserver.Server]
	target.Store(&testserver.Server{URL: baseURL})
	var acknowledgedCount atomic.Int32
	testserver.RunConcurrently(writerCount, func(writerIndex int) any {
		author := server.CreateMember(t)
		for replyIndex := range replyCountPerWriter {
			input := forumapi.PostInput{TopicID: topicID, Body: fmt.Sprintf("reply-%d-%d", writerIndex, replyIndex)}
			testserver.WaitUntil(t, func() bool { return sendReply(t, author.WithServer(target.Load()), input) == http.StatusCreated })
			if acknowledgedCount.Add(1) == replyCountUntilFault {
				target.Store(&testserver.Server{URL: injectFault()})
			}
		}
		return nil
	})
}

func requireEachReplyStoredOnce(t *testing.T, server *testserver.Server) {
	t.Helper()
	const expectedCount = writerCount * replyCountPerWriter
	require.Equal(t, []int{expectedCount, expectedCount, expectedCount}, testserver.QueryValue[[]int](t, server,
		"SELECT ARRAY[count(*), count(DISTINCT body), (SELECT reply_count FROM topics)] FROM posts WHERE post_number > 1"))
}

func TestKilledProcessLosesAndDoublesNoWrite(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	command := buildCommand(t, server, "serve")

	writeThroughFault(t, server, startProcess(t, command), func() string {
		require.NoError(t, command.Process.Kill())
		return startProcess(t, buildCommand(t, server, "serve"))
	})

	requireEachReplyStoredOnce(t, server)
}

func TestProcessRecoversFromTerminatedDatabaseConnections(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	baseURL := startProcess(t, buildCommand(t, server, "serve"))

	writeThroughFault(t, server, baseURL, func() string {
		require.Positive(t, testserver.QueryValue[int](t, server,
			"SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'release'"))
		return baseURL
	})

	requireEachReplyStoredOnce(t, server)
}
