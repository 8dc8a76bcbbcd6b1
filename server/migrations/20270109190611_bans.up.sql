CREATE TABLE bans (
    user_id uuid PRIMARY KEY REFERENCES users,
    reason text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz -- NULL for a permanent ban.
);
CREATE INDEX ON bans (created_at, user_id);

CREATE VIEW active_bans AS SELECT * FROM bans WHERE expires_at IS NULL OR expires_at > now();
