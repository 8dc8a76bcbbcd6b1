-- name: ListChapters :many
SELECT id, position, title FROM book_entries
WHERE (position, id) > (@after_position::integer, @after_id::uuid)
ORDER BY position, id LIMIT 21;

-- name: GetChapter :one
SELECT * FROM book_entries WHERE id = @id;

-- name: ListAdjacentChapters :many
(SELECT earlier.id, earlier.position, earlier.title, false AS is_next FROM book_entries earlier
 WHERE (earlier.position, earlier.id) < (@position::integer, @id::uuid) ORDER BY earlier.position DESC, earlier.id DESC LIMIT 1)
UNION ALL
(SELECT later.id, later.position, later.title, true FROM book_entries later
 WHERE (later.position, later.id) > (@position::integer, @id::uuid) ORDER BY later.position, later.id LIMIT 1);

-- name: LockBook :exec
SELECT pg_advisory_xact_lock(hashtext('book_entries'));

-- name: RenumberOtherChapters :execrows
-- Numbers every chapter except chapter_id from 1, and skips reserved_position.
UPDATE book_entries SET position = numbered.number + (numbered.number >= @reserved_position::integer)::integer
FROM (
    SELECT other.id, row_number() OVER (ORDER BY other.position, other.id) AS number FROM book_entries other WHERE other.id <> @chapter_id::uuid
) numbered
WHERE numbered.id = book_entries.id;

-- name: SaveChapter :exec
INSERT INTO book_entries (id, position, title, body) VALUES (@id, @position, @title, @body)
ON CONFLICT (id) DO UPDATE
SET position = excluded.position, title = excluded.title, body = excluded.body, revision = book_entries.revision + 1;

-- name: DeleteChapter :one
DELETE FROM book_entries WHERE id = @id RETURNING id;
