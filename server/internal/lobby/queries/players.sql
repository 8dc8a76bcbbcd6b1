-- name: ListPlayers :many
SELECT * FROM lobby_players WHERE lobby_id = ANY ((SELECT @lobby_ids::uuid[])::uuid[]) ORDER BY joined_at, user_id;

-- name: CountOtherPlayers :one
SELECT count(*)::integer AS other_player_count, (count(*) FILTER (WHERE side = @side::text))::integer AS side_player_count
FROM lobby_players WHERE lobby_id = @lobby_id AND user_id <> @user_id;

-- name: SavePlayer :exec
INSERT INTO lobby_players (lobby_id, user_id, side) VALUES (@lobby_id, @user_id, @side)
ON CONFLICT (lobby_id, user_id) DO UPDATE SET side = excluded.side;

-- name: DeletePlayer :execrows
DELETE FROM lobby_players WHERE lobby_id = @lobby_id AND user_id = @user_id;

-- name: UpdatePlayedTimes :exec
UPDATE lobby_players SET played_at = (SELECT starts_at FROM lobbies WHERE id = lobby_id AND status = 'finished' AND NOT hidden)
WHERE lobby_id = @lobby_id;

-- name: ListUserResults :many
SELECT lobby.id, lobby.title, lobby.game, lobby.map_name, lobby.starts_at, lobby.score_a, lobby.score_b, player.side
FROM lobby_players player JOIN visible_lobbies(@viewer_id::uuid) lobby ON lobby.id = player.lobby_id
WHERE player.user_id = @user_id::uuid AND (player.played_at, player.lobby_id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY player.played_at DESC, player.lobby_id DESC LIMIT 21;

-- name: CreateLateLeave :exec
INSERT INTO lobby_late_leaves (id, lobby_id, user_id, starts_at) VALUES (@id, @lobby_id, @user_id, @starts_at);

-- name: ListLateLeaves :many
SELECT late_leave.*, lobbies.title FROM lobby_late_leaves late_leave JOIN lobbies ON lobbies.id = late_leave.lobby_id
WHERE (late_leave.left_at, late_leave.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY late_leave.left_at DESC, late_leave.id DESC LIMIT 21;
