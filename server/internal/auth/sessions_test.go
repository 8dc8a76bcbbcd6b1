package auth_test

import (
	"net/http"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"homespawn/internal/auth/authapi"
	"homespawn/internal/testserver"
)

func TestSignOutRevokesToken(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).CreateMember(t)

	member.PostJSON(t, "/auth/logout", nil).RequireStatus(t, http.StatusNoContent)

	member.Get(t, "/me").RequireError(t, http.StatusUnauthorized, "sign_in_required")
}

func TestTokenSignedWithAnotherKeyIsRefused(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).CreateMember(t)
	token, _, err := jwt.NewParser().ParseUnverified(member.Token, jwt.MapClaims{})
	require.NoError(t, err)

	member.Token, err = token.SignedString([]byte("another-key-that-has-32-or-more-bytes"))

	require.NoError(t, err)
	member.Get(t, "/me").RequireError(t, http.StatusUnauthorized, "sign_in_required")
}

func TestCaptainRoleFollowsTeamMembership(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.CreateMember(t)
	fetchRole := func() authapi.UserRole {
		return testserver.DecodeJSON[authapi.CurrentUser](t, member.Get(t, "/me")).Role
	}

	server.InsertTeam(t, member)
	require.Equal(t, authapi.UserRoleCaptain, fetchRole())

	server.EndTeamMemberships(t, member)
	require.Equal(t, authapi.UserRoleMember, fetchRole())
}
