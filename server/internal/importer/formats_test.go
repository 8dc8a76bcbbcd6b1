package importer_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homespawn/internal/importer"
	"homespawn/internal/testserver"
)

func TestImportAcceptsByteOrderMarkCRLFBlankLinesAndUnknownFields(t *testing.T) {
	t.Parallel()
	server := startImportedServer(t, archiveFiles{
		"posts.jsonl": "\ufeff" + `{"id":"1","topicId":"1","authorId":1.0,"body":"First","createdAt":"1030000000","ip":null}` + "\r\n \r\n",
	})

	require.Equal(t, "oldfox", fetchPosts(t, server)[0].Author.Username)
}

func TestImportNumbersPostsByTimeAndThenByID(t *testing.T) {
	t.Parallel()
	server := startImportedServer(t, archiveFiles{"posts.jsonl": `
		{"id":10,"topicId":1,"authorId":1,"body":"Third","createdAt":1040000000}
		{"id":9,"topicId":1,"authorId":1,"body":"Second","createdAt":"2002-12-16 01:53:20+01"}
		{"id":11,"topicId":1,"authorId":1,"body":"First","createdAt":"2002-09-01T10:00:00+02:00"}`})

	require.Equal(t, []string{"First", "Second", "Third"}, fetchBodies(t, server))
}

func TestImportReadsLocalTimeInGivenZone(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	archive := buildArchive(archiveFiles{"posts.jsonl": `{"id":1,"topicId":1,"authorId":1,"body":"x","createdAt":"2004-10-31 02:30:00"}`})

	runImport(t, server, importer.Importer{Archive: archive, TimeZone: time.FixedZone("", 3600)})

	require.Equal(t, time.Date(2004, time.October, 31, 1, 30, 0, 0, time.UTC), fetchPosts(t, server)[0].CreatedAt)
}

func TestImportShowsUnknownAndAbsentAuthorsAsFormerMembers(t *testing.T) {
	t.Parallel()
	server := startImportedServer(t, archiveFiles{"posts.jsonl": `
		{"id":1,"topicId":1,"authorId":404,"body":"First","createdAt":1030000000}
		{"id":2,"topicId":1,"authorId":null,"body":"Second","createdAt":1030000001}`})

	posts := fetchPosts(t, server)
	require.Equal(t, []string{"Former member", "Former member"}, []string{posts[0].Author.Username, posts[1].Author.Username})
}

func TestImportExemptsBodyFromLengthLimit(t *testing.T) {
	t.Parallel()
	body := strings.Repeat("rush B ", 20000)

	server := startImportedServer(t, archiveFiles{"posts.jsonl": strings.Replace(firstPostLine, "First", body, 1)})

	require.Equal(t, []string{body}, fetchBodies(t, server))
}

func TestImportReportsBadRowAndKeepsTheRest(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for expectedCause, badLine := range map[string]string{
		"not valid JSON":          `{"id":2,"topicId":1,"bo`,
		"not a JSON object":       `[1,2]`,
		"not UTF-8":               `{"id":2,"topicId":1,"body":"` + "\xb9\xe8" + `","createdAt":1}`,
		"NUL character":           `{"id":2,"topicId":1,"body":"a\u0000","createdAt":1}`,
		"body is missing":         `{"id":2,"topicId":1,"createdAt":1}`,
		"--time-zone":             `{"id":2,"topicId":1,"body":"x","createdAt":"2004-10-31 02:30:00"}`,
		"RFC 3339":                `{"id":2,"topicId":1,"body":"x","createdAt":"01/02/2004"}`,
		"Unix time is in seconds": `{"id":2,"topicId":1,"body":"x","createdAt":1030000000000}`,
		"true or false":           `{"id":2,"topicId":1,"body":"x","createdAt":1,"hidden":"maybe"}`,
		"topicId 7 is not":        `{"id":2,"topicId":7,"body":"x","createdAt":1}`,
		"duplicate id 1":          `{"id":"1","topicId":1,"body":"x","createdAt":1}`,
		"longer than 8 MiB":       strings.Repeat("x", 8<<20+1),
	} {
		t.Run(expectedCause, func(t *testing.T) {
			problems := importFiles(t, server, archiveFiles{"users.jsonl": "", "posts.jsonl": firstPostLine + "\n" + badLine})

			require.Len(t, problems, 1)
			require.Regexp(t, `^posts\.jsonl:3: .*`+expectedCause, problems[0])
			require.Equal(t, []string{"First"}, fetchBodies(t, server))
		})
	}
}

func TestCollidingUsernameStaysWithEarlierAccount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	problems := importFiles(t, server, archiveFiles{"users.jsonl": `{"id":2,"username":" OldFox","joinedAt":1090000000}` + "\n" + oldfoxLine})

	require.Equal(t, []string{`users.jsonl:1: username "OldFox" collides with the username on line 2`}, problems)
}

func TestPostsAreNotGivenToExistingUserOfSameName(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateUser(t, testserver.UserOptions{Username: "OLDFOX"})

	problems := importFiles(t, server, nil)

	require.Len(t, problems, 1)
	require.True(t, fetchPosts(t, server)[0].Author.IsDeleted)
}

func TestImportAcceptsEmptyAndRepeatedEmails(t *testing.T) {
	t.Parallel()
	server := startImportedServer(t, archiveFiles{"users.jsonl": `
		{"id":1,"username":"a","joinedAt":1,"email":"","emailVerified":true}
		{"id":2,"username":"b","joinedAt":1,"email":"clan@example.org","emailVerified":true}
		{"id":3,"username":"c","joinedAt":1,"email":"clan@example.org"}`})

	require.Equal(t, []string{"b"}, testserver.QueryValue[[]string](t, server, "SELECT array_agg(username) FROM users WHERE email_verified_at IS NOT NULL"))
}

func TestTeamSectionWithoutKnownTeamIsForModeratorsOnly(t *testing.T) {
	t.Parallel()
	server := startImportedServer(t, archiveFiles{"sections.jsonl": `{"id":1,"title":"Clan","kind":"team","teamId":9}`})
	topicPath := "/topics/" + getImportedID(t, server, "topics", "1").String()

	server.CreateMember(t).Get(t, topicPath).RequireStatus(t, http.StatusNotFound)
	server.CreateModerator(t).Get(t, topicPath).RequireStatus(t, http.StatusOK)
}

func TestPostIsImportedWithOnlyItsReadableImages(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	problems := importFiles(t, server, archiveFiles{
		"posts.jsonl":       `{"id":1,"topicId":1,"body":"x","createdAt":1,"images":["absent.png","../users.jsonl","lan\\ace.png"]}`,
		"media/lan/ace.png": string(testserver.EncodePNG(t, 4, 3)),
	})

	require.Len(t, problems, 2)
	images := fetchPosts(t, server)[0].Images
	require.Len(t, images, 1)
	server.Guest.Get(t, images[0].URL).RequireStatus(t, http.StatusOK)
}

func TestDryRunReportsProblemsAndStoresNothing(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	archive := buildArchive(archiveFiles{"posts.jsonl": firstPostLine + `{"id":2,"topicId":7,"body":"x","createdAt":1}`})

	problems := runImport(t, server, importer.Importer{Archive: archive, IsDryRun: true})

	require.Len(t, problems, 1)
	require.Zero(t, testserver.QueryValue[int](t, server, "SELECT (SELECT count(*) FROM users) + (SELECT count(*) FROM legacy_ids)"))
}
