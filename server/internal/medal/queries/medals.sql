-- name: ListMedals :many
SELECT * FROM medals ORDER BY lower(name), id;

-- name: SaveMedal :one
INSERT INTO medals (id, name, description, icon_id) VALUES (@id, @name, @description, @icon_id)
ON CONFLICT (id) DO UPDATE SET name = excluded.name, description = excluded.description, icon_id = excluded.icon_id
RETURNING *;

-- name: DeleteMedal :exec
DELETE FROM medals WHERE id = @id;

-- name: ListAwards :many
SELECT medals.id, medals.name, medals.description, medals.icon_id, award.awarded_at
FROM user_medals award JOIN medals ON medals.id = award.medal_id
WHERE award.user_id = @user_id
ORDER BY award.awarded_at, medals.id;

-- name: CreateAward :exec
INSERT INTO user_medals (user_id, medal_id, awarded_at) VALUES (@user_id, @medal_id, @awarded_at) ON CONFLICT DO NOTHING;

-- name: DeleteAward :exec
DELETE FROM user_medals WHERE user_id = @user_id AND medal_id = @medal_id;
