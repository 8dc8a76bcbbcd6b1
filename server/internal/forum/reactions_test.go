package forum_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/forum/forumapi"
	"homespawn/internal/testserver"
)

func createReaderAndPost(t *testing.T) (*testserver.Client, forumapi.Post) {
	t.Helper()
	reader, topicID := createReaderAndThread(t, 1)
	return reader, reader.FetchPostPage(t, topicID, "").Items[0]
}

func setReaction(t *testing.T, client *testserver.Client, post forumapi.Post, kind forumapi.ReactionKind) *testserver.Response {
	t.Helper()
	return client.PutJSON(t, buildPostPath(post)+"/reaction", forumapi.ReactionInput{Kind: kind})
}

func fetchReactionState(t *testing.T, client *testserver.Client, post forumapi.Post) forumapi.ReactionState {
	t.Helper()
	return testserver.DecodeJSON[forumapi.ReactionState](t, client.Get(t, buildPostPath(post)))
}

func TestSecondReactionReplacesFirst(t *testing.T) {
	t.Parallel()
	reader, post := createReaderAndPost(t)
	setReaction(t, reader, post, "fire")

	setReaction(t, reader, post, "heart")

	expected := forumapi.ReactionState{Reactions: []forumapi.ReactionCount{{Kind: "heart", Count: 1}}, OwnReaction: new("heart")}
	require.Equal(t, expected, fetchReactionState(t, reader, post))
}

func TestDeleteReactionKeepsOtherUsersReactions(t *testing.T) {
	t.Parallel()
	reader, post := createReaderAndPost(t)
	setReaction(t, reader, post, "gg")
	setReaction(t, reader.Server.CreateMember(t), post, "gg")

	reader.Delete(t, buildPostPath(post)+"/reaction")

	require.Equal(t, forumapi.ReactionState{Reactions: []forumapi.ReactionCount{{Kind: "gg", Count: 1}}}, fetchReactionState(t, reader, post))
}

func TestConcurrentReactionsOfOneUserLeaveOne(t *testing.T) {
	t.Parallel()
	reader, post := createReaderAndPost(t)
	kinds := []forumapi.ReactionKind{"thumb", "laugh", "fire", "heart", "gg", "wow", "sad"}

	testserver.RunConcurrently(21, func(index int) *testserver.Response { return setReaction(t, reader, post, kinds[index%len(kinds)]) })

	state := fetchReactionState(t, reader, post)
	require.Equal(t, []forumapi.ReactionCount{{Kind: forumapi.ReactionKind(*state.OwnReaction), Count: 1}}, state.Reactions)
}

func TestUnknownReactionKindIsRefused(t *testing.T) {
	t.Parallel()
	reader, post := createReaderAndPost(t)

	setReaction(t, reader, post, "angry").RequireError(t, http.StatusUnprocessableEntity, "invalid_field")
}

func TestListReactionsNamesWhoReacted(t *testing.T) {
	t.Parallel()
	reader, post := createReaderAndPost(t)
	setReaction(t, reader, post, "wow")

	page := testserver.DecodeJSON[forumapi.ReactionPage](t, reader.Server.Guest.Get(t, buildPostPath(post)+"/reactions"))

	require.Len(t, page.Items, 1)
	require.Equal(t, reader.Username, page.Items[0].User.Username)
}
