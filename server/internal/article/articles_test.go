package article_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/article"
	"homespawn/internal/article/articleapi"
	"homespawn/internal/comment/commentapi"
	"homespawn/internal/slice"
	"homespawn/internal/testserver"
)

func createEditor(t *testing.T) (editor, guest *testserver.Client) {
	t.Helper()
	server := testserver.New(t)
	return server.CreateModerator(t), server.Guest
}

func buildDraftInput(title string) articleapi.ArticleInput {
	input := testserver.BuildNewsInput(title)
	input.IsPublished = false
	return input
}

func listTitles(items []articleapi.ArticleSummary) []string {
	return slice.Map(items, func(item articleapi.ArticleSummary) string { return item.Title })
}

func fetchPage(t *testing.T, reader *testserver.Client, path string) articleapi.ArticlePage {
	t.Helper()
	return testserver.DecodeJSON[articleapi.ArticlePage](t, reader.Get(t, path))
}

func updateArticle(t *testing.T, editor *testserver.Client, current articleapi.Article, input articleapi.ArticleInput) *testserver.Response {
	t.Helper()
	return editor.PutJSON(t, fmt.Sprintf("/articles/%s?revision=%d", current.ID, current.Revision), input)
}

func createComment(t *testing.T, author *testserver.Client, articleID uuid.UUID) commentapi.Comment {
	t.Helper()
	input := commentapi.CommentInput{TargetType: "article", TargetID: articleID, Body: "See you there"}
	return testserver.DecodeJSON[commentapi.Comment](t, author.PostJSON(t, "/comments", input))
}

func TestListPagesNewestFirst(t *testing.T) {
	t.Parallel()
	editor, guest := createEditor(t)
	for number := 1; number <= 21; number++ {
		editor.CreateArticle(t, testserver.BuildNewsInput(fmt.Sprint("News ", number)))
	}

	firstPage := fetchPage(t, guest, "/articles?kind=news")
	secondPage := fetchPage(t, guest, "/articles?kind=news&after="+*firstPage.NextCursor)

	require.Equal(t, "News 21", firstPage.Items[0].Title)
	require.Equal(t, []string{"News 1"}, listTitles(secondPage.Items))
}

func TestListFiltersByKindAndCategory(t *testing.T) {
	t.Parallel()
	editor, guest := createEditor(t)
	guide, hardwareNews := testserver.BuildNewsInput("Smokes"), testserver.BuildNewsInput("New mice")
	guide.Kind, hardwareNews.Category = articleapi.ArticleKindGuide, "Hardware"
	for _, input := range []articleapi.ArticleInput{guide, hardwareNews, testserver.BuildNewsInput("Cup final")} {
		editor.CreateArticle(t, input)
	}

	require.Equal(t, []string{"Cup final"}, listTitles(fetchPage(t, guest, "/articles?kind=news&category=Esport").Items))
}

func TestCategoryTypedInAnotherCaseJoinsTheExistingOne(t *testing.T) {
	t.Parallel()
	editor, guest := createEditor(t)
	input := testserver.BuildNewsInput("Cup final")
	editor.CreateArticle(t, input)
	input.Category = " esport "
	editor.CreateArticle(t, input)

	categories := testserver.DecodeJSON[articleapi.ArticleCategoryList](t, guest.Get(t, "/article-categories?kind=news"))

	require.Equal(t, []string{"Esport"}, categories.Items)
}

func TestDraftAndItsCoverAreInvisibleToMembers(t *testing.T) {
	t.Parallel()
	editor, _ := createEditor(t)
	member, input := editor.Server.CreateMember(t), buildDraftInput("Embargoed")
	input.CoverID = new(editor.UploadImage(t).ID)
	draft := editor.CreateArticle(t, input)

	member.Get(t, "/articles/"+draft.ID.String()).RequireError(t, http.StatusNotFound, "article_not_found")
	member.Get(t, draft.Cover.URL).RequireStatus(t, http.StatusNotFound)
}

func TestDraftIsListedAmongDraftsOnly(t *testing.T) {
	t.Parallel()
	editor, _ := createEditor(t)
	editor.CreateArticle(t, buildDraftInput("Embargoed"))

	require.Empty(t, fetchPage(t, editor, "/articles?kind=news").Items)
	require.Equal(t, []string{"Embargoed"}, listTitles(fetchPage(t, editor, "/article-drafts?kind=news").Items))
}

