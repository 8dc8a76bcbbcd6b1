-- name: ListComments :many
SELECT comment.* FROM visible_target_comments(@viewer_id::uuid) comment
WHERE comment.target_type = @target_type::text AND comment.target_id = @target_id::uuid
  AND (comment.created_at, comment.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY comment.created_at DESC, comment.id DESC LIMIT 21;

-- name: CountComments :many
SELECT comment.target_id, count(*)::integer AS comment_count FROM visible_target_comments(@viewer_id::uuid) comment
WHERE comment.target_type = @target_type::text AND comment.target_id = ANY (@target_ids::uuid[])
GROUP BY comment.target_id;

-- name: GetComment :one
SELECT comment.* FROM visible_comments(@viewer_id::uuid) comment WHERE comment.id = @id::uuid;

-- name: CreateComment :one
INSERT INTO comments (id, target_type, target_id, author_id, body)
VALUES (@id, @target_type, @target_id, @author_id, @body)
RETURNING *;

-- name: UpdateComment :one
UPDATE comments SET body = @body, edited_at = now() WHERE id = @id RETURNING *;

-- name: DeleteComment :exec
DELETE FROM comments WHERE id = @id;

-- name: DeleteTargetComments :exec
DELETE FROM comments WHERE target_id = ANY (@target_ids::uuid[]);

-- name: SetCommentHidden :one
UPDATE comments SET hidden = @hidden WHERE id = @id RETURNING id;
