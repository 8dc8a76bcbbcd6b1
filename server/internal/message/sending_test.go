package message_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/message/messageapi"
	"homespawn/internal/realtime"
	"homespawn/internal/testserver"
)

func createFriends(t *testing.T) (sender, recipient *testserver.Client) {
	t.Helper()
	sender = testserver.New(t).CreateMember(t)
	return sender, sender.CreateFriend(t)
}

func buildConversationPath(other *testserver.Client, suffix string) string {
	return "/users/" + other.UserID.String() + "/conversation" + suffix
}

func fetchMessagePage(t *testing.T, viewer, other *testserver.Client, after string) messageapi.MessagePage {
	t.Helper()
	return testserver.DecodeJSON[messageapi.MessagePage](t, viewer.Get(t, buildConversationPath(other, "/messages?after="+after)))
}

func sendImage(t *testing.T, sender, recipient *testserver.Client, body string) messageapi.Message {
	t.Helper()
	input := messageapi.MessageInput{RecipientID: recipient.UserID, Body: body, ImageID: new(sender.UploadImage(t).ID)}
	return testserver.DecodeJSON[messageapi.Message](t, sender.PostJSON(t, "/messages", input))
}

func TestMessageArrivesOnSocketOfAnotherProcess(t *testing.T) {
	t.Parallel()
	sender, recipient := createFriends(t)
	socket := recipient.WithServer(sender.Server.StartReplica(t)).OpenSocket(t)

	message := sender.SendMessage(t, recipient, "Are you in?")

	expected := []messageapi.MessageNewEvent{{ID: message.ID, SenderID: sender.UserID, RecipientID: recipient.UserID, MessageNumber: 1}}
	require.Equal(t, expected, testserver.DrainEventData[messageapi.MessageNewEvent](t, socket, realtime.EventMessageNew))
}

func TestOnlyAcceptedFriendCanBeMessaged(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	sender, requested := server.CreateMember(t), server.CreateMember(t)
	sender.PutJSON(t, "/users/"+requested.UserID.String()+"/friend-request", nil).RequireStatus(t, http.StatusOK)

	for _, recipientID := range []uuid.UUID{requested.UserID, server.CreateMember(t).UserID, sender.UserID, uuid.New()} {
		sender.PostJSON(t, "/messages", messageapi.MessageInput{RecipientID: recipientID, Body: "Hi"}).RequireError(t, http.StatusForbidden, "not_friends")
	}
}

func TestUnfriendingMakesConversationReadOnly(t *testing.T) {
	t.Parallel()
	sender, recipient := createFriends(t)
	sender.SendMessage(t, recipient, "Hi")

	recipient.Delete(t, "/users/"+sender.UserID.String()+"/friendship").RequireStatus(t, http.StatusOK)

	require.False(t, testserver.DecodeJSON[messageapi.Conversation](t, sender.Get(t, buildConversationPath(recipient, ""))).CanSend)
	require.Len(t, fetchMessagePage(t, sender, recipient, "0").Items, 1)
	sender.PostJSON(t, "/messages", messageapi.MessageInput{RecipientID: recipient.UserID, Body: "Hi"}).RequireStatus(t, http.StatusForbidden)
}

func TestEmptyMessageIsRefused(t *testing.T) {
	t.Parallel()
	sender, recipient := createFriends(t)

	response := sender.PostJSON(t, "/messages", messageapi.MessageInput{RecipientID: recipient.UserID, Body: " [b][/b] "})

	require.Equal(t, "Message is empty", response.RequireError(t, http.StatusUnprocessableEntity, "body_empty").Message)
}

func TestRecipientReadsImageSentWithoutText(t *testing.T) {
	t.Parallel()
	sender, recipient := createFriends(t)

	sendImage(t, sender, recipient, "")

	recipient.Get(t, fetchMessagePage(t, recipient, sender, "0").Items[0].Images[0].URL).RequireStatus(t, http.StatusOK)
}

func TestConcurrentRetriesCreateOneMessageAndOneNotification(t *testing.T) {
	t.Parallel()
	sender, recipient := createFriends(t)
	socket := recipient.OpenSocket(t)

	testserver.RunConcurrently(5, func(int) messageapi.Message {
		return sender.WithHeader("Idempotency-Key", "key-1").SendMessage(t, recipient, "Hi")
	})

	require.Len(t, fetchMessagePage(t, recipient, sender, "0").Items, 1)
	require.Len(t, testserver.DrainEventData[any](t, socket, realtime.EventNotificationNew), 1)
}

func TestOnlySenderSeesIdempotencyKey(t *testing.T) {
	t.Parallel()
	sender, recipient := createFriends(t)

	sender.WithHeader("Idempotency-Key", "key-1").SendMessage(t, recipient, "Hi")

	require.Equal(t, new("key-1"), fetchMessagePage(t, sender, recipient, "0").Items[0].IdempotencyKey)
	require.Nil(t, fetchMessagePage(t, recipient, sender, "0").Items[0].IdempotencyKey)
}

func TestConcurrentMessagesInBothDirectionsGetConsecutiveNumbers(t *testing.T) {
	t.Parallel()
	first, second := createFriends(t)
	users := []*testserver.Client{first, second}

	testserver.RunConcurrently(25, func(index int) messageapi.Message { return users[index%2].SendMessage(t, users[1-index%2], "Go") })

	firstPage := fetchMessagePage(t, first, second, "0")
	secondPage := fetchMessagePage(t, first, second, *firstPage.NextCursor)
	require.Len(t, secondPage.Items, 5)
	for index, message := range append(firstPage.Items, secondPage.Items...) {
		require.EqualValues(t, index+1, message.MessageNumber)
	}
}
