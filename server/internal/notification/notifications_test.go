package notification_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"homespawn/internal/notification"
	"homespawn/internal/notification/notificationapi"
	"homespawn/internal/realtime"
	"homespawn/internal/testserver"
	"homespawn/internal/visibility"
)

func createNotification(t *testing.T, server *testserver.Server, newNotification notification.NewNotification) {
	t.Helper()
	require.NoError(t, pgx.BeginFunc(t.Context(), server.Pool, func(tx pgx.Tx) error {
		return notification.CreateNotification(t.Context(), tx, newNotification)
	}))
}

func buildBeerNotification(actor, recipient *testserver.Client) notification.NewNotification {
	return notification.NewNotification{
		Type:         notificationapi.NotificationTypeBeer,
		RecipientIDs: []uuid.UUID{recipient.UserID},
		ActorID:      &actor.UserID,
		Target:       visibility.Target{Type: "user", ID: actor.UserID},
	}
}

func notifyOfBeer(t *testing.T, actor, recipient *testserver.Client) {
	t.Helper()
	createNotification(t, actor.Server, buildBeerNotification(actor, recipient))
}

func createUsers(t *testing.T, options ...testserver.Option) (actor, recipient *testserver.Client) {
	t.Helper()
	server := testserver.New(t, options...)
	return server.CreateMember(t), server.CreateMember(t)
}

func fetchUnreadCount(t *testing.T, client *testserver.Client) int {
	t.Helper()
	return int(testserver.DecodeJSON[notificationapi.UnreadNotificationCount](t, client.Get(t, "/unread-notification-count")).Count)
}

func setBeerPreference(t *testing.T, client *testserver.Client, isEnabled bool) {
	t.Helper()
	input := notificationapi.NotificationPreferenceInput{Type: notificationapi.NotificationTypeBeer, IsEnabled: isEnabled}
	client.PutJSON(t, "/notification-preferences", input).RequireStatus(t, http.StatusNoContent)
}

func TestSocketEventIdentifiesTheNotification(t *testing.T) {
	t.Parallel()
	actor, recipient := createUsers(t)
	socket := recipient.OpenSocket(t)

	notifyOfBeer(t, actor, recipient)

	reference := testserver.DrainEventData[notificationapi.NotificationReference](t, socket, realtime.EventNotificationNew)[0]
	stored := testserver.DecodeJSON[notificationapi.Notification](t, recipient.Get(t, "/notifications/"+reference.ID.String()))
	require.Equal(t, actor.Username, stored.Actor.Username)
}

func TestOtherUserCannotReadNotification(t *testing.T) {
	t.Parallel()
	actor, recipient := createUsers(t)
	notifyOfBeer(t, actor, recipient)

	actor.Get(t, "/notifications/"+recipient.FetchNotifications(t)[0].ID.String()).RequireStatus(t, http.StatusNotFound)
}

func TestNotificationWithoutActorIsListed(t *testing.T) {
	t.Parallel()
	actor, recipient := createUsers(t)
	newNotification := buildBeerNotification(actor, recipient)
	newNotification.ActorID = nil

	createNotification(t, actor.Server, newNotification)

	require.Nil(t, recipient.FetchNotifications(t)[0].Actor)
}

func TestMarkingOneReadLeavesTheOthersUnread(t *testing.T) {
	t.Parallel()
	actor, recipient := createUsers(t)
	notifyOfBeer(t, actor, recipient)
	notifyOfBeer(t, actor.Server.CreateMember(t), recipient)

	recipient.PutJSON(t, "/notifications/"+recipient.FetchNotifications(t)[0].ID.String()+"/read", nil).RequireStatus(t, http.StatusNoContent)

	require.Equal(t, 1, fetchUnreadCount(t, recipient))
}

func TestRepeatedEventReplacesReadNotification(t *testing.T) {
	t.Parallel()
	actor, recipient := createUsers(t)
	notifyOfBeer(t, actor, recipient)
	recipient.PutJSON(t, "/notification-reads", nil).RequireStatus(t, http.StatusNoContent)
	require.Zero(t, fetchUnreadCount(t, recipient))

	notifyOfBeer(t, actor, recipient)

	require.Len(t, recipient.FetchNotifications(t), 1)
	require.Equal(t, 1, fetchUnreadCount(t, recipient))
}

func TestDisabledTypeIsNotCreated(t *testing.T) {
	t.Parallel()
	actor, recipient := createUsers(t)
	setBeerPreference(t, recipient, false)

	notifyOfBeer(t, actor, recipient)

	require.Empty(t, recipient.FetchNotifications(t))
}

func TestPreferenceCanBeTurnedOnAgain(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).CreateMember(t)
	fetchDisabledTypes := func() []notificationapi.NotificationType {
		return testserver.DecodeJSON[notificationapi.NotificationPreferences](t, member.Get(t, "/notification-preferences")).DisabledTypes
	}
	setBeerPreference(t, member, false)
	require.Len(t, fetchDisabledTypes(), 1)

	setBeerPreference(t, member, true)

	require.Empty(t, fetchDisabledTypes())
}

func TestUnknownPreferenceTypeIsRefused(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).CreateMember(t)

	member.PutJSON(t, "/notification-preferences", notificationapi.NotificationPreferenceInput{Type: "wine"}).RequireStatus(t, http.StatusUnprocessableEntity)
}

func TestBlockedActorSendsNoEvent(t *testing.T) {
	t.Parallel()
	actor, recipient := createUsers(t)
	actor.Server.InsertBlock(t, recipient, actor)
	socket := recipient.OpenSocket(t)

	notifyOfBeer(t, actor, recipient)

	require.Empty(t, socket.DrainEvents(t))
}

func TestBlockHidesEarlierNotifications(t *testing.T) {
	t.Parallel()
	actor, recipient := createUsers(t)
	notifyOfBeer(t, actor, recipient)

	actor.Server.InsertBlock(t, recipient, actor)

	require.Empty(t, recipient.FetchNotifications(t))
}

func TestDeletedPostLeavesNoNotification(t *testing.T) {
	t.Parallel()
	actor, recipient := createUsers(t)
	post := actor.CreatePost(t, recipient.CreateThread(t, 1), "gg")
	actor.Server.RunJobs(t)
	require.Equal(t, 1, fetchUnreadCount(t, recipient))

	actor.Delete(t, "/posts/"+post.ID.String()).RequireStatus(t, http.StatusNoContent)

	require.Empty(t, recipient.FetchNotifications(t))
	require.Zero(t, fetchUnreadCount(t, recipient))
}

func TestListContinuesAfterCursor(t *testing.T) {
	t.Parallel()
	firstActor, recipient := createUsers(t)
	notifyOfBeer(t, firstActor, recipient)
	for range 20 {
		notifyOfBeer(t, recipient.Server.CreateMember(t), recipient)
	}

	firstPage := testserver.DecodeJSON[notificationapi.NotificationPage](t, recipient.Get(t, "/notifications"))
	secondPage := testserver.DecodeJSON[notificationapi.NotificationPage](t, recipient.Get(t, "/notifications?after="+*firstPage.NextCursor))

	require.Len(t, secondPage.Items, 1)
	require.Equal(t, firstActor.UserID, secondPage.Items[0].Actor.ID)
}
