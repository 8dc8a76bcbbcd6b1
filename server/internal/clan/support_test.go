package clan_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"homespawn/internal/clan/clanapi"
	"homespawn/internal/esport/esportapi"
	"homespawn/internal/testserver"
)

type testClan struct {
	id      uuid.UUID
	path    string
	captain *testserver.Client
}

func buildClanInput(name string) clanapi.ClanInput {
	return clanapi.ClanInput{Name: name, Tag: "OG", Game: "CS2", Color: "crimson"}
}

func createClan(t *testing.T, server *testserver.Server, name string) testClan {
	t.Helper()
	captain := server.CreateMember(t)
	team := testserver.DecodeJSON[esportapi.Team](t, captain.PostJSON(t, "/clans", buildClanInput(name)))
	return testClan{id: team.ID, path: "/clans/" + team.ID.String(), captain: captain}
}

func (c testClan) inviteUser(t *testing.T, user *testserver.Client) *testserver.Response {
	t.Helper()
	return c.captain.PostJSON(t, c.path+"/invitations", clanapi.ClanInvitationInput{Username: user.Username})
}

func (c testClan) addMember(t *testing.T) *testserver.Client {
	t.Helper()
	member := c.captain.Server.CreateMember(t)
	c.inviteUser(t, member).RequireStatus(t, http.StatusNoContent)
	member.PutJSON(t, c.path+"/membership", nil).RequireStatus(t, http.StatusNoContent)
	return member
}

func (c testClan) buildMemberPath(t *testing.T, member *testserver.Client) string {
	t.Helper()
	return fmt.Sprintf("%s/members/%s", c.path, getPlayerID(t, member))
}

func (c testClan) fetchDetail(t *testing.T, client *testserver.Client) clanapi.ClanDetail {
	t.Helper()
	return testserver.DecodeJSON[clanapi.ClanDetail](t, client.Get(t, c.path))
}

func getPlayerID(t *testing.T, user *testserver.Client) uuid.UUID {
	t.Helper()
	return testserver.QueryValue[uuid.UUID](t, user.Server, "SELECT id FROM players WHERE user_id = $1", user.UserID)
}
