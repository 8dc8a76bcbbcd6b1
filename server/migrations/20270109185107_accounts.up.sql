-- A registration becomes a user when its code is confirmed. Until then it reserves nothing.
CREATE TABLE registrations (
    id uuid PRIMARY KEY,
    username text NOT NULL,
    password_hash text NOT NULL, -- Argon2id.
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE verification_codes (
    id uuid PRIMARY KEY,
    purpose text NOT NULL CHECK (purpose IN ('registration', 'email_change', 'password_reset')),
    subject_id uuid NOT NULL, -- A registration's ID, or else a user's.
    email text, -- NULL for a code that the operator hands over.
    code_hash text, -- Argon2id. NULL until the mail job has generated the code.
    attempt_count integer NOT NULL DEFAULT 0,
    revoked boolean NOT NULL DEFAULT false, -- Used or replaced. The row still counts towards the hourly limit.
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON verification_codes (subject_id, purpose);
CREATE INDEX ON verification_codes (lower(email), created_at);

ALTER TABLE users ADD COLUMN terms_accepted_at timestamptz;
