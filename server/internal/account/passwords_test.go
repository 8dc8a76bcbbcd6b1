package account_test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/account/accountapi"
	"homespawn/internal/auth/authapi"
	"homespawn/internal/testserver"
)

func startReset(t *testing.T) (server *mailServer, member *testserver.Client, code string) {
	t.Helper()
	server = newMailServer(t)
	member = server.createAccount(t)
	return server, member, server.requestResetCode(t)
}

func TestResetReplacesPasswordAndRevokesSessions(t *testing.T) {
	t.Parallel()
	server, member, code := startReset(t)

	server.confirmReset(t, code[:4]+" "+code[4:]).RequireStatus(t, http.StatusOK)

	server.signIn(t, newPassword).RequireStatus(t, http.StatusOK)
	member.Get(t, "/me").RequireStatus(t, http.StatusUnauthorized)
}

func TestCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server, _, code := startReset(t)

	responses := testserver.RunConcurrently(4, func(int) *testserver.Response { return server.confirmReset(t, code) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 3}, testserver.CountStatuses(responses))
}

func TestCodeExpires(t *testing.T) {
	t.Parallel()
	server, _, code := startReset(t)

	server.ExecuteSQL(t, "UPDATE verification_codes SET expires_at = expires_at - interval '30 minutes'")

	requireInvalidCode(t, server.confirmReset(t, code))
}

func TestCodeStopsWorkingAfterFiveWrongGuesses(t *testing.T) {
	t.Parallel()
	server, _, code := startReset(t)

	testserver.RunConcurrently(5, func(int) *testserver.Response { return server.confirmReset(t, "1") })

	requireInvalidCode(t, server.confirmReset(t, code))
}

func TestNewCodeReplacesEarlierOne(t *testing.T) {
	t.Parallel()
	server, _, firstCode := startReset(t)

	secondCode := server.requestResetCode(t)

	requireInvalidCode(t, server.confirmReset(t, firstCode))
	server.confirmReset(t, secondCode).RequireStatus(t, http.StatusOK)
}

func TestCodeIsMailedAfterMailServerRecovers(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	server.createAccount(t)
	server.SendError = errors.New("connection refused")
	server.requestReset(t, "oldfox").RequireStatus(t, http.StatusNoContent)
	require.Equal(t, []string{"send_verification_code: connection refused"}, server.AttemptJobs(t))

	server.SendError = nil

	server.confirmReset(t, server.receiveCode(t, "fox@example.org")).RequireStatus(t, http.StatusOK)
}

func TestResetDoesNotRevealUnknownUsername(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)

	server.requestReset(t, "oldfox").RequireStatus(t, http.StatusNoContent)

	requireInvalidCode(t, server.confirmReset(t, "12345678"))
}

func TestResetIsNotMailedToUnverifiedAddress(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	server.createAccount(t)
	server.ExecuteSQL(t, "UPDATE users SET email_verified_at = NULL")

	server.requestReset(t, "oldfox").RequireStatus(t, http.StatusNoContent)
	server.RunJobs(t)

	require.Empty(t, server.DrainMessages())
}

func TestChangePasswordRevokesOnlyOtherSessions(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	member := server.createAccount(t)
	tablet := &testserver.Client{Server: server.Server, Token: testserver.DecodeJSON[authapi.SignInResult](t, server.signIn(t, oldPassword)).Token}

	member.PutJSON(t, "/me/password", accountapi.PasswordChangeInput{Password: oldPassword, NewPassword: newPassword})

	member.Get(t, "/me").RequireStatus(t, http.StatusOK)
	tablet.Get(t, "/me").RequireStatus(t, http.StatusUnauthorized)
}

func TestAccountChangesRequireCurrentPassword(t *testing.T) {
	t.Parallel()
	member := newMailServer(t).createAccount(t)

	for _, response := range []*testserver.Response{
		member.PutJSON(t, "/me/password", accountapi.PasswordChangeInput{Password: "wrong", NewPassword: newPassword}),
		member.PostJSON(t, "/me/email-changes", accountapi.EmailChangeInput{Password: "wrong", Email: "new@example.org"}),
		member.PostJSON(t, "/me/deletion", accountapi.AccountDeletionInput{Password: "wrong", ContentPolicy: "erase"}),
	} {
		response.RequireError(t, http.StatusUnprocessableEntity, "wrong_password")
	}
}
