package account_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/account/accountapi"
	"homespawn/internal/auth/authapi"
	"homespawn/internal/server"
	"homespawn/internal/testserver"
)

const (
	oldPassword = "headshot2002"
	newPassword = "wallbang2027"
)

var codePattern = regexp.MustCompile(`\d{8}`)

// mailServer is a test server that records the mail which it sends.
type mailServer struct {
	*testserver.Server
	testserver.MailRecorder
}

func newMailServer(t *testing.T) *mailServer {
	t.Helper()
	s := &mailServer{}
	s.Server = testserver.New(t, func(dependencies *server.Dependencies) { dependencies.MailSender = &s.MailRecorder })
	return s
}

// receiveCode runs the jobs, and returns the code in the one mail that they send to expectedRecipient.
func (s *mailServer) receiveCode(t *testing.T, expectedRecipient string) string {
	t.Helper()
	s.RunJobs(t)
	messages := s.DrainMessages()
	require.Len(t, messages, 1)
	require.Equal(t, expectedRecipient, messages[0].To)
	return codePattern.FindString(messages[0].Body)
}

// createAccount creates the member "oldfox", with oldPassword and the verified address fox@example.org.
func (s *mailServer) createAccount(t *testing.T) *testserver.Client {
	t.Helper()
	member := s.CreateUser(t, testserver.UserOptions{Username: "oldfox", Password: oldPassword, Points: 5})
	s.ExecuteSQL(t, "UPDATE users SET email = 'fox@example.org', email_verified_at = now() WHERE id = $1", member.UserID)
	return member
}

func (s *mailServer) signIn(t *testing.T, typedPassword string) *testserver.Response {
	t.Helper()
	return s.Guest.PostJSON(t, "/auth/login", authapi.SignInInput{Username: "oldfox", Password: typedPassword})
}

func (s *mailServer) requestReset(t *testing.T, username string) *testserver.Response {
	t.Helper()
	return s.Guest.PostJSON(t, "/password-resets", accountapi.PasswordResetInput{Username: username})
}

func (s *mailServer) requestResetCode(t *testing.T) string {
	t.Helper()
	s.requestReset(t, " OldFox ").RequireStatus(t, http.StatusNoContent)
	return s.receiveCode(t, "fox@example.org")
}

func (s *mailServer) confirmReset(t *testing.T, code string) *testserver.Response {
	t.Helper()
	input := accountapi.PasswordResetConfirmationInput{Username: "oldfox", Code: code, NewPassword: newPassword}
	return s.Guest.PostJSON(t, "/password-resets/confirmation", input)
}

func requireInvalidCode(t *testing.T, response *testserver.Response) {
	t.Helper()
	response.RequireError(t, http.StatusUnprocessableEntity, "invalid_code")
}
