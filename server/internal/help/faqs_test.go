package help_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"homespawn/internal/help/helpapi"
	"homespawn/internal/slice"
	"homespawn/internal/testserver"
)

// createFaqs returns a moderator, and the path of each new entry by its title.
func createFaqs(t *testing.T, titles ...string) (*testserver.Client, map[string]string) {
	t.Helper()
	moderator, paths := testserver.New(t).CreateModerator(t), map[string]string{}
	for _, title := range titles {
		faq := testserver.DecodeJSON[helpapi.Faq](t, moderator.PostJSON(t, "/faqs", helpapi.FaqInput{Title: title, Body: "Yes."}))
		paths[title] = "/faqs/" + faq.ID.String()
	}
	return moderator, paths
}

func fetchNumberedTitles(t *testing.T, server *testserver.Server) []string {
	t.Helper()
	page := testserver.DecodeJSON[helpapi.FaqPage](t, server.Guest.Get(t, "/faqs"))
	return slice.Map(page.Items, func(faq helpapi.Faq) string { return fmt.Sprint(faq.Position, faq.Title) })
}

func TestNewFaqComesLast(t *testing.T) {
	t.Parallel()
	moderator, _ := createFaqs(t, "A", "B")

	require.Equal(t, []string{"1A", "2B"}, fetchNumberedTitles(t, moderator.Server))
}

func TestMoveRenumbersTheOtherFaqs(t *testing.T) {
	t.Parallel()
	moderator, paths := createFaqs(t, "A", "B", "C")
	for position, expectedTitles := range map[int32][]string{1: {"1B", "2A", "3C"}, 2: {"1A", "2B", "3C"}, 99: {"1A", "2C", "3B"}} {
		moderator.PutJSON(t, paths["B"], helpapi.FaqInput{Title: "B", Body: "Yes.", Position: &position}).RequireStatus(t, http.StatusOK)

		require.Equal(t, expectedTitles, fetchNumberedTitles(t, moderator.Server))
	}
}

func TestDeletionMovesLaterFaqsUp(t *testing.T) {
	t.Parallel()
	moderator, paths := createFaqs(t, "A", "B", "C")

	moderator.Delete(t, paths["A"]).RequireStatus(t, http.StatusNoContent)

	require.Equal(t, []string{"1B", "2C"}, fetchNumberedTitles(t, moderator.Server))
}

func TestEditOfUnknownFaqChangesNothing(t *testing.T) {
	t.Parallel()
	moderator, _ := createFaqs(t, "A")

	response := moderator.PutJSON(t, "/faqs/"+uuid.NewString(), helpapi.FaqInput{Title: "B", Body: "Yes.", Position: new(int32(1))})

	response.RequireError(t, http.StatusNotFound, "faq_not_found")
	require.Equal(t, []string{"1A"}, fetchNumberedTitles(t, moderator.Server))
}
