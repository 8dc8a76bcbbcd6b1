package visibility_test

import (
	"cmp"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/testapi"
	"homespawn/internal/testserver"
)

// marker is in every text that the author writes.
const marker = "zugzwang"

type object = map[string]any

// community has one author with content of each kind, and a reader who is their friend and follows their topics.
type community struct {
	*testserver.Server
	author, reader *testserver.Client
	// targetIDs holds the author's content by target type.
	targetIDs map[string]uuid.UUID
}

func createCommunity(t *testing.T) community {
	t.Helper()
	server := testserver.New(t)
	author := server.CreateMember(t)
	return community{Server: server, author: author, reader: author.CreateFriend(t), targetIDs: map[string]uuid.UUID{}}
}

func (c community) createTarget(t *testing.T, targetType, path string, body object) {
	t.Helper()
	created := testserver.DecodeJSON[struct {
		ID   uuid.UUID
		Team struct{ ID uuid.UUID }
	}](t, c.author.PostJSON(t, path, body))
	c.targetIDs[targetType] = cmp.Or(created.ID, created.Team.ID)
}

// createTopic backdates the topic, so that it is also on Home as an anniversary.
func (c community) createTopic(t *testing.T, sectionID uuid.UUID) {
	t.Helper()
	c.targetIDs["topic"] = c.author.CreateTopic(t, sectionID, marker, marker+" @"+c.reader.Username).ID
	c.ExecuteSQL(t, "UPDATE topics SET created_at = now() - interval '20 years'")
	c.RunJobs(t)
}

// createDeletableContent returns the paths that delete it.
func (c community) createDeletableContent(t *testing.T) (paths []string) {
	t.Helper()
	host, tomorrow := c.CreateMember(t), time.Now().Add(24*time.Hour)
	lobbyPost := object{"kind": "free_game", "title": "Free", "game": "CS2", "body": "Free", "expiresAt": tomorrow}
	commentedID := testserver.DecodeJSON[struct{ ID uuid.UUID }](t, host.PostJSON(t, "/lobby-posts", lobbyPost)).ID
	maps.Copy(lobbyPost, object{"title": marker, "game": marker, "body": marker})

	c.createTarget(t, "lobby_post", "/lobby-posts", lobbyPost)
	c.createTarget(t, "post", "/posts", object{"topicId": c.reader.CreateThread(t, 1), "body": marker})
	c.createTarget(t, "comment", "/comments", object{"targetType": "lobby_post", "targetId": commentedID, "body": marker})
	c.createTarget(t, "guestbook_entry", fmt.Sprintf("/users/%s/guestbook-entries", host.UserID), object{"body": marker})
	c.createTarget(t, "ad", "/ads", object{"title": marker, "body": marker, "price": "5", "currency": "EUR"})
	for _, targetType := range []string{"lobby_post", "post", "comment", "ad"} {
		paths = append(paths, fmt.Sprintf("/%ss/%s", strings.ReplaceAll(targetType, "_", "-"), c.targetIDs[targetType]))
	}
	return append(paths, "/guestbook-entries/"+c.targetIDs["guestbook_entry"].String())
}

func (c community) createPersonalContent(t *testing.T) {
	t.Helper()
	c.createDeletableContent(t)
	c.createTopic(t, c.InsertSection(t))
	c.createTarget(t, "message", "/messages", object{"recipientId": c.reader.UserID, "body": marker, "adId": c.targetIDs["ad"]})
	c.createTarget(t, "lobby", "/lobbies", object{"kind": "five_v_five", "title": marker, "game": "CS2", "startsAt": time.Now().Add(time.Hour)})
}

