package forum_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/forum/forumapi"
	"homespawn/internal/slice"
	"homespawn/internal/testserver"
)

func fetchTopicPage(t *testing.T, client *testserver.Client, query string) forumapi.TopicPage {
	t.Helper()
	return testserver.DecodeJSON[forumapi.TopicPage](t, client.Get(t, "/topics?"+query))
}

func fetchTopicIDs(t *testing.T, client *testserver.Client, query string) []uuid.UUID {
	t.Helper()
	return slice.Map(fetchTopicPage(t, client, query).Items, func(topic forumapi.Topic) uuid.UUID { return topic.ID })
}

func fetchSections(t *testing.T, client *testserver.Client) []forumapi.Section {
	t.Helper()
	return testserver.DecodeJSON[forumapi.SectionList](t, client.Get(t, "/sections")).Items
}

func TestListSectionsShowsTeamSectionOnlyToRoster(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	player := server.CreateMember(t)

	server.InsertTeamSection(t, player)

	require.Len(t, fetchSections(t, player), 1)
	require.Empty(t, fetchSections(t, server.CreateMember(t)))
}

func TestListSectionsNamesLatestTopic(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author, sectionID := server.CreateMember(t), server.InsertSection(t)
	author.CreateTopic(t, sectionID, "Older", "gg")
	author.CreateTopic(t, sectionID, "Newer", "gg")

	require.Equal(t, "Newer", fetchSections(t, server.Guest)[0].LatestTopic.Title)
}

func TestListTopicsOrdersByLastPost(t *testing.T) {
	t.Parallel()
	author := testserver.New(t).CreateMember(t)
	olderID, newerID := author.CreateThread(t, 1), author.CreateThread(t, 1)

	author.CreatePost(t, olderID, "Bump")

	require.Equal(t, []uuid.UUID{olderID, newerID}, fetchTopicIDs(t, author, ""))
}

func TestListTopicsPagesThroughEqualTimesWithoutRepeats(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author, sectionID := server.CreateMember(t), server.InsertSection(t)
	for index := range 21 {
		author.CreateTopic(t, sectionID, fmt.Sprint("Topic ", index), "gg")
	}
	server.ExecuteSQL(t, "UPDATE topics SET last_post_at = '2004-10-31'")

	firstPage := fetchTopicPage(t, author, "sectionId="+sectionID.String())
	secondPage := fetchTopicPage(t, author, fmt.Sprintf("sectionId=%s&after=%s", sectionID, *firstPage.NextCursor))

	require.Len(t, secondPage.Items, 1)
	require.Equal(t, "Topic 0", secondPage.Items[0].Title)
	require.Nil(t, secondPage.NextCursor)
}

func TestListTopicsAppliesFilter(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	reader, author := server.CreateMember(t), server.CreateMember(t)
	ownID, unopenedID, partlyReadID, followedID := reader.CreateThread(t, 1), author.CreateThread(t, 1), author.CreateThread(t, 2), author.CreateThread(t, 1)
	setReadPosition(t, reader, partlyReadID, 1)
	setReadPosition(t, reader, followedID, 1)
	reader.PutJSON(t, fmt.Sprintf("/topics/%s/follow", followedID), nil)
	server.ExecuteSQL(t, "UPDATE topics SET pinned = true WHERE id = $1", unopenedID)

	for filter, expectedIDs := range map[string][]uuid.UUID{
		"unread":    {unopenedID, partlyReadID},
		"following": {ownID, followedID},
		"mine":      {ownID},
		"pinned":    {unopenedID},
	} {
		t.Run(filter, func(t *testing.T) {
			require.ElementsMatch(t, expectedIDs, fetchTopicIDs(t, reader, "filter="+filter))
		})
	}
}

func TestUnfollowTopicClearsFollowMark(t *testing.T) {
	t.Parallel()
	author := testserver.New(t).CreateMember(t)
	topicID := author.CreateThread(t, 1)

	author.Delete(t, fmt.Sprintf("/topics/%s/follow", topicID))

	require.False(t, author.FetchTopic(t, topicID).IsFollowed)
}

func TestCreateTopicValidatesTitle(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author, sectionID := server.CreateMember(t), server.InsertSection(t)
	for expectedMessage, title := range map[string]string{
		"Title is required":                    " \u200b ",
		"Title must be at most 150 characters": strings.Repeat("ž", 151),
	} {
		t.Run(expectedMessage, func(t *testing.T) {
			response := author.PostJSON(t, "/topics", forumapi.TopicInput{SectionID: sectionID, Title: title, Body: "gg"})

			require.Equal(t, expectedMessage, response.RequireError(t, http.StatusUnprocessableEntity, "invalid_field").Fields["title"])
		})
	}
}

func TestCreateTopicInAnotherTeamsSectionIsNotFound(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	input := forumapi.TopicInput{SectionID: server.InsertTeamSection(t, server.CreateMember(t)), Title: "Hello", Body: "gg"}

	server.CreateMember(t).PostJSON(t, "/topics", input).RequireError(t, http.StatusNotFound, "section_not_found")
}
