-- name: ListTransfers :many
SELECT * FROM transfers WHERE (date, id) < (@after_date::date, @after_id::uuid) ORDER BY date DESC, id DESC LIMIT 21;

-- name: ListPlayerTransfers :many
SELECT * FROM transfers WHERE player_id = @player_id ORDER BY date DESC, id DESC;

-- name: GetTransfer :one
SELECT * FROM transfers WHERE id = @id;

-- name: CreateTransfer :one
INSERT INTO transfers (id, player_id, from_team_id, to_team_id, role, date, ended_member_id, started_member_id, revision)
VALUES (@id, @player_id, @from_team_id, @to_team_id, @role, @date, @ended_member_id, @started_member_id, @revision)
RETURNING *;

-- name: DeleteTransfer :one
DELETE FROM transfers WHERE id = @id RETURNING *;
