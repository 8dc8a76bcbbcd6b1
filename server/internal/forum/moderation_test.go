package forum_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/forum/forumapi"
	"homespawn/internal/testserver"
)

func TestUpdateTopicAppliesAllSettings(t *testing.T) {
	t.Parallel()
	reader, topicID := createReaderAndThread(t, 1)
	expected := forumapi.TopicSettingsInput{SectionID: reader.Server.InsertSection(t), Title: "Renamed", Pinned: true, Locked: true}

	reader.Server.CreateModerator(t).PutJSON(t, "/topics/"+topicID.String(), expected)

	require.Equal(t, expected, testserver.DecodeJSON[forumapi.TopicSettingsInput](t, reader.Get(t, "/topics/"+topicID.String())))
}

func TestTeamTopicCannotMoveToPublicSection(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	player := server.CreateMember(t)
	topic := player.CreateTopic(t, server.InsertTeamSection(t, player), "Tactics", "Rush B")

	response := server.CreateModerator(t).PutJSON(t, "/topics/"+topic.ID.String(), forumapi.TopicSettingsInput{SectionID: server.InsertSection(t), Title: "Tactics"})

	response.RequireError(t, http.StatusUnprocessableEntity, "team_section")
}

func TestTeamSectionCannotBecomePublic(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	sectionPath := "/sections/" + server.InsertTeamSection(t).String()

	response := server.CreateModerator(t).PutJSON(t, sectionPath, forumapi.SectionInput{Title: "Open", Kind: forumapi.SectionKindGeneral})

	response.RequireError(t, http.StatusUnprocessableEntity, "team_section")
}

func TestSectionsAreListedInEditedOrder(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	moderator, olderID := server.CreateModerator(t), server.InsertSection(t)
	moderator.PostJSON(t, "/sections", forumapi.SectionInput{Title: "First", Kind: forumapi.SectionKindGame, Order: 1})

	moderator.PutJSON(t, "/sections/"+olderID.String(), forumapi.SectionInput{Title: "Second", Kind: forumapi.SectionKindKeys, Order: 2})

	sections := fetchSections(t, server.Guest)
	require.Equal(t, []string{"First", "Second"}, []string{sections[0].Title, sections[1].Title})
}

func TestTopicShowsTheNewTitleOfItsSection(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	moderator, sectionID := server.CreateModerator(t), server.InsertSection(t)
	topic := moderator.CreateTopic(t, sectionID, "Rules", "Be kind")

	moderator.PutJSON(t, "/sections/"+sectionID.String(), forumapi.SectionInput{Title: "Renamed", Kind: forumapi.SectionKindGame})

	require.Equal(t, "Renamed", moderator.FetchTopic(t, topic.ID).SectionTitle)
}

func TestOnlyEmptySectionCanBeDeleted(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	moderator := server.CreateModerator(t)
	topic := moderator.CreateTopic(t, server.InsertSection(t), "Rules", "Be kind")

	moderator.Delete(t, "/sections/"+topic.SectionID.String()).RequireError(t, http.StatusUnprocessableEntity, "section_not_empty")
	moderator.Delete(t, "/sections/"+server.InsertSection(t).String()).RequireStatus(t, http.StatusNoContent)
}