func TestPublishedDraftIsListedByItsPublication(t *testing.T) {
	t.Parallel()
	editor, guest := createEditor(t)
	draft := editor.CreateArticle(t, buildDraftInput("Embargoed"))
	editor.CreateArticle(t, testserver.BuildNewsInput("Cup final"))

	updateArticle(t, editor, draft, testserver.BuildNewsInput("Released")).RequireStatus(t, http.StatusOK)

	require.Equal(t, []string{"Released", "Cup final"}, listTitles(fetchPage(t, guest, "/articles?kind=news").Items))
}

func TestRepublishingKeepsTheFirstPublicationTime(t *testing.T) {
	t.Parallel()
	editor, _ := createEditor(t)
	published := editor.CreateArticle(t, testserver.BuildNewsInput("Cup final"))
	withdrawn := testserver.DecodeJSON[articleapi.Article](t, updateArticle(t, editor, published, buildDraftInput("Cup final")))

	republished := testserver.DecodeJSON[articleapi.Article](t, updateArticle(t, editor, withdrawn, testserver.BuildNewsInput("Cup final")))

	require.Equal(t, published.ListedAt, republished.ListedAt)
}

func TestEditOfAnOldRevisionIsRefused(t *testing.T) {
	t.Parallel()
	editor, _ := createEditor(t)
	original := editor.CreateArticle(t, testserver.BuildNewsInput("Cup final"))
	updateArticle(t, editor, original, testserver.BuildNewsInput("First edit")).RequireStatus(t, http.StatusOK)

	updateArticle(t, editor, original, testserver.BuildNewsInput("Second edit")).RequireError(t, http.StatusUnprocessableEntity, "edit_conflict")
}

func TestInvalidArticleIsRefused(t *testing.T) {
	t.Parallel()
	editor, _ := createEditor(t)
	for expectedCode, changeInput := range map[string]func(input *articleapi.ArticleInput){
		"body_empty": func(input *articleapi.ArticleInput) { input.Body = "[b][/b]" },
		"invalid_field": func(input *articleapi.ArticleInput) {
			input.Kind, input.Score = articleapi.ArticleKindReview, new(int32(101))
		},
		"score_required":     func(input *articleapi.ArticleInput) { input.Kind = articleapi.ArticleKindReview },
		"score_not_allowed":  func(input *articleapi.ArticleInput) { input.Score = new(int32(80)) },
		"upload_unavailable": func(input *articleapi.ArticleInput) { input.CoverID = new(uuid.New()) },
	} {
		input := testserver.BuildNewsInput("Cup final")
		changeInput(&input)
		editor.PostJSON(t, "/articles", input).RequireError(t, http.StatusUnprocessableEntity, expectedCode)
	}
}

func TestDeletionMakesCoverAndCommentsUnreadable(t *testing.T) {
	t.Parallel()
	editor, guest := createEditor(t)
	input := testserver.BuildNewsInput("Cup final")
	input.CoverID = new(editor.UploadImage(t).ID)
	news := editor.CreateArticle(t, input)
	comment := createComment(t, editor, news.ID)

	editor.Delete(t, "/articles/"+news.ID.String()).RequireStatus(t, http.StatusNoContent)

	guest.Get(t, news.Cover.URL).RequireStatus(t, http.StatusNotFound)
	guest.Get(t, "/comments/"+comment.ID.String()).RequireStatus(t, http.StatusNotFound)
}

func TestDeletionErasesHiddenComments(t *testing.T) {
	t.Parallel()
	editor, _ := createEditor(t)
	news := editor.CreateArticle(t, testserver.BuildNewsInput("Cup final"))
	editor.Server.HideContent(t, "comment", createComment(t, editor, news.ID).ID)

	editor.Delete(t, "/articles/"+news.ID.String()).RequireStatus(t, http.StatusNoContent)

	require.Zero(t, testserver.QueryValue[int](t, editor.Server, "SELECT count(*) FROM comments"))
}

func TestTopNewsAreTheNewestWithTheirCommentCounts(t *testing.T) {
	t.Parallel()
	editor, _ := createEditor(t)
	editor.CreateArticle(t, testserver.BuildNewsInput("Older"))
	createComment(t, editor, editor.CreateArticle(t, testserver.BuildNewsInput("Newer")).ID)

	topNews, err := article.ListTopNews(t.Context(), editor.Server.Pool, 1)

	require.NoError(t, err)
	require.Equal(t, []string{"Newer"}, listTitles(topNews))
	require.EqualValues(t, 1, topNews[0].CommentCount)
}
