-- name: ListFaqs :many
SELECT * FROM faqs WHERE (position, id) > (@after_position::integer, @after_id::uuid) ORDER BY position, id LIMIT 21;

-- name: GetFaq :one
SELECT * FROM faqs WHERE id = @id;

-- name: LockFaqs :exec
LOCK TABLE faqs IN SHARE ROW EXCLUSIVE MODE;

-- name: CreateFaq :exec
INSERT INTO faqs (id, title, body, position) VALUES (@id, @title, @body, (SELECT coalesce(max(position), 0) + 1 FROM faqs));

-- name: UpdateFaq :exec
UPDATE faqs SET title = @title, body = @body WHERE id = @id;

-- name: MoveFaq :exec
-- Gives the row @id its position, at most the last, and numbers the other rows around it without gaps.
UPDATE faqs SET position = CASE
    WHEN faqs.id = @id::uuid THEN least(@position::integer, ranked.number)
    WHEN ranked.number >= @position::integer THEN ranked.number + 1
    ELSE ranked.number
END
FROM (SELECT other.id, row_number() OVER (ORDER BY other.id = @id::uuid, other.position, other.id) AS number FROM faqs other) ranked
WHERE ranked.id = faqs.id;

-- name: DeleteFaq :one
DELETE FROM faqs WHERE id = @id RETURNING position;

-- name: ClosePositionGap :exec
UPDATE faqs SET position = position - 1 WHERE position > @deleted_position;
