INSERT INTO demos (id, title, event, map, players, year, played_on, file_id, search_vector)
SELECT id, title, event, map, players, year, played_on, pg_temp.attach_uploads('demo', id, ARRAY[file]), array_to_tsvector(search_terms)
FROM new_rows;
