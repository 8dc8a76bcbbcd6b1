INSERT INTO teams (id, name, tag, game, logo_id, created_at)
SELECT id, name, tag, game, pg_temp.attach_uploads('team', id, logo), created_at FROM new_rows;
