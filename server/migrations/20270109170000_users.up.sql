CREATE TABLE users (
    id uuid PRIMARY KEY,
    auth_id text UNIQUE, -- The account's id on the old site.
    username text NOT NULL,
    username_key text NOT NULL UNIQUE, -- user.NormalizeUsername(username)
    email text,
    email_verified_at timestamptz,
    role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator')),
    legacy boolean NOT NULL DEFAULT false,
    points integer NOT NULL DEFAULT 0,
    gold_nick boolean NOT NULL DEFAULT false,
    joined_at timestamptz NOT NULL DEFAULT now(),
    deleted_at timestamptz, -- A deleted user's row stays, anonymized, as the author of remaining content.
    search_vector tsvector NOT NULL DEFAULT ''
);

CREATE TABLE credentials (
    user_id uuid PRIMARY KEY REFERENCES users,
    scheme text NOT NULL,
    hash text NOT NULL,
    salt text NOT NULL DEFAULT '',
    charset text NOT NULL DEFAULT '',
    input_transform text NOT NULL DEFAULT ''
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    device_name text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- Keyed by username_key, not user_id, so that unknown usernames lock like known ones.
CREATE TABLE sign_in_failures (
    username_key text PRIMARY KEY,
    failure_count integer NOT NULL DEFAULT 0,
    last_failed_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE user_blocks (
    user_id uuid NOT NULL REFERENCES users,
    blocked_user_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, blocked_user_id),
    CHECK (user_id <> blocked_user_id)
);

CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL, -- The nil UUID for guests.
    operation_id text NOT NULL,
    key text NOT NULL,
    request_hash bytea NOT NULL,
    result bytea,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, operation_id, key)
);
