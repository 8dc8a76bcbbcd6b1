-- name: ListPosts :many
SELECT post.* FROM visible_lobby_posts(@viewer_id::uuid) post
WHERE post.kind = @kind::text AND post.expires_at > now() AND (@game::text = '' OR fold_name(post.game) = fold_name(@game::text))
  AND (post.created_at, post.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY post.created_at DESC, post.id DESC LIMIT 21;

-- name: ListPostGames :many
SELECT (array_agg(post.game ORDER BY post.created_at))[1]::text AS name FROM visible_lobby_posts(@viewer_id::uuid) post
WHERE post.kind = @kind::text AND post.expires_at > now()
GROUP BY fold_name(post.game) ORDER BY count(*) DESC, name LIMIT 30;

-- name: GetPost :one
SELECT post.* FROM visible_lobby_posts(@viewer_id::uuid) post WHERE post.id = @id::uuid;

-- name: CreatePost :one
INSERT INTO lobby_posts (id, author_id, kind, title, game, body, expires_at) VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING *;

-- name: UpdatePost :one
UPDATE lobby_posts SET kind = $3, title = $4, game = $5, body = $6, expires_at = $7 WHERE id = $1 AND author_id = $2 RETURNING *;

-- name: DeletePost :exec
-- Hidden comments are not indexed by target. They stay, and are unreadable without the post.
WITH deleted_comments AS (DELETE FROM comments WHERE target_id = @id::uuid AND NOT comments.hidden)
DELETE FROM lobby_posts WHERE lobby_posts.id = @id::uuid;

-- name: SetPostHidden :one
UPDATE lobby_posts SET hidden = @hidden WHERE id = @id RETURNING id;
