-- name: ReplaceReaction :one
-- Sets the viewer's reaction, or removes it when kind is NULL. It returns the other users' reactions.
WITH post AS (
    SELECT visible.id FROM visible_posts(@viewer_id::uuid) visible WHERE visible.id = @post_id::uuid
), deleted AS (
    DELETE FROM reactions
    WHERE reactions.post_id = @post_id::uuid AND reactions.user_id = @viewer_id::uuid AND sqlc.narg(kind)::text IS NULL
), upserted AS (
    INSERT INTO reactions (post_id, user_id, kind)
    SELECT post.id, @viewer_id::uuid, sqlc.narg(kind)::text FROM post WHERE sqlc.narg(kind)::text IS NOT NULL
    ON CONFLICT (post_id, user_id) DO UPDATE SET kind = excluded.kind, created_at = now()
)
SELECT ARRAY(
    SELECT other.kind FROM reactions other WHERE other.post_id = post.id AND other.user_id <> @viewer_id::uuid
)::text[] AS other_kinds FROM post;

-- name: ListReactions :many
SELECT reactions.user_id, kind, reactions.created_at FROM reactions
WHERE post_id = @post_id AND (reactions.created_at, reactions.user_id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY reactions.created_at DESC, reactions.user_id DESC LIMIT 21;
