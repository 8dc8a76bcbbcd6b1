package importer_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/testserver"
)

var (
	// changedPasswordLine has the md5 hash of "awp4life".
	changedPasswordLine = strings.Replace(oldfoxLine, "f96a647378a1d8c87c978e277408791b", "f4b0b5a9799a632c975469b29f658aa4", 1)
	twoPosts            = archiveFiles{"posts.jsonl": firstPostLine + `{"id":2,"topicId":1,"authorId":1,"body":"Second","createdAt":1040000000}`}
	secondPostHidden    = archiveFiles{"posts.jsonl": firstPostLine + `{"id":2,"topicId":1,"authorId":1,"body":"Second","createdAt":1040000000,"hidden":true}`}
)

func TestRerunOfSameArchiveChangesNoRow(t *testing.T) {
	t.Parallel()
	server := startImportedServer(t, nil)
	const dumpQuery = "SELECT string_agg(concat(users, credentials, topics, posts), '') FROM users, credentials, topics, posts"
	expectedRows := testserver.QueryValue[string](t, server, dumpQuery)

	require.Empty(t, importFiles(t, server, nil))

	require.Equal(t, expectedRows, testserver.QueryValue[string](t, server, dumpQuery))
}

func TestRerunAppendsNewPostsAfterRepliesMadeHere(t *testing.T) {
	t.Parallel()
	server := startImportedServer(t, nil)
	server.CreateMember(t).CreatePost(t, getImportedID(t, server, "topics", "1"), "From the app")

	importFiles(t, server, twoPosts)

	require.Equal(t, []string{"First", "From the app", "Second"}, fetchBodies(t, server))
}

func TestRerunAppliesHidingToPostsAndCounters(t *testing.T) {
	t.Parallel()
	server := startImportedServer(t, twoPosts)

	importFiles(t, server, secondPostHidden)

	require.Equal(t, []string{"First"}, fetchBodies(t, server))
	require.Zero(t, server.Guest.FetchTopic(t, getImportedID(t, server, "topics", "1")).ReplyCount)
}

func TestRerunShowsPostThatOldSiteRestored(t *testing.T) {
	t.Parallel()
	server := startImportedServer(t, secondPostHidden)

	importFiles(t, server, twoPosts)

	require.Equal(t, []string{"First", "Second"}, fetchBodies(t, server))
}

func TestRerunKeepsPostHiddenHere(t *testing.T) {
	t.Parallel()
	server := startImportedServer(t, twoPosts)
	server.ExecuteSQL(t, "UPDATE posts SET hidden = true WHERE post_number = 2")

	importFiles(t, server, twoPosts)

	require.Equal(t, []string{"First"}, fetchBodies(t, server))
}

func TestRerunDoesNotRestoreDeletedPost(t *testing.T) {
	t.Parallel()
	server := startImportedServer(t, twoPosts)
	signInOldfox(t, server).Delete(t, "/posts/"+getImportedID(t, server, "posts", "2").String())

	importFiles(t, server, twoPosts)

	require.Equal(t, []string{"First"}, fetchBodies(t, server))
}

func TestRerunAppliesPasswordChangeOfLegacyAccount(t *testing.T) {
	t.Parallel()
	server := startImportedServer(t, nil)

	importFiles(t, server, archiveFiles{"users.jsonl": changedPasswordLine})

	sendSignIn(t, server, "awp4life").RequireStatus(t, http.StatusOK)
}

func TestRerunKeepsMigratedPassword(t *testing.T) {
	t.Parallel()
	server := startImportedServer(t, nil)
	signInOldfox(t, server)

	importFiles(t, server, archiveFiles{"users.jsonl": changedPasswordLine})

	sendSignIn(t, server, "headshot2002").RequireStatus(t, http.StatusOK)
}

func TestRerunGivesPostsToAuthorWhomFirstExportLacked(t *testing.T) {
	t.Parallel()
	server := startImportedServer(t, archiveFiles{"users.jsonl": ""})

	require.Empty(t, importFiles(t, server, nil))

	require.Equal(t, "oldfox", fetchPosts(t, server)[0].Author.Username)
}

func TestRerunAppliesNewBanToSignedInUser(t *testing.T) {
	t.Parallel()
	server := startImportedServer(t, nil)
	oldfox := signInOldfox(t, server)

	importFiles(t, server, archiveFiles{"bans.jsonl": `{"id":1,"userId":1,"reason":"Cheating","createdAt":1050000000}`})

	oldfox.Get(t, "/me").RequireStatus(t, http.StatusUnauthorized)
	sendSignIn(t, server, "headshot2002").RequireError(t, http.StatusForbidden, "account_banned")
}

func TestRerunDoesNotRestoreDeletedAccount(t *testing.T) {
	t.Parallel()
	server := startImportedServer(t, nil)
	signInOldfox(t, server).PostJSON(t, "/me/deletion", map[string]string{"password": "headshot2002", "contentPolicy": "anonymize"})

	require.Empty(t, importFiles(t, server, nil))

	sendSignIn(t, server, "headshot2002").RequireStatus(t, http.StatusUnauthorized)
	require.True(t, fetchPosts(t, server)[0].Author.IsDeleted)
}
