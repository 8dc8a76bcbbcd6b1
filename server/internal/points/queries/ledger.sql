-- name: CreateEntries :exec
-- Concurrent batches lock their users in ID order, so they cannot deadlock.
WITH locked_users AS (
    SELECT id FROM users WHERE id = ANY (@user_ids::uuid[]) ORDER BY id FOR NO KEY UPDATE
), inserted AS (
    INSERT INTO point_entries (id, user_id, source_key, amount, reason, description)
    SELECT * FROM (
        SELECT unnest(@ids::uuid[]) AS id, unnest(@user_ids::uuid[]) AS user_id, unnest(@source_keys::text[]) AS source_key,
               unnest(@amounts::integer[]) AS amount, unnest(@reasons::text[]) AS reason, unnest(@descriptions::text[]) AS description
    ) entry
    WHERE entry.amount <> 0 AND (SELECT count(*) FROM locked_users) > 0
    ON CONFLICT (user_id, source_key) DO NOTHING
    RETURNING user_id, amount
)
UPDATE users SET points = points + total.amount
FROM (SELECT user_id, sum(amount) AS amount FROM inserted GROUP BY user_id) total
WHERE users.id = total.user_id;

-- name: CreateEntry :exec
WITH inserted AS (
    INSERT INTO point_entries (id, user_id, source_key, amount, reason, description)
    VALUES (@id, @user_id, @source_key, @amount, @reason, @description)
    ON CONFLICT (user_id, source_key) DO NOTHING
    RETURNING user_id, amount
)
UPDATE users SET points = points + inserted.amount FROM inserted WHERE users.id = inserted.user_id;

-- name: LockBalance :one
SELECT points FROM users WHERE id = @user_id FOR NO KEY UPDATE;

-- name: ListEntries :many
SELECT * FROM point_entries
WHERE user_id = @user_id AND (created_at, id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY created_at DESC, id DESC LIMIT 21;
