-- name: ListTopicsByID :many
-- unread_post_numbers is computed only where the read position is behind, and holds at most 100 numbers.
SELECT topic.id, topic.section_id, section.title AS section_title, topic.author_id, topic.title, topic.locked, topic.pinned,
       topic.post_count, topic.reply_count, topic.last_post_number, topic.last_post_at, topic.created_at,
       topic_read.last_read_post_number,
       (follow.topic_id IS NOT NULL)::boolean AS is_followed,
       (CASE WHEN topic_read.last_read_post_number < topic.last_post_number THEN ARRAY(
           SELECT post.post_number FROM visible_posts(@viewer_id::uuid) post
           WHERE post.topic_id = topic.id AND post.post_number > topic_read.last_read_post_number
           ORDER BY post.post_number LIMIT 100
       ) END)::integer[] AS unread_post_numbers
FROM visible_topics(@viewer_id::uuid) topic
JOIN forum_sections section ON section.id = topic.section_id
LEFT JOIN topic_reads topic_read ON topic_read.user_id = @viewer_id::uuid AND topic_read.topic_id = topic.id
LEFT JOIN topic_follows follow ON follow.user_id = @viewer_id::uuid AND follow.topic_id = topic.id
WHERE topic.id = ANY (@topic_ids::uuid[])
ORDER BY topic.last_post_at DESC, topic.id DESC;

-- name: CreateTopic :exec
INSERT INTO topics (id, section_id, author_id, title, search_vector, max_post_number, post_count, last_post_number)
VALUES (@id, @section_id, @author_id, @title, array_to_tsvector(@search_terms::text[]), 1, 1, 1);

-- name: ReserveReplyNumber :one
-- The update locks the topic row, so that concurrent replies get distinct post_number values.
UPDATE topics
SET max_post_number = max_post_number + 1, last_post_number = max_post_number + 1,
    post_count = post_count + 1, reply_count = reply_count + 1, last_post_at = clock_timestamp()
WHERE topics.id = @topic_id::uuid
  AND EXISTS (SELECT FROM visible_topics(@viewer_id::uuid) topic WHERE topic.id = @topic_id::uuid)
RETURNING max_post_number, locked;

-- name: LockTopic :one
SELECT locked FROM topics WHERE id = @id FOR NO KEY UPDATE;

-- name: UpdateTopicCounters :exec
SELECT update_topic_counters(ARRAY[@topic_id::uuid]);
