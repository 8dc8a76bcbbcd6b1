package realtime_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"homespawn/internal/realtime"
	"homespawn/internal/server"
	"homespawn/internal/testserver"
)

var scoreEvent = realtime.Event{Type: realtime.EventMatchUpdate, Data: map[string]int{"scoreA": 1}, IsPublic: true}

func allowOneSocket(dependencies *server.Dependencies) {
	dependencies.Config.MaxSocketsPerAddress = 1
}

func TestPublicEventReachesGuestOnAnotherProcess(t *testing.T) {
	t.Parallel()
	application := testserver.New(t)
	socket := application.StartReplica(t).Guest.OpenSocket(t)

	require.NoError(t, realtime.PublishEvent(t.Context(), application.Pool, scoreEvent))

	require.Equal(t, testserver.SocketEvent{Type: "match:update", Data: []byte(`{"scoreA":1}`)}, socket.ReadEvent(t))
}

func TestPrivateEventReachesOnlyItsRecipients(t *testing.T) {
	t.Parallel()
	application := testserver.New(t)
	recipient := application.CreateMember(t)
	recipientSocket, otherSocket, guestSocket := recipient.OpenSocket(t), application.CreateMember(t).OpenSocket(t), application.Guest.OpenSocket(t)
	userIDs := make([]uuid.UUID, 500)
	userIDs[499] = recipient.UserID

	require.NoError(t, realtime.PublishEvent(t.Context(), application.Pool, realtime.Event{Type: realtime.EventNotificationNew, UserIDs: userIDs}))

	require.Len(t, recipientSocket.DrainEvents(t), 1)
	require.Empty(t, otherSocket.DrainEvents(t))
	require.Empty(t, guestSocket.DrainEvents(t))
}

func TestRolledBackEventIsNotSent(t *testing.T) {
	t.Parallel()
	application := testserver.New(t)
	socket := application.Guest.OpenSocket(t)
	tx, err := application.Pool.Begin(t.Context())
	require.NoError(t, err)

	require.NoError(t, realtime.PublishEvent(t.Context(), tx, scoreEvent))
	require.NoError(t, tx.Rollback(t.Context()))

	require.Empty(t, socket.DrainEvents(t))
}

func TestSignOutClosesOnlyThatSessionsSocket(t *testing.T) {
	t.Parallel()
	application := testserver.New(t)
	phone := application.CreateMember(t)
	phoneSocket, tabletSocket := phone.WithServer(application.StartReplica(t)).OpenSocket(t), phone.OpenSession(t).OpenSocket(t)

	phone.PostJSON(t, "/auth/logout", nil).RequireStatus(t, http.StatusNoContent)

	phoneSocket.RequireClose(t, realtime.CloseSessionRevoked)
	require.Empty(t, tabletSocket.DrainEvents(t))
}

func TestLostListenerConnectionDisconnectsClients(t *testing.T) {
	t.Parallel()
	application := testserver.New(t)
	socket := application.Guest.OpenSocket(t)

	application.ExecuteSQL(t, "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'listen %'")

	socket.RequireClose(t, websocket.CloseServiceRestart)
}

func TestInvalidTokenIsRefused(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).Guest.WithHeader("Authorization", "Bearer expired")

	client.Get(t, "/ws").RequireError(t, http.StatusUnauthorized, "sign_in_required")
}

func TestSocketPastAddressLimitIsRefused(t *testing.T) {
	t.Parallel()
	guest := testserver.New(t, allowOneSocket).Guest
	guest.OpenSocket(t)

	guest.Get(t, "/ws").RequireError(t, http.StatusTooManyRequests, "too_many_sockets")
}

func TestClosedSocketNoLongerCountsTowardsAddressLimit(t *testing.T) {
	t.Parallel()
	guest := testserver.New(t, allowOneSocket).Guest

	require.NoError(t, guest.OpenSocket(t).Connection.Close())

	testserver.WaitUntil(t, func() bool { return guest.Get(t, "/ws").Status != http.StatusTooManyRequests })
}

func TestClientMessageIsAnsweredWithPong(t *testing.T) {
	t.Parallel()
	socket := testserver.New(t).Guest.OpenSocket(t)

	require.NoError(t, socket.Connection.WriteMessage(websocket.TextMessage, []byte("ping")))

	require.Equal(t, "pong", socket.ReadEvent(t).Type)
}
