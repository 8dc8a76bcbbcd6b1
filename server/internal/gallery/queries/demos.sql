-- name: ListDemosByID :many
SELECT * FROM demo_files WHERE id = ANY (@ids::uuid[]) ORDER BY array_position(@ids::uuid[], id);

-- name: ListUserDemos :many
SELECT demo.* FROM demo_tags tag JOIN demo_files demo ON demo.id = tag.demo_id
WHERE tag.user_id = @user_id AND (demo.date_key, demo.id) > (@after_key::text, @after_id::uuid)
ORDER BY demo.date_key, demo.id LIMIT 21;

-- name: CountDemos :one
SELECT count(*)::integer FROM demos WHERE year BETWEEN @first_year::integer AND @last_year::integer;

-- name: GetDemo :one
SELECT * FROM demo_files WHERE id = @id;

-- name: LockDemo :one
SELECT id FROM demos WHERE id = @id FOR UPDATE;

-- name: SaveDemo :exec
INSERT INTO demos (id, title, event, map, players, year, played_on, file_id, uploader_id, search_vector)
VALUES (@id, @title, @event, @map_name, @players, @year, @played_on, @file_id, @uploader_id::uuid, array_to_tsvector(@search_terms::text[]))
ON CONFLICT (id) DO UPDATE
SET title = excluded.title, event = excluded.event, map = excluded.map, players = excluded.players, year = excluded.year,
    played_on = excluded.played_on, file_id = excluded.file_id, search_vector = excluded.search_vector;

-- name: DeleteDemo :one
DELETE FROM demos WHERE id = @id RETURNING id;
