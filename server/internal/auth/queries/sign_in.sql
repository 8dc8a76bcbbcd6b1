-- name: LockSignInFailures :one
-- The upsert locks the row, so that concurrent attempts for one username are counted one after another.
INSERT INTO sign_in_failures (username_key) VALUES (@username_key)
ON CONFLICT (username_key) DO UPDATE SET failure_count = sign_in_failures.failure_count
RETURNING failure_count, last_failed_at, clock_timestamp()::timestamptz AS database_time;

-- name: SetSignInFailureCount :exec
UPDATE sign_in_failures SET failure_count = @failure_count, last_failed_at = clock_timestamp()
WHERE username_key = @username_key;

-- name: DeleteSignInFailures :exec
DELETE FROM sign_in_failures WHERE username_key = @username_key;

-- name: DeleteExpiredSignInFailures :exec
DELETE FROM sign_in_failures WHERE last_failed_at < now() - interval '1 day';

-- name: LockCredentialByUsername :one
-- The lock makes a concurrent password change wait, and then revoke the session that this sign-in creates.
SELECT credentials.* FROM credentials
JOIN users ON users.id = credentials.user_id
WHERE users.username_key = @username_key AND users.deleted_at IS NULL
FOR UPDATE OF credentials;

-- name: SetCredential :exec
INSERT INTO credentials (user_id, scheme, hash) VALUES (@user_id, @scheme, @hash)
ON CONFLICT (user_id) DO UPDATE SET scheme = excluded.scheme, hash = excluded.hash, salt = '', charset = '', input_transform = '';

-- name: GetCredential :one
SELECT * FROM credentials WHERE user_id = @user_id;
