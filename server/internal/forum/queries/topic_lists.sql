-- Each unfiltered list has its own statement, because a statement with optional filters is planned again on every call.
-- They return sort keys; ListTopicsByID loads the rows of the page.

-- name: ListTopicKeys :many
SELECT topic.id, topic.last_post_at FROM visible_topics(@viewer_id::uuid) topic
WHERE (topic.last_post_at, topic.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY topic.last_post_at DESC, topic.id DESC LIMIT 21;

-- name: ListSectionTopicKeys :many
SELECT topic.id, topic.last_post_at FROM visible_topics(@viewer_id::uuid) topic
WHERE topic.section_id = @section_id::uuid
  AND (topic.last_post_at, topic.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY topic.last_post_at DESC, topic.id DESC LIMIT 21;

-- name: ListFilteredTopicKeys :many
-- The filtered lists share one statement: planning it for the given values removes the other filters' branches.
SELECT topic.id, topic.last_post_at FROM visible_topics(@viewer_id::uuid) topic
WHERE (sqlc.narg(section_id)::uuid IS NULL OR topic.section_id = sqlc.narg(section_id)::uuid)
  AND (topic.last_post_at, topic.id) < (@after_time::timestamptz, @after_id::uuid)
  AND CASE @filter_name::text
      WHEN 'pinned' THEN topic.pinned
      WHEN 'mine' THEN topic.author_id = @viewer_id::uuid
      WHEN 'following' THEN topic.id = ANY (ARRAY(SELECT topic_id FROM topic_follows WHERE topic_follows.user_id = @viewer_id::uuid))
      WHEN 'unread' THEN NOT EXISTS (
          SELECT FROM topic_reads
          WHERE topic_reads.user_id = @viewer_id::uuid AND topic_reads.topic_id = topic.id
            AND (last_read_post_number >= topic.last_post_number OR NOT EXISTS (
                SELECT FROM visible_posts(@viewer_id::uuid) post
                WHERE post.topic_id = topic.id AND post.post_number > last_read_post_number
            ))
      )
  END
ORDER BY topic.last_post_at DESC, topic.id DESC LIMIT 21;
