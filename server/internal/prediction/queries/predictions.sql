-- name: LockMatchForPick :one
-- The lock orders the pick before or after a concurrent start of the match.
SELECT pick_generation FROM matches WHERE id = @id FOR SHARE;

-- name: SavePrediction :exec
-- Replacing a void pick clears its award of 0. Points in the ledger stay until the scoring job takes them back.
INSERT INTO predictions (match_id, user_id, pick_a, pick_b, pick_generation)
VALUES (@match_id, @user_id, @pick_a, @pick_b, @pick_generation)
ON CONFLICT (match_id, user_id) DO UPDATE
SET pick_a = excluded.pick_a, pick_b = excluded.pick_b, pick_generation = excluded.pick_generation,
    points_awarded = CASE WHEN predictions.scored_period IS NOT NULL THEN predictions.points_awarded END;

-- name: ListPredictionKeys :many
SELECT created_at AS time, match_id AS id FROM predictions
WHERE user_id = @user_id AND (created_at, match_id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY created_at DESC, match_id DESC LIMIT 21;

-- name: GetPredictionSplit :one
SELECT (count(*) FILTER (WHERE pick_a > pick_b))::integer AS count_a,
       (count(*) FILTER (WHERE pick_a < pick_b))::integer AS count_b,
       (count(*) FILTER (WHERE pick_a = pick_b))::integer AS draw_count
FROM predictions
WHERE match_id = @match_id AND predictions.pick_generation = (SELECT matches.pick_generation FROM matches WHERE id = @match_id);
