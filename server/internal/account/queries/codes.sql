-- name: LockEmailAddress :exec
SELECT pg_advisory_xact_lock(hashtextextended('verification_codes:' || lower(@email::text), 0));

-- name: CountRecentCodes :one
SELECT count(*) FROM verification_codes
WHERE lower(email) = lower(@email::text) AND purpose = @purpose AND created_at > now() - interval '1 hour';

-- name: CreateCode :exec
WITH replaced AS (
    UPDATE verification_codes SET revoked = true WHERE subject_id = @subject_id AND purpose = @purpose AND NOT revoked
)
INSERT INTO verification_codes (id, purpose, subject_id, email, expires_at) VALUES (@id, @purpose, @subject_id, @email, @expires_at);

-- name: SetCodeHash :one
UPDATE verification_codes SET code_hash = @code_hash::text WHERE id = @id AND NOT revoked AND expires_at > now()
RETURNING *;

-- name: CountCodeAttempt :one
UPDATE verification_codes SET attempt_count = attempt_count + 1
WHERE subject_id = @subject_id AND purpose = @purpose AND code_hash IS NOT NULL AND NOT revoked AND expires_at > now()
  AND attempt_count < @max_attempt_count::integer
RETURNING *;

-- name: RevokeCode :execrows
UPDATE verification_codes SET revoked = true WHERE id = @id AND NOT revoked;

-- name: RevokeCodesOfSubject :exec
UPDATE verification_codes SET revoked = true WHERE subject_id = @subject_id AND NOT revoked;

-- name: DeleteExpiredCodes :exec
WITH deleted AS (DELETE FROM verification_codes WHERE expires_at < now() - interval '1 hour' RETURNING subject_id)
DELETE FROM registrations WHERE id IN (SELECT subject_id FROM deleted);
