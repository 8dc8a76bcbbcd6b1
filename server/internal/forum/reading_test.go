package forum_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/forum/forumapi"
	"homespawn/internal/testserver"
)

type readState struct {
	isNew                 bool
	unreadCount           int32
	firstUnreadPostNumber int32
}

func fetchReadState(t *testing.T, reader *testserver.Client, topicID uuid.UUID) readState {
	t.Helper()
	topic := reader.FetchTopic(t, topicID)
	return readState{isNew: topic.IsNew, unreadCount: topic.UnreadCount, firstUnreadPostNumber: topic.FirstUnreadPostNumber}
}

func setReadPosition(t *testing.T, reader *testserver.Client, topicID uuid.UUID, postNumber int32) {
	t.Helper()
	reader.PutJSON(t, fmt.Sprintf("/topics/%s/read", topicID), forumapi.ReadPositionInput{PostNumber: postNumber}).RequireStatus(t, http.StatusNoContent)
}

// createReaderAndThread returns a member and another member's topic of postCount posts, on a new server.
func createReaderAndThread(t *testing.T, postCount int) (reader *testserver.Client, topicID uuid.UUID) {
	t.Helper()
	server := testserver.New(t)
	return server.CreateMember(t), server.CreateMember(t).CreateThread(t, postCount)
}

func TestUnopenedTopicIsNewAndOpensAtFirstPost(t *testing.T) {
	t.Parallel()
	reader, topicID := createReaderAndThread(t, 3)

	require.Equal(t, readState{isNew: true, firstUnreadPostNumber: 1}, fetchReadState(t, reader, topicID))
}

func TestGuestSeesNoMarks(t *testing.T) {
	t.Parallel()
	reader, topicID := createReaderAndThread(t, 3)

	require.Equal(t, readState{firstUnreadPostNumber: 1}, fetchReadState(t, reader.Server.Guest, topicID))
}

func TestTopicOpensAfterReadPosition(t *testing.T) {
	t.Parallel()
	reader, topicID := createReaderAndThread(t, 45)

	setReadPosition(t, reader, topicID, 30)

	require.Equal(t, readState{unreadCount: 15, firstUnreadPostNumber: 31}, fetchReadState(t, reader, topicID))
}

func TestReadPositionNeverMovesBack(t *testing.T) {
	t.Parallel()
	reader, topicID := createReaderAndThread(t, 5)
	setReadPosition(t, reader, topicID, 4)

	setReadPosition(t, reader, topicID, 2)

	require.Equal(t, readState{unreadCount: 1, firstUnreadPostNumber: 5}, fetchReadState(t, reader, topicID))
}

func TestReadPositionBeyondLastPostLeavesLaterRepliesUnread(t *testing.T) {
	t.Parallel()
	reader, topicID := createReaderAndThread(t, 2)
	setReadPosition(t, reader, topicID, 999)

	reader.Server.CreateMember(t).CreatePost(t, topicID, "Later")

	require.Equal(t, readState{unreadCount: 1, firstUnreadPostNumber: 3}, fetchReadState(t, reader, topicID))
}

func TestHiddenLastPostsAreNotUnread(t *testing.T) {
	t.Parallel()
	reader, topicID := createReaderAndThread(t, 27)
	setReadPosition(t, reader, topicID, 25)

	reader.Server.ExecuteSQL(t, "UPDATE posts SET hidden = true WHERE post_number > 25")
	reader.Server.ExecuteSQL(t, "SELECT update_topic_counters(ARRAY[$1::uuid])", topicID)

	require.Equal(t, readState{firstUnreadPostNumber: 25}, fetchReadState(t, reader, topicID))
}

func TestOwnReplyToReadTopicIsNotUnread(t *testing.T) {
	t.Parallel()
	reader, topicID := createReaderAndThread(t, 2)
	setReadPosition(t, reader, topicID, 2)

	reader.CreatePost(t, topicID, "gg")

	require.Equal(t, readState{firstUnreadPostNumber: 3}, fetchReadState(t, reader, topicID))
}

func TestOwnReplyDoesNotSkipUnreadPosts(t *testing.T) {
	t.Parallel()
	reader, topicID := createReaderAndThread(t, 5)
	setReadPosition(t, reader, topicID, 2)

	reader.CreatePost(t, topicID, "gg")

	require.EqualValues(t, 3, reader.FetchTopic(t, topicID).FirstUnreadPostNumber)
}

func TestUnreadCountStopsAtOneHundred(t *testing.T) {
	t.Parallel()
	reader, topicID := createReaderAndThread(t, 103)

	setReadPosition(t, reader, topicID, 1)

	require.EqualValues(t, 100, reader.FetchTopic(t, topicID).UnreadCount)
}

func TestMarkAllReadCountsAsOpeningEachTopic(t *testing.T) {
	t.Parallel()
	reader, topicID := createReaderAndThread(t, 3)

	reader.PutJSON(t, "/topic-reads", nil)

	require.Equal(t, readState{firstUnreadPostNumber: 3}, fetchReadState(t, reader, topicID))
}

func TestMarkSectionReadLeavesOtherSections(t *testing.T) {
	t.Parallel()
	reader, topicID := createReaderAndThread(t, 1)

	reader.PutJSON(t, "/topic-reads?sectionId="+reader.Server.InsertSection(t).String(), nil).RequireStatus(t, http.StatusNoContent)

	require.True(t, reader.FetchTopic(t, topicID).IsNew)
}
