DO $$
DECLARE
    statement text;
BEGIN
    FOR statement IN DELETE FROM dropped_indexes RETURNING definition LOOP
        EXECUTE statement;
    END LOOP;
END
$$;
