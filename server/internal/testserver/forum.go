package testserver

import (
	"fmt"
	"testing"

	"github.com/google/uuid"

	"homespawn/internal/database"
	"homespawn/internal/forum/forumapi"
)

// InsertSection inserts a public forum section and returns its ID.
func (s *Server) InsertSection(t testing.TB) uuid.UUID {
	t.Helper()
	sectionID := database.GenerateID()
	s.ExecuteSQL(t, "INSERT INTO forum_sections (id, title, kind) VALUES ($1, 'General', 'general')", sectionID)
	return sectionID
}

// InsertTeamSection inserts a team of members and its private section, and returns the section's ID.
func (s *Server) InsertTeamSection(t testing.TB, members ...*Client) uuid.UUID {
	t.Helper()
	sectionID := database.GenerateID()
	s.ExecuteSQL(t, "INSERT INTO forum_sections (id, title, kind, team_id) VALUES ($1, 'Team room', 'team', $2)", sectionID, s.InsertTeam(t, members...))
	return sectionID
}

// CreateTopic creates a topic through the API.
func (c *Client) CreateTopic(t testing.TB, sectionID uuid.UUID, title, body string) forumapi.Topic {
	t.Helper()
	return DecodeJSON[forumapi.Topic](t, c.PostJSON(t, "/topics", forumapi.TopicInput{SectionID: sectionID, Title: title, Body: body}))
}

// CreateThread creates a topic with postCount posts in a new public section, and returns the topic's ID.
func (c *Client) CreateThread(t testing.TB, postCount int) uuid.UUID {
	t.Helper()
	topic := c.CreateTopic(t, c.Server.InsertSection(t), "Best LAN memory", "Post 1")
	for postNumber := 2; postNumber <= postCount; postNumber++ {
		c.CreatePost(t, topic.ID, fmt.Sprintf("Post %d", postNumber))
	}
	return topic.ID
}

// CreatePost replies to a topic through the API.
func (c *Client) CreatePost(t testing.TB, topicID uuid.UUID, body string, imageIDs ...uuid.UUID) forumapi.Post {
	t.Helper()
	return DecodeJSON[forumapi.Post](t, c.PostJSON(t, "/posts", forumapi.PostInput{TopicID: topicID, Body: body, ImageIDs: imageIDs}))
}

// FetchTopic returns a topic as c sees it.
func (c *Client) FetchTopic(t testing.TB, topicID uuid.UUID) forumapi.Topic {
	t.Helper()
	return DecodeJSON[forumapi.Topic](t, c.Get(t, "/topics/"+topicID.String()))
}

// FetchPostPage returns a page of a thread. query is empty, or such as "after=20".
func (c *Client) FetchPostPage(t testing.TB, topicID uuid.UUID, query string) forumapi.PostPage {
	t.Helper()
	return DecodeJSON[forumapi.PostPage](t, c.Get(t, fmt.Sprintf("/topics/%s/posts?%s", topicID, query)))
}
