-- The users without an auth_id here: new ones, and former members whom an earlier export lacked.
CREATE TEMPORARY TABLE added_users AS
SELECT pg_temp.get_id('users', legacy_id) AS id, * FROM staged
WHERE NOT EXISTS (SELECT FROM users WHERE auth_id = staged.legacy_id COLLATE "default");

INSERT INTO users (id, auth_id, username, username_key, email, email_verified_at, legacy, points, joined_at, avatar_id, search_vector)
SELECT id, legacy_id, username, username_key, nullif(btrim(email), ''),
       CASE WHEN email_verified AND btrim(email) <> '' THEN joined_at END, true, points, joined_at,
       pg_temp.attach_uploads('user', id, avatar), array_to_tsvector(search_terms)
FROM added_users ORDER BY joined_at, length(legacy_id), legacy_id
ON CONFLICT (id) DO UPDATE
SET auth_id = excluded.auth_id, username = excluded.username, username_key = excluded.username_key, email = excluded.email,
    email_verified_at = excluded.email_verified_at, legacy = true, joined_at = excluded.joined_at, avatar_id = excluded.avatar_id,
    search_vector = excluded.search_vector, points = excluded.points, deleted_at = NULL;

INSERT INTO point_entries (id, user_id, source_key, amount, reason, description, created_at)
SELECT pg_temp.build_id('point_entries', legacy_id, joined_at), id, 'import', points, 'import', 'Points from the website', joined_at
FROM added_users WHERE points <> 0;

-- The scheme condition protects a user who migrated while this import ran.
INSERT INTO credentials (user_id, scheme, hash, salt, charset, input_transform)
SELECT users.id, password ->> 'Scheme', password ->> 'Hash', password ->> 'Salt', password ->> 'Charset', password ->> 'InputTransform'
FROM staged JOIN users ON users.auth_id = staged.legacy_id COLLATE "default"
WHERE password IS NOT NULL AND users.legacy AND users.deleted_at IS NULL
ON CONFLICT (user_id) DO UPDATE
SET scheme = excluded.scheme, hash = excluded.hash, salt = excluded.salt, charset = excluded.charset, input_transform = excluded.input_transform
WHERE credentials.scheme <> 'argon2id';
