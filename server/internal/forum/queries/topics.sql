-- name: CreateTopic :exec
INSERT INTO topics (id, section_id, author_id, title, search_vector)
VALUES (@id, @section_id, @author_id, @title, array_to_tsvector(@search_terms::text[]));

-- name: LockTopic :one
SELECT locked FROM topics WHERE id = @id FOR NO KEY UPDATE;

-- name: UpdateTopicCounters :exec
SELECT update_topic_counters(ARRAY[@topic_id::uuid]);
