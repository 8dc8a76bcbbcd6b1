package lobby_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homespawn/internal/account/accountapi"
	"homespawn/internal/auth"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/lobby"
	"homespawn/internal/lobby/lobbyapi"
	"homespawn/internal/password"
	"homespawn/internal/testserver"
)

type fixture struct {
	*testserver.Server
	host  *testserver.Client
	lobby lobbyapi.Lobby
	path  string
}

func buildLobbyInput(startsIn time.Duration) lobbyapi.LobbyInput {
	return lobbyapi.LobbyInput{
		Kind: lobbyapi.LobbyKindFiveVFive, Title: "Saturday 5v5", Game: "CS2", StartsAt: time.Now().Add(startsIn),
		ServerAddress: "play.example.org:27015", ServerPassword: "rushb",
	}
}

func createLobby(t *testing.T, startsIn time.Duration) fixture {
	t.Helper()
	server := testserver.New(t)
	host := server.CreateMember(t)
	created := testserver.DecodeJSON[lobbyapi.Lobby](t, host.PostJSON(t, "/lobbies", buildLobbyInput(startsIn)))
	return fixture{Server: server, host: host, lobby: created, path: "/lobbies/" + created.ID.String()}
}

func (f fixture) joinSide(t *testing.T, user *testserver.Client, side esportapi.MatchSide) *testserver.Response {
	t.Helper()
	return user.PutJSON(t, f.path+"/slot", lobbyapi.LobbySlotInput{Side: side})
}

func (f fixture) addPlayer(t *testing.T, side esportapi.MatchSide) *testserver.Client {
	t.Helper()
	player := f.CreateMember(t)
	f.joinSide(t, player, side).RequireStatus(t, http.StatusOK)
	return player
}

func (f fixture) deleteHost(t *testing.T) {
	t.Helper()
	input := accountapi.AccountDeletionInput{Password: "headshot2002", ContentPolicy: accountapi.DeletedContentPolicyErase}
	credential, err := password.CreateCredential(t.Context(), input.Password)
	require.NoError(t, err)
	require.NoError(t, auth.SetCredential(t.Context(), f.Pool, f.host.UserID, credential))
	f.host.PostJSON(t, "/me/deletion", input).RequireStatus(t, http.StatusNoContent)
}

func (f fixture) recordResult(t *testing.T) {
	t.Helper()
	f.ExecuteSQL(t, "UPDATE lobbies SET starts_at = now() - interval '1 hour'")
	f.host.PutJSON(t, f.path+"/result", lobbyapi.LobbyScore{ScoreA: 13, ScoreB: 9}).RequireStatus(t, http.StatusOK)
}

func fetchResults(t *testing.T, user *testserver.Client) []lobbyapi.LobbyResult {
	t.Helper()
	return testserver.DecodeJSON[lobbyapi.LobbyResultPage](t, user.Server.Guest.Get(t, fmt.Sprintf("/users/%s/lobby-results", user.UserID))).Items
}

func TestThirtyConcurrentJoinsFillExactlyTenSlots(t *testing.T) {
	t.Parallel()
	f := createLobby(t, time.Hour)
	users := testserver.RunConcurrently(30, func(int) *testserver.Client { return f.CreateMember(t) })

	responses := testserver.RunConcurrently(30, func(index int) *testserver.Response {
		return f.joinSide(t, users[index], []esportapi.MatchSide{"a", "b"}[index%2])
	})

	// The host holds the tenth slot.
	require.Equal(t, map[int]int{http.StatusOK: 9, http.StatusUnprocessableEntity: 21}, testserver.CountStatuses(responses))
	require.Equal(t, "aaaaabbbbb", testserver.QueryValue[string](t, f.Server, "SELECT string_agg(side, '' ORDER BY side) FROM lobby_players"))
	f.joinSide(t, f.CreateMember(t), "a").RequireError(t, http.StatusUnprocessableEntity, "lobby_full")
}

func TestSwitchingSideKeepsOneSlot(t *testing.T) {
	t.Parallel()
	f := createLobby(t, time.Hour)

	changed := testserver.DecodeJSON[lobbyapi.Lobby](t, f.joinSide(t, f.host, "b"))

	require.Len(t, changed.Players, 1)
	require.Equal(t, esportapi.MatchSideB, *changed.OwnSide)
}

func TestSwitchingToFullSideIsRefused(t *testing.T) {
	t.Parallel()
	f := createLobby(t, time.Hour)
	for range 5 {
		f.addPlayer(t, "b")
	}

	f.joinSide(t, f.host, "b").RequireError(t, http.StatusUnprocessableEntity, "side_full")
}

func TestUserBlockedByHostCannotJoin(t *testing.T) {
	t.Parallel()
	f := createLobby(t, time.Hour)
	blockedUser := f.CreateMember(t)
	f.InsertBlock(t, f.host, blockedUser)

	f.joinSide(t, blockedUser, "b").RequireError(t, http.StatusUnprocessableEntity, "join_refused")
}

