package forum_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/auth/authapi"
	"homespawn/internal/commonapi"
	"homespawn/internal/forum/forumapi"
	"homespawn/internal/slice"
	"homespawn/internal/testserver"
)

func listPostNumbers(posts []forumapi.Post) []int32 {
	return slice.Map(posts, func(post forumapi.Post) int32 { return post.PostNumber })
}

func buildRange(first, last int32) []int32 {
	var numbers []int32
	for number := first; number <= last; number++ {
		numbers = append(numbers, number)
	}
	return numbers
}

func TestListPostsPagesInBothDirections(t *testing.T) {
	t.Parallel()
	reader, topicID := createReaderAndThread(t, 45)
	for _, testCase := range []struct {
		query              string
		expectedNumbers    []int32
		expectedNextCursor *string
	}{
		{"", buildRange(1, 20), new("20")},
		{"after=20", buildRange(21, 40), new("40")},
		{"after=40", buildRange(41, 45), nil},
		{"before=31", buildRange(11, 30), new("11")},
		{"before=11", buildRange(1, 10), nil},
	} {
		t.Run(testCase.query, func(t *testing.T) {
			page := reader.FetchPostPage(t, topicID, testCase.query)

			require.Equal(t, testCase.expectedNumbers, listPostNumbers(page.Items))
			require.Equal(t, testCase.expectedNextCursor, page.NextCursor)
		})
	}
}

func TestListPostsOfInvisibleTopicIsNotFound(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	player := server.CreateMember(t)
	topic := player.CreateTopic(t, server.InsertTeamSection(t, player), "Tactics", "Rush B")

	server.Guest.Get(t, fmt.Sprintf("/topics/%s/posts", topic.ID)).RequireError(t, http.StatusNotFound, "topic_not_found")
}

func TestCreatePostRejectsEmptyBodyDespiteImage(t *testing.T) {
	t.Parallel()
	author, topicID := createReaderAndThread(t, 1)

	response := author.PostJSON(t, "/posts", forumapi.PostInput{TopicID: topicID, Body: "<b></b>", ImageIDs: []uuid.UUID{author.UploadImage(t).ID}})

	require.Equal(t, "Post is empty", response.RequireError(t, http.StatusUnprocessableEntity, "body_empty").Message)
	require.Zero(t, author.FetchTopic(t, topicID).ReplyCount)
}

func TestCreatePostRejectsSixImages(t *testing.T) {
	t.Parallel()
	author, topicID := createReaderAndThread(t, 1)

	response := author.PostJSON(t, "/posts", forumapi.PostInput{TopicID: topicID, Body: "gg", ImageIDs: make([]uuid.UUID, 6)})

	response.RequireError(t, http.StatusUnprocessableEntity, "too_many_images")
}

func TestCreatePostKeepsImageOrder(t *testing.T) {
	t.Parallel()
	author, topicID := createReaderAndThread(t, 1)
	first, second := author.UploadImage(t), author.UploadImage(t)

	author.CreatePost(t, topicID, "Two shots", second.ID, first.ID)

	require.Equal(t, []commonapi.Image{second, first}, author.FetchPostPage(t, topicID, "after=1").Items[0].Images)
}

func TestLockedTopicAcceptsRepliesOnlyFromModerators(t *testing.T) {
	t.Parallel()
	member, topicID := createReaderAndThread(t, 1)
	input := forumapi.PostInput{TopicID: topicID, Body: "gg"}

	member.Server.ExecuteSQL(t, "UPDATE topics SET locked = true")

	member.PostJSON(t, "/posts", input).RequireError(t, http.StatusForbidden, "topic_locked")
	member.Server.CreateModerator(t).PostJSON(t, "/posts", input).RequireStatus(t, http.StatusCreated)
}

func TestCreatePostRejectsUnknownQuotedPost(t *testing.T) {
	t.Parallel()
	author, topicID := createReaderAndThread(t, 1)

	response := author.PostJSON(t, "/posts", forumapi.PostInput{TopicID: topicID, Body: "gg", QuotedPostID: new(uuid.New())})

	response.RequireError(t, http.StatusNotFound, "quoted_post_not_found")
}

func TestConcurrentRepliesGetDistinctNumbersAndCorrectCounters(t *testing.T) {
	t.Parallel()
	author, topicID := createReaderAndThread(t, 1)

	posts := testserver.RunConcurrently(50, func(int) forumapi.Post { return author.CreatePost(t, topicID, "gg") })

	require.ElementsMatch(t, buildRange(2, 51), listPostNumbers(posts))
	topic := author.FetchTopic(t, topicID)
	require.Equal(t, []int32{51, 50, 51}, []int32{topic.PostCount, topic.ReplyCount, topic.LastPostNumber})
}

func TestPreviewMarkupReturnsNodesOfStoredPost(t *testing.T) {
	t.Parallel()
	author, topicID := createReaderAndThread(t, 1)
	const body = "[quote=neo]rush B[/quote] [b]no[/b] :)"

	preview := testserver.DecodeJSON[forumapi.MarkupPreview](t, author.PostJSON(t, "/markup/preview", forumapi.MarkupInput{Body: body}))

	require.Equal(t, author.CreatePost(t, topicID, body).BodyNodes, preview.BodyNodes)
}

func TestOnlyFirstPostOfDayEarnsPoint(t *testing.T) {
	t.Parallel()
	author := testserver.New(t).CreateMember(t)

	author.CreateThread(t, 3)

	require.EqualValues(t, 1, testserver.DecodeJSON[authapi.CurrentUser](t, author.Get(t, "/me")).Points)
}
