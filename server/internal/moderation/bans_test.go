package moderation_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homespawn/internal/auth/authapi"
	"homespawn/internal/moderation/moderationapi"
	"homespawn/internal/testserver"
)

var credentials = authapi.SignInInput{Username: "spammer", Password: "correct horse"}

func buildBanPath(member *testserver.Client) string {
	return fmt.Sprintf("/users/%s/ban", member.UserID)
}

func createBannedMember(t *testing.T, expiresAt *time.Time) (member, moderator *testserver.Client) {
	t.Helper()
	server := testserver.New(t)
	member, moderator = server.CreateUser(t, testserver.UserOptions{Username: credentials.Username, Password: credentials.Password}), server.CreateModerator(t)
	moderator.PutJSON(t, buildBanPath(member), moderationapi.BanInput{Reason: "Selling cheats", ExpiresAt: expiresAt}).RequireStatus(t, http.StatusNoContent)
	return member, moderator
}

func TestBannedMemberSeesReasonAndEndAtSignIn(t *testing.T) {
	t.Parallel()
	member, _ := createBannedMember(t, new(time.Date(2099, time.March, 4, 18, 30, 0, 0, time.UTC)))

	refusal := member.PostJSON(t, "/auth/login", credentials).RequireError(t, http.StatusForbidden, "account_banned")

	require.Equal(t, "This account is banned until 4 March 2099, 18:30 UTC. Reason: Selling cheats", refusal.Message)
}

func TestExpiredBanAllowsSignIn(t *testing.T) {
	t.Parallel()
	member, _ := createBannedMember(t, nil)

	member.Server.ExecuteSQL(t, "UPDATE bans SET expires_at = now()")

	member.PostJSON(t, "/auth/login", credentials).RequireStatus(t, http.StatusOK)
}

func TestLiftedBanLeavesTheList(t *testing.T) {
	t.Parallel()
	member, moderator := createBannedMember(t, nil)
	fetchBans := func() []moderationapi.Ban {
		return testserver.DecodeJSON[moderationapi.BanPage](t, moderator.Get(t, "/bans")).Items
	}
	require.Len(t, fetchBans(), 1)

	moderator.Delete(t, buildBanPath(member))

	require.Empty(t, fetchBans())
}

func TestModeratorCannotBeBanned(t *testing.T) {
	t.Parallel()
	moderator := testserver.New(t).CreateModerator(t)

	response := moderator.PutJSON(t, buildBanPath(moderator), moderationapi.BanInput{Reason: "Mistake"})

	response.RequireError(t, http.StatusUnprocessableEntity, "user_is_moderator")
}
