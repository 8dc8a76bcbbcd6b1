-- name: AdvanceReadPosition :execrows
INSERT INTO topic_reads (user_id, topic_id, last_read_post_number)
SELECT @viewer_id::uuid, topic.id, least(@post_number::integer, topic.max_post_number)
FROM visible_topics(@viewer_id::uuid) topic WHERE topic.id = @topic_id::uuid
ON CONFLICT (user_id, topic_id) DO UPDATE
SET last_read_post_number = greatest(topic_reads.last_read_post_number, excluded.last_read_post_number), opened_at = now();

-- name: MarkAllTopicsRead :exec
INSERT INTO topic_reads (user_id, topic_id, last_read_post_number)
SELECT @viewer_id::uuid, topic.id, topic.last_post_number
FROM visible_topics(@viewer_id::uuid) topic
LEFT JOIN topic_reads topic_read ON topic_read.user_id = @viewer_id::uuid AND topic_read.topic_id = topic.id
WHERE (sqlc.narg(section_id)::uuid IS NULL OR topic.section_id = sqlc.narg(section_id)::uuid)
  AND coalesce(topic_read.last_read_post_number, 0) < topic.last_post_number
ORDER BY topic.id
ON CONFLICT (user_id, topic_id) DO UPDATE
SET last_read_post_number = greatest(topic_reads.last_read_post_number, excluded.last_read_post_number), opened_at = now();

-- name: FollowTopic :exec
INSERT INTO topic_follows (user_id, topic_id) VALUES (@user_id, @topic_id) ON CONFLICT DO NOTHING;

-- name: UnfollowTopic :exec
DELETE FROM topic_follows WHERE user_id = @user_id AND topic_id = @topic_id;
