INSERT INTO user_medals (user_id, medal_id, awarded_at)
SELECT users.id, pg_temp.get_id('medals', medal_id), awarded_at
FROM new_rows JOIN users ON users.id = pg_temp.get_id('users', user_id) AND users.deleted_at IS NULL
ON CONFLICT DO NOTHING;
