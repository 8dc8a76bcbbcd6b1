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
-- The author's read position moves past the new post only when no unread post precedes it.
WITH advanced_read AS (
    UPDATE topic_reads SET last_read_post_number = @post_number
    WHERE user_id = @author_id AND topic_reads.topic_id = @topic_id AND last_read_post_number + 1 = @post_number
)
INSERT INTO posts (id, topic_id, post_number, author_id, body, quoted_post_id, has_images, search_vector, created_at)
VALUES (@id, @topic_id, @post_number, @author_id, @body, @quoted_post_id, @has_images,
        array_to_tsvector(@search_terms::text[]), (SELECT last_post_at FROM topics WHERE topics.id = @topic_id))
RETURNING created_at;

-- name: UpdatePost :exec
UPDATE posts
SET body = @body, has_images = @has_images, search_vector = array_to_tsvector(@search_terms::text[]), edited_at = now()
WHERE id = @id AND deleted_at IS NULL;

-- name: ErasePost :exec
WITH deleted_reactions AS (DELETE FROM reactions WHERE post_id = @id)
UPDATE posts
SET body = '', search_vector = '', has_images = false, quoted_post_id = NULL, edited_at = NULL, deleted_at = now()
WHERE posts.id = @id;
