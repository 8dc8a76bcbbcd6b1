package search_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/testserver"
	"homespawn/internal/tokenizer"
)

func TestSearchFindsTheCommunitysVocabulary(t *testing.T) {
	t.Parallel()
	author, topicID := createThread(t)
	bodiesByQuery := map[string]string{"gg": "gg", "dust": "de_dust2", "1.6": "cs1.6", "lodz": "Łódź", "турнир": "Турнир"}
	for _, body := range bodiesByQuery {
		author.CreatePost(t, topicID, body)
	}

	for query, body := range bodiesByQuery {
		require.Equal(t, []string{body}, listSnippets(fetchResults(t, author.Server.Guest, "posts", query)), "query %q", query)
	}
}

func TestSearchFindsUserAfterClanTag(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateUser(t, testserver.UserOptions{Username: "[TAG]nick"})

	require.Equal(t, []string{"[TAG]nick"}, listTitles(fetchResults(t, server.Guest, "users", "nick")))
}

func TestExactUsernameComesFirst(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for _, username := range []string{"nickel", "Big Nick", "Nick"} {
		server.CreateUser(t, testserver.UserOptions{Username: username})
	}

	require.Equal(t, []string{"Nick", "Big Nick", "nickel"}, listTitles(fetchResults(t, server.Guest, "users", "nick")))
}

func TestQueryOfOperatorsMatchesNothing(t *testing.T) {
	t.Parallel()
	author, _ := createThread(t, "100%% sure")

	for _, searchType := range []string{"topics", "posts", "users", "news", "ads"} {
		for _, query := range []string{"%%", "__", `':* | !\`} {
			require.Empty(t, fetchResults(t, author, searchType, query).Items, "type %s, query %q", searchType, query)
		}
	}
}

func TestEveryWordMustMatch(t *testing.T) {
	t.Parallel()
	author, _ := createThread(t, "rush now", "rush later", "later maybe")

	require.Equal(t, []string{"rush later"}, listSnippets(fetchResults(t, author, "posts", "later rush")))
}

func TestPostResultNamesItsPositionAndHighlightsTheMatch(t *testing.T) {
	t.Parallel()
	author, topicID := createThread(t, "See you in [b]Łódź[/b]")

	result := fetchResults(t, author, "posts", "lodz").Items[0]

	require.Equal(t, &topicID, result.TopicID)
	require.EqualValues(t, 2, *result.PostNumber)
	require.Equal(t, []tokenizer.SnippetPart{{Text: "See you in "}, {Text: "Łódź", IsMatch: true}}, result.SnippetParts)
}

func TestTopicResultHasItsWholeTitleAndFirstPost(t *testing.T) {
	t.Parallel()
	author := testserver.New(t).CreateMember(t)
	author.CreateTopic(t, author.Server.InsertSection(t), "Six smokes that you can throw from spawn on Dockyard", "Stand by the crate")

	result := fetchResults(t, author, "topics", "dock").Items[0]

	require.Equal(t, []tokenizer.SnippetPart{{Text: "Six smokes that you can throw from spawn on "}, {Text: "Dockyard", IsMatch: true}}, result.TitleParts)
	require.Equal(t, "Stand by the crate", result.Snippet)
}

func TestAdResultHasItsPriceAndFirstPhoto(t *testing.T) {
	t.Parallel()
	seller, input := testserver.New(t).CreateMember(t), testserver.BuildAdInput("Monitor")
	input.PhotoIDs = []uuid.UUID{seller.UploadImage(t).ID, seller.UploadImage(t).ID}
	ad := seller.CreateAd(t, input)

	result := fetchResults(t, seller, "ads", "barely").Items[0]

	require.Equal(t, "49.90", *result.Price)
	require.Equal(t, ad.Photos[0].ThumbnailURL, *result.ThumbnailURL)
}

func TestEachTypePagesWithoutGapsOrRepeats(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author, sectionID := server.CreateModerator(t), server.InsertSection(t)
	var titles []string
	for number := range 22 {
		title := fmt.Sprintf("Frag %02d", number)
		titles = append(titles, title)
		server.CreateUser(t, testserver.UserOptions{Username: title})
		author.CreateTopic(t, sectionID, title, title)
		author.CreateArticle(t, testserver.BuildNewsInput(title))
		author.CreateAd(t, testserver.BuildAdInput(title))
	}

	require.Equal(t, titles, listTitles(fetchAllPages(t, server.Guest, "users", "frag")))
	slices.Reverse(titles)
	for _, searchType := range []string{"topics", "posts", "news", "ads"} {
		require.Equal(t, titles, listTitles(fetchAllPages(t, server.Guest, searchType, "frag")), "type %s", searchType)
	}
}

func TestPagesContinueBeyondTheNewestPosts(t *testing.T) {
	t.Parallel()
	author, topicID := createThread(t)
	insertLegacyPosts(t, author, topicID, 2003, 30, "wallbang")
	insertLegacyPosts(t, author, topicID, 2004, 2000, "other")
	insertLegacyPosts(t, author, topicID, 2005, 5, "wallbangs")

	snippets := listSnippets(fetchAllPages(t, author, "posts", "wallbang"))

	require.Equal(t, slices.Concat(slices.Repeat([]string{"wallbangs"}, 5), slices.Repeat([]string{"wallbang"}, 30)), snippets)
}

func TestPageIsFilledPastAPeriodOfHiddenPosts(t *testing.T) {
	t.Parallel()
	author, topicID := createThread(t)
	insertLegacyPosts(t, author, topicID, 2012, 30, "wallbang hidden")
	author.Server.ExecuteSQL(t, "UPDATE posts SET hidden = true WHERE post_number > 1")
	insertLegacyPosts(t, author, topicID, 2003, 1, "wallbang")

	require.Equal(t, []string{"wallbang"}, listSnippets(fetchResults(t, author, "posts", "wallbang")))
}

func TestRareWordStillRequiresTheCommonWord(t *testing.T) {
	t.Parallel()
	author, topicID := createThread(t)
	insertLegacyPosts(t, author, topicID, 2003, 1, "wallbang")
	insertLegacyPosts(t, author, topicID, 2004, 1, "other wallbang")
	insertLegacyPosts(t, author, topicID, 2005, 100, "other")

	require.Equal(t, []string{"other wallbang"}, listSnippets(fetchAllPages(t, author, "posts", "other wallbang")))
}

func TestInvalidParametersAreRefused(t *testing.T) {
	t.Parallel()
	guest := testserver.New(t).Guest

	for _, parameters := range []string{
		"type=posts", "type=posts&q=g", "type=posts&q=+g+", "type=posts&q=" + strings.Repeat("g", 101),
		"q=gg", "type=clans&q=gg", "type=posts&q=gg&year=0", "type=posts&q=gg&authorId=1", "type=posts&q=gg&after=x",
		"type=users&q=gg%00",
	} {
		require.Equal(t, http.StatusUnprocessableEntity, guest.Get(t, "/search?"+parameters).Status, "parameters %q", parameters)
	}
}
