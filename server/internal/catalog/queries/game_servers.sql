-- name: ListGameServers :many
SELECT sqlc.embed(game_servers), game_maps.artwork_id
FROM game_servers LEFT JOIN game_maps ON lower(game_maps.name) = get_map_key(map_name)
WHERE (created_at, game_servers.id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY created_at, game_servers.id LIMIT 21;

-- name: GetGameServer :one
SELECT sqlc.embed(game_servers), game_maps.artwork_id
FROM game_servers LEFT JOIN game_maps ON lower(game_maps.name) = get_map_key(map_name)
WHERE game_servers.id = @id;

-- name: ListGameServerAddresses :many
SELECT id, address FROM game_servers ORDER BY checked_at NULLS FIRST;

-- name: CreateGameServer :exec
INSERT INTO game_servers (id, title, description, address) VALUES (@id, @title, @description, @address);

-- name: UpdateGameServer :exec
UPDATE game_servers SET title = @title, description = @description WHERE id = @id;

-- name: ChangeGameServerAddress :exec
UPDATE game_servers
SET address = @address, status = 'unknown', game = '', map_name = '', player_count = 0, max_player_count = 0, checked_at = NULL
WHERE id = @id AND address <> @address;

-- name: SetGameServerStatus :exec
-- The address condition discards a result that arrives after the address was changed.
UPDATE game_servers
SET status = @status, game = @game, map_name = @map_name, player_count = @player_count, max_player_count = @max_player_count,
    checked_at = now()
WHERE id = @id AND address = @address;

-- name: DeleteGameServer :one
DELETE FROM game_servers WHERE id = @id RETURNING id;
