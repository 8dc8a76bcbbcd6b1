package catalog_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/catalog"
	"homespawn/internal/catalog/a2s"
	"homespawn/internal/catalog/a2stest"
	"homespawn/internal/catalog/catalogapi"
	"homespawn/internal/testserver"
)

var onlineReply = a2stest.EncodeInfo(a2s.Info{Game: "Counter-Strike", MapName: "de_dust2", PlayerCount: 7, MaxPlayerCount: 20})

func postGameServer(t *testing.T, moderator *testserver.Client, address string) *testserver.Response {
	t.Helper()
	return moderator.PostJSON(t, "/game-servers", catalogapi.GameServerInput{Title: "Public", Address: address})
}

// checkFakeServer lists a fake that answers with reply, runs the periodic check, and returns what a guest sees.
func checkFakeServer(t *testing.T, moderator *testserver.Client, reply string) catalogapi.GameServer {
	t.Helper()
	address, err := a2stest.StartServer(t.Context(), func(string) []string { return []string{reply} })
	require.NoError(t, err)
	postGameServer(t, moderator, address).RequireStatus(t, http.StatusCreated)
	moderator.Server.RunJobs(t, catalog.CheckGameServersArgs{})
	return testserver.DecodeJSON[catalogapi.GameServerPage](t, moderator.Server.Guest.Get(t, "/game-servers")).Items[0]
}

func TestCheckStoresMapAndPlayers(t *testing.T) {
	t.Parallel()

	gameServer := checkFakeServer(t, testserver.New(t).CreateModerator(t), onlineReply)

	require.Equal(t, catalogapi.GameServerStatusOnline, gameServer.Status)
	require.Equal(t, "de_dust2", gameServer.MapName)
	require.Equal(t, []int32{7, 20}, []int32{gameServer.PlayerCount, gameServer.MaxPlayerCount})
	require.NotNil(t, gameServer.CheckedAt)
}

func TestServerWithoutAValidReplyIsOffline(t *testing.T) {
	t.Parallel()

	require.Equal(t, catalogapi.GameServerStatusOffline, checkFakeServer(t, testserver.New(t).CreateModerator(t), "banned").Status)
}

func TestNewAddressResetsTheStatus(t *testing.T) {
	t.Parallel()
	moderator := testserver.New(t).CreateModerator(t)
	path := "/game-servers/" + checkFakeServer(t, moderator, onlineReply).ID.String()

	response := moderator.PutJSON(t, path, catalogapi.GameServerInput{Title: "Public", Address: "127.0.0.2"})

	require.Equal(t, catalogapi.GameServerStatusUnknown, testserver.DecodeJSON[catalogapi.GameServer](t, response).Status)
}

// The address tests run no job, so nothing is sent to their addresses.
func TestTypedAddressesAreNormalized(t *testing.T) {
	t.Parallel()
	moderator := testserver.New(t).CreateModerator(t)

	for typedAddress, expectedAddress := range map[string]string{
		" Play.Localhost ":                 "play.localhost:27015",
		"connect 127.0.0.1:27016":          "127.0.0.1:27016",
		"steam://connect/127.0.0.1:27017/": "127.0.0.1:27017",
		"::1":                              "[::1]:27015",
	} {
		require.Equal(t, expectedAddress, testserver.DecodeJSON[catalogapi.GameServer](t, postGameServer(t, moderator, typedAddress)).Address)
	}
}

func TestInvalidAddressesAreRefused(t *testing.T) {
	t.Parallel()
	moderator := testserver.New(t).CreateModerator(t)

	for _, address := range []string{"127.0.0.1:70000", "127.0.0.1:", ":27015", "127.0.0.300", "my server", "http://localhost"} {
		postGameServer(t, moderator, address).RequireError(t, http.StatusUnprocessableEntity, "invalid_address")
	}
}
