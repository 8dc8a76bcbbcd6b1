package search_test

import (
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"

	"homespawn/internal/search/searchapi"
	"homespawn/internal/slice"
	"homespawn/internal/testserver"
)

// fetchResults takes further parameters such as "year=2004".
func fetchResults(t *testing.T, viewer *testserver.Client, searchType, query string, parameters ...string) searchapi.SearchResultPage {
	t.Helper()
	path := "/search?type=" + searchType + "&q=" + url.QueryEscape(query) + "&" + strings.Join(parameters, "&")
	return testserver.DecodeJSON[searchapi.SearchResultPage](t, viewer.Get(t, path))
}

func fetchAllPages(t *testing.T, viewer *testserver.Client, searchType, query string) searchapi.SearchResultPage {
	t.Helper()
	results := fetchResults(t, viewer, searchType, query)
	for results.NextCursor != nil {
		page := fetchResults(t, viewer, searchType, query, "after="+*results.NextCursor)
		results = searchapi.SearchResultPage{Items: append(results.Items, page.Items...), NextCursor: page.NextCursor}
	}
	return results
}

func listTitles(page searchapi.SearchResultPage) []string {
	return slice.Map(page.Items, func(result searchapi.SearchResult) string { return result.Title })
}

func listSnippets(page searchapi.SearchResultPage) []string {
	return slice.Map(page.Items, func(result searchapi.SearchResult) string { return result.Snippet })
}

func createThread(t *testing.T, replies ...string) (author *testserver.Client, topicID uuid.UUID) {
	t.Helper()
	author = testserver.New(t).CreateMember(t)
	topicID = author.CreateThread(t, 1)
	for _, reply := range replies {
		author.CreatePost(t, topicID, reply)
	}
	return author, topicID
}

// insertLegacyPosts appends postCount posts of lowercase words, a second apart from the start of year, with IDs as an import assigns them.
func insertLegacyPosts(t *testing.T, author *testserver.Client, topicID uuid.UUID, year, postCount int, body string) {
	t.Helper()
	author.Server.ExecuteSQL(t, `
		INSERT INTO posts (id, topic_id, post_number, author_id, body, search_vector, created_at)
		SELECT (lpad(to_hex((extract(epoch FROM posted_at) * 1000)::bigint), 12, '0') || '70008000000000000000')::uuid,
		       $1, (SELECT max(post_number) FROM posts) + number, $2, $3::text, array_to_tsvector(string_to_array($3::text, ' ')), posted_at
		FROM generate_series(1, $4::integer) number,
		     LATERAL (SELECT make_timestamptz($5, 1, 1, 0, 0, 0) + (number - 1) * interval '1 second' AS posted_at) post`,
		topicID, author.UserID, body, postCount, year)
}
