package profile_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"homespawn/internal/testproperty"
	"homespawn/internal/testserver"
)

// Each statement changes the rows that its parameter, a number from 0 to 2, selects.
var forumChanges = []string{
	`INSERT INTO posts (id, topic_id, post_number, author_id, body, created_at)
	 SELECT gen_random_uuid(), topics.id, nextval('post_numbers'), users.id, 'gg', make_date(2002 + $1, 1, 1)
	 FROM topics, users ORDER BY topics.title, users.id`,
	`UPDATE posts SET hidden = NOT hidden WHERE post_number % 5 = $1`,
	`UPDATE posts SET deleted_at = now() WHERE post_number % 7 = $1`,
	`UPDATE posts SET body = 'wp' WHERE post_number % 3 = $1`,
	`DELETE FROM posts WHERE post_number % 4 = $1`,
	`UPDATE topics SET hidden = NOT hidden WHERE title::integer <= $1`,
	`UPDATE topics SET section_id = (SELECT id FROM forum_sections WHERE "order" = $1) WHERE title::integer <> $1`,
	`UPDATE forum_sections SET kind = CASE kind WHEN 'team' THEN 'general' ELSE 'team' END WHERE "order" = $1`,
}

func TestPostCountsEqualPostsVisibleToGuests(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateMember(t)
	server.ExecuteSQL(t, `CREATE SEQUENCE post_numbers`)
	authorID := server.CreateMember(t).UserID

	testproperty.CheckProperty(t, func(propertyTest *rapid.T) {
		server.ExecuteSQL(t, `DELETE FROM posts; DELETE FROM user_post_counts; DELETE FROM topics; DELETE FROM forum_sections;
			SELECT setval('post_numbers', 1);
			INSERT INTO forum_sections (id, title, kind, "order") SELECT gen_random_uuid(), n, 'general', n FROM generate_series(0, 2) n`)
		server.ExecuteSQL(t, `INSERT INTO topics (id, section_id, author_id, title, post_count) SELECT id, id, $1, title, 1 FROM forum_sections`, authorID)
		for _, statement := range rapid.SliceOfN(rapid.SampledFrom(forumChanges), 4, 10).Draw(propertyTest, "statements") {
			server.ExecuteSQL(t, statement, rapid.IntRange(0, 2).Draw(propertyTest, "selector"))
		}

		require.Zero(propertyTest, testserver.QueryValue[int](t, server, `SELECT count(*) FROM user_post_counts
			FULL JOIN (SELECT author_id AS user_id, get_utc_year(created_at) AS year, count(*) FROM visible_posts(NULL) GROUP BY 1, 2) expected
			USING (user_id, year) WHERE coalesce(post_count, 0) <> coalesce(expected.count, 0)`))
	})
}
