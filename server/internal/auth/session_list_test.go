package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/auth/authapi"
	"homespawn/internal/testserver"
)

func createTwoSessions(t *testing.T) (phone, tablet *testserver.Client) {
	t.Helper()
	server := testserver.New(t)
	phone = server.CreateUser(t, testserver.UserOptions{Password: "headshot2002"})
	input := authapi.SignInInput{Username: phone.Username, Password: "headshot2002", DeviceName: "Tablet"}
	return phone, &testserver.Client{Server: server, Token: testserver.DecodeJSON[authapi.SignInResult](t, server.Guest.PostJSON(t, "/auth/login", input)).Token}
}

func fetchNewestSession(t *testing.T, client *testserver.Client) authapi.DeviceSession {
	t.Helper()
	return testserver.DecodeJSON[authapi.DeviceSessionPage](t, client.Get(t, "/me/sessions")).Items[0]
}

func TestListSessionsMarksCurrentOne(t *testing.T) {
	t.Parallel()
	phone, tablet := createTwoSessions(t)

	require.False(t, fetchNewestSession(t, phone).IsCurrent)
	require.True(t, fetchNewestSession(t, tablet).IsCurrent)
}

func TestOnlyItsUserRevokesSession(t *testing.T) {
	t.Parallel()
	phone, tablet := createTwoSessions(t)
	path := "/me/sessions/" + fetchNewestSession(t, phone).ID.String()

	phone.Server.CreateMember(t).Delete(t, path)
	tablet.Get(t, "/me").RequireStatus(t, http.StatusOK)
	phone.Delete(t, path)
	tablet.Get(t, "/me").RequireStatus(t, http.StatusUnauthorized)
}

func TestRevokeOtherSessionsKeepsCurrentOne(t *testing.T) {
	t.Parallel()
	phone, tablet := createTwoSessions(t)

	phone.Delete(t, "/me/sessions")

	phone.Get(t, "/me").RequireStatus(t, http.StatusOK)
	tablet.Get(t, "/me").RequireStatus(t, http.StatusUnauthorized)
}
