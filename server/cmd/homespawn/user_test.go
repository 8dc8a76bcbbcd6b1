package main

import (
	"context"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/account/accountapi"
	"homespawn/internal/auth/authapi"
	"homespawn/internal/testserver"
)

// executeUserCommand runs `homespawn user` on the database of server, and returns the last word of its output.
func executeUserCommand(t *testing.T, server *testserver.Server, arguments ...string) (string, error) {
	t.Helper()
	t.Setenv("DATABASE_URL", server.Dependencies.Config.Database.URL)
	var output strings.Builder
	rootCommand.SetOut(&output)
	rootCommand.SetArgs(append([]string{"user"}, arguments...))
	// Cobra keeps a subcommand's first context, which must therefore outlive the test.
	err := rootCommand.ExecuteContext(context.Background())
	return strings.TrimSpace(output.String()[strings.LastIndex(output.String(), " ")+1:]), err
}

func TestCreatedUserSignsInWithPrintedPassword(t *testing.T) {
	server := testserver.New(t)

	printedPassword, err := executeUserCommand(t, server, "create", "admin", "--role", "moderator")

	require.NoError(t, err)
	response := server.Guest.PostJSON(t, "/auth/login", authapi.SignInInput{Username: "admin", Password: printedPassword})
	require.Equal(t, authapi.UserRoleModerator, testserver.DecodeJSON[authapi.SignInResult](t, response).User.Role)
}

func TestSetRoleAppliesToOpenSession(t *testing.T) {
	server := testserver.New(t)
	moderator := server.CreateModerator(t)

	_, err := executeUserCommand(t, server, "set-role", moderator.Username, "member")

	require.NoError(t, err)
	require.Equal(t, authapi.UserRoleMember, testserver.DecodeJSON[authapi.CurrentUser](t, moderator.Get(t, "/me")).Role)
}

func TestSetRoleRefusesUnknownRole(t *testing.T) {
	_, err := executeUserCommand(t, testserver.New(t), "set-role", "admin", "captain")

	require.ErrorContains(t, err, `role is "captain"`)
}

func TestPrintedResetCodeWorksWithoutMail(t *testing.T) {
	server := testserver.New(t)
	username := server.CreateMember(t).Username

	code, err := executeUserCommand(t, server, "create-reset-code", username)

	require.NoError(t, err)
	input := accountapi.PasswordResetConfirmationInput{Username: username, Code: code, NewPassword: "wallbang2027"}
	server.Guest.PostJSON(t, "/password-resets/confirmation", input).RequireStatus(t, http.StatusOK)
}
