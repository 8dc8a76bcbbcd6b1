INSERT INTO predictions (match_id, user_id, pick_a, pick_b, created_at)
SELECT matches.id, users.id, CASE WHEN favours_a THEN high_score ELSE low_score END, CASE WHEN favours_a THEN low_score ELSE high_score END,
       least(now(), starts_at - interval '5 hours')
FROM matches, users,
     LATERAL (SELECT username || stage || (SELECT name FROM teams WHERE id = team_a_id) AS key) choice,
     LATERAL (
         SELECT seed.pick_number(key, 100) < 64 AS favours_a,
                CASE best_of WHEN 1 THEN 13 ELSE best_of / 2 + 1 END AS high_score,
                CASE best_of WHEN 1 THEN 5 + seed.pick_number(key || 'score', 7) ELSE seed.pick_number(key || 'score', best_of / 2 + 1) END AS low_score
     ) pick
WHERE NOT legacy AND starts_at < now() + interval '1 day' AND (best_of > 1 OR seed.pick_number(key || 'takes part', 3) = 0);

UPDATE predictions SET pick_a = 2, pick_b = 1
WHERE user_id = seed.get_user_id('ecoTom') AND match_id IN (SELECT id FROM matches WHERE best_of = 3);

UPDATE predictions
SET points_awarded = CASE WHEN (pick_a, pick_b) = (score_a, score_b) THEN 3 WHEN (pick_a > pick_b) = (winner = 'a') THEN 1 ELSE 0 END,
    scored_period = CASE status WHEN 'finished' THEN to_char(starts_at, 'YYYY-MM') END
FROM matches WHERE matches.id = match_id AND status IN ('finished', 'cancelled');

INSERT INTO prediction_scores (period, user_id, points, pick_count, exact_count)
SELECT coalesce(scored_period, 'all'), user_id, sum(points_awarded), count(*), count(*) FILTER (WHERE points_awarded = 3)
FROM predictions WHERE scored_period IS NOT NULL GROUP BY user_id, ROLLUP (scored_period);

INSERT INTO point_entries (id, user_id, source_key, amount, reason, description, created_at)
SELECT seed.generate_id(starts_at), user_id, format('prediction:%s:%s', match_id, matches.revision), points_awarded, 'prediction',
       team_a.name || ' vs ' || team_b.name, starts_at + interval '2 hours'
FROM predictions
JOIN matches ON matches.id = match_id
JOIN teams team_a ON team_a.id = team_a_id
JOIN teams team_b ON team_b.id = team_b_id
WHERE points_awarded > 0;

UPDATE users SET points = users.points + score.points
FROM prediction_scores score WHERE score.user_id = users.id AND score.period = 'all';
