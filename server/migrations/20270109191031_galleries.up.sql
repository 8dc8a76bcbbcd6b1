CREATE TABLE galleries (
    id uuid PRIMARY KEY,
    kind text NOT NULL CHECK (kind IN ('gallery', 'memories', 'memoriam')),
    title text NOT NULL,
    subtitle text NOT NULL DEFAULT '',
    body text NOT NULL DEFAULT '',
    cover_id uuid REFERENCES uploads ON DELETE SET NULL, -- The portrait of a memorial page.
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON galleries (kind, created_at, id);
CREATE INDEX ON galleries (cover_id);

-- The photos of every kind of gallery.
CREATE TABLE memory_photos (
    id uuid PRIMARY KEY,
    gallery_id uuid NOT NULL REFERENCES galleries,
    image_id uuid NOT NULL UNIQUE REFERENCES uploads,
    year integer NOT NULL CHECK (year BETWEEN 1000 AND 9999),
    caption text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON memory_photos (gallery_id, created_at, id);
CREATE INDEX ON memory_photos (year, id) INCLUDE (gallery_id);

CREATE VIEW sized_photos AS
SELECT photo.id, photo.gallery_id, photo.image_id, photo.year, photo.caption, photo.created_at, uploads.width, uploads.height
FROM memory_photos photo JOIN uploads ON uploads.id = photo.image_id;

CREATE TABLE pictures_of_day (
    date date PRIMARY KEY, -- A UTC day.
    photo_id uuid NOT NULL REFERENCES memory_photos ON DELETE CASCADE
);
CREATE INDEX ON pictures_of_day (photo_id);

CREATE TABLE memory_videos (
    id uuid PRIMARY KEY,
    title text NOT NULL,
    year integer NOT NULL,
    file_id uuid NOT NULL UNIQUE REFERENCES uploads,
    poster_id uuid REFERENCES uploads ON DELETE SET NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON memory_videos (created_at, id);
CREATE INDEX ON memory_videos (poster_id);

CREATE TABLE demos (
    id uuid PRIMARY KEY,
    title text NOT NULL,
    event text NOT NULL DEFAULT '',
    map text NOT NULL DEFAULT '',
    players text NOT NULL DEFAULT '',
    year integer NOT NULL CHECK (year BETWEEN 1000 AND 9999),
    played_on date CHECK (extract(year FROM played_on) = year), -- NULL when only the year is known.
    file_id uuid NOT NULL UNIQUE REFERENCES uploads,
    uploader_id uuid REFERENCES users,
    search_vector tsvector NOT NULL DEFAULT '', -- The terms of title, event, map and players.
    -- One text key per DemoSort, so that all sort orders share a cursor type.
    title_key text NOT NULL GENERATED ALWAYS AS (left(fold_name(title), 150)) STORED,
    map_key text NOT NULL GENERATED ALWAYS AS (left(fold_name(map), 150)) STORED,
    date_key text NOT NULL GENERATED ALWAYS AS ((year * 1000 + coalesce(extract(doy FROM played_on), 0)::integer)::text) STORED
);
CREATE INDEX ON demos (year); -- For counts: it is a fraction of the size of the sort indexes.
CREATE INDEX ON demos (title_key, id);
CREATE INDEX ON demos (map_key, id);
CREATE INDEX ON demos (date_key, id);
CREATE INDEX ON demos (year, title_key, id);
CREATE INDEX ON demos (year, map_key, id);
CREATE INDEX ON demos (year, date_key, id);
CREATE INDEX ON demos USING gin (search_vector);

CREATE VIEW demo_files AS
SELECT demo.id, demo.title, demo.event, demo.map, demo.players, demo.year, demo.played_on, demo.date_key, demo.file_id,
       uploads.file_name, uploads.byte_count
FROM demos demo JOIN uploads ON uploads.id = demo.file_id;

-- A user's presence in a photo or a demo. A declined or removed row stays, so that it is not suggested again.
CREATE TABLE user_tags (
    id uuid PRIMARY KEY,
    photo_id uuid REFERENCES memory_photos ON DELETE CASCADE,
    demo_id uuid REFERENCES demos ON DELETE CASCADE CHECK ((demo_id IS NULL) <> (photo_id IS NULL)),
    user_id uuid NOT NULL REFERENCES users,
    suggester_id uuid NOT NULL REFERENCES users,
    -- The tagged user sets declined, and a moderator sets removed.
    status text NOT NULL CHECK (status IN ('suggested', 'confirmed', 'declined', 'removed')),
    created_at timestamptz NOT NULL DEFAULT now(),
    target_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(photo_id, demo_id)) STORED,
    UNIQUE (target_id, user_id)
);
CREATE INDEX ON user_tags (user_id, status, created_at, id);
CREATE INDEX ON user_tags (photo_id);
CREATE INDEX ON user_tags (demo_id);

CREATE VIEW photo_tags AS
SELECT photo_id, user_id FROM user_tags WHERE status = 'confirmed' AND photo_id IS NOT NULL;

CREATE VIEW demo_tags AS
SELECT demo_id, user_id FROM user_tags WHERE status = 'confirmed' AND demo_id IS NOT NULL;

-- A suggestion is private to its two users.
CREATE FUNCTION visible_user_tags(viewer_id uuid) RETURNS SETOF user_tags
LANGUAGE sql STABLE AS $$
    SELECT * FROM user_tags
    WHERE status = 'confirmed'
       OR (status = 'suggested' AND viewer_id IN (user_id, suggester_id) AND NOT has_block_between(user_id, suggester_id))
$$;

CREATE FUNCTION visible_galleries(viewer_id uuid) RETURNS SETOF galleries
LANGUAGE sql STABLE AS $$
    SELECT * FROM galleries
$$;

CREATE FUNCTION visible_photos(viewer_id uuid) RETURNS SETOF memory_photos
LANGUAGE sql STABLE AS $$
    SELECT * FROM memory_photos
$$;

CREATE FUNCTION visible_memory_videos(viewer_id uuid) RETURNS SETOF memory_videos
LANGUAGE sql STABLE AS $$
    SELECT * FROM memory_videos
$$;

CREATE FUNCTION visible_demos(viewer_id uuid) RETURNS SETOF demos
LANGUAGE sql STABLE AS $$
    SELECT * FROM demos
$$;

INSERT INTO target_types VALUES
    ('gallery', 'visible_galleries'), ('photo', 'visible_photos'), ('memory_video', 'visible_memory_videos'), ('demo', 'visible_demos');
