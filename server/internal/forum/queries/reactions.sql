-- name: LockReactionCounts :one
SELECT reaction_counts FROM posts
WHERE posts.id = @post_id::uuid AND posts.deleted_at IS NULL
  AND EXISTS (SELECT FROM visible_posts(@viewer_id::uuid) post WHERE post.id = @post_id::uuid)
FOR NO KEY UPDATE;

-- name: DeleteReaction :many
DELETE FROM reactions WHERE post_id = @post_id AND user_id = @user_id RETURNING kind;

-- name: SaveReaction :exec
-- Stores the post's new counts, and the user's reaction unless kind is NULL.
WITH inserted_reaction AS (
    INSERT INTO reactions (post_id, user_id, kind)
    SELECT @post_id::uuid, @user_id::uuid, sqlc.narg(kind)::text WHERE sqlc.narg(kind)::text IS NOT NULL
)
UPDATE posts SET reaction_counts = @reaction_counts WHERE id = @post_id::uuid;

-- name: ListReactions :many
SELECT reactions.user_id, kind, reactions.created_at FROM reactions
WHERE post_id = @post_id AND (reactions.created_at, reactions.user_id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY reactions.created_at DESC, reactions.user_id DESC LIMIT 21;
