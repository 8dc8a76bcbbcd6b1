package search_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/testserver"
)

func TestAuthorFilterAppliesToEachTypeOfContent(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author, sectionID := server.CreateModerator(t), server.InsertSection(t)
	for title, writer := range map[string]*testserver.Client{"Frag movie": author, "Frag count": server.CreateModerator(t)} {
		writer.CreateTopic(t, sectionID, title, title)
		writer.CreateArticle(t, testserver.BuildNewsInput(title))
		writer.CreateAd(t, testserver.BuildAdInput(title))
	}

	for _, searchType := range []string{"topics", "posts", "news", "ads"} {
		page := fetchResults(t, server.Guest, searchType, "frag", "authorId="+author.UserID.String())
		require.Equal(t, []string{"Frag movie"}, listTitles(page), "type %s", searchType)
	}
}

func TestFiltersApplyToAWordThatFillsAPage(t *testing.T) {
	t.Parallel()
	otherAuthor, otherTopicID := createThread(t)
	insertLegacyPosts(t, otherAuthor, otherTopicID, 2004, 25, "frag")
	author, sectionID := otherAuthor.Server.CreateMember(t), otherAuthor.Server.InsertSection(t)
	author.CreateTopic(t, sectionID, "Frag movie", "My best frag")

	for _, filter := range []string{"authorId=" + author.UserID.String(), "sectionId=" + sectionID.String()} {
		require.Equal(t, []string{"My best frag"}, listSnippets(fetchResults(t, author, "posts", "frag", filter)), "filter %s", filter)
	}
}

func TestFiltersApplyToAnAuthorAndASectionWithThousandsOfPosts(t *testing.T) {
	t.Parallel()
	otherAuthor, _ := createThread(t, "Another frag")
	author, sectionID := otherAuthor.Server.CreateMember(t), otherAuthor.Server.InsertSection(t)
	topic := author.CreateTopic(t, sectionID, "Frag movie", "My best frag")
	insertLegacyPosts(t, author, topic.ID, 2004, 3000, "other")
	author.Server.ExecuteSQL(t, "SELECT update_topic_counters(ARRAY[$1::uuid])", topic.ID)

	for _, filter := range []string{"authorId=" + author.UserID.String(), "sectionId=" + sectionID.String()} {
		require.Equal(t, []string{"My best frag"}, listSnippets(fetchResults(t, author, "posts", "frag", filter)), "filter %s", filter)
	}
}

func TestSectionFilterAppliesToTopics(t *testing.T) {
	t.Parallel()
	author := testserver.New(t).CreateMember(t)
	sectionID := author.Server.InsertSection(t)
	author.CreateTopic(t, sectionID, "Frag movie", "Watch it")
	otherSectionID := author.Server.InsertSection(t)
	for range 21 {
		author.CreateTopic(t, otherSectionID, "Frag count", "Post yours")
	}

	require.Equal(t, []string{"Frag movie"}, listTitles(fetchResults(t, author, "topics", "frag", "sectionId="+sectionID.String())))
}

func TestYearFilterUsesThePostsOriginalTime(t *testing.T) {
	t.Parallel()
	author, topicID := createThread(t, "lan")
	for year, word := range map[int]string{2003: "lan03", 2004: "lan04", 2005: "lan05"} {
		insertLegacyPosts(t, author, topicID, year, 1, word)
	}

	require.Equal(t, []string{"lan04"}, listSnippets(fetchResults(t, author, "posts", "lan", "year=2004")))
}

func TestYearFilterUsesThePublicationOfNews(t *testing.T) {
	t.Parallel()
	editor := testserver.New(t).CreateModerator(t)
	editor.CreateArticle(t, testserver.BuildNewsInput("First cup"))
	editor.Server.ExecuteSQL(t, "UPDATE articles SET published_at = '2004-06-01'")
	editor.CreateArticle(t, testserver.BuildNewsInput("Latest cup"))

	require.Equal(t, []string{"First cup"}, listTitles(fetchResults(t, editor, "news", "cup", "year=2004")))
}
