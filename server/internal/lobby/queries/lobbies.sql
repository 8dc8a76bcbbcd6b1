-- name: ListOpenLobbies :many
SELECT lobby.* FROM visible_lobbies(@viewer_id::uuid) lobby
WHERE lobby.kind = @kind::text AND lobby.status = 'open' AND lobby.starts_at > now() - interval '3 hours'
  AND (lobby.starts_at, lobby.id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY lobby.starts_at, lobby.id LIMIT 21;

-- name: ListPastLobbies :many
SELECT lobby.* FROM visible_lobbies(@viewer_id::uuid) lobby
WHERE lobby.status <> 'cancelled' AND lobby.starts_at <= now() AND (lobby.starts_at, lobby.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY lobby.starts_at DESC, lobby.id DESC LIMIT 21;

-- name: GetLobby :one
SELECT lobby.* FROM visible_lobbies(@viewer_id::uuid) lobby WHERE lobby.id = @id::uuid;

-- name: LockLobby :one
SELECT * FROM lobbies WHERE id = @id FOR NO KEY UPDATE;

-- name: ListMapArtworks :many
SELECT lobbies.id AS lobby_id, game_maps.artwork_id FROM lobbies JOIN game_maps ON lower(game_maps.name) = get_map_key(lobbies.map_name)
WHERE lobbies.id = ANY ((SELECT @lobby_ids::uuid[])::uuid[]);

-- name: SaveLobby :exec
INSERT INTO lobbies (id, kind, host_id, title, game, map_name, starts_at, server_address, server_password)
VALUES (@id, @kind, @host_id, @title, @game, @map_name, @starts_at, @server_address, @server_password)
ON CONFLICT (id) DO UPDATE
SET kind = excluded.kind, title = excluded.title, game = excluded.game, map_name = excluded.map_name, starts_at = excluded.starts_at,
    server_address = excluded.server_address, server_password = excluded.server_password,
    is_reminder_sent = lobbies.is_reminder_sent AND lobbies.starts_at = excluded.starts_at;

-- name: CloseLobby :exec
UPDATE lobbies SET status = @status, score_a = @score_a, score_b = @score_b, server_address = '', server_password = '' WHERE id = @id;

-- name: SetLobbyHidden :one
UPDATE lobbies SET hidden = @hidden WHERE id = @id RETURNING id;

-- name: ClaimDueReminders :many
UPDATE lobbies SET is_reminder_sent = true
WHERE status = 'open' AND NOT is_reminder_sent AND starts_at > now() AND starts_at <= @latest_start
RETURNING *;

-- name: CancelHostedLobbies :many
UPDATE lobbies SET status = 'cancelled' WHERE host_id = @host_id AND status = 'open' RETURNING *;
