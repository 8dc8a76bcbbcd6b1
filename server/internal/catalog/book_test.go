package catalog_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/catalog/catalogapi"
	"homespawn/internal/slice"
	"homespawn/internal/testserver"
)

// createBook creates the chapters A, B and C, and returns their paths by title.
func createBook(t *testing.T) (moderator *testserver.Client, chapterPaths map[string]string) {
	t.Helper()
	moderator, chapterPaths = testserver.New(t).CreateModerator(t), map[string]string{}
	for _, title := range []string{"A", "B", "C"} {
		response := moderator.PostJSON(t, "/book-chapters", catalogapi.BookChapterInput{Title: title, Body: "It began."})
		chapterPaths[title] = "/book-chapters/" + testserver.DecodeJSON[catalogapi.BookChapter](t, response).ID.String()
	}
	return moderator, chapterPaths
}

func fetchContents(t *testing.T, client *testserver.Client) []string {
	t.Helper()
	chapters := testserver.DecodeJSON[catalogapi.BookChapterPage](t, client.Get(t, "/book-chapters")).Items
	return slice.Map(chapters, func(chapter catalogapi.BookChapterSummary) string { return fmt.Sprint(chapter.Position, chapter.Title) })
}

func TestMovedChapterRenumbersTheOthers(t *testing.T) {
	t.Parallel()
	moderator, paths := createBook(t)

	moderator.PutJSON(t, paths["C"], catalogapi.BookChapterInput{Title: "C", Body: "Text", Position: new(int32(1)), Revision: 1})

	require.Equal(t, []string{"1C", "2A", "3B"}, fetchContents(t, moderator))
}

func TestPositionPastTheEndIsTheLast(t *testing.T) {
	t.Parallel()
	moderator, paths := createBook(t)

	moderator.PutJSON(t, paths["A"], catalogapi.BookChapterInput{Title: "A", Body: "Text", Position: new(int32(99)), Revision: 1})

	require.Equal(t, []string{"1B", "2C", "3A"}, fetchContents(t, moderator))
}

func TestDeletedChapterLeavesNoGap(t *testing.T) {
	t.Parallel()
	moderator, paths := createBook(t)

	moderator.Delete(t, paths["A"])

	require.Equal(t, []string{"1B", "2C"}, fetchContents(t, moderator))
}

func TestChapterNamesItsNeighbours(t *testing.T) {
	t.Parallel()
	moderator, paths := createBook(t)

	chapter := testserver.DecodeJSON[catalogapi.BookChapter](t, moderator.Server.Guest.Get(t, paths["B"]))

	require.Equal(t, []string{"A", "C"}, []string{chapter.Previous.Title, chapter.Next.Title})
}

func TestEditOfAnOlderRevisionIsRefused(t *testing.T) {
	t.Parallel()
	moderator, paths := createBook(t)
	input := catalogapi.BookChapterInput{Title: "A", Body: "Text", Revision: 1}
	moderator.PutJSON(t, paths["A"], input).RequireStatus(t, http.StatusOK)

	moderator.PutJSON(t, paths["A"], input).RequireError(t, http.StatusUnprocessableEntity, "edit_conflict")
}
