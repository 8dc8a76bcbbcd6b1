-- name: CreateAuditEntry :exec
INSERT INTO audit_entries (id, moderator_id, operation_id, path, details) VALUES (@id, @moderator_id, @operation_id, @path, @details);

-- name: DeleteAuditEntry :exec
DELETE FROM audit_entries WHERE id = @id;

-- name: ListAuditEntries :many
SELECT * FROM audit_entries WHERE (created_at, id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY created_at DESC, id DESC LIMIT 21;
