-- Building an index once is several times faster than updating it for each row. Only an empty table can go without.
DO $$
DECLARE
    index_name regclass;
BEGIN
    FOR index_name IN
        SELECT indexrelid FROM pg_index WHERE indrelid = 'posts'::regclass AND NOT indisunique AND NOT EXISTS (SELECT FROM posts)
    LOOP
        INSERT INTO dropped_indexes VALUES (pg_get_indexdef(index_name));
        EXECUTE format('DROP INDEX %s', index_name);
    END LOOP;
END
$$;
