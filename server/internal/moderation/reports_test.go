package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/forum/forumapi"
	"homespawn/internal/moderation/moderationapi"
	"homespawn/internal/testserver"
)

func createModeratorAndPost(t *testing.T) (*testserver.Client, forumapi.Post) {
	t.Helper()
	server := testserver.New(t)
	author := server.CreateMember(t)
	return server.CreateModerator(t), author.CreatePost(t, author.CreateThread(t, 1), "Cheap skins", author.UploadImage(t).ID)
}

func sendReport(t *testing.T, reporter *testserver.Client, targetType string, targetID uuid.UUID) *testserver.Response {
	t.Helper()
	return reporter.PostJSON(t, "/reports", moderationapi.ReportInput{TargetType: targetType, TargetID: targetID, Reason: "Spam"})
}

func sendDecision(t *testing.T, moderator *testserver.Client, decision moderationapi.ModerationDecisionInputDecision, targetType string, targetID uuid.UUID) *testserver.Response {
	t.Helper()
	return moderator.PostJSON(t, "/moderation-decisions", moderationapi.ModerationDecisionInput{TargetType: targetType, TargetID: targetID, Decision: decision})
}

func fetchCases(t *testing.T, moderator *testserver.Client, filter string) []moderationapi.ModerationCase {
	t.Helper()
	return testserver.DecodeJSON[moderationapi.ModerationCasePage](t, moderator.Get(t, "/moderation-cases?filter="+filter)).Items
}

func TestSecondReportOfTargetIsRefused(t *testing.T) {
	t.Parallel()
	reporter, post := createModeratorAndPost(t)
	sendReport(t, reporter, "post", post.ID).RequireStatus(t, http.StatusCreated)

	response := sendReport(t, reporter, "post", post.ID)

	require.Equal(t, "Already reported", response.RequireError(t, http.StatusUnprocessableEntity, "already_reported").Message)
}

func TestInvisibleTargetCannotBeReported(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	player := server.CreateMember(t)
	topic := player.CreateTopic(t, server.InsertTeamSection(t, player), "Tactics", "Rush B")

	sendReport(t, server.CreateMember(t), "topic", topic.ID).RequireStatus(t, http.StatusNotFound)
}

func TestQueueGroupsReportsWithTheirContent(t *testing.T) {
	t.Parallel()
	moderator, post := createModeratorAndPost(t)

	for range 6 {
		sendReport(t, moderator.Server.CreateMember(t), "post", post.ID)
	}

	cases := fetchCases(t, moderator, "open")
	require.Len(t, cases, 1)
	require.EqualValues(t, 6, cases[0].OpenReportCount)
	require.Equal(t, post.BodyNodes, cases[0].Content.BodyNodes)
}

func TestDecisionMovesCaseAndClosesItsReports(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		decision             moderationapi.ModerationDecisionInputDecision
		expectedFilter       string
		expectedReportStatus moderationapi.ReportStatus
	}{{"hide", "hidden", "resolved"}, {"resolve", "closed", "resolved"}, {"reject", "closed", "rejected"}} {
		t.Run(string(testCase.decision), func(t *testing.T) {
			moderator, post := createModeratorAndPost(t)
			sendReport(t, moderator, "post", post.ID)

			sendDecision(t, moderator, testCase.decision, "post", post.ID)

			require.Equal(t, testCase.expectedReportStatus, fetchCases(t, moderator, testCase.expectedFilter)[0].LatestReports[0].Status)
		})
	}
}

func TestHidingAndRestoringPostUpdatesReplyCount(t *testing.T) {
	t.Parallel()
	moderator, post := createModeratorAndPost(t)

	sendDecision(t, moderator, "hide", "post", post.ID)
	require.Zero(t, moderator.FetchTopic(t, post.TopicID).ReplyCount)

	sendDecision(t, moderator, "restore", "post", post.ID)
	require.EqualValues(t, 1, moderator.FetchTopic(t, post.TopicID).ReplyCount)
}

func TestImageOfHiddenPostIsReadableOnlyByModerators(t *testing.T) {
	t.Parallel()
	moderator, post := createModeratorAndPost(t)

	sendDecision(t, moderator, "hide", "post", post.ID)

	moderator.Get(t, post.Images[0].URL).RequireStatus(t, http.StatusOK)
	moderator.Server.CreateMember(t).Get(t, post.Images[0].URL).RequireStatus(t, http.StatusNotFound)
}

func TestCaseOfDeletedContentCanBeClosed(t *testing.T) {
	t.Parallel()
	moderator, post := createModeratorAndPost(t)
	sendReport(t, moderator, "post", post.ID)
	moderator.Server.ExecuteSQL(t, "UPDATE posts SET deleted_at = now() WHERE id = $1", post.ID)

	sendDecision(t, moderator, "resolve", "post", post.ID)

	require.Nil(t, fetchCases(t, moderator, "closed")[0].Content)
}

func TestModeratorReadsOnlyTheReportedMessage(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	moderator := server.CreateModerator(t)
	sender := server.CreateMember(t)
	recipient := sender.CreateFriend(t)
	reported, private := sender.SendMessage(t, recipient, "Insult"), sender.SendMessage(t, recipient, "Secret")

	sendReport(t, recipient, "message", reported.ID)
	sendReport(t, moderator, "message", private.ID).RequireStatus(t, http.StatusNotFound)
	sendDecision(t, moderator, "resolve", "message", private.ID).RequireStatus(t, http.StatusNotFound)

	cases := fetchCases(t, moderator, "open")
	require.Len(t, cases, 1)
	require.Equal(t, reported.BodyNodes, cases[0].Content.BodyNodes)
}
