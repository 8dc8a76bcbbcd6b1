INSERT INTO topics (id, section_id, author_id, title, locked, pinned, hidden, created_at, last_post_at, search_vector)
SELECT id, pg_temp.get_id('sections', section_id), pg_temp.get_id('users', author_id), title, locked, pinned, hidden,
       created_at, created_at, array_to_tsvector(search_terms)
FROM new_rows ORDER BY id;

UPDATE topics SET hidden = is_hidden FROM pg_temp.record_hidden_changes('topics') WHERE id = row_id AND hidden <> is_hidden;
ANALYZE topics, users;
