-- Each list has its own statement, because each needs another index.

-- name: ListTopics :many
SELECT topic.* FROM visible_topic_listings(@viewer_id::uuid) topic
WHERE (topic.last_post_at, topic.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY topic.last_post_at DESC, topic.id DESC LIMIT 21;

-- name: ListSectionTopics :many
SELECT topic.* FROM visible_topic_listings(@viewer_id::uuid) topic
WHERE topic.section_id = @section_id::uuid
  AND (topic.last_post_at, topic.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY topic.last_post_at DESC, topic.id DESC LIMIT 21;

-- name: ListPinnedTopics :many
SELECT topic.* FROM visible_topic_listings(@viewer_id::uuid) topic
WHERE (sqlc.narg(section_id)::uuid IS NULL OR topic.section_id = sqlc.narg(section_id)::uuid)
  AND (topic.last_post_at, topic.id) < (@after_time::timestamptz, @after_id::uuid)
  AND topic.pinned
ORDER BY topic.last_post_at DESC, topic.id DESC LIMIT 21;

-- name: ListOwnTopics :many
SELECT topic.* FROM visible_topic_listings(@viewer_id::uuid) topic
WHERE (sqlc.narg(section_id)::uuid IS NULL OR topic.section_id = sqlc.narg(section_id)::uuid)
  AND (topic.last_post_at, topic.id) < (@after_time::timestamptz, @after_id::uuid)
  AND topic.author_id = @viewer_id::uuid
ORDER BY topic.last_post_at DESC, topic.id DESC LIMIT 21;

-- name: ListFollowedTopics :many
SELECT topic.* FROM visible_topic_listings(@viewer_id::uuid) topic
WHERE (sqlc.narg(section_id)::uuid IS NULL OR topic.section_id = sqlc.narg(section_id)::uuid)
  AND (topic.last_post_at, topic.id) < (@after_time::timestamptz, @after_id::uuid)
  AND topic.id IN (SELECT topic_id FROM topic_follows WHERE topic_follows.user_id = @viewer_id::uuid)
ORDER BY topic.last_post_at DESC, topic.id DESC LIMIT 21;

-- name: ListUnreadTopics :many
SELECT topic.* FROM visible_topic_listings(@viewer_id::uuid) topic
WHERE (sqlc.narg(section_id)::uuid IS NULL OR topic.section_id = sqlc.narg(section_id)::uuid)
  AND (topic.last_post_at, topic.id) < (@after_time::timestamptz, @after_id::uuid)
  AND topic.unread_post_numbers IS DISTINCT FROM '{}'
ORDER BY topic.last_post_at DESC, topic.id DESC LIMIT 21;

-- name: ListActiveTopics :many
SELECT topic.* FROM visible_topic_listings(@viewer_id::uuid) topic
ORDER BY topic.last_post_at DESC, topic.id DESC LIMIT 4;

-- name: ListTopicsByID :many
SELECT topic.* FROM visible_topic_listings(@viewer_id::uuid) topic
WHERE topic.id = ANY ((SELECT @topic_ids::uuid[])::uuid[])
ORDER BY topic.last_post_at DESC, topic.id DESC;
