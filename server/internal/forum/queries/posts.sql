-- name: ListPostsAfter :many
SELECT post.id, post.topic_id, post.post_number, post.author_id, post.body, post.quoted_post_id, post.has_images,
       post.created_at, post.edited_at, post.deleted_at, reaction.kinds::text[] AS reaction_kinds, reaction.own_kind::text AS own_reaction
FROM visible_thread_posts(@viewer_id::uuid) post
CROSS JOIN LATERAL (
    SELECT array_agg(kind) AS kinds, coalesce(max(kind) FILTER (WHERE user_id = @viewer_id::uuid), '') AS own_kind
    FROM reactions WHERE post_id = post.id
) reaction
WHERE post.topic_id = @topic_id::uuid AND post.post_number > @post_number::integer
ORDER BY post.post_number LIMIT 21;

-- name: ListPostsBefore :many
SELECT post.id, post.topic_id, post.post_number, post.author_id, post.body, post.quoted_post_id, post.has_images,
       post.created_at, post.edited_at, post.deleted_at, reaction.kinds::text[] AS reaction_kinds, reaction.own_kind::text AS own_reaction
FROM visible_thread_posts(@viewer_id::uuid) post
CROSS JOIN LATERAL (
    SELECT array_agg(kind) AS kinds, coalesce(max(kind) FILTER (WHERE user_id = @viewer_id::uuid), '') AS own_kind
    FROM reactions WHERE post_id = post.id
) reaction
WHERE post.topic_id = @topic_id::uuid AND post.post_number < @post_number::integer
ORDER BY post.post_number DESC LIMIT 21;

-- name: GetPost :one
SELECT post.id, post.topic_id, post.post_number, post.author_id, post.body, post.quoted_post_id, post.has_images,
       post.created_at, post.edited_at, post.deleted_at, reaction.kinds::text[] AS reaction_kinds, reaction.own_kind::text AS own_reaction
FROM visible_posts(@viewer_id::uuid) post
CROSS JOIN LATERAL (
    SELECT array_agg(kind) AS kinds, coalesce(max(kind) FILTER (WHERE user_id = @viewer_id::uuid), '') AS own_kind
    FROM reactions WHERE post_id = post.id
) reaction
WHERE post.id = @post_id::uuid;

-- name: CreatePost :one
-- Returns no row when the topic is invisible or locked for the author.
-- The update locks the topic row, so that concurrent replies get distinct post_number values.
WITH topic AS (
    UPDATE topics
    SET max_post_number = max_post_number + 1, last_post_number = max_post_number + 1, last_post_at = clock_timestamp(),
        post_count = post_count + 1, reply_count = reply_count + (max_post_number > 0)::integer
    WHERE topics.id = @topic_id::uuid AND (NOT locked OR @is_moderator::boolean)
      AND EXISTS (SELECT FROM visible_topics(@author_id::uuid) visible WHERE visible.id = @topic_id::uuid)
    RETURNING max_post_number AS post_number, last_post_at AS created_at, title, topics.author_id
), post AS (
    INSERT INTO posts (id, topic_id, post_number, author_id, body, quoted_post_id, has_images, search_vector, created_at)
    SELECT @id::uuid, @topic_id::uuid, topic.post_number, @author_id::uuid, @body::text, sqlc.narg(quoted_post_id)::uuid,
           @has_images::boolean, array_to_tsvector(@search_terms::text[]), topic.created_at
    FROM topic
), advanced_read AS (
    -- The author's read position moves past the new post only when no unread post precedes it.
    UPDATE topic_reads SET last_read_post_number = topic.post_number FROM topic
    WHERE user_id = @author_id::uuid AND topic_id = @topic_id::uuid AND last_read_post_number + 1 = topic.post_number
)
SELECT topic.post_number, topic.created_at, topic.title AS topic_title, topic.author_id AS topic_author_id,
       ARRAY(SELECT user_id FROM topic_follows WHERE topic_id = @topic_id::uuid LIMIT (SELECT @max_follower_count::bigint))::uuid[] AS follower_ids,
       NOT EXISTS (SELECT FROM posts WHERE posts.author_id = @author_id::uuid AND posts.created_at >= date_trunc('day', now())) AS is_first_of_day
FROM topic;

-- name: UpdatePost :exec
UPDATE posts
SET body = @body, has_images = @has_images, search_vector = array_to_tsvector(@search_terms::text[]), edited_at = now()
WHERE id = @id AND deleted_at IS NULL;

-- name: ErasePost :exec
WITH deleted_reactions AS (DELETE FROM reactions WHERE post_id = @id)
UPDATE posts
SET body = '', search_vector = '', has_images = false, quoted_post_id = NULL, edited_at = NULL, deleted_at = now()
WHERE posts.id = @id;
