-- The kinds of row that an upload, comment or report can refer to. Each feature's migration inserts its own.
-- visibility_function names a function of viewer_id that returns the rows which that viewer may read.
CREATE TABLE target_types (
    name text PRIMARY KEY,
    visibility_function text NOT NULL
);

CREATE FUNCTION is_target_visible(viewer_id uuid, target_type text, target_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
DECLARE
    function_name text := (SELECT visibility_function FROM target_types WHERE name = target_type);
    is_visible boolean := false;
BEGIN
    IF function_name IS NOT NULL THEN
        EXECUTE format('SELECT EXISTS (SELECT FROM %I($1) WHERE id = $2)', function_name)
        INTO is_visible USING viewer_id, target_id;
    END IF;
    RETURN is_visible;
END
$$;

CREATE FUNCTION visible_users(viewer_id uuid) RETURNS SETOF users
LANGUAGE sql STABLE AS $$
    SELECT * FROM users WHERE deleted_at IS NULL
$$;
INSERT INTO target_types VALUES ('user', 'visible_users');

CREATE TABLE uploads (
    id uuid PRIMARY KEY,
    owner_id uuid REFERENCES users, -- NULL for imported files.
    content_type text NOT NULL,
    thumbnail_content_type text, -- NULL unless the file is an image.
    file_name text NOT NULL DEFAULT '',
    byte_count bigint NOT NULL,
    width integer NOT NULL DEFAULT 0,
    height integer NOT NULL DEFAULT 0,
    -- An upload is readable by whoever may read its target, and by its owner alone while it has none.
    target_type text REFERENCES target_types,
    target_id uuid,
    position integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now(),
    detached_at timestamptz,
    CHECK ((target_type IS NULL) = (target_id IS NULL))
);
CREATE INDEX ON uploads (target_id, position);
CREATE INDEX ON uploads (owner_id) WHERE owner_id IS NOT NULL;

-- Makes upload_ids unreadable. The cleanup job deletes their rows and files a day later.
CREATE FUNCTION detach_uploads(upload_ids uuid[]) RETURNS void
LANGUAGE sql AS $$
    UPDATE uploads SET target_type = NULL, target_id = NULL, owner_id = NULL, detached_at = now() WHERE id = ANY (upload_ids)
$$;

ALTER TABLE users ADD COLUMN avatar_id uuid REFERENCES uploads ON DELETE SET NULL;
CREATE INDEX ON users (avatar_id) WHERE avatar_id IS NOT NULL;
