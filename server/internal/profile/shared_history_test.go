package profile_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/gallery/galleryapi"
	"homespawn/internal/profile/profileapi"
	"homespawn/internal/testserver"
)

func createPair(t *testing.T) (server *testserver.Server, viewer, other *testserver.Client) {
	t.Helper()
	server = testserver.New(t)
	return server, server.CreateMember(t), server.CreateMember(t)
}

func fetchSharedHistory(t *testing.T, viewer, other *testserver.Client) profileapi.SharedHistory {
	t.Helper()
	return testserver.DecodeJSON[profileapi.SharedHistory](t, viewer.Get(t, "/users/"+other.UserID.String()+"/shared-history"))
}

// insertTaggedPhoto inserts a photo from 2003 with a tag for each user of statuses.
func insertTaggedPhoto(t *testing.T, server *testserver.Server, statuses map[*testserver.Client]string) {
	t.Helper()
	photoID := server.CreateMember(t).UploadImage(t).ID
	server.ExecuteSQL(t, "INSERT INTO galleries (id, kind, title) VALUES ($1, 'memories', 'LAN')", photoID)
	server.ExecuteSQL(t, "INSERT INTO memory_photos (id, gallery_id, image_id, year) VALUES ($1, $1, $1, 2003)", photoID)
	for client, status := range statuses {
		server.ExecuteSQL(t, "INSERT INTO user_tags (id, photo_id, user_id, suggester_id, status) VALUES ($1, $2, $3, $3, $4)", uuid.New(), photoID, client.UserID, status)
	}
}

// insertWonMatch inserts a match that the team winnerID won on playedOn.
func insertWonMatch(t *testing.T, server *testserver.Server, winnerID, loserID uuid.UUID, playedOn string) {
	t.Helper()
	server.ExecuteSQL(t, "INSERT INTO matches (id, team_a_id, team_b_id, starts_at, status, winner) VALUES ($1, $2, $3, $4::date, 'finished', 'a')", uuid.New(), winnerID, loserID, playedOn)
}

func TestStrangersShareNothing(t *testing.T) {
	t.Parallel()
	_, viewer, other := createPair(t)

	require.Equal(t, profileapi.SharedHistory{TeamPeriods: []profileapi.SharedTeamPeriod{}}, fetchSharedHistory(t, viewer, other))
}

func TestOwnSharedHistoryIsRefused(t *testing.T) {
	t.Parallel()
	_, viewer, _ := createPair(t)

	viewer.Get(t, "/users/"+viewer.UserID.String()+"/shared-history").RequireError(t, http.StatusUnprocessableEntity, "own_account")
}

func TestFirstSharedTopicIsWhereTheSecondUserPostedEarliest(t *testing.T) {
	t.Parallel()
	_, viewer, other := createPair(t)
	olderTopicID, newerTopicID := viewer.CreateThread(t, 1), viewer.CreateThread(t, 1)
	firstReply := other.CreatePost(t, newerTopicID, "Hello")
	other.CreatePost(t, olderTopicID, "Hello again")

	require.Equal(t, firstReply.ID, fetchSharedHistory(t, viewer, other).FirstTopic.PostID)
}

func TestFirstSharedTopicIsFoundAfterManySeparatePosts(t *testing.T) {
	t.Parallel()
	server, viewer, other := createPair(t)
	viewerTopicID, otherTopicID := viewer.CreateThread(t, 1), other.CreateThread(t, 1)
	server.ExecuteSQL(t, `INSERT INTO posts (id, topic_id, post_number, author_id, body)
		SELECT gen_random_uuid(), $1, n, $2, 'Bump' FROM generate_series(2, 1100) n`, viewer.CreateThread(t, 1), viewer.UserID)
	firstReply := viewer.CreatePost(t, otherTopicID, "Hello")
	other.CreatePost(t, viewerTopicID, "Hello again")

	require.Equal(t, firstReply.ID, fetchSharedHistory(t, viewer, other).FirstTopic.PostID)
}

func TestHiddenPostSharesNoTopic(t *testing.T) {
	t.Parallel()
	server, viewer, other := createPair(t)
	server.ExecuteSQL(t, "UPDATE posts SET hidden = true WHERE id = $1", other.CreatePost(t, viewer.CreateThread(t, 1), "Spam").ID)

	require.Nil(t, fetchSharedHistory(t, viewer, other).FirstTopic)
}

