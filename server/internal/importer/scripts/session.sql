-- Ends this session's statement soon after its client is killed, so that a rerun does not wait for it.
SET client_connection_check_interval = '1s';
SET work_mem = '64MB';
SET temp_buffers = '128MB';
-- A search index then merges the terms of about 20,000 posts at a time.
SET gin_pending_list_limit = '16MB';

-- A second import waits here until the first has ended.
SELECT pg_advisory_lock(hashtext('homespawn import'));

-- Returns a UUIDv7 for created_at whose other bits depend only on the row, so that every run assigns the same ID.
CREATE FUNCTION pg_temp.build_id(file_name text, legacy_id text, created_at timestamptz) RETURNS uuid
LANGUAGE sql STABLE AS $$
    SELECT (lpad(to_hex((date_part('epoch', created_at) * 1000)::bigint), 12, '0')
        || '7' || overlay(left(md5(file_name || '/' || legacy_id), 19) PLACING '8' FROM 4))::uuid
$$;

CREATE FUNCTION pg_temp.get_id(source_file_name text, source_id text) RETURNS uuid
LANGUAGE sql STABLE STRICT AS $$
    SELECT id FROM legacy_ids WHERE file_name = source_file_name COLLATE "C" AND legacy_id = source_id COLLATE "C"
$$;

-- Adds the staged rows that legacy_ids lacks to it, creates the view new_rows of them, and returns their count.
CREATE FUNCTION pg_temp.record_new_rows(source_file_name text, id_time_expression text) RETURNS bigint
LANGUAGE plpgsql AS $$
BEGIN
    EXECUTE format(
        'CREATE TEMPORARY TABLE new_ids AS
         SELECT line_number, legacy_id, pg_temp.build_id(%1$L, legacy_id, %2$s) AS id FROM staged
         WHERE NOT EXISTS (SELECT FROM legacy_ids WHERE file_name = %1$L AND legacy_id = staged.legacy_id)',
        source_file_name, id_time_expression);
    INSERT INTO legacy_ids (file_name, legacy_id, id) SELECT source_file_name, legacy_id, id FROM new_ids ORDER BY legacy_id;
    ANALYZE new_ids, legacy_ids;
    CREATE TEMPORARY VIEW new_rows AS SELECT new_ids.id, staged.* FROM staged JOIN new_ids USING (line_number);
    RETURN (SELECT count(*) FROM new_ids);
END
$$;

-- Creates a deleted user, without auth_id, for each unknown user ID in a column of new_rows.
CREATE PROCEDURE pg_temp.create_former_members(column_name text)
LANGUAGE plpgsql AS $$
BEGIN
    EXECUTE format($statement$
        WITH recorded AS (
            INSERT INTO legacy_ids (file_name, legacy_id, id)
            SELECT 'users', legacy_id, pg_temp.build_id('users', legacy_id, 'epoch')
            FROM (SELECT DISTINCT %I FROM new_rows) authors (legacy_id)
            ON CONFLICT DO NOTHING RETURNING id
        )
        INSERT INTO users (id, username, username_key, joined_at, deleted_at) SELECT id, id, id, 'epoch', 'epoch' FROM recorded
    $statement$, column_name);
END
$$;

-- Returns the staged rows whose hidden flag differs from the last import's, and records the new flag.
CREATE FUNCTION pg_temp.record_hidden_changes(source_file_name text) RETURNS TABLE (row_id uuid, is_hidden boolean)
LANGUAGE plpgsql AS $$
BEGIN
    RETURN QUERY EXECUTE
        'UPDATE legacy_ids SET hidden = staged.hidden FROM staged
         WHERE file_name = $1 AND legacy_ids.legacy_id = staged.legacy_id AND legacy_ids.hidden <> staged.hidden
         RETURNING legacy_ids.id, legacy_ids.hidden'
        USING source_file_name;
END
$$;

-- Attaches upload_ids to a row and returns the first. A dry run has stored no uploads, so it inserts them here.
CREATE FUNCTION pg_temp.attach_uploads(row_type text, row_id uuid, upload_ids uuid[]) RETURNS uuid
LANGUAGE sql STRICT AS $$
    INSERT INTO uploads (id, content_type, byte_count, target_type, target_id, position)
    SELECT DISTINCT id, '', 0, row_type, row_id, array_position(upload_ids, id) FROM unnest(upload_ids) id
    ON CONFLICT (id) DO UPDATE SET target_type = row_type, target_id = row_id, position = excluded.position;
    SELECT upload_ids[1];
$$;
