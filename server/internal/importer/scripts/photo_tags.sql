INSERT INTO user_tags (id, photo_id, user_id, suggester_id, status, created_at)
SELECT new_rows.id, photo.id, users.id, users.id, 'confirmed', photo.created_at
FROM new_rows
JOIN memory_photos photo ON photo.id = pg_temp.get_id('photos', photo_id)
JOIN users ON users.id = pg_temp.get_id('users', user_id) AND users.deleted_at IS NULL
ON CONFLICT DO NOTHING;
