package friend_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/friend/friendapi"
	"homespawn/internal/notification/notificationapi"
	"homespawn/internal/testserver"
)

func buildUserPath(user *testserver.Client, resource string) string {
	return fmt.Sprintf("/users/%s/%s", user.UserID, resource)
}

func putRelationship(t *testing.T, viewer, other *testserver.Client, resource string) friendapi.RelationshipStatus {
	t.Helper()
	return testserver.DecodeJSON[friendapi.UserRelationship](t, viewer.PutJSON(t, buildUserPath(other, resource), nil)).Status
}

func fetchStatus(t *testing.T, viewer, other *testserver.Client) friendapi.RelationshipStatus {
	t.Helper()
	return testserver.DecodeJSON[friendapi.UserRelationship](t, viewer.Get(t, buildUserPath(other, "relationship"))).Status
}

func createPendingRequest(t *testing.T) (requester, recipient *testserver.Client) {
	t.Helper()
	server := testserver.New(t)
	requester, recipient = server.CreateMember(t), server.CreateMember(t)
	putRelationship(t, requester, recipient, "friend-request")
	return requester, recipient
}

func TestRequestIsListedOnBothSides(t *testing.T) {
	t.Parallel()
	requester, recipient := createPendingRequest(t)

	sent := testserver.DecodeJSON[friendapi.RelatedUserPage](t, requester.Get(t, "/friend-requests")).Items
	received := testserver.DecodeJSON[friendapi.RelatedUserPage](t, recipient.Get(t, "/friend-requests")).Items

	require.Equal(t, friendapi.RelationshipStatusRequestSent, sent[0].Status)
	require.Equal(t, friendapi.RelationshipStatusRequestReceived, received[0].Status)
	require.Equal(t, requester.Username, received[0].User.Username)
}

func TestRepeatedRequestNotifiesOnce(t *testing.T) {
	t.Parallel()
	requester, recipient := createPendingRequest(t)
	socket := recipient.OpenSocket(t)

	putRelationship(t, requester, recipient, "friend-request")

	require.Len(t, recipient.FetchNotifications(t), 1)
	require.Empty(t, socket.DrainEvents(t))
}

func TestAcceptingMakesFriends(t *testing.T) {
	t.Parallel()
	requester, recipient := createPendingRequest(t)

	putRelationship(t, recipient, requester, "friendship")

	require.Equal(t, friendapi.RelationshipStatusFriends, fetchStatus(t, requester, recipient))
}

func TestAcceptingNotifiesRequester(t *testing.T) {
	t.Parallel()
	requester, recipient := createPendingRequest(t)

	putRelationship(t, recipient, requester, "friendship")

	require.Equal(t, notificationapi.NotificationTypeFriendAccepted, requester.FetchNotifications(t)[0].Type)
}

func TestRequesterCannotAcceptOwnRequest(t *testing.T) {
	t.Parallel()
	requester, recipient := createPendingRequest(t)

	requester.PutJSON(t, buildUserPath(recipient, "friendship"), nil).RequireError(t, http.StatusNotFound, "friend_request_not_found")
}

func TestConcurrentOppositeRequestsMakeFriends(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	users := []*testserver.Client{server.CreateMember(t), server.CreateMember(t)}

	statuses := testserver.RunConcurrently(2, func(index int) friendapi.RelationshipStatus {
		return putRelationship(t, users[index], users[1-index], "friend-request")
	})

	require.ElementsMatch(t, []friendapi.RelationshipStatus{friendapi.RelationshipStatusRequestSent, friendapi.RelationshipStatusFriends}, statuses)
}

func TestDecliningRemovesRequest(t *testing.T) {
	t.Parallel()
	requester, recipient := createPendingRequest(t)

	recipient.Delete(t, buildUserPath(requester, "friendship")).RequireStatus(t, http.StatusOK)

	require.Equal(t, friendapi.RelationshipStatusNone, fetchStatus(t, requester, recipient))
}

func TestWithdrawingRequestRemovesItsNotification(t *testing.T) {
	t.Parallel()
	requester, recipient := createPendingRequest(t)

	requester.Delete(t, buildUserPath(recipient, "friendship")).RequireStatus(t, http.StatusOK)

	require.Empty(t, recipient.FetchNotifications(t))
}

func TestRequestToOwnAccountIsRefused(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).CreateMember(t)

	member.PutJSON(t, buildUserPath(member, "friend-request"), nil).RequireError(t, http.StatusUnprocessableEntity, "own_account")
}

func TestRequestToUnknownUserIsNotFound(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).CreateMember(t)

	member.PutJSON(t, "/users/"+uuid.NewString()+"/friend-request", nil).RequireError(t, http.StatusNotFound, "user_not_found")
}
