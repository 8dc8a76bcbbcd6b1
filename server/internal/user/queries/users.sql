-- name: CreateUser :exec
INSERT INTO users (id, username, username_key, email, role, search_vector)
VALUES (@id, @username, @username_key, @email, @role, array_to_tsvector(@search_terms::text[]));

-- name: ClearLegacyFlag :exec
UPDATE users SET legacy = false WHERE id = @id AND legacy;

-- name: ListUserSummaries :many
-- A change of each column here must fire the trigger renew_user_summary_version.
SELECT users.id, users.username, users.avatar_id, users.gold_nick, (users.deleted_at IS NOT NULL)::boolean AS is_deleted,
       hat.image_id AS hat_image_id, team.id AS team_id, team.name AS team_name, team.color AS team_color
FROM users
LEFT JOIN shop_items hat ON hat.id = users.active_hat_id
LEFT JOIN teams team ON team.id = users.label_team_id
WHERE users.id = ANY ((SELECT @ids::uuid[])::uuid[]);

-- name: FindUserID :one
SELECT id FROM users WHERE username_key = @username_key AND deleted_at IS NULL;

-- name: SetRole :exec
UPDATE users SET role = @role WHERE id = @id;

-- name: SetAvatar :exec
UPDATE users SET avatar_id = @avatar_id WHERE id = @id;
