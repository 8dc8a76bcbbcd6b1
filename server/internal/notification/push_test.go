package notification_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/config"
	"homespawn/internal/notification/notificationapi"
	"homespawn/internal/push"
	"homespawn/internal/server"
	"homespawn/internal/testserver"
)

var phoneToken = notificationapi.PushTokenInput{Platform: notificationapi.PushPlatformIos, DeviceToken: "device-1"}

// fakeRelay records the authorized requests that it receives, and answers them with status.
type fakeRelay struct {
	url      string
	status   atomic.Int32
	messages chan push.Message
}

func (r *fakeRelay) ServeHTTP(w http.ResponseWriter, request *http.Request) {
	var message push.Message
	if request.Header.Get("Authorization") != "Bearer relay-token" || json.NewDecoder(request.Body).Decode(&message) != nil {
		w.WriteHeader(http.StatusBadRequest)
		return
	}
	r.messages <- message
	w.WriteHeader(int(r.status.Load()))
}

func (r *fakeRelay) configureServer(dependencies *server.Dependencies) {
	dependencies.PushSender = push.NewSender(config.PushRelay{URL: r.url, Token: "relay-token"})
}

// createUsersWithRelay registers phoneToken for recipient.
func createUsersWithRelay(t *testing.T) (actor, recipient *testserver.Client, relay *fakeRelay) {
	t.Helper()
	relay = &fakeRelay{messages: make(chan push.Message, 10)}
	relay.status.Store(http.StatusNoContent)
	relayServer := httptest.NewServer(relay)
	t.Cleanup(relayServer.Close)
	relay.url = relayServer.URL
	actor, recipient = createUsers(t, relay.configureServer)
	recipient.PutJSON(t, "/push-token", phoneToken).RequireStatus(t, http.StatusNoContent)
	return actor, recipient, relay
}

func TestPushHoldsOnlyTypeAndIDs(t *testing.T) {
	t.Parallel()
	sender, recipient, relay := createUsersWithRelay(t)
	sender.Server.InsertFriendship(t, sender, recipient)

	sender.SendMessage(t, recipient, "The server password is hunter2")
	sender.Server.RunJobs(t)

	expectedData := map[string]string{
		"id": recipient.FetchNotifications(t)[0].ID.String(), "type": "message", "targetType": "user", "targetId": sender.UserID.String(),
	}
	require.Len(t, relay.messages, 1)
	require.Equal(t, push.Message{Platform: "ios", DeviceToken: "device-1", Data: expectedData}, <-relay.messages)
}

func TestFailedPushIsRetried(t *testing.T) {
	t.Parallel()
	actor, recipient, relay := createUsersWithRelay(t)
	relay.status.Store(http.StatusBadGateway)
	notifyOfBeer(t, actor, recipient)
	require.Len(t, actor.Server.AttemptJobs(t), 1)

	relay.status.Store(http.StatusNoContent)
	actor.Server.RunJobs(t)

	require.Len(t, relay.messages, 2)
}

func TestGoneTokenIsRemoved(t *testing.T) {
	t.Parallel()
	actor, recipient, relay := createUsersWithRelay(t)
	relay.status.Store(http.StatusGone)

	notifyOfBeer(t, actor, recipient)
	actor.Server.RunJobs(t)

	require.Zero(t, testserver.QueryValue[int](t, actor.Server, "SELECT count(*) FROM push_tokens"))
}

func TestSignOutCancelsQueuedPush(t *testing.T) {
	t.Parallel()
	actor, recipient, relay := createUsersWithRelay(t)
	notifyOfBeer(t, actor, recipient)

	recipient.PostJSON(t, "/auth/logout", nil).RequireStatus(t, http.StatusNoContent)
	actor.Server.RunJobs(t)

	require.Empty(t, relay.messages)
}

func TestDeviceGetsNoPushForItsPreviousUser(t *testing.T) {
	t.Parallel()
	nextUser, previousUser, relay := createUsersWithRelay(t)
	nextUser.PutJSON(t, "/push-token", phoneToken).RequireStatus(t, http.StatusNoContent)

	notifyOfBeer(t, nextUser, previousUser)
	nextUser.Server.RunJobs(t)

	require.Empty(t, relay.messages)
}

func TestTokenIsRefusedWithoutRelay(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).CreateMember(t)

	require.False(t, testserver.DecodeJSON[notificationapi.PushRelayStatus](t, member.Get(t, "/push-relay")).IsConfigured)
	member.PutJSON(t, "/push-token", phoneToken).RequireError(t, http.StatusUnprocessableEntity, "push_unavailable")
}

func TestRemovedPlayerLearnsNothingOfFollowedTeamTopic(t *testing.T) {
	t.Parallel()
	captain, player, relay := createUsersWithRelay(t)
	topic := player.CreateTopic(t, captain.Server.InsertTeamSection(t, captain, player), "Tactics", "Rush B")
	captain.Server.EndTeamMemberships(t, player)
	socket := player.OpenSocket(t)

	captain.CreatePost(t, topic.ID, "Go A from now on")
	captain.Server.RunJobs(t)

	require.Empty(t, player.FetchNotifications(t))
	require.Empty(t, relay.messages)
	require.Empty(t, socket.DrainEvents(t))
}

func TestOutsiderLearnsNothingOfQuoteInTeamTopic(t *testing.T) {
	t.Parallel()
	captain, outsider, relay := createUsersWithRelay(t)
	socket := outsider.OpenSocket(t)

	captain.CreateTopic(t, captain.Server.InsertTeamSection(t, captain), "Scouting", `[quote="`+outsider.Username+`"]We rush B[/quote]Stack B`)
	captain.Server.RunJobs(t)

	require.Empty(t, outsider.FetchNotifications(t))
	require.Empty(t, relay.messages)
	require.Empty(t, socket.DrainEvents(t))
}
