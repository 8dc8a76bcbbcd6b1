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

-- name: LockPost :exec
SELECT FROM lobby_posts WHERE id = @id FOR UPDATE;

-- name: SavePost :one
INSERT INTO lobby_posts (id, author_id, kind, title, game, body, expires_at)
VALUES (@id, @author_id, @kind, @title, @game, @body, @expires_at)
ON CONFLICT (id) DO UPDATE
SET kind = excluded.kind, title = excluded.title, game = excluded.game, body = excluded.body, expires_at = excluded.expires_at
RETURNING *;

-- name: DeletePost :exec
DELETE FROM lobby_posts WHERE id = @id;

-- name: SetPostHidden :one
UPDATE lobby_posts SET hidden = @hidden WHERE id = @id RETURNING id;
