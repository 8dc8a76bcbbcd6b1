package home_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/home/homeapi"
	"homespawn/internal/testserver"
)

func TestActiveTopicsOmitOtherTeamsTopics(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	player := server.CreateMember(t)
	publicTopicID := player.CreateThread(t, 1)
	player.CreateTopic(t, server.InsertTeamSection(t, player), "Tactics", "Rush B")

	feed := testserver.DecodeJSON[homeapi.HomeFeed](t, server.Guest.Get(t, "/home"))

	require.Len(t, feed.ActiveTopics, 1)
	require.Equal(t, publicTopicID, feed.ActiveTopics[0].ID)
}

func TestAnniversaryTopicsAreFromThisDayInEarlierYears(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author, sectionID := server.CreateMember(t), server.InsertSection(t)
	for _, age := range []string{"0 days", "20 years", "20 years 1 day"} {
		topic := author.CreateTopic(t, sectionID, age, "gg")
		server.ExecuteSQL(t, "UPDATE topics SET created_at = now() - title::interval WHERE id = $1", topic.ID)
	}

	feed := testserver.DecodeJSON[homeapi.HomeFeed](t, server.Guest.Get(t, "/home"))

	require.Len(t, feed.AnniversaryTopics, 1)
	require.Equal(t, "20 years", feed.AnniversaryTopics[0].Title)
}

func TestMenuCountsOnlyTeamsWithCaptainAsClans(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.InsertTeam(t, server.CreateMember(t))
	server.InsertTeam(t)

	require.Equal(t, homeapi.MenuCounts{ActiveClanCount: 1}, testserver.DecodeJSON[homeapi.MenuCounts](t, server.Guest.Get(t, "/menu-counts")))
}
