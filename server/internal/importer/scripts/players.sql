INSERT INTO players (id, nickname, user_id, country)
SELECT new_rows.id, nickname, users.id, country
FROM new_rows LEFT JOIN users ON users.id = pg_temp.get_id('users', user_id) AND users.deleted_at IS NULL;
