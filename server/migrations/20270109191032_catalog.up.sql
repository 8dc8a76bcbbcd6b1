CREATE TABLE downloads (
    id uuid PRIMARY KEY,
    title text NOT NULL,
    version text NOT NULL DEFAULT '',
    body text NOT NULL DEFAULT '',
    file_id uuid UNIQUE REFERENCES uploads,
    url text NOT NULL DEFAULT '' CHECK ((url = '') <> (file_id IS NULL)), -- An external link, instead of a file.
    released_at timestamptz NOT NULL DEFAULT now() -- The last change of the file, the link or the version.
);
CREATE INDEX ON downloads (released_at, id);

CREATE FUNCTION visible_downloads(viewer_id uuid) RETURNS SETOF downloads
LANGUAGE sql STABLE AS $$
    SELECT * FROM downloads
$$;
INSERT INTO target_types VALUES ('download', 'visible_downloads');

CREATE TABLE game_servers (
    id uuid PRIMARY KEY,
    title text NOT NULL,
    description text NOT NULL DEFAULT '',
    address text NOT NULL, -- host:port
    created_at timestamptz NOT NULL DEFAULT now(),
    -- The remaining columns hold the result of the last A2S query.
    status text NOT NULL DEFAULT 'unknown' CHECK (status IN ('unknown', 'online', 'offline')),
    game text NOT NULL DEFAULT '',
    map_name text NOT NULL DEFAULT '',
    player_count integer NOT NULL DEFAULT 0,
    max_player_count integer NOT NULL DEFAULT 0,
    checked_at timestamptz
);
CREATE INDEX ON game_servers (created_at, id);

-- Returns a map's name as a server reports it, such as de_archway, in the form of lower(game_maps.name).
CREATE FUNCTION get_map_key(map_name text) RETURNS text
LANGUAGE sql STABLE AS $$
    SELECT coalesce((SELECT lower(name) FROM game_maps WHERE lower(name) = lower(map_name)), regexp_replace(lower(map_name), '^(de|cs)_', ''))
$$;

CREATE TABLE book_entries (
    id uuid PRIMARY KEY,
    position integer NOT NULL, -- The chapter number. Each edit renumbers the rows from 1.
    title text NOT NULL,
    body text NOT NULL,
    revision integer NOT NULL DEFAULT 1
);
CREATE INDEX ON book_entries (position, id);
