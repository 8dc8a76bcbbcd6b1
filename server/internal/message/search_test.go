package message_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/message/messageapi"
	"homespawn/internal/testserver"
	"homespawn/internal/tokenizer"
)

func searchMessages(t *testing.T, viewer *testserver.Client, query string) messageapi.MessageMatchPage {
	t.Helper()
	return testserver.DecodeJSON[messageapi.MessageMatchPage](t, viewer.Get(t, "/message-search?q="+url.QueryEscape(query)))
}

func TestSearchHighlightsMatchInArchivedConversation(t *testing.T) {
	t.Parallel()
	sender, recipient := createConversation(t, "See you in [b]Łódź[/b]", "Bring a cable")
	archiveConversation(t, recipient, sender)

	matches := searchMessages(t, recipient, "lodz").Items

	require.Len(t, matches, 1)
	require.Equal(t, sender.UserID, matches[0].User.ID)
	require.Equal(t, []tokenizer.SnippetPart{{Text: "See you in "}, {Text: "Łódź", IsMatch: true}}, matches[0].Snippet)
}

func TestSearchPagesAcrossConversationsNewestFirst(t *testing.T) {
	t.Parallel()
	viewer, firstFriend := createFriends(t)
	friends := []*testserver.Client{firstFriend, viewer.CreateFriend(t)}
	oldest := viewer.SendMessage(t, firstFriend, "gg")
	for index := range 20 {
		friends[index%2].SendMessage(t, viewer, "gg")
	}

	cursor := *searchMessages(t, viewer, "gg").NextCursor
	secondPage := testserver.DecodeJSON[messageapi.MessageMatchPage](t, viewer.Get(t, "/message-search?q=gg&after="+cursor))

	require.Len(t, secondPage.Items, 1)
	require.Equal(t, oldest.ID, secondPage.Items[0].ID)
}

func TestQueryWithoutWordsMatchesNothing(t *testing.T) {
	t.Parallel()
	sender, _ := createConversation(t, "100%% sure")

	require.Empty(t, searchMessages(t, sender, "%%").Items)
}

func TestQueryOfOneCharacterIsRefused(t *testing.T) {
	t.Parallel()

	testserver.New(t).CreateMember(t).Get(t, "/message-search?q=g").RequireStatus(t, http.StatusUnprocessableEntity)
}
