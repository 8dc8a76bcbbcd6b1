package friend_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/friend/friendapi"
	"homespawn/internal/testserver"
)

func createBlockedFriend(t *testing.T) (blocker, blocked *testserver.Client) {
	t.Helper()
	blocker = testserver.New(t).CreateMember(t)
	blocked = blocker.CreateFriend(t)
	require.Equal(t, friendapi.RelationshipStatusBlocked, putRelationship(t, blocker, blocked, "block"))
	return blocker, blocked
}

func TestBlockEndsFriendshipWithoutBeingDisclosed(t *testing.T) {
	t.Parallel()
	blocker, blocked := createBlockedFriend(t)

	require.Equal(t, friendapi.RelationshipStatusNone, fetchStatus(t, blocked, blocker))
}

func TestBlockRefusesRequestsInBothDirections(t *testing.T) {
	t.Parallel()
	blocker, blocked := createBlockedFriend(t)

	blocked.PutJSON(t, buildUserPath(blocker, "friend-request"), nil).RequireError(t, http.StatusForbidden, "friend_request_refused")
	blocker.PutJSON(t, buildUserPath(blocked, "friend-request"), nil).RequireError(t, http.StatusForbidden, "friend_request_refused")
}

func TestOnlyBlockerListsTheBlock(t *testing.T) {
	t.Parallel()
	blocker, blocked := createBlockedFriend(t)

	require.Equal(t, []string{blocked.Username}, fetchRelatedNames(t, blocker, "/blocked-users"))
	require.Empty(t, fetchRelatedNames(t, blocked, "/blocked-users"))
}

func TestUnblockingAllowsNewRequest(t *testing.T) {
	t.Parallel()
	blocker, blocked := createBlockedFriend(t)

	blocker.Delete(t, buildUserPath(blocked, "block")).RequireStatus(t, http.StatusOK)

	require.Equal(t, friendapi.RelationshipStatusRequestSent, putRelationship(t, blocked, blocker, "friend-request"))
}
