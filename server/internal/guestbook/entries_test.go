package guestbook_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/guestbook/guestbookapi"
	"homespawn/internal/testserver"
)

func signGuestbook(t *testing.T, author, owner *testserver.Client, body string) *testserver.Response {
	t.Helper()
	return author.PostJSON(t, fmt.Sprintf("/users/%s/guestbook-entries", owner.UserID), guestbookapi.GuestbookEntryInput{Body: body})
}

func fetchPage(t *testing.T, owner *testserver.Client, after string) guestbookapi.GuestbookEntryPage {
	t.Helper()
	return testserver.DecodeJSON[guestbookapi.GuestbookEntryPage](t, owner.Get(t, fmt.Sprintf("/users/%s/guestbook-entries?after=%s", owner.UserID, after)))
}

func createEntry(t *testing.T) (author, owner *testserver.Client, entryPath string) {
	t.Helper()
	server := testserver.New(t)
	author, owner = server.CreateMember(t), server.CreateMember(t)
	entry := testserver.DecodeJSON[guestbookapi.GuestbookEntry](t, signGuestbook(t, author, owner, "gg"))
	return author, owner, "/guestbook-entries/" + entry.ID.String()
}

func TestGuestbookIsPagedNewestFirst(t *testing.T) {
	t.Parallel()
	author, owner, _ := createEntry(t)
	for range 20 {
		signGuestbook(t, author, owner, "wp")
	}

	lastPage := fetchPage(t, owner, *fetchPage(t, owner, "").NextCursor)

	require.Len(t, lastPage.Items, 1)
	require.Equal(t, "gg", lastPage.Items[0].Body)
}

func TestEmptyEntryIsRefused(t *testing.T) {
	t.Parallel()
	author, owner, _ := createEntry(t)

	signGuestbook(t, author, owner, "<b></b>").RequireStatus(t, http.StatusUnprocessableEntity)
}

func TestAuthorEditsEntry(t *testing.T) {
	t.Parallel()
	author, owner, entryPath := createEntry(t)

	author.PutJSON(t, entryPath, guestbookapi.GuestbookEntryInput{Body: "gg wp"}).RequireStatus(t, http.StatusOK)

	require.Equal(t, "gg wp", fetchPage(t, owner, "").Items[0].Body)
}

func TestOnlyAuthorDeletesEntry(t *testing.T) {
	t.Parallel()
	author, owner, entryPath := createEntry(t)

	owner.Delete(t, entryPath).RequireError(t, http.StatusForbidden, "not_author")
	author.Delete(t, entryPath).RequireStatus(t, http.StatusNoContent)

	require.Empty(t, fetchPage(t, owner, "").Items)
}

func TestOnlyOwnerHidesEntry(t *testing.T) {
	t.Parallel()
	author, owner, entryPath := createEntry(t)
	input := guestbookapi.GuestbookVisibilityInput{IsHidden: true}

	author.PutJSON(t, entryPath+"/visibility", input).RequireStatus(t, http.StatusNotFound)
	owner.PutJSON(t, entryPath+"/visibility", input).RequireStatus(t, http.StatusNoContent)

	require.Empty(t, fetchPage(t, owner, "").Items)
}

func TestOwnerCannotRestoreEntryHiddenByModerator(t *testing.T) {
	t.Parallel()
	_, owner, entryPath := createEntry(t)
	entryID := fetchPage(t, owner, "").Items[0].ID
	owner.Server.HideContent(t, "guestbook_entry", entryID)

	owner.PutJSON(t, entryPath+"/visibility", guestbookapi.GuestbookVisibilityInput{IsHidden: false})

	require.Empty(t, fetchPage(t, owner, "").Items)
}

func TestBlockedUserCannotWrite(t *testing.T) {
	t.Parallel()
	author, owner, entryPath := createEntry(t)
	owner.Server.InsertBlock(t, owner, author)

	signGuestbook(t, author, owner, "hi").RequireError(t, http.StatusForbidden, "guestbook_unavailable")
	author.PutJSON(t, entryPath, guestbookapi.GuestbookEntryInput{Body: "hi"}).RequireError(t, http.StatusForbidden, "guestbook_unavailable")
}

func TestOwnersBlockHidesEntryFromVisitors(t *testing.T) {
	t.Parallel()
	author, owner, entryPath := createEntry(t)

	owner.Server.InsertBlock(t, owner, author)

	owner.Server.Guest.Get(t, entryPath).RequireStatus(t, http.StatusNotFound)
}

func TestBlockedAuthorDeletesEntry(t *testing.T) {
	t.Parallel()
	author, owner, entryPath := createEntry(t)

	owner.Server.InsertBlock(t, owner, author)

	author.Delete(t, entryPath).RequireStatus(t, http.StatusNoContent)
}
