CREATE TABLE predictions (
    match_id uuid NOT NULL REFERENCES matches,
    user_id uuid NOT NULL REFERENCES users,
    pick_a integer NOT NULL,
    pick_b integer NOT NULL,
    pick_generation integer NOT NULL DEFAULT 1, -- matches.pick_generation at the time of the pick.
    points_awarded integer, -- What the ledger holds for this pick. NULL until it is scored, and 0 when it is void.
    scored_period text, -- The month of prediction_scores that counts this pick. NULL unless it counts.
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (match_id, user_id)
);
CREATE INDEX ON predictions (user_id, created_at, match_id);
CREATE INDEX ON predictions (match_id, pick_generation, pick_a, pick_b);

-- The leaderboard: totals of scored picks. period is 'all', or the match's month in UTC as YYYY-MM.
CREATE TABLE prediction_scores (
    period text NOT NULL,
    user_id uuid NOT NULL REFERENCES users,
    points integer NOT NULL,
    pick_count integer NOT NULL,
    exact_count integer NOT NULL,
    PRIMARY KEY (user_id, period)
);
CREATE INDEX ON prediction_scores (period, points, user_id) INCLUDE (pick_count, exact_count) WHERE pick_count > 0;
