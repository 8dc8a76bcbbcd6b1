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
