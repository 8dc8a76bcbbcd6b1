package account_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"homespawn/internal/account/accountapi"
	"homespawn/internal/guestbook/guestbookapi"
	"homespawn/internal/prediction"
	"homespawn/internal/prediction/predictionapi"
	"homespawn/internal/profile/profileapi"
	"homespawn/internal/testserver"
)

func deleteAccount(t *testing.T, member *testserver.Client, contentPolicy accountapi.DeletedContentPolicy) {
	t.Helper()
	input := accountapi.AccountDeletionInput{Password: oldPassword, ContentPolicy: contentPolicy}
	member.PostJSON(t, "/me/deletion", input).RequireStatus(t, http.StatusNoContent)
	member.Server.RunJobs(t)
}

// listTablesContaining returns the tables with a row that matches the regular expression pattern.
func listTablesContaining(t *testing.T, server *mailServer, pattern string) []string {
	t.Helper()
	return testserver.QueryValue[[]string](t, server.Server, `SELECT ARRAY(
		SELECT tablename::text FROM (SELECT tablename FROM pg_tables WHERE schemaname = 'public' OFFSET 0) tables
		WHERE query_to_xml(format('TABLE %I', tablename), false, false, '')::text ~* $1)`, pattern)
}

func TestDeletionLeavesNoPersonalDataInAnyTable(t *testing.T) {
	t.Parallel()
	server, member, _ := startReset(t)
	server.InsertTeam(t, member)
	member.PutJSON(t, "/me/profile", profileapi.ProfileInput{Bio: "Lives at Elm Street"}).RequireStatus(t, http.StatusNoContent)
	const personalData = "oldfox|fox@example.org|Elm Street"
	require.NotEmpty(t, listTablesContaining(t, server, personalData))

	deleteAccount(t, member, "anonymize")

	require.Empty(t, listTablesContaining(t, server, personalData))
	server.RequireBalancesMatchLedger(t)
}

func TestDeletionEndsAccessToAccountProfileAndAvatar(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	member := server.createAccount(t)
	avatar := member.UploadImage(t)
	member.PutJSON(t, "/me/profile", profileapi.ProfileInput{AvatarID: &avatar.ID}).RequireStatus(t, http.StatusNoContent)

	deleteAccount(t, member, "anonymize")

	member.Get(t, "/me").RequireStatus(t, http.StatusUnauthorized)
	server.signIn(t, oldPassword).RequireStatus(t, http.StatusUnauthorized)
	server.Guest.Get(t, "/users/"+member.UserID.String()).RequireStatus(t, http.StatusNotFound)
	server.Guest.Get(t, avatar.URL).RequireStatus(t, http.StatusNotFound)
}

func TestDeletionErasesSentMessagesAndKeepsReplies(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	member := server.createAccount(t)
	friend := member.CreateFriend(t)
	member.SendMessage(t, friend, "Private question")
	friend.SendMessage(t, member, "Private answer")

	deleteAccount(t, member, "anonymize")

	require.Empty(t, listTablesContaining(t, server, "Private question"))
	require.Contains(t, string(friend.Get(t, "/conversations").Body), "Private answer")
}

func TestDeletionKeepsLegacyID(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	member := server.createAccount(t)
	server.ExecuteSQL(t, "UPDATE users SET auth_id = '212'")

	deleteAccount(t, member, "anonymize")

	require.Equal(t, "212", testserver.QueryValue[string](t, server.Server, "SELECT auth_id FROM users"))
}

func TestAnonymizedPostsStayReadable(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	member := server.createAccount(t)
	topicID := member.CreateThread(t, 1)

	deleteAccount(t, member, "anonymize")

	post := server.Guest.FetchPostPage(t, topicID, "").Items[0]
	require.Equal(t, []string{"Former member", "Post 1"}, []string{post.Author.Username, post.Body})
}

func TestErasureRemovesOwnContentAndKeepsReplies(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	member, other, sectionID := server.createAccount(t), server.CreateMember(t), server.InsertSection(t)
	member.CreateTopic(t, sectionID, "Regretted title", "Regretted post")
	topicID := member.CreateTopic(t, sectionID, "LAN", "Regretted post").ID
	other.CreatePost(t, topicID, "Reply")
	member.CreatePost(t, topicID, "Regretted reply", member.UploadImage(t).ID)
	member.PostJSON(t, fmt.Sprintf("/users/%s/guestbook-entries", other.UserID), guestbookapi.GuestbookEntryInput{Body: "Regretted entry"})

	deleteAccount(t, member, "erase")

	require.Empty(t, listTablesContaining(t, server, "Regretted"))
	require.Zero(t, testserver.QueryValue[int](t, server.Server, "SELECT count(target_id) FROM uploads"))
	require.EqualValues(t, 1, other.FetchTopic(t, topicID).PostCount)
}

func TestDeletionDuringScoringLeavesNoLeaderboardEntry(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	member, moderator := server.createAccount(t), server.CreateModerator(t)
	match := moderator.CreateMatch(t, server.BuildMatchInput(t, 3))
	member.PostJSON(t, "/predictions", predictionapi.PredictionInput{MatchID: match.ID, PickA: 2}).RequireStatus(t, http.StatusCreated)
	moderator.SetMatchResult(t, match, testserver.BuildFinishedResult("aa"))
	var deletion *testserver.Response
	var scoringError error

	// The lock stops the deletion between the user's row and the user's predictions.
	server.InterleaveWrites(t, "LOCK profiles IN SHARE MODE", func() {
		deletion = member.PostJSON(t, "/me/deletion", accountapi.AccountDeletionInput{Password: oldPassword, ContentPolicy: "anonymize"})
	}, func() {
		scoringError = pgx.BeginFunc(t.Context(), server.Pool, func(tx pgx.Tx) error { return prediction.ScorePredictions(t.Context(), tx, match.ID) })
	})

	deletion.RequireStatus(t, http.StatusNoContent)
	require.NoError(t, scoringError)
	require.Zero(t, testserver.QueryValue[int](t, server.Server, "SELECT count(*) FROM prediction_scores"))
}
