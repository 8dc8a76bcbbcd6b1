package message_test

import (
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"homespawn/internal/message"
	"homespawn/internal/message/messageapi"
	"homespawn/internal/realtime"
	"homespawn/internal/testserver"
)

func fetchConversations(t *testing.T, viewer *testserver.Client, filter string) []messageapi.ConversationSummary {
	t.Helper()
	return testserver.DecodeJSON[messageapi.ConversationPage](t, viewer.Get(t, "/conversations?filter="+filter)).Items
}

func fetchUnreadCount(t *testing.T, viewer *testserver.Client) int {
	t.Helper()
	return int(testserver.DecodeJSON[messageapi.UnreadMessageCount](t, viewer.Get(t, "/unread-message-count")).Count)
}

func archiveConversation(t *testing.T, viewer, other *testserver.Client) {
	t.Helper()
	viewer.PutJSON(t, buildConversationPath(other, "/archive"), nil).RequireStatus(t, http.StatusNoContent)
}

func setReadPosition(t *testing.T, viewer, other *testserver.Client, messageNumber int32) {
	t.Helper()
	input := messageapi.ConversationReadInput{MessageNumber: messageNumber}
	viewer.PutJSON(t, buildConversationPath(other, "/read"), input).RequireStatus(t, http.StatusNoContent)
}

func createConversation(t *testing.T, bodies ...string) (sender, recipient *testserver.Client) {
	t.Helper()
	sender, recipient = createFriends(t)
	for _, body := range bodies {
		sender.SendMessage(t, recipient, body)
	}
	return sender, recipient
}

func TestInboxIsOrderedByLastMessage(t *testing.T) {
	t.Parallel()
	sender, recipient := createConversation(t, "First")
	recipient.CreateFriend(t).SendMessage(t, recipient, "Second")
	recipient.SendMessage(t, sender, "[b]Third[/b]")

	conversations := fetchConversations(t, recipient, "inbox")

	require.Equal(t, "Third", conversations[0].LastMessage.Text)
	require.Equal(t, "Second", conversations[1].LastMessage.Text)
}

func TestOnlyRecipientHasUnreadMessages(t *testing.T) {
	t.Parallel()
	sender, recipient := createConversation(t, "One", "Two")

	require.EqualValues(t, 2, fetchConversations(t, recipient, "unread")[0].UnreadCount)
	require.Empty(t, fetchConversations(t, sender, "unread"))
}

func TestReadPositionNeverMovesBack(t *testing.T) {
	t.Parallel()
	sender, recipient := createConversation(t, "One", "Two", "Three")

	setReadPosition(t, recipient, sender, 2)
	setReadPosition(t, recipient, sender, 1)

	require.Equal(t, 1, fetchUnreadCount(t, recipient))
}

func TestReadPositionStopsAtLastMessage(t *testing.T) {
	t.Parallel()
	sender, recipient := createConversation(t, "One")

	setReadPosition(t, recipient, sender, 99)

	require.EqualValues(t, 1, testserver.DecodeJSON[messageapi.Conversation](t, recipient.Get(t, buildConversationPath(sender, ""))).LastReadMessageNumber)
}

func TestReadingAllMessagesMarksTheirNotificationRead(t *testing.T) {
	t.Parallel()
	sender, recipient := createConversation(t, "One", "Two")

	setReadPosition(t, recipient, sender, 2)

	notifications := recipient.FetchNotifications(t)
	require.Len(t, notifications, 1)
	require.True(t, notifications[0].IsRead)
}

func TestArchiveStateBelongsToEachUser(t *testing.T) {
	t.Parallel()
	sender, recipient := createConversation(t, "Hi")

	archiveConversation(t, recipient, sender)

	require.Empty(t, fetchConversations(t, recipient, "inbox"))
	require.Len(t, fetchConversations(t, recipient, "archived"), 1)
	require.Len(t, fetchConversations(t, sender, "inbox"), 1)
}

func TestArchiveEventReachesOnlyOwnDevices(t *testing.T) {
	t.Parallel()
	sender, recipient := createConversation(t, "Hi")
	ownSocket, otherSocket := recipient.OpenSession(t).OpenSocket(t), sender.OpenSocket(t)

	archiveConversation(t, recipient, sender)

	require.Len(t, testserver.DrainEventData[any](t, ownSocket, realtime.EventMessageArchived), 1)
	require.Empty(t, testserver.DrainEventData[any](t, otherSocket, realtime.EventMessageArchived))
}

func TestNewMessageReturnsArchivedConversationToInbox(t *testing.T) {
	t.Parallel()
	sender, recipient := createConversation(t, "Hi")
	archiveConversation(t, recipient, sender)

	sender.SendMessage(t, recipient, "Still there?")

	require.Len(t, fetchConversations(t, recipient, "inbox"), 1)
}

func TestUnarchivingReturnsConversationToInbox(t *testing.T) {
	t.Parallel()
	sender, recipient := createConversation(t, "Hi")
	archiveConversation(t, recipient, sender)

	recipient.Delete(t, buildConversationPath(sender, "/archive")).RequireStatus(t, http.StatusNoContent)

	require.Len(t, fetchConversations(t, recipient, "inbox"), 1)
}

func TestHiddenMessageLeavesNoTrace(t *testing.T) {
	t.Parallel()
	sender, recipient := createConversation(t, "Hi")
	spam := sender.SendMessage(t, recipient, "Cheap skins")

	require.NoError(t, pgx.BeginFunc(t.Context(), sender.Server.Pool, func(tx pgx.Tx) error {
		return message.SetMessageHidden(t.Context(), tx, spam.ID, true)
	}))

	require.Equal(t, "Hi", fetchConversations(t, recipient, "inbox")[0].LastMessage.Text)
	require.Equal(t, 1, fetchUnreadCount(t, recipient))
	require.Empty(t, searchMessages(t, recipient, "skins").Items)
}

func TestBlockHidesConversationFromBlocker(t *testing.T) {
	t.Parallel()
	sender, recipient := createConversation(t, "Hi")

	recipient.PutJSON(t, "/users/"+sender.UserID.String()+"/block", nil).RequireStatus(t, http.StatusOK)

	require.Empty(t, fetchConversations(t, recipient, "inbox"))
	require.Empty(t, fetchMessagePage(t, recipient, sender, "0").Items)
	require.Zero(t, fetchUnreadCount(t, recipient))
}

func TestThirdUserReadsNothingOfConversation(t *testing.T) {
	t.Parallel()
	for _, role := range []string{"member", "moderator"} {
		t.Run(role, func(t *testing.T) {
			t.Parallel()
			sender, recipient := createFriends(t)
			outsider := sender.Server.CreateUser(t, testserver.UserOptions{Role: role})
			sender.Server.InsertFriendship(t, sender, outsider)
			socket := outsider.OpenSocket(t)

			secret := sendImage(t, sender, recipient, "Secret tactics")

			require.Empty(t, fetchConversations(t, outsider, "inbox"))
			require.Empty(t, fetchMessagePage(t, outsider, sender, "0").Items)
			require.Empty(t, searchMessages(t, outsider, "secret").Items)
			require.Empty(t, socket.DrainEvents(t))
			for _, path := range []string{"/messages/" + secret.ID.String(), secret.Images[0].URL, secret.Images[0].ThumbnailURL} {
				outsider.Get(t, path).RequireStatus(t, http.StatusNotFound)
			}
		})
	}
}
