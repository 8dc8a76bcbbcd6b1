-- name: CreateContactMessage :exec
INSERT INTO contact_messages (id, sender_id, email, subject, message) VALUES (@id, @sender_id, @email, @subject, @message);

-- name: GetContactMessage :one
SELECT contact.email, contact.subject, contact.message, sender.username AS sender_username
FROM contact_messages contact
LEFT JOIN users sender ON sender.id = contact.sender_id
WHERE contact.id = @id;

-- name: ListContactMessages :many
SELECT * FROM contact_messages
WHERE status = @status AND (created_at, id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY created_at DESC, id DESC LIMIT 21;

-- name: SetContactMessageStatus :one
UPDATE contact_messages SET status = @status WHERE id = @id RETURNING id;

-- name: DeleteContactMessage :one
DELETE FROM contact_messages WHERE id = @id RETURNING id;
