package lobby_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homespawn/internal/comment/commentapi"
	"homespawn/internal/lobby/lobbyapi"
	"homespawn/internal/testserver"
)

func buildPostInput(game string) lobbyapi.LobbyPostInput {
	return lobbyapi.LobbyPostInput{
		Kind: lobbyapi.LobbyPostKindLookingForTeam, Title: "Support player", Game: game, Body: "Free on weekdays", ExpiresAt: time.Now().Add(time.Hour),
	}
}

func createPost(t *testing.T, author *testserver.Client, game string) lobbyapi.LobbyPost {
	t.Helper()
	return testserver.DecodeJSON[lobbyapi.LobbyPost](t, author.PostJSON(t, "/lobby-posts", buildPostInput(game)))
}

func fetchPosts(t *testing.T, client *testserver.Client, game string) []lobbyapi.LobbyPost {
	t.Helper()
	return testserver.DecodeJSON[lobbyapi.LobbyPostPage](t, client.Get(t, "/lobby-posts?kind=looking_for_team&game="+game)).Items
}

func TestGameFilterIgnoresCase(t *testing.T) {
	t.Parallel()
	author := testserver.New(t).CreateMember(t)
	for _, game := range []string{"CS2", " cs2", "Quake"} {
		createPost(t, author, game)
	}

	games := testserver.DecodeJSON[lobbyapi.LobbyPostGameList](t, author.Get(t, "/lobby-post-games?kind=looking_for_team"))

	require.Equal(t, []string{"CS2", "Quake"}, games.Items)
	require.Len(t, fetchPosts(t, author, "Cs2"), 2)
}

func TestExpiredPostIsUnlistedUntilRenewed(t *testing.T) {
	t.Parallel()
	author := testserver.New(t).CreateMember(t)
	path := "/lobby-posts/" + createPost(t, author, "CS2").ID.String()

	author.Server.ExecuteSQL(t, "UPDATE lobby_posts SET expires_at = now() - interval '1 second'")
	require.Empty(t, fetchPosts(t, author, ""))
	require.True(t, testserver.DecodeJSON[lobbyapi.LobbyPost](t, author.Get(t, path)).IsExpired)

	author.PutJSON(t, path, buildPostInput("CS2"))
	require.Len(t, fetchPosts(t, author, ""), 1)
}

func TestExpiryMustBeWithin90Days(t *testing.T) {
	t.Parallel()
	author, input := testserver.New(t).CreateMember(t), buildPostInput("CS2")

	for _, dayCount := range []int{-1, 91} {
		input.ExpiresAt = time.Now().AddDate(0, 0, dayCount)
		author.PostJSON(t, "/lobby-posts", input).RequireError(t, http.StatusUnprocessableEntity, "invalid_date")
	}
}

func TestOnlyAuthorChangesPost(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	path, moderator := "/lobby-posts/"+createPost(t, server.CreateMember(t), "CS2").ID.String(), server.CreateModerator(t)

	moderator.PutJSON(t, path, buildPostInput("CS2")).RequireError(t, http.StatusForbidden, "not_author")
	moderator.Delete(t, path).RequireError(t, http.StatusForbidden, "not_author")
}

func TestDeletingPostDeletesItsComments(t *testing.T) {
	t.Parallel()
	author := testserver.New(t).CreateMember(t)
	post := createPost(t, author, "CS2")
	author.PostJSON(t, "/comments", commentapi.CommentInput{TargetType: "lobby_post", TargetID: post.ID, Body: "Still looking"})
	require.EqualValues(t, 1, fetchPosts(t, author, "")[0].CommentCount)

	author.Delete(t, "/lobby-posts/"+post.ID.String())

	require.Zero(t, testserver.QueryValue[int](t, author.Server, "SELECT count(*) FROM comments"))
}

func TestHiddenPostIsUnreadable(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	post := createPost(t, server.CreateMember(t), "CS2")

	server.HideContent(t, "lobby_post", post.ID)

	require.Empty(t, fetchPosts(t, server.Guest, ""))
	server.Guest.Get(t, "/lobby-posts/"+post.ID.String()).RequireStatus(t, http.StatusNotFound)
}
