-- name: LockScoring :exec
SELECT pg_advisory_xact_lock(hashtext('score_predictions'));

-- name: GetMatchResult :one
SELECT status, starts_at, score_a, score_b, winner, forfeited_by, pick_generation, matches.revision,
       team_a.name AS team_a_name, team_b.name AS team_b_name
FROM matches
JOIN teams team_a ON team_a.id = team_a_id
JOIN teams team_b ON team_b.id = team_b_id
WHERE matches.id = @id;

-- name: ListDistinctPicks :many
SELECT DISTINCT pick_generation, pick_a, pick_b FROM predictions WHERE match_id = @match_id;

-- name: ApplyAwards :many
-- Sets each prediction to the award of its pick, moves the difference into prediction_scores,
-- and returns the differences that the ledger lacks.
WITH award AS (
    SELECT unnest(@pick_generations::integer[]) AS pick_generation, unnest(@picks_a::integer[]) AS pick_a,
           unnest(@picks_b::integer[]) AS pick_b, unnest(@states::text[]) AS state, unnest(@points::integer[]) AS points
), comparison AS (
    SELECT prediction.user_id, prediction.points_awarded AS old_points, prediction.scored_period AS old_period,
           CASE WHEN award.state <> 'pending' THEN award.points END AS new_points,
           CASE WHEN award.state = 'scored' THEN @period::text END AS new_period
    FROM predictions prediction
    JOIN award USING (pick_generation, pick_a, pick_b)
    WHERE prediction.match_id = @match_id::uuid
), change AS (
    SELECT * FROM comparison WHERE (old_points, old_period) IS DISTINCT FROM (new_points, new_period)
), updated_predictions AS (
    UPDATE predictions SET points_awarded = change.new_points, scored_period = change.new_period
    FROM change WHERE predictions.match_id = @match_id::uuid AND predictions.user_id = change.user_id
), updated_scores AS (
    INSERT INTO prediction_scores (period, user_id, points, pick_count, exact_count)
    SELECT coalesce(term.period, 'all'), term.user_id, sum(term.factor * term.points), sum(term.factor),
           sum(CASE WHEN term.points = @exact_points::integer THEN term.factor ELSE 0 END)
    FROM (
        SELECT user_id, old_period AS period, old_points AS points, -1 AS factor FROM change WHERE old_period IS NOT NULL
        UNION ALL
        SELECT user_id, new_period, new_points, 1 FROM change WHERE new_period IS NOT NULL
    ) term
    GROUP BY term.user_id, ROLLUP (term.period)
    ON CONFLICT (user_id, period) DO UPDATE
    SET points = prediction_scores.points + excluded.points,
        pick_count = prediction_scores.pick_count + excluded.pick_count,
        exact_count = prediction_scores.exact_count + excluded.exact_count
)
SELECT change.user_id, (coalesce(new_points, 0) - coalesce(old_points, 0))::integer AS amount
FROM change WHERE coalesce(new_points, 0) <> coalesce(old_points, 0);
