package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/account/accountapi"
	"homespawn/internal/testserver"
)

func fetchEmail(t *testing.T, member *testserver.Client) accountapi.OwnEmail {
	t.Helper()
	return testserver.DecodeJSON[accountapi.OwnEmail](t, member.Get(t, "/me/email"))
}

func (s *mailServer) requestEmailChange(t *testing.T, member *testserver.Client) accountapi.EmailConfirmationInput {
	t.Helper()
	member.PostJSON(t, "/me/email-changes", accountapi.EmailChangeInput{Email: "new@example.org", Password: oldPassword})
	return accountapi.EmailConfirmationInput{Code: s.receiveCode(t, "new@example.org")}
}

func TestEmailChangesOnlyAfterConfirmation(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	member := server.createAccount(t)
	confirmation := server.requestEmailChange(t, member)

	require.Equal(t, "fox@example.org", *fetchEmail(t, member).Email)
	member.PutJSON(t, "/me/email", confirmation).RequireStatus(t, http.StatusNoContent)
	require.Equal(t, "new@example.org", *fetchEmail(t, member).Email)
}

func TestEmailChangeRevokesCodeSentToOldAddress(t *testing.T) {
	t.Parallel()
	server, member, resetCode := startReset(t)

	member.PutJSON(t, "/me/email", server.requestEmailChange(t, member))

	requireInvalidCode(t, server.confirmReset(t, resetCode))
}
