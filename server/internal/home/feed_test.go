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
