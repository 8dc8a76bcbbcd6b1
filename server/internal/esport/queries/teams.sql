-- name: ListTeams :many
SELECT * FROM teams
WHERE NOT hidden AND (name_key, id) > (@after_name::text, @after_id::uuid) AND strpos(name_key, fold_name(@search_text::text)) > 0
ORDER BY name_key, id LIMIT 21;

-- name: ListTeamsByID :many
SELECT * FROM teams WHERE id = ANY ((SELECT @ids::uuid[])::uuid[]);

-- name: GetTeam :one
SELECT * FROM teams WHERE id = @id AND NOT hidden;

-- name: LockTeam :one
SELECT revision FROM teams WHERE id = @id AND NOT hidden FOR NO KEY UPDATE;

-- name: SaveTeam :one
INSERT INTO teams (id, name, tag, game, color, logo_id) VALUES (@id, @name, @tag, @game, @color, @logo_id)
ON CONFLICT (id) DO UPDATE
SET name = excluded.name, tag = excluded.tag, game = excluded.game, color = excluded.color, logo_id = excluded.logo_id,
    revision = teams.revision + 1
RETURNING *;

-- name: ListTeamMapRecords :many
SELECT * FROM team_map_records WHERE team_id = @team_id ORDER BY played_count DESC, map_name LIMIT 20;

-- name: ListRecentForm :many
SELECT teams.id AS team_id,
       (CASE WHEN recent.winner IS NULL THEN 'draw' WHEN recent.winner = recent.side THEN 'win' ELSE 'loss' END)::text AS result
FROM teams, LATERAL (
    SELECT winner, side, starts_at FROM team_matches
    WHERE team_id = teams.id AND status = 'finished' AND starts_at < @before_time::timestamptz
    ORDER BY starts_at DESC LIMIT 5
) recent
WHERE teams.id = ANY ((SELECT @team_ids::uuid[])::uuid[])
ORDER BY recent.starts_at;
