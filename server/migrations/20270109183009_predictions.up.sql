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

-- The number of users with each total. Triggers maintain it, so that a rank does not count the users ahead.
CREATE TABLE prediction_score_counts (
    period text NOT NULL,
    points integer NOT NULL,
    user_count integer NOT NULL,
    PRIMARY KEY (period, points)
);

-- The trigger's argument is 1 for new rows and -1 for old rows.
CREATE FUNCTION count_prediction_scores() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO prediction_score_counts AS counts
    SELECT period, points, TG_ARGV[0]::integer * count(*) FROM changed_scores WHERE pick_count > 0 GROUP BY period, points
    ON CONFLICT (period, points) DO UPDATE SET user_count = counts.user_count + excluded.user_count;
    RETURN NULL;
END
$$;

CREATE TRIGGER add_inserted_scores AFTER INSERT ON prediction_scores REFERENCING NEW TABLE AS changed_scores
FOR EACH STATEMENT EXECUTE FUNCTION count_prediction_scores('1');
CREATE TRIGGER add_updated_scores AFTER UPDATE ON prediction_scores REFERENCING NEW TABLE AS changed_scores
FOR EACH STATEMENT EXECUTE FUNCTION count_prediction_scores('1');
CREATE TRIGGER subtract_updated_scores AFTER UPDATE ON prediction_scores REFERENCING OLD TABLE AS changed_scores
FOR EACH STATEMENT EXECUTE FUNCTION count_prediction_scores('-1');
CREATE TRIGGER subtract_deleted_scores AFTER DELETE ON prediction_scores REFERENCING OLD TABLE AS changed_scores
FOR EACH STATEMENT EXECUTE FUNCTION count_prediction_scores('-1');

-- Equal points share a rank. The subquery runs only for the rows of a page.
CREATE VIEW prediction_leaders AS
SELECT period, user_id, points, pick_count, exact_count,
       (SELECT 1 + coalesce(sum(user_count), 0) FROM prediction_score_counts counts
        WHERE counts.period = score.period AND counts.points > score.points)::integer AS rank
FROM prediction_scores score WHERE pick_count > 0;
