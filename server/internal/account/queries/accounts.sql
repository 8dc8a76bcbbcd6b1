-- name: CreateRegistration :exec
INSERT INTO registrations (id, username, password_hash) VALUES (@id, @username, @password_hash);

-- name: DeleteRegistration :one
DELETE FROM registrations WHERE id = @id RETURNING *;

-- name: CompleteRegistration :exec
UPDATE users SET email_verified_at = now(), terms_accepted_at = @terms_accepted_at::timestamptz WHERE id = @id;

-- name: GetEmail :one
SELECT email, (email IS NOT NULL AND email_verified_at IS NOT NULL)::boolean AS is_verified FROM users WHERE id = @id;

-- name: SetVerifiedEmail :exec
UPDATE users SET email = @email, email_verified_at = now() WHERE id = @id;

-- name: LockVerifiedEmail :one
-- The lock makes a concurrent email change wait, and then revoke the code for the old address.
SELECT email::text FROM users
WHERE id = @id AND email IS NOT NULL AND email_verified_at IS NOT NULL
FOR SHARE;
