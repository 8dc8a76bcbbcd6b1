-- name: ListPlayerKeys :many
SELECT id, name_key FROM players
WHERE (name_key, id) > (@after_name::text, @after_id::uuid) AND strpos(name_key, fold_name(@search_text::text)) > 0
ORDER BY name_key, id LIMIT 21;

-- name: ListPlayersByID :many
-- team_id is the current team that the player joined last.
SELECT DISTINCT ON (players.id) players.*, team_members.team_id
FROM players
LEFT JOIN team_members ON team_members.player_id = players.id AND team_members.to_date IS NULL
WHERE players.id = ANY ((SELECT @ids::uuid[])::uuid[])
ORDER BY players.id, team_members.from_date DESC, team_members.team_id DESC;

-- name: SavePlayer :exec
INSERT INTO players (id, nickname, country, user_id) VALUES (@id, @nickname, @country, @user_id)
ON CONFLICT (id) DO UPDATE
SET nickname = excluded.nickname, country = excluded.country, user_id = excluded.user_id, revision = players.revision + 1;

-- name: EnsureUserPlayer :one
INSERT INTO players (id, nickname, user_id)
SELECT @id::uuid, users.username, users.id FROM users WHERE users.id = @user_id::uuid
ON CONFLICT (user_id) DO UPDATE SET nickname = players.nickname
RETURNING id;

-- name: LockPlayer :one
SELECT revision FROM players WHERE id = @id FOR NO KEY UPDATE;
