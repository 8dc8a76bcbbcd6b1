package friend_test

import (
	"fmt"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/friend/friendapi"
	"homespawn/internal/slice"
	"homespawn/internal/testserver"
)

func fetchRelatedNames(t *testing.T, viewer *testserver.Client, path string) []string {
	t.Helper()
	page := testserver.DecodeJSON[friendapi.RelatedUserPage](t, viewer.Get(t, path))
	return slice.Map(page.Items, func(item friendapi.RelatedUser) string { return item.User.Username })
}

func TestGuestPagesThroughFriendsByName(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.CreateMember(t)
	for number := 21; number > 0; number-- {
		server.InsertFriendship(t, member, server.CreateUser(t, testserver.UserOptions{Username: fmt.Sprintf("friend%02d", number)}))
	}

	firstPage := testserver.DecodeJSON[friendapi.FriendPage](t, server.Guest.Get(t, buildUserPath(member, "friends")))
	secondPage := testserver.DecodeJSON[friendapi.FriendPage](t, server.Guest.Get(t, buildUserPath(member, "friends?after="+*firstPage.NextCursor)))

	require.Equal(t, "friend01", firstPage.Items[0].Username)
	require.Len(t, secondPage.Items, 1)
	require.Equal(t, "friend21", secondPage.Items[0].Username)
}

func TestPendingRequestIsNotListedAsFriend(t *testing.T) {
	t.Parallel()
	requester, recipient := createPendingRequest(t)

	require.Empty(t, testserver.DecodeJSON[friendapi.FriendPage](t, requester.Get(t, buildUserPath(recipient, "friends"))).Items)
}

func TestCandidatesMatchByName(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.CreateUser(t, testserver.UserOptions{Username: "nickel"})
	for _, username := range []string{"[TAG]nick", "Nick", "Šípek", "^_^"} {
		server.CreateUser(t, testserver.UserOptions{Username: username})
	}

	for query, expected := range map[string][]string{"nick": {"Nick", "[TAG]nick"}, "sip": {"Šípek"}, "^_^": {"^_^"}, "%%": {}} {
		require.Equal(t, expected, fetchRelatedNames(t, member, "/friend-candidates?q="+url.QueryEscape(query)), "query %q", query)
	}
}
