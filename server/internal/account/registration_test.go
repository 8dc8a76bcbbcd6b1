package account_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/account/accountapi"
	"homespawn/internal/auth/authapi"
	"homespawn/internal/testserver"
)

var validRegistration = accountapi.RegistrationInput{Username: "oldfox", Email: " fox@example.org ", Password: oldPassword, AcceptsTerms: true}

// startRegistration returns the function that confirms a new registration with its mailed code.
func (s *mailServer) startRegistration(t *testing.T) func() *testserver.Response {
	t.Helper()
	registration := testserver.DecodeJSON[accountapi.Registration](t, s.Guest.PostJSON(t, "/registrations", validRegistration))
	input := accountapi.RegistrationConfirmationInput{Code: s.receiveCode(t, "fox@example.org")}
	return func() *testserver.Response {
		return s.Guest.PostJSON(t, fmt.Sprintf("/registrations/%s/confirmation", registration.ID), input)
	}
}

func TestAccountExistsOnlyAfterConfirmation(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	confirmRegistration := server.startRegistration(t)

	server.signIn(t, oldPassword).RequireStatus(t, http.StatusUnauthorized)
	confirmRegistration().RequireStatus(t, http.StatusOK)
	server.signIn(t, oldPassword).RequireStatus(t, http.StatusOK)
}

func TestRegistrationVerifiesEmail(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)

	session := testserver.DecodeJSON[authapi.SignInResult](t, server.startRegistration(t)())

	member := &testserver.Client{Server: server.Server, Token: session.Token}
	require.Equal(t, accountapi.OwnEmail{Email: new("fox@example.org"), IsVerified: true}, fetchEmail(t, member))
}

func TestFirstConfirmationTakesUsername(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	confirmFirst, confirmSecond := server.startRegistration(t), server.startRegistration(t)

	confirmSecond().RequireStatus(t, http.StatusOK)

	confirmFirst().RequireError(t, http.StatusUnprocessableEntity, "username_taken")
}

func TestRegistrationNamesInvalidField(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	server.CreateUser(t, testserver.UserOptions{Username: "Brokkr"})

	for expectedField, input := range map[string]accountapi.RegistrationInput{
		"username":     {Username: "BROKKR", Email: "fox@example.org", Password: oldPassword, AcceptsTerms: true},
		"email":        {Username: "oldfox", Email: "fox@example.org\r\nBcc: x@example.org", Password: oldPassword, AcceptsTerms: true},
		"password":     {Username: "oldfox", Email: "fox@example.org", Password: "short", AcceptsTerms: true},
		"acceptsTerms": {Username: "oldfox", Email: "fox@example.org", Password: oldPassword},
	} {
		response := server.Guest.PostJSON(t, "/registrations", input)
		response.RequireStatus(t, http.StatusUnprocessableEntity)
		require.Contains(t, string(response.Body), fmt.Sprintf(`"fields":{%q:`, expectedField))
	}
}

func TestAddressGetsFiveCodesAnHour(t *testing.T) {
	t.Parallel()
	guest := newMailServer(t).Guest

	responses := testserver.RunConcurrently(8, func(int) *testserver.Response { return guest.PostJSON(t, "/registrations", validRegistration) })

	require.Equal(t, map[int]int{http.StatusCreated: 5, http.StatusTooManyRequests: 3}, testserver.CountStatuses(responses))
}

func TestRegistrationAndResetAreUnavailableWithoutMail(t *testing.T) {
	t.Parallel()
	server := &mailServer{Server: testserver.New(t)}

	require.False(t, testserver.DecodeJSON[accountapi.AccountOptions](t, server.Guest.Get(t, "/account-options")).IsMailAvailable)
	server.Guest.PostJSON(t, "/registrations", validRegistration).RequireError(t, http.StatusUnprocessableEntity, "mail_unavailable")
	server.requestReset(t, "oldfox").RequireError(t, http.StatusUnprocessableEntity, "mail_unavailable")
}
