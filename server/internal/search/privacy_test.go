package search_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/testserver"
)

func TestWordOfHiddenPostsHasNoResult(t *testing.T) {
	t.Parallel()
	author, topicID := createThread(t, "wallhack")
	insertLegacyPosts(t, author, topicID, 2004, 25, "aimbot")
	author.Server.ExecuteSQL(t, "UPDATE posts SET hidden = true WHERE post_number > 1")

	require.Empty(t, fetchResults(t, author, "posts", "wallhack").Items)
	require.Empty(t, fetchResults(t, author, "posts", "aimbot").Items)
}

func TestTeamContentIsFoundByTheCurrentRosterOnly(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	captain, formerPlayer := server.CreateMember(t), server.CreateMember(t)
	captain.CreateTopic(t, server.InsertTeamSection(t, captain, formerPlayer), "Tactics", "Tactics for the final")
	server.EndTeamMemberships(t, formerPlayer)

	for _, searchType := range []string{"topics", "posts"} {
		require.Len(t, fetchResults(t, captain, searchType, "tactics").Items, 1)
		require.Empty(t, fetchResults(t, formerPlayer, searchType, "tactics").Items)
		require.Empty(t, fetchResults(t, server.Guest, searchType, "tactics").Items)
	}
}

func TestHiddenFirstPostIsNotItsTopicsSnippet(t *testing.T) {
	t.Parallel()
	author, _ := createThread(t, "A reply")
	author.Server.ExecuteSQL(t, "UPDATE posts SET hidden = true WHERE post_number = 1")

	require.Equal(t, []string{""}, listSnippets(fetchResults(t, author, "topics", "memory")))
}

func TestBlockedUserAndTheirContentHaveNoResult(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	viewer, blocked := server.CreateMember(t), server.CreateUser(t, testserver.UserOptions{Username: "spammer"})
	blocked.CreateTopic(t, server.InsertSection(t), "Spammer topic", "Spammer post")
	blocked.CreateAd(t, testserver.BuildAdInput("Spammer ad"))
	server.InsertBlock(t, viewer, blocked)

	for _, searchType := range []string{"topics", "posts", "users", "ads"} {
		require.Len(t, fetchResults(t, server.Guest, searchType, "spammer").Items, 1)
		require.Empty(t, fetchResults(t, viewer, searchType, "spammer").Items, "type %s", searchType)
	}
}

func TestDraftHasNoResult(t *testing.T) {
	t.Parallel()
	editor, input := testserver.New(t).CreateModerator(t), testserver.BuildNewsInput("Embargoed")
	input.IsPublished = false
	editor.CreateArticle(t, input)

	require.Empty(t, fetchResults(t, editor, "news", "embargoed").Items)
}
