-- name: LockTopicsWithPosts :many
-- The batch is small, because replies to these topics wait for the transaction.
SELECT id FROM topics
WHERE id = ANY (ARRAY(SELECT topic_id FROM posts WHERE posts.author_id = @user_id AND deleted_at IS NULL LIMIT 200))
ORDER BY id FOR NO KEY UPDATE;

-- name: ErasePosts :many
WITH erased AS (
    UPDATE posts
    SET body = '', search_vector = '', has_images = false, quoted_post_id = NULL,
        edited_at = NULL, deleted_at = now()
    WHERE author_id = @user_id AND topic_id = ANY (@topic_ids::uuid[]) AND deleted_at IS NULL
    RETURNING id
), deleted_reactions AS (
    DELETE FROM reactions WHERE post_id IN (SELECT id FROM erased)
)
SELECT id FROM erased;

-- name: UpdateTopicCounters :exec
SELECT update_topic_counters(@topic_ids::uuid[]);
