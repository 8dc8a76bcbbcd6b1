-- name: GetUserRole :one
SELECT role FROM users WHERE id = @id AND deleted_at IS NULL;

-- name: SaveBan :exec
INSERT INTO bans (user_id, reason, expires_at) VALUES (@user_id, @reason, @expires_at)
ON CONFLICT (user_id) DO UPDATE SET reason = excluded.reason, expires_at = excluded.expires_at, created_at = now();

-- name: DeleteBan :exec
DELETE FROM bans WHERE user_id = @user_id;

-- name: ListActiveBans :many
SELECT * FROM active_bans WHERE (created_at, user_id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY created_at DESC, user_id DESC LIMIT 21;

-- name: ListBlockedTerms :many
SELECT term FROM blocked_terms ORDER BY term_key;

-- name: DeleteBlockedTerms :exec
DELETE FROM blocked_terms WHERE term_key = ANY (@term_keys::text[]);

-- name: CreateBlockedTerms :exec
INSERT INTO blocked_terms (term_key, term) SELECT unnest(@term_keys::text[]), unnest(@terms::text[]) ON CONFLICT DO NOTHING;

-- name: FindBlockedTerm :one
SELECT term FROM blocked_terms WHERE strpos(@padded_text::text, ' ' || term_key || ' ') > 0 LIMIT 1;

-- name: CreateAuditEntry :exec
INSERT INTO audit_entries (id, moderator_id, operation_id, path, details) VALUES (@id, @moderator_id, @operation_id, @path, @details);

-- name: DeleteAuditEntry :exec
DELETE FROM audit_entries WHERE id = @id;

-- name: ListAuditEntries :many
SELECT * FROM audit_entries WHERE (created_at, id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY created_at DESC, id DESC LIMIT 21;