func TestFormerPlayerDoesNotSeeASharedTeamTopic(t *testing.T) {
	t.Parallel()
	server, viewer, other := createPair(t)
	other.CreatePost(t, viewer.CreateTopic(t, server.InsertTeamSection(t, other, viewer), "Tactics", "Rush B").ID, "Agreed")
	publicReply := other.CreatePost(t, viewer.CreateThread(t, 1), "Hello")

	server.EndTeamMemberships(t, viewer)

	require.Equal(t, publicReply.ID, fetchSharedHistory(t, viewer, other).FirstTopic.PostID)
}

func TestSharedTeamPeriodIsTheOverlap(t *testing.T) {
	t.Parallel()
	server, viewer, other := createPair(t)
	server.InsertTeam(t, viewer, other)
	server.ExecuteSQL(t, `UPDATE team_members SET from_date = '2002-01-01', to_date = '2006-01-01' WHERE role = 'captain';
		UPDATE team_members SET from_date = '2004-01-01' WHERE role <> 'captain'`)

	periods := fetchSharedHistory(t, viewer, other).TeamPeriods

	require.Len(t, periods, 1)
	require.Equal(t, []string{"2004-01-01", "2006-01-01"}, []string{periods[0].FromDate.String(), periods[0].ToDate.String()})
}

func TestSharedMatchesCountOnlyWhileBothWereOnARoster(t *testing.T) {
	t.Parallel()
	server, viewer, other := createPair(t)
	viewerTeamID, otherTeamID := server.InsertTeam(t, viewer), server.InsertTeam(t, other)
	server.ExecuteSQL(t, "UPDATE team_members SET from_date = '2004-01-01'")
	insertWonMatch(t, server, otherTeamID, viewerTeamID, "2003-12-31")
	insertWonMatch(t, server, viewerTeamID, otherTeamID, "2004-01-01")

	require.Equal(t, profileapi.SharedMatchRecord{OpponentCount: 1, WinCount: 1}, fetchSharedHistory(t, viewer, other).TeamMatches)
}

func TestMatchOfCommonTeamCountsForTeammates(t *testing.T) {
	t.Parallel()
	server, viewer, other := createPair(t)
	teamID := server.InsertTeam(t, viewer, other)
	server.ExecuteSQL(t, "UPDATE team_members SET from_date = '2004-01-01'")
	insertWonMatch(t, server, server.InsertTeam(t), teamID, "2004-01-01")

	require.Equal(t, profileapi.SharedMatchRecord{TeammateCount: 1}, fetchSharedHistory(t, viewer, other).TeamMatches)
}

func TestSharedLobbyIsScoredFromTheViewersSide(t *testing.T) {
	t.Parallel()
	server, viewer, other := createPair(t)
	lobbyID := uuid.New()
	server.ExecuteSQL(t, `INSERT INTO lobbies (id, kind, host_id, title, game, starts_at, status, score_a, score_b)
		VALUES ($1, 'five_v_five', $2, 'Mix', 'CS2', now(), 'finished', 13, 9)`, lobbyID, viewer.UserID)
	server.ExecuteSQL(t, "INSERT INTO lobby_players (lobby_id, user_id, side, played_at) VALUES ($1, $2, 'b', now()), ($1, $3, 'a', now())", lobbyID, viewer.UserID, other.UserID)

	require.Equal(t, profileapi.SharedMatchRecord{OpponentCount: 1, LossCount: 1}, fetchSharedHistory(t, viewer, other).LobbyMatches)
}

func TestSharedPhotosNeedBothConfirmations(t *testing.T) {
	t.Parallel()
	server, viewer, other := createPair(t)
	insertTaggedPhoto(t, server, map[*testserver.Client]string{viewer: "confirmed", other: "confirmed"})
	insertTaggedPhoto(t, server, map[*testserver.Client]string{viewer: "confirmed", other: "suggested"})

	require.EqualValues(t, 1, fetchSharedHistory(t, viewer, other).PhotoCount)
	require.Len(t, testserver.DecodeJSON[galleryapi.PhotoPage](t, viewer.Get(t, "/users/"+other.UserID.String()+"/shared-photos")).Items, 1)
}
