-- Posts and topics are searched in two phases, because no single plan suits both common and rare words.
-- A post's visibility needs its topic, so it is checked for one candidate at a time until the page is full.
-- A parameter in a scalar subquery is hidden from the planner, which therefore keeps one plan.

-- name: FindRecentPostIDs :many
SELECT candidate.id FROM (
    SELECT recent.id FROM (
        SELECT posts.id, posts.topic_id, posts.author_id, posts.search_vector FROM posts
        WHERE posts.id >= (SELECT @min_id::uuid) AND posts.id < (SELECT @before_id::uuid)
        ORDER BY posts.id DESC LIMIT (SELECT @scanned_row_count::bigint)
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
SELECT unnest(find_post_ids(@viewer_id::uuid, CAST(@search_query::text AS tsquery), @min_id::uuid, @before_id::uuid,
                            sqlc.narg(author_id)::uuid, sqlc.narg(section_id)::uuid))::uuid AS id;

-- name: ListPostsByID :many
SELECT post.id, post.topic_id, post.post_number, post.author_id, post.body, post.created_at,
       topic.title, topic.section_title
FROM posts post
JOIN topics topic ON topic.id = post.topic_id
WHERE post.id = ANY ((SELECT @ids::uuid[])::uuid[])
ORDER BY post.id DESC;

-- name: FindRecentTopicIDs :many
SELECT recent.id FROM (
    SELECT topic.id, topic.author_id, topic.section_id, topic.search_vector FROM visible_topics(@viewer_id::uuid) topic
    WHERE topic.id >= (SELECT @min_id::uuid) AND topic.id < (SELECT @before_id::uuid)
    ORDER BY topic.id DESC LIMIT (SELECT @scanned_row_count::bigint)
) recent
WHERE recent.search_vector @@ (SELECT CAST(@search_query::text AS tsquery))
  AND coalesce(recent.author_id = (SELECT sqlc.narg(author_id)::uuid), true)
  AND coalesce(recent.section_id = (SELECT sqlc.narg(section_id)::uuid), true)
ORDER BY recent.id DESC LIMIT 21;

-- name: FindIndexedTopicIDs :many
SELECT matched.id FROM (
    SELECT topic.id, topic.author_id, topic.section_id FROM visible_topics(@viewer_id::uuid) topic
    WHERE topic.search_vector @@ (SELECT CAST(@search_query::text AS tsquery)) OFFSET 0
) matched
WHERE matched.id >= (SELECT @min_id::uuid) AND matched.id < (SELECT @before_id::uuid)
  AND coalesce(matched.author_id = (SELECT sqlc.narg(author_id)::uuid), true)
  AND coalesce(matched.section_id = (SELECT sqlc.narg(section_id)::uuid), true)
ORDER BY matched.id DESC LIMIT 21;

-- name: ListTopicsByID :many
SELECT topic.id, topic.author_id, topic.title, topic.reply_count, topic.created_at, topic.section_title,
       coalesce((SELECT post.body FROM visible_posts(@viewer_id::uuid) post
                 WHERE post.topic_id = topic.id AND post.post_number = 1), '')::text AS body
FROM topics topic
WHERE topic.id = ANY ((SELECT @ids::uuid[])::uuid[])
ORDER BY topic.id DESC;
