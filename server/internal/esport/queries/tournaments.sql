-- name: ListTournaments :many
SELECT * FROM tournaments
WHERE (starts_at, id) < (@after_time::timestamptz, @after_id::uuid)
  AND strpos(fold_name(name), fold_name(@search_text::text)) > 0
  AND status = coalesce(sqlc.narg(status)::text, status)
ORDER BY starts_at DESC, id DESC LIMIT 21;

-- name: ListUpcomingTournaments :many
SELECT * FROM tournaments
WHERE status = 'upcoming' AND (starts_at, id) > (@after_time::timestamptz, @after_id::uuid)
  AND strpos(fold_name(name), fold_name(@search_text::text)) > 0
ORDER BY starts_at, id LIMIT @max_count;

-- name: GetTournament :one
SELECT * FROM tournaments WHERE id = @id;

-- name: LockTournament :one
SELECT revision FROM tournaments WHERE id = @id FOR NO KEY UPDATE;

-- name: SaveTournament :one
-- The status of a tournament with a bracket follows its results.
INSERT INTO tournaments (id, name, game, status, format, location, starts_at, cover_id)
VALUES (@id, @name, @game, @status, @format, @location, @starts_at, @cover_id)
ON CONFLICT (id) DO UPDATE
SET name = excluded.name, game = excluded.game, format = excluded.format, location = excluded.location,
    starts_at = excluded.starts_at, cover_id = excluded.cover_id, revision = tournaments.revision + 1,
    status = CASE WHEN tournaments.bracket_format IS NULL THEN excluded.status ELSE tournaments.status END
RETURNING *;

-- name: CountFinishedTournamentMatches :one
SELECT (SELECT count(*) FROM matches WHERE tournament_id = tournaments.id AND matches.status = 'finished')::integer
FROM tournaments WHERE tournaments.id = @id;

-- name: ListTournamentMapTotals :many
SELECT map_name, count(*)::integer AS played_count, sum(rounds_a + rounds_b)::integer AS round_count,
       (count(*) FILTER (WHERE overtime_a + overtime_b > 0))::integer AS overtime_count
FROM matches JOIN match_maps ON match_id = matches.id
WHERE tournament_id = @tournament_id::uuid AND status = 'finished' AND outcome <> 'in_progress'
GROUP BY map_name ORDER BY played_count DESC, map_name;

-- name: ListTournamentTeamRecords :many
SELECT team_id,
       (count(*) FILTER (WHERE winner = side))::integer AS win_count,
       (count(*) FILTER (WHERE status = 'finished' AND winner IS NULL))::integer AS draw_count,
       (count(*) FILTER (WHERE winner <> side))::integer AS loss_count,
       coalesce(sum((
           SELECT sum(CASE side WHEN 'a' THEN rounds_a - rounds_b ELSE rounds_b - rounds_a END)
           FROM match_maps WHERE match_id = team_matches.id AND outcome <> 'in_progress'
       )) FILTER (WHERE status = 'finished'), 0)::integer AS round_difference
FROM team_matches WHERE tournament_id = @tournament_id::uuid AND status <> 'cancelled'
GROUP BY team_id ORDER BY win_count DESC, draw_count DESC, round_difference DESC, team_id;
