package testserver

import (
	"cmp"
	"crypto/rand"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/auth"
	"homespawn/internal/auth/authapi"
	"homespawn/internal/database"
	"homespawn/internal/password"
	"homespawn/internal/points"
	"homespawn/internal/user"
)

// UserOptions describes a test user. The zero value is a member with a random name and no password.
type UserOptions struct {
	Username string
	Password string
	Role     string
	Points   int32
}

// CreateUser creates a user and returns a signed-in client.
func (s *Server) CreateUser(t testing.TB, options UserOptions) *Client {
	t.Helper()
	newUser := user.NewUser{Username: cmp.Or(options.Username, "user"+rand.Text()[:10]), Role: cmp.Or(options.Role, user.RoleMember)}
	userID, err := user.CreateUser(t.Context(), s.Pool, newUser)
	require.NoError(t, err)
	if options.Password != "" {
		credential, err := password.CreateCredential(t.Context(), options.Password)
		require.NoError(t, err)
		require.NoError(t, auth.SetCredential(t.Context(), s.Pool, userID, credential))
	}
	openingEntry := points.Entry{UserID: userID, SourceKey: "opening_balance", Amount: options.Points, Reason: points.ReasonGrant}
	require.NoError(t, points.CreditBalance(t.Context(), s.Pool, openingEntry))
	session, err := s.application.Sessions.CreateSession(t.Context(), s.Pool, userID, "")
	require.NoError(t, err)
	return &Client{Server: s, UserID: userID, Username: newUser.Username, Token: session.Token}
}

// CreateMember creates a signed-in member.
func (s *Server) CreateMember(t testing.TB) *Client {
	t.Helper()
	return s.CreateUser(t, UserOptions{})
}

// CreateModerator creates a signed-in moderator.
func (s *Server) CreateModerator(t testing.TB) *Client {
	t.Helper()
	return s.CreateUser(t, UserOptions{Role: user.RoleModerator})
}

// FetchBalance returns the points of c's user.
func (c *Client) FetchBalance(t testing.TB) int {
	t.Helper()
	return int(DecodeJSON[authapi.CurrentUser](t, c.Get(t, "/me")).Points)
}

// RequireBalancesMatchLedger fails the test unless every user's points equal the sum of their ledger.
func (s *Server) RequireBalancesMatchLedger(t testing.TB) {
	t.Helper()
	require.Zero(t, QueryValue[int](t, s,
		"SELECT count(*) FROM users WHERE points <> (SELECT coalesce(sum(amount), 0) FROM point_entries WHERE user_id = users.id)"))
}

// InsertBlock makes blocker block blocked, with none of the other effects of the API's block operation.
func (s *Server) InsertBlock(t testing.TB, blocker, blocked *Client) {
	t.Helper()
	s.ExecuteSQL(t, "INSERT INTO user_blocks (user_id, blocked_user_id) VALUES ($1, $2)", blocker.UserID, blocked.UserID)
}

// InsertTeam inserts a team whose current roster is members, the first as captain, and returns its ID.
func (s *Server) InsertTeam(t testing.TB, members ...*Client) uuid.UUID {
	t.Helper()
	teamID, tag := database.GenerateID(), rand.Text()[:6]
	s.ExecuteSQL(t, "INSERT INTO teams (id, name, tag, game) VALUES ($1, $2, $3, 'CS2')", teamID, "Team "+tag, tag)
	role := "captain"
	for _, member := range members {
		s.ExecuteSQL(t, "INSERT INTO players (id, nickname, user_id) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
			database.GenerateID(), member.Username, member.UserID)
		s.ExecuteSQL(t, `INSERT INTO team_members (id, team_id, player_id, role, from_date)
			SELECT $1, $2, id, $3, current_date FROM players WHERE user_id = $4`, database.GenerateID(), teamID, role, member.UserID)
		role = "player"
	}
	return teamID
}

// EndTeamMemberships removes member from every current roster.
func (s *Server) EndTeamMemberships(t testing.TB, member *Client) {
	t.Helper()
	s.ExecuteSQL(t, `UPDATE team_members SET to_date = current_date
		WHERE to_date IS NULL AND player_id = (SELECT id FROM players WHERE user_id = $1)`, member.UserID)
}
