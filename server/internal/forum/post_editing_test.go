package forum_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/forum/forumapi"
	"homespawn/internal/testserver"
)

func buildPostPath(post forumapi.Post) string {
	return "/posts/" + post.ID.String()
}

func TestUpdatePostReplacesBodyAndMarksItEdited(t *testing.T) {
	t.Parallel()
	author, topicID := createReaderAndThread(t, 1)
	postPath := buildPostPath(author.CreatePost(t, topicID, "Rush A"))

	author.PutJSON(t, postPath, forumapi.PostUpdateInput{Body: "Rush B"})

	post := testserver.DecodeJSON[forumapi.Post](t, author.Get(t, postPath))
	require.Equal(t, "Rush B", post.Body)
	require.NotNil(t, post.EditedAt)
}

func TestUpdatePostStopsServingRemovedImage(t *testing.T) {
	t.Parallel()
	author, topicID := createReaderAndThread(t, 1)
	post := author.CreatePost(t, topicID, "Screenshot", author.UploadImage(t).ID)

	author.PutJSON(t, buildPostPath(post), forumapi.PostUpdateInput{Body: "No screenshot"})

	author.Server.Guest.Get(t, post.Images[0].URL).RequireStatus(t, http.StatusNotFound)
}

func TestUpdatePostInLockedTopicIsRefused(t *testing.T) {
	t.Parallel()
	author, topicID := createReaderAndThread(t, 1)
	post := author.CreatePost(t, topicID, "Rush A")

	author.Server.ExecuteSQL(t, "UPDATE topics SET locked = true")

	author.PutJSON(t, buildPostPath(post), forumapi.PostUpdateInput{Body: "Rush B"}).RequireError(t, http.StatusForbidden, "topic_locked")
}

func TestOnlyAuthorChangesPost(t *testing.T) {
	t.Parallel()
	author, topicID := createReaderAndThread(t, 1)
	postPath := buildPostPath(author.CreatePost(t, topicID, "Rush A"))

	for _, other := range []*testserver.Client{author.Server.CreateMember(t), author.Server.CreateModerator(t)} {
		other.PutJSON(t, postPath, forumapi.PostUpdateInput{Body: "Rush B"}).RequireError(t, http.StatusForbidden, "not_author")
		other.Delete(t, postPath).RequireError(t, http.StatusForbidden, "not_author")
	}
}

func TestDeletedReplyLeavesNoTraceInTopic(t *testing.T) {
	t.Parallel()
	author, topicID := createReaderAndThread(t, 2)
	expectedTopic := author.Server.Guest.FetchTopic(t, topicID)

	author.Delete(t, buildPostPath(author.CreatePost(t, topicID, "Regret"))).RequireStatus(t, http.StatusNoContent)

	require.Equal(t, expectedTopic, author.Server.Guest.FetchTopic(t, topicID))
}

func TestNumberOfDeletedPostIsNotReused(t *testing.T) {
	t.Parallel()
	author, topicID := createReaderAndThread(t, 1)
	author.Delete(t, buildPostPath(author.CreatePost(t, topicID, "Regret")))

	author.CreatePost(t, topicID, "Second try")

	require.Equal(t, []int32{1, 3}, listPostNumbers(author.FetchPostPage(t, topicID, "").Items))
}

func TestDeletedFirstPostLeavesPlaceholderAndReplies(t *testing.T) {
	t.Parallel()
	author := testserver.New(t).CreateMember(t)
	topicID := author.CreateThread(t, 2)

	author.Delete(t, buildPostPath(author.FetchPostPage(t, topicID, "").Items[0]))

	posts := author.FetchPostPage(t, topicID, "").Items
	require.True(t, posts[0].IsDeleted)
	require.Equal(t, []string{"", "Post 2"}, []string{posts[0].Body, posts[1].Body})
}

func TestDeletingOnlyPostRemovesTopic(t *testing.T) {
	t.Parallel()
	author := testserver.New(t).CreateMember(t)
	topicID := author.CreateThread(t, 1)

	author.Delete(t, buildPostPath(author.FetchPostPage(t, topicID, "").Items[0]))

	require.Empty(t, fetchTopicIDs(t, author, ""))
}
