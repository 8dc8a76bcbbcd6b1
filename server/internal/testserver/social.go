package testserver

import (
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/message/messageapi"
	"homespawn/internal/notification/notificationapi"
)

// InsertFriendship makes first and second friends, without notifications.
func (s *Server) InsertFriendship(t testing.TB, first, second *Client) {
	t.Helper()
	s.ExecuteSQL(t, `INSERT INTO friendships (user_a, user_b, requester_id, status)
		VALUES (least($1::uuid, $2::uuid), greatest($1::uuid, $2::uuid), $1, 'accepted')`, first.UserID, second.UserID)
}

// CreateFriend creates a signed-in member who is a friend of c.
func (c *Client) CreateFriend(t testing.TB) *Client {
	t.Helper()
	friend := c.Server.CreateMember(t)
	c.Server.InsertFriendship(t, c, friend)
	return friend
}

// FetchNotifications returns the first page of c's notifications.
func (c *Client) FetchNotifications(t testing.TB) []notificationapi.Notification {
	t.Helper()
	return DecodeJSON[notificationapi.NotificationPage](t, c.Get(t, "/notifications")).Items
}

// SendMessage sends a private message through the API.
func (c *Client) SendMessage(t testing.TB, recipient *Client, body string) messageapi.Message {
	t.Helper()
	return DecodeJSON[messageapi.Message](t, c.PostJSON(t, "/messages", messageapi.MessageInput{RecipientID: recipient.UserID, Body: body}))
}

// OpenSession returns a client of the same user with a new session, as on another device.
func (c *Client) OpenSession(t testing.TB) *Client {
	t.Helper()
	session, err := c.Server.application.Sessions.CreateSession(t.Context(), c.Server.Pool, c.UserID, "")
	require.NoError(t, err)
	return &Client{Server: c.Server, UserID: c.UserID, Username: c.Username, Token: session.Token}
}
