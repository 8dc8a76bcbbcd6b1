INSERT INTO guestbook_entries (id, profile_id, author_id, body, created_at)
SELECT new_rows.id, users.id, pg_temp.get_id('users', author_id), body, created_at
FROM new_rows JOIN users ON users.id = pg_temp.get_id('users', profile_id) AND users.deleted_at IS NULL;

UPDATE guestbook_entries SET hidden = is_hidden FROM pg_temp.record_hidden_changes('guestbook_entries') WHERE id = row_id;
