-- name: ListGameMaps :many
SELECT * FROM game_maps ORDER BY lower(name);

-- name: GetGameMap :one
-- Both teams' records count a played map.
SELECT sqlc.embed(game_maps),
       (coalesce(sum(played_count), 0) / 2)::integer AS played_count,
       (coalesce(sum(overtime_count), 0) / 2)::integer AS overtime_count,
       coalesce(sum(ct_round_count), 0)::integer AS ct_round_count,
       coalesce(sum(t_round_count), 0)::integer AS t_round_count
FROM game_maps LEFT JOIN team_map_records ON map_name = game_maps.name
WHERE game_maps.id = @id GROUP BY game_maps.id;

-- name: ListTopMapRecords :many
SELECT * FROM team_map_records WHERE map_name = @map_name ORDER BY win_count DESC, played_count, team_id LIMIT 10;

-- name: LockGameMap :one
SELECT * FROM game_maps WHERE id = @id FOR UPDATE;

-- name: SaveGameMap :one
INSERT INTO game_maps (id, name, artwork_id) VALUES (@id, @name, @artwork_id)
ON CONFLICT (id) DO UPDATE SET name = excluded.name, artwork_id = excluded.artwork_id, revision = game_maps.revision + 1
RETURNING *;

-- name: RenamePlayedMaps :many
WITH renamed AS (UPDATE match_maps SET map_name = @new_name::text WHERE map_name = @old_name::text RETURNING match_id)
SELECT DISTINCT team_id FROM team_matches JOIN renamed ON renamed.match_id = team_matches.id;

-- name: UpdateTeamMapRecords :exec
SELECT update_team_map_records(@team_ids::uuid[]);
