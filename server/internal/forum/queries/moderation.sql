-- name: CreateSection :exec
INSERT INTO forum_sections (id, title, description, kind, "order") VALUES (@id, @title, @description, @kind, @display_order);

-- name: LockSectionKind :one
SELECT kind FROM forum_sections WHERE id = @id FOR KEY SHARE;

-- name: UpdateSection :exec
UPDATE forum_sections SET title = @title, description = @description, kind = @kind, "order" = @display_order WHERE id = @id;

-- name: DeleteSection :exec
DELETE FROM forum_sections WHERE id = @id;

-- name: UpdateTopic :exec
UPDATE topics
SET section_id = @section_id, title = @title, search_vector = array_to_tsvector(@search_terms::text[]), pinned = @pinned, locked = @locked
WHERE id = @id;

-- name: SetTopicHidden :exec
UPDATE topics SET hidden = @hidden WHERE id = @id;

-- name: LockTopicOfPost :one
SELECT id FROM topics WHERE id = (SELECT topic_id FROM posts WHERE posts.id = @post_id) FOR NO KEY UPDATE;

-- name: SetPostHidden :exec
UPDATE posts SET hidden = @hidden WHERE id = @id;
