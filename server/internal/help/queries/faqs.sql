-- name: ListFaqs :many
SELECT * FROM faqs WHERE (position, id) > (@after_position::integer, @after_id::uuid) ORDER BY position, id LIMIT 21;

-- name: GetFaq :one
SELECT * FROM faqs WHERE id = @id;

-- name: LockFaqs :exec
SELECT pg_advisory_xact_lock(hashtext('faqs'));

-- name: RenumberOtherFaqs :execrows
-- Numbers every question except faq_id from 1, and skips reserved_position.
UPDATE faqs SET position = numbered.number + (numbered.number >= @reserved_position::integer)::integer
FROM (SELECT other.id, row_number() OVER (ORDER BY other.position, other.id) AS number FROM faqs other WHERE other.id <> @faq_id::uuid) numbered
WHERE numbered.id = faqs.id;

-- name: SaveFaq :exec
INSERT INTO faqs (id, position, title, body) VALUES (@id, @position, @title, @body)
ON CONFLICT (id) DO UPDATE SET position = excluded.position, title = excluded.title, body = excluded.body;

-- name: DeleteFaq :one
DELETE FROM faqs WHERE id = @id RETURNING position;
