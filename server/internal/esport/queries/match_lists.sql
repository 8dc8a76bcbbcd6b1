-- These statements return sort keys; ListMatchesByID loads the rows of the page.

-- name: ListCurrentMatchKeys :many
-- Nobody starts a clan match, so it stays scheduled until its result is confirmed. It is listed only while it may be in play.
SELECT id, starts_at, status_order FROM matches
WHERE (status_order, starts_at, id) > (@after_status_order::integer, @after_time::timestamptz, @after_id::uuid)
  AND NOT (is_clan_match AND status = 'scheduled' AND starts_at < now() - interval '3 hours')
ORDER BY status_order, starts_at, id LIMIT 21;

-- name: ListLiveMatchIDs :many
SELECT id FROM matches WHERE status_order = 1 ORDER BY starts_at, id LIMIT @max_count;

-- name: ListResultKeys :many
SELECT starts_at AS time, id FROM matches
WHERE status_order = 0 AND (starts_at, id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY starts_at DESC, id DESC LIMIT 21;

-- name: ListTeamMatchKeys :many
SELECT starts_at AS time, id FROM team_matches
WHERE team_id = @team_id AND (starts_at, id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY starts_at DESC, id DESC LIMIT 21;

-- name: ListTournamentMatchKeys :many
SELECT starts_at AS time, id FROM matches
WHERE tournament_id = @tournament_id::uuid AND (starts_at, id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY starts_at DESC, id DESC LIMIT 21;

-- name: GetHeadToHead :one
SELECT (count(*) FILTER (WHERE winner = side))::integer AS win_count,
       (count(*) FILTER (WHERE winner <> side))::integer AS loss_count,
       (count(*) FILTER (WHERE winner IS NULL))::integer AS draw_count,
       ((array_agg(id ORDER BY starts_at DESC))[1:5])::uuid[] AS recent_match_ids
FROM team_matches
WHERE team_id = @team_id AND opponent_id = @opponent_id AND status = 'finished' AND starts_at < @before_time;
