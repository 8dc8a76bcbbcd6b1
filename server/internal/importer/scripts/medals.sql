INSERT INTO medals (id, name, description, icon_id)
SELECT id, name, description, pg_temp.attach_uploads('medal', id, icon) FROM new_rows;
