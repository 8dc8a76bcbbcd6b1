package database_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/forum/forumapi"
	"homespawn/internal/testserver"
)

func createMemberWithKey(t *testing.T, server *testserver.Server) *testserver.Client {
	t.Helper()
	return server.CreateMember(t).WithHeader("Idempotency-Key", "key-1")
}

func TestConcurrentRetriesWriteOnceAndReturnOneResult(t *testing.T) {
	t.Parallel()
	author := createMemberWithKey(t, testserver.New(t))
	topicID := author.CreateThread(t, 1)

	posts := testserver.RunConcurrently(20, func(int) forumapi.Post { return author.CreatePost(t, topicID, "gg") })

	for _, post := range posts {
		require.Equal(t, posts[0], post)
	}
	require.EqualValues(t, 1, author.FetchTopic(t, topicID).ReplyCount)
}

func TestKeyWithDifferentBodyIsRefused(t *testing.T) {
	t.Parallel()
	author := createMemberWithKey(t, testserver.New(t))
	topicID := author.CreateThread(t, 2)

	response := author.PostJSON(t, "/posts", forumapi.PostInput{TopicID: topicID, Body: "Another body"})

	response.RequireError(t, http.StatusUnprocessableEntity, "idempotency_key_reused")
}

func TestKeyIsScopedToItsUser(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	first, second := createMemberWithKey(t, server), createMemberWithKey(t, server)
	topicID := first.CreateThread(t, 1)
	first.CreatePost(t, topicID, "gg")

	require.Equal(t, second.UserID, second.CreatePost(t, topicID, "gg").Author.ID)
}

func TestFailedWriteDoesNotConsumeKey(t *testing.T) {
	t.Parallel()
	author := createMemberWithKey(t, testserver.New(t))
	topicID := author.CreateThread(t, 1)
	author.PostJSON(t, "/posts", forumapi.PostInput{Body: "No topic"}).RequireStatus(t, http.StatusNotFound)

	author.PostJSON(t, "/posts", forumapi.PostInput{TopicID: topicID, Body: "gg"}).RequireStatus(t, http.StatusCreated)
}
