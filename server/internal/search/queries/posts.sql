-- Posts are searched in two phases, because no single plan suits both common and rare words.
-- Each phase checks visibility for one candidate at a time, newest first, until the page is full.
-- A parameter in a scalar subquery is hidden from the planner, which therefore keeps one plan.

-- name: FindRecentPostIDs :many
SELECT candidate.id FROM (
    SELECT recent.id FROM (
        SELECT posts.id, posts.topic_id, posts.author_id, posts.search_vector FROM posts
        WHERE posts.id >= (SELECT @min_id::uuid) AND posts.id < (SELECT @before_id::uuid)
        ORDER BY posts.id DESC LIMIT 10000
    ) recent
    WHERE recent.search_vector @@ (SELECT CAST(@search_query::text AS tsquery))
      AND coalesce(recent.author_id = (SELECT sqlc.narg(author_id)::uuid), true)
      AND ((SELECT sqlc.narg(section_id)::uuid) IS NULL
           OR (SELECT topics.section_id FROM topics WHERE topics.id = recent.topic_id) = (SELECT sqlc.narg(section_id)::uuid))
    ORDER BY recent.id DESC OFFSET 0
) candidate
WHERE (SELECT true FROM visible_posts(@viewer_id::uuid) post WHERE post.id = candidate.id)
ORDER BY candidate.id DESC LIMIT 21;

-- name: FindIndexedPostIDs :many
SELECT candidate.id::uuid FROM (
    SELECT find_post_ids(CAST(@search_query::text AS tsquery), @min_id::uuid, @before_id::uuid,
                         sqlc.narg(author_id)::uuid, sqlc.narg(section_id)::uuid) AS id
    ORDER BY 1 DESC OFFSET 0
) candidate
WHERE (SELECT true FROM visible_posts(@viewer_id::uuid) post WHERE post.id = candidate.id)
ORDER BY candidate.id DESC LIMIT 21;

-- name: ListPostsByID :many
SELECT post.id, post.topic_id, post.post_number, post.author_id, post.body, post.created_at,
       topic.title, section.title AS section_title
FROM posts post
JOIN topics topic ON topic.id = post.topic_id
JOIN forum_sections section ON section.id = topic.section_id
WHERE post.id = ANY (@ids::uuid[])
ORDER BY post.id DESC;
