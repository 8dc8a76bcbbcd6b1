INSERT INTO articles (id, kind, author_id, title, summary, category, body, score, cover_id, published_at, created_at, search_vector)
SELECT id, kind, pg_temp.get_id('users', author_id), title, summary, category, body, score,
       pg_temp.attach_uploads('article', id, cover), published_at, published_at, array_to_tsvector(search_terms)
FROM new_rows;
