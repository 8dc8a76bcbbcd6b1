-- created_at tells an imported ban from one that was made here. The old site lifts a ban by changing expiresAt.
UPDATE bans SET reason = staged.reason, expires_at = staged.expires_at
FROM staged WHERE bans.user_id = pg_temp.get_id('users', staged.user_id) AND bans.created_at = staged.created_at;

-- A user has one ban: the one that ends last.
INSERT INTO bans (user_id, reason, created_at, expires_at)
SELECT DISTINCT ON (users.id) users.id, reason, created_at, expires_at
FROM new_rows JOIN users ON users.id = pg_temp.get_id('users', user_id) AND users.deleted_at IS NULL
ORDER BY users.id, expires_at DESC NULLS FIRST, legacy_id
ON CONFLICT (user_id) DO UPDATE SET reason = excluded.reason, created_at = excluded.created_at, expires_at = excluded.expires_at
WHERE bans.expires_at < coalesce(excluded.expires_at, 'infinity');

-- The lock waits for a sign-in in progress, whose session is then revoked too.
SELECT FROM credentials WHERE user_id IN (SELECT user_id FROM active_bans) FOR UPDATE;
DELETE FROM sessions WHERE user_id IN (SELECT user_id FROM active_bans);
