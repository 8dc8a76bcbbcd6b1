package clan_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/clan/clanapi"
	"homespawn/internal/testserver"
)

// requireNoDelivery fails the test when write causes a notification, a push or a socket event for recipient.
func requireNoDelivery(t *testing.T, recipient *testserver.Client, write func()) {
	t.Helper()
	server, socket := recipient.Server, recipient.OpenSocket(t)
	server.ExecuteSQL(t, "INSERT INTO push_tokens SELECT 'device', id, 'ios' FROM sessions WHERE user_id = $1", recipient.UserID)

	write()
	server.RunJobs(t)

	require.Empty(t, recipient.FetchNotifications(t))
	require.Empty(t, socket.DrainEvents(t))
	require.Zero(t, testserver.QueryValue[int](t, server, "SELECT count(*) FROM river_job WHERE kind = 'send_push'"))
}

func TestRemovedPlayerGetsNothingFromFollowedTeamTopic(t *testing.T) {
	t.Parallel()
	own := createClan(t, testserver.New(t), "Old Guard")
	removedPlayer := own.addMember(t)
	topic := removedPlayer.CreateTopic(t, *own.fetchDetail(t, removedPlayer).ForumSectionID, "Tactics", "Rush B")
	removedPlayer.PutJSON(t, fmt.Sprintf("/topics/%s/follow", topic.ID), nil).RequireStatus(t, http.StatusNoContent)

	own.captain.Delete(t, own.buildMemberPath(t, removedPlayer)).RequireStatus(t, http.StatusNoContent)

	requireNoDelivery(t, removedPlayer, func() { own.captain.CreatePost(t, topic.ID, "New plan") })
	removedPlayer.Get(t, "/topics/"+topic.ID.String()).RequireStatus(t, http.StatusNotFound)
}

func TestOutsiderQuotedInTeamPostGetsNothing(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	own, outsider := createClan(t, server, "Old Guard"), server.CreateMember(t)
	publicPost := outsider.CreatePost(t, outsider.CreateThread(t, 1), "We always go A")
	topic := own.captain.CreateTopic(t, *own.fetchDetail(t, own.captain).ForumSectionID, "Tactics", "Notes")

	requireNoDelivery(t, outsider, func() {
		own.captain.CreatePost(t, topic.ID, fmt.Sprintf(`[quote="%s" post_id=%s]We always go A[/quote] Noted, @%[1]s`, outsider.Username, publicPost.ID))
	})
}

func TestImportedTeamGetsOneForum(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	captain := server.CreateMember(t)
	path := fmt.Sprintf("/clans/%s/forum", server.InsertTeam(t, captain))

	forum := testserver.DecodeJSON[clanapi.ClanForum](t, captain.PutJSON(t, path, nil))

	require.Equal(t, forum, testserver.DecodeJSON[clanapi.ClanForum](t, captain.PutJSON(t, path, nil)))
}

func TestOutsiderCannotCreateTeamForum(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	path := fmt.Sprintf("/clans/%s/forum", server.InsertTeam(t))

	server.CreateMember(t).PutJSON(t, path, nil).RequireError(t, http.StatusForbidden, "not_clan_member")
}
