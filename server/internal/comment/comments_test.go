package comment_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/comment"
	"homespawn/internal/comment/commentapi"
	"homespawn/internal/testserver"
)

func createAuthorAndTeam(t *testing.T) (*testserver.Client, uuid.UUID) {
	t.Helper()
	server := testserver.New(t)
	return server.CreateMember(t), server.InsertTeam(t)
}

func postComment(t *testing.T, author *testserver.Client, teamID uuid.UUID, body string) *testserver.Response {
	t.Helper()
	return author.PostJSON(t, "/comments", commentapi.CommentInput{TargetType: "team", TargetID: teamID, Body: body})
}

func createComment(t *testing.T, author *testserver.Client, teamID uuid.UUID, body string) commentapi.Comment {
	t.Helper()
	return testserver.DecodeJSON[commentapi.Comment](t, postComment(t, author, teamID, body))
}

func fetchPage(t *testing.T, client *testserver.Client, teamID uuid.UUID, after string) commentapi.CommentPage {
	t.Helper()
	return testserver.DecodeJSON[commentapi.CommentPage](t, client.Get(t, fmt.Sprintf("/comments?targetType=team&targetId=%s&after=%s", teamID, after)))
}

func TestCommentsArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	author, teamID := createAuthorAndTeam(t)
	for index := range 21 {
		createComment(t, author, teamID, fmt.Sprint("Comment ", index+1))
	}

	firstPage := fetchPage(t, author.Server.Guest, teamID, "")
	secondPage := fetchPage(t, author.Server.Guest, teamID, *firstPage.NextCursor)

	require.Equal(t, "Comment 21", firstPage.Items[0].Body)
	require.Len(t, secondPage.Items, 1)
	require.Equal(t, "Comment 1", secondPage.Items[0].Body)
}

func TestCommentOfEmptyTagsIsRefused(t *testing.T) {
	t.Parallel()
	author, teamID := createAuthorAndTeam(t)

	response := postComment(t, author, teamID, "<b></b>")

	response.RequireStatus(t, http.StatusUnprocessableEntity)
	require.Contains(t, string(response.Body), "Post is empty")
}

func TestRetriedCommentIsStoredOnce(t *testing.T) {
	t.Parallel()
	author, teamID := createAuthorAndTeam(t)

	for range 2 {
		createComment(t, author.WithHeader("Idempotency-Key", "retry"), teamID, "gg")
	}

	require.Len(t, fetchPage(t, author, teamID, "").Items, 1)
}

func TestCommentsOfInvisibleTargetAreNotFound(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author, target := server.CreateMember(t), server.CreateMember(t)
	input := commentapi.CommentInput{TargetType: "user", TargetID: target.UserID, Body: "gg"}
	created := testserver.DecodeJSON[commentapi.Comment](t, author.PostJSON(t, "/comments", input))

	server.ExecuteSQL(t, "UPDATE users SET deleted_at = now() WHERE id = $1", target.UserID)

	author.PostJSON(t, "/comments", input).RequireStatus(t, http.StatusNotFound)
	author.Get(t, "/comments?targetType=user&targetId="+target.UserID.String()).RequireStatus(t, http.StatusNotFound)
	author.Get(t, "/comments/"+created.ID.String()).RequireStatus(t, http.StatusNotFound)
}

func TestAuthorEditsComment(t *testing.T) {
	t.Parallel()
	author, teamID := createAuthorAndTeam(t)
	created := createComment(t, author, teamID, "Rush A")

	author.PutJSON(t, "/comments/"+created.ID.String(), commentapi.CommentUpdateInput{Body: "Rush B"})

	edited := fetchPage(t, author, teamID, "").Items[0]
	require.Equal(t, "Rush B", edited.Body)
	require.NotNil(t, edited.EditedAt)
}

func TestAuthorDeletesComment(t *testing.T) {
	t.Parallel()
	author, teamID := createAuthorAndTeam(t)

	author.Delete(t, "/comments/"+createComment(t, author, teamID, "gg").ID.String())

	require.Empty(t, fetchPage(t, author, teamID, "").Items)
}

func TestOnlyAuthorChangesComment(t *testing.T) {
	t.Parallel()
	author, teamID := createAuthorAndTeam(t)
	path, moderator := "/comments/"+createComment(t, author, teamID, "gg").ID.String(), author.Server.CreateModerator(t)

	moderator.PutJSON(t, path, commentapi.CommentUpdateInput{Body: "bg"}).RequireError(t, http.StatusForbidden, "not_author")
	moderator.Delete(t, path).RequireError(t, http.StatusForbidden, "not_author")
}

func TestBlockedAuthorsCommentIsNotListed(t *testing.T) {
	t.Parallel()
	author, teamID := createAuthorAndTeam(t)
	reader := author.Server.CreateMember(t)
	createComment(t, author, teamID, "gg")

	author.Server.InsertBlock(t, reader, author)

	require.Empty(t, fetchPage(t, reader, teamID, "").Items)
}

func TestHiddenCommentIsNeitherListedNorCounted(t *testing.T) {
	t.Parallel()
	author, teamID := createAuthorAndTeam(t)
	createComment(t, author, teamID, "gg")
	hidden := createComment(t, author, teamID, "Spam")

	author.Server.HideContent(t, "comment", hidden.ID)

	counts, err := comment.CountComments(t.Context(), author.Server.Pool, "team", []uuid.UUID{teamID})
	require.NoError(t, err)
	require.EqualValues(t, 1, counts[teamID])
	require.Len(t, fetchPage(t, author, teamID, "").Items, 1)
}
