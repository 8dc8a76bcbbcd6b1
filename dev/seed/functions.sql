-- Functions for the numbered seed files. The dev server drops this schema after it has run them.
CREATE SCHEMA seed;

-- The dev server stores each file of media/ that is listed here under its upload_id.
CREATE TABLE seed.images (upload_id uuid NOT NULL, file_name text NOT NULL);
CREATE TABLE seed.files (LIKE seed.images);

-- The dev server sets the search_vector of each row that is listed here from its text.
CREATE TABLE seed.search_texts (table_name text NOT NULL, id uuid NOT NULL, text text NOT NULL);

-- Returns a UUIDv7 for created_at.
CREATE FUNCTION seed.generate_id(created_at timestamptz DEFAULT clock_timestamp()) RETURNS uuid
LANGUAGE sql AS $$
    SELECT (lpad(to_hex((extract(epoch FROM created_at) * 1000)::bigint), 12, '0')
        || '7' || substr(replace(gen_random_uuid()::text, '-', ''), 14))::uuid
$$;

-- Returns a number from 0 to upper_bound - 1 that depends only on key.
CREATE FUNCTION seed.pick_number(key text, upper_bound integer) RETURNS integer
LANGUAGE sql AS $$
    SELECT (hashtext(key) & 2147483647) % upper_bound
$$;

CREATE FUNCTION seed.get_user_id(name text) RETURNS uuid
LANGUAGE sql STABLE AS $$
    SELECT id FROM users WHERE username = name
$$;

CREATE FUNCTION seed.get_team_id(team_name text) RETURNS uuid
LANGUAGE sql STABLE AS $$
    SELECT id FROM teams WHERE name = team_name
$$;

-- Attaches an image of media/ to a row, and returns the upload's ID.
CREATE FUNCTION seed.attach_image(image_file_name text, row_type text, row_id uuid) RETURNS uuid
LANGUAGE sql AS $$
    WITH upload AS (
        INSERT INTO uploads (id, content_type, byte_count, target_type, target_id, position)
        SELECT seed.generate_id(), '', 0, row_type, row_id, count(*) + 1 FROM uploads WHERE target_id = row_id
        RETURNING id
    )
    INSERT INTO seed.images SELECT id, image_file_name FROM upload RETURNING upload_id
$$;

-- Attaches a file of media/ to a row unchanged, to be saved as download_name, and returns the upload's ID.
CREATE FUNCTION seed.attach_file(media_file_name text, download_name text, row_type text, row_id uuid) RETURNS uuid
LANGUAGE sql AS $$
    WITH upload AS (
        INSERT INTO uploads (id, content_type, file_name, byte_count, target_type, target_id)
        VALUES (seed.generate_id(), '', download_name, 0, row_type, row_id)
        RETURNING id
    )
    INSERT INTO seed.files SELECT id, media_file_name FROM upload RETURNING upload_id
$$;
