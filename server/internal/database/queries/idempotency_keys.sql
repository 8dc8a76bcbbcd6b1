-- name: CreateIdempotencyKey :execrows
INSERT INTO idempotency_keys (user_id, operation_id, key, request_hash)
VALUES (@user_id, @operation_id, @key, @request_hash)
ON CONFLICT DO NOTHING;

-- name: GetIdempotencyResult :one
SELECT result FROM idempotency_keys
WHERE user_id = @user_id AND operation_id = @operation_id AND key = @key AND request_hash = @request_hash;

-- name: SetIdempotencyResult :exec
UPDATE idempotency_keys SET result = @result
WHERE user_id = @user_id AND operation_id = @operation_id AND key = @key;

-- name: DeleteExpiredIdempotencyKeys :exec
DELETE FROM idempotency_keys WHERE created_at < now() - interval '7 days';
