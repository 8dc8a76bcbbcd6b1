package forum_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/notification/notificationapi"
	"homespawn/internal/slice"
	"homespawn/internal/testserver"
)

func fetchNotificationTypes(t *testing.T, client *testserver.Client) []string {
	t.Helper()
	return slice.Map(client.FetchNotifications(t), func(item notificationapi.Notification) string { return string(item.Type) })
}

func insertFollowers(t *testing.T, server *testserver.Server, topicID uuid.UUID, followerCount int) {
	t.Helper()
	server.ExecuteSQL(t, `WITH follower AS (
		INSERT INTO users (id, username, username_key) SELECT gen_random_uuid(), 'fan' || n, 'fan' || n FROM generate_series(1, $2::integer) n RETURNING id
	) INSERT INTO topic_follows SELECT id, $1 FROM follower`, topicID, followerCount)
}

func TestReplyNotifiesAuthorAndFollowersButNotPoster(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author, follower, poster := server.CreateMember(t), server.CreateMember(t), server.CreateMember(t)
	topicID := author.CreateThread(t, 1)
	for _, client := range []*testserver.Client{follower, poster} {
		client.PutJSON(t, "/topics/"+topicID.String()+"/follow", nil).RequireStatus(t, http.StatusNoContent)
	}

	poster.CreatePost(t, topicID, "gg")
	server.RunJobs(t)

	require.Equal(t, []string{"reply"}, fetchNotificationTypes(t, author))
	require.Equal(t, []string{"reply"}, fetchNotificationTypes(t, follower))
	require.Empty(t, fetchNotificationTypes(t, poster))
}

func TestQuotedAndMentionedTopicAuthorGetsOneNotification(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author := server.CreateUser(t, testserver.UserOptions{Username: "[TAG]Mr.X"})
	topicID := author.CreateThread(t, 1)
	firstPost := author.FetchPostPage(t, topicID, "").Items[0]

	server.CreateMember(t).CreatePost(t, topicID, fmt.Sprintf(`[quote="[TAG]Mr.X" post_id=%s]Post 1[/quote]Right, @"[TAG]Mr.X"`, firstPost.ID))
	server.RunJobs(t)

	require.Equal(t, []string{"quote"}, fetchNotificationTypes(t, author))
}

func TestMentionInFirstPostIgnoresCase(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	mentioned := server.CreateUser(t, testserver.UserOptions{Username: "Brokkr"})

	server.CreateMember(t).CreateTopic(t, server.InsertSection(t), "Keyboard", "Ask @brokkr, he has it")
	server.RunJobs(t)

	require.Equal(t, []string{"mention"}, fetchNotificationTypes(t, mentioned))
}

func TestFollowerWithMentionsOffStillGetsReply(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author := server.CreateMember(t)
	preference := notificationapi.NotificationPreferenceInput{Type: notificationapi.NotificationTypeMention}
	author.PutJSON(t, "/notification-preferences", preference).RequireStatus(t, http.StatusNoContent)

	server.CreateMember(t).CreatePost(t, author.CreateThread(t, 1), "Hello @"+author.Username)
	server.RunJobs(t)

	require.Equal(t, []string{"reply"}, fetchNotificationTypes(t, author))
}

func TestFanOutToManyFollowersRunsAfterTheReply(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author := server.CreateMember(t)
	topicID := author.CreateThread(t, 1)
	insertFollowers(t, server, topicID, 5000)

	author.CreatePost(t, topicID, "Doors open at six")

	require.Zero(t, testserver.QueryValue[int](t, server, "SELECT count(*) FROM notifications"))
	server.RunJobs(t)
	require.Equal(t, 5000, testserver.QueryValue[int](t, server, "SELECT count(*) FROM notifications"))
}

func TestRepeatedNotificationJobSendsNoSecondEvent(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author := server.CreateMember(t)
	topicID := author.CreateThread(t, 1)
	insertFollowers(t, server, topicID, 50)
	server.CreateMember(t).CreatePost(t, topicID, "gg")
	socket := author.OpenSocket(t)
	server.RunJobs(t)

	server.ExecuteSQL(t, "UPDATE river_job SET state = 'available', finalized_at = NULL")
	server.RunJobs(t)

	require.Len(t, socket.DrainEvents(t), 1)
}
