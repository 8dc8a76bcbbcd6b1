INSERT INTO galleries (id, kind, title, subtitle, body, cover_id, created_at)
SELECT id, kind, title, subtitle, body, pg_temp.attach_uploads('gallery', id, cover), created_at FROM new_rows;