// listReadPaths returns every read operation with every combination of its enum values and every stored ID.
func (c community) listReadPaths(t *testing.T) (paths []string) {
	t.Helper()
	commentedID := testserver.QueryValue[string](t, c.Server, "SELECT coalesce(min(id::text), gen_random_uuid()::text) FROM lobby_posts")
	queryValues := map[string]string{"q": marker[:5], "username": c.author.Username, "targetType": "lobby_post", "targetId": commentedID}
	for _, operation := range testapi.ListOperations(http.MethodGet) {
		ids := []string{""}
		operation.BuildPath(func(tableName string) string {
			ids = testserver.QueryValue[[]string](t, c.Server, "SELECT ARRAY(SELECT id::text FROM "+tableName+")")
			return ""
		})
		for _, id := range ids {
			for _, query := range operation.ListQueries(queryValues) {
				paths = append(paths, operation.BuildPath(func(string) string { return id })+"?"+query.Encode())
			}
		}
	}
	return paths
}

func findPathsWithMarker(t *testing.T, client *testserver.Client, paths []string) []string {
	t.Helper()
	return slices.DeleteFunc(slices.Clone(paths), func(path string) bool { return !strings.Contains(string(client.Get(t, path).Body), marker) })
}

// requireMarkerDisappears checks that the reader finds the marker before restrictContent, and nowhere after it.
func (c community) requireMarkerDisappears(t *testing.T, restrictContent func()) {
	t.Helper()
	paths := c.listReadPaths(t)
	require.NotEmpty(t, findPathsWithMarker(t, c.reader, paths))

	restrictContent()

	require.Empty(t, findPathsWithMarker(t, c.reader, paths))
}

func TestHiddenContentIsInNoReadOperation(t *testing.T) {
	t.Parallel()
	c := createCommunity(t)
	c.createPersonalContent(t)
	c.createTarget(t, "team", "/clans", object{"name": marker, "tag": "ZZ", "game": "CS2", "color": "blue", "description": marker})
	c.author.PutJSON(t, "/me/profile", object{"bio": marker, "gear": []object{{"kind": "mouse", "name": marker}}}).RequireStatus(t, http.StatusNoContent)
	c.targetIDs["user"] = c.author.UserID
	moderator := c.CreateModerator(t)

	c.requireMarkerDisappears(t, func() {
		for targetType, targetID := range c.targetIDs {
			c.reader.PostJSON(t, "/reports", object{"targetType": targetType, "targetId": targetID, "reason": "Spam"})
			moderator.PostJSON(t, "/moderation-decisions", object{"targetType": targetType, "targetId": targetID, "decision": "hide"}).RequireStatus(t, http.StatusNoContent)
		}
	})
}

func TestDeletedContentIsInNoReadOperation(t *testing.T) {
	t.Parallel()
	c := createCommunity(t)
	paths := c.createDeletableContent(t)

	c.requireMarkerDisappears(t, func() {
		for _, path := range paths {
			c.author.Delete(t, path).RequireStatus(t, http.StatusNoContent)
		}
	})
}

func TestBlockedUsersContentIsInNoReadOperation(t *testing.T) {
	t.Parallel()
	c := createCommunity(t)
	c.createPersonalContent(t)

	c.requireMarkerDisappears(t, func() { c.reader.PutJSON(t, fmt.Sprintf("/users/%s/block", c.author.UserID), nil) })
}

func TestTeamContentIsInNoReadOperationOfFormerPlayer(t *testing.T) {
	t.Parallel()
	c := createCommunity(t)
	c.createTopic(t, c.InsertTeamSection(t, c.author, c.reader))
	c.reader.CreatePost(t, c.targetIDs["topic"], marker)

	c.requireMarkerDisappears(t, func() { c.EndTeamMemberships(t, c.reader) })
}

func TestTeamContentAndMessagesAreInNoReadOperationOfGuest(t *testing.T) {
	t.Parallel()
	c := createCommunity(t)
	c.createTopic(t, c.InsertTeamSection(t, c.author))
	c.author.SendMessage(t, c.reader, marker)

	require.Empty(t, findPathsWithMarker(t, c.Guest, c.listReadPaths(t)))
}
