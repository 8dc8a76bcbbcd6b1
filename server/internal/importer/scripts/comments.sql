INSERT INTO comments (id, target_type, target_id, author_id, body, created_at)
SELECT id, target.type, pg_temp.get_id(target.file_name, target.legacy_id), pg_temp.get_id('users', author_id), body, created_at
FROM new_rows, LATERAL (VALUES
    ('article', 'articles', article_id), ('match', 'matches', match_id), ('photo', 'photos', photo_id), ('gallery', 'galleries', gallery_id)
) target (type, file_name, legacy_id)
WHERE target.legacy_id IS NOT NULL;

UPDATE comments SET hidden = is_hidden FROM pg_temp.record_hidden_changes('comments') WHERE id = row_id;