func TestServerDetailsAreShownToPlayersOnly(t *testing.T) {
	t.Parallel()
	f := createLobby(t, time.Hour)
	player, formerPlayer := f.addPlayer(t, "b"), f.addPlayer(t, "b")
	formerPlayer.Delete(t, f.path+"/slot")

	for _, path := range []string{f.path, "/lobbies?kind=five_v_five"} {
		require.Contains(t, string(player.Get(t, path).Body), "rushb")
		for _, outsider := range []*testserver.Client{f.Guest, formerPlayer, f.CreateModerator(t)} {
			require.NotRegexp(t, "rushb|27015", string(outsider.Get(t, path).Body))
		}
	}
}

func TestJoinPublishesUpdate(t *testing.T) {
	t.Parallel()
	f := createLobby(t, time.Hour)
	socket := f.Guest.OpenSocket(t)

	f.addPlayer(t, "b")

	require.Equal(t, []map[string]any{{"id": f.lobby.ID.String()}}, testserver.DrainEventData[map[string]any](t, socket, "lobby:update"))
}

func TestLeavingIsLoggedWithin15MinutesOfStart(t *testing.T) {
	t.Parallel()
	for startsIn, expectedCount := range map[time.Duration]int{16 * time.Minute: 0, 15 * time.Minute: 1} {
		f := createLobby(t, startsIn)

		f.addPlayer(t, "b").Delete(t, f.path+"/slot").RequireStatus(t, http.StatusOK)

		page := testserver.DecodeJSON[lobbyapi.LobbyLateLeavePage](t, f.CreateModerator(t).Get(t, "/lobby-late-leaves"))
		require.Len(t, page.Items, expectedCount)
	}
}

func TestReminderIsSentOnceWithin30MinutesOfStart(t *testing.T) {
	t.Parallel()
	f := createLobby(t, 35*time.Minute)
	f.RunJobs(t, lobby.SendRemindersArgs{})
	require.Empty(t, f.host.FetchNotifications(t))
	f.host.PutJSON(t, f.path, buildLobbyInput(25*time.Minute))
	socket := f.host.OpenSocket(t)

	f.RunJobs(t, lobby.SendRemindersArgs{}, lobby.SendRemindersArgs{})

	require.Len(t, testserver.DrainEventData[any](t, socket, "notification:new"), 1)
}

func TestCancellationNotifiesPlayers(t *testing.T) {
	t.Parallel()
	f := createLobby(t, time.Hour)
	player := f.addPlayer(t, "b")

	f.host.PutJSON(t, f.path+"/cancellation", nil)

	require.Equal(t, "Cancelled: Saturday 5v5", player.FetchNotifications(t)[0].Subject)
}

func TestCancelledLobbyRefusesJoins(t *testing.T) {
	t.Parallel()
	f := createLobby(t, time.Hour)

	f.host.PutJSON(t, f.path+"/cancellation", nil)

	f.joinSide(t, f.CreateMember(t), "b").RequireError(t, http.StatusUnprocessableEntity, "lobby_closed")
}

func TestOnlyHostChangesLobby(t *testing.T) {
	t.Parallel()
	f := createLobby(t, time.Hour)
	player := f.addPlayer(t, "b")

	for suffix, body := range map[string]any{"": buildLobbyInput(time.Hour), "/cancellation": nil, "/result": lobbyapi.LobbyScore{}} {
		player.PutJSON(t, f.path+suffix, body).RequireError(t, http.StatusForbidden, "not_host")
	}
}

func TestResultBeforeStartIsRefused(t *testing.T) {
	t.Parallel()
	f := createLobby(t, time.Hour)

	f.host.PutJSON(t, f.path+"/result", lobbyapi.LobbyScore{ScoreA: 13}).RequireError(t, http.StatusUnprocessableEntity, "lobby_not_started")
}

func TestResultIsListedFromSideOfEachPlayer(t *testing.T) {
	t.Parallel()
	f := createLobby(t, time.Hour)
	player := f.addPlayer(t, "b")

	f.recordResult(t)

	require.Equal(t, []int32{13, 9}, []int32{fetchResults(t, f.host)[0].OwnScore, fetchResults(t, player)[0].OwnScore})
}

func TestHiddenLobbyLeavesListsAndResults(t *testing.T) {
	t.Parallel()
	f := createLobby(t, time.Hour)
	f.addPlayer(t, "b")
	f.recordResult(t)

	f.HideContent(t, "lobby", f.lobby.ID)

	require.Empty(t, fetchResults(t, f.host))
	require.Empty(t, testserver.DecodeJSON[lobbyapi.LobbyPage](t, f.host.Get(t, "/past-lobbies")).Items)
}

func TestDeletedHostCancelsLobby(t *testing.T) {
	t.Parallel()
	f := createLobby(t, time.Hour)

	f.deleteHost(t)

	require.Equal(t, lobbyapi.LobbyStatusCancelled, testserver.DecodeJSON[lobbyapi.Lobby](t, f.Guest.Get(t, f.path)).Status)
}

func TestDeletedHostsPlayersAreNotified(t *testing.T) {
	t.Parallel()
	f := createLobby(t, time.Hour)
	player := f.addPlayer(t, esportapi.MatchSideB)

	f.deleteHost(t)

	require.Equal(t, "Cancelled: Lobby", player.FetchNotifications(t)[0].Subject)
}
