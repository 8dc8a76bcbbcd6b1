-- The ledger. users.points is the sum of a user's amounts.
CREATE TABLE point_entries (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    source_key text NOT NULL, -- Names the cause, such as 'purchase:<id>', so that a retry posts nothing.
    amount integer NOT NULL CHECK (amount <> 0),
    reason text NOT NULL CHECK (reason IN ('prediction', 'daily_post', 'tournament', 'grant', 'purchase', 'import')),
    description text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (user_id, source_key)
);
CREATE INDEX ON point_entries (user_id, created_at, id);
