-- name: ListEntries :many
SELECT entry.* FROM visible_guestbook_entries(@viewer_id::uuid) entry
WHERE entry.profile_id = @profile_id::uuid AND (entry.created_at, entry.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY entry.created_at DESC, entry.id DESC LIMIT 21;

-- name: GetEntry :one
SELECT entry.* FROM visible_guestbook_entries(@viewer_id::uuid) entry WHERE entry.id = @id::uuid;

-- name: CreateEntry :exec
INSERT INTO guestbook_entries (id, profile_id, author_id, body) VALUES (@id, @profile_id, @author_id, @body);

-- name: UpdateEntry :exec
UPDATE guestbook_entries SET body = @body, edited_at = now() WHERE id = @id;

-- name: DeleteEntry :exec
DELETE FROM guestbook_entries WHERE id = @id;

-- name: SetEntryHidden :one
UPDATE guestbook_entries SET hidden = @hidden WHERE id = @id RETURNING id;

-- name: SetEntryHiddenByOwner :one
UPDATE guestbook_entries SET hidden_by_owner = @hidden_by_owner WHERE id = @id AND profile_id = @profile_id RETURNING id;
