package main_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/account/accountapi"
	"homespawn/internal/auth/authapi"
	"homespawn/internal/testserver"
)

// runUserCommand runs `homespawn user` on the database of server, and returns the last word of its output.
func runUserCommand(t *testing.T, server *testserver.Server, arguments ...string) string {
	t.Helper()
	words := strings.Fields(runCommand(t, server, append([]string{"user"}, arguments...)...))
	return words[len(words)-1]
}

func TestCreatedUserSignsInWithPrintedPassword(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	printedPassword := runUserCommand(t, server, "create", "admin", "--role", "moderator")

	response := server.Guest.PostJSON(t, "/auth/login", authapi.SignInInput{Username: "admin", Password: printedPassword})
	require.Equal(t, authapi.UserRoleModerator, testserver.DecodeJSON[authapi.SignInResult](t, response).User.Role)
}

func TestSetRoleAppliesToOpenSession(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	moderator := server.CreateModerator(t)

	runUserCommand(t, server, "set-role", moderator.Username, "member")

	require.Equal(t, authapi.UserRoleMember, testserver.DecodeJSON[authapi.CurrentUser](t, moderator.Get(t, "/me")).Role)
}

func TestSetRoleRefusesUnknownRole(t *testing.T) {
	t.Parallel()
	output, err := buildCommand(t, testserver.New(t), "user", "set-role", "admin", "captain").CombinedOutput()

	require.Error(t, err)
	require.Contains(t, string(output), `role is "captain"`)
}

func TestPrintedResetCodeWorksWithoutMail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	username := server.CreateMember(t).Username

	code := runUserCommand(t, server, "create-reset-code", username)

	input := accountapi.PasswordResetConfirmationInput{Username: username, Code: code, NewPassword: "wallbang2027"}
	server.Guest.PostJSON(t, "/password-resets/confirmation", input).RequireStatus(t, http.StatusOK)
}
