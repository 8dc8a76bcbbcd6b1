-- A user has no row until the first edit. hidden applies to the bio, gear and favourites.
CREATE TABLE profiles (
    user_id uuid PRIMARY KEY REFERENCES users,
    bio text NOT NULL DEFAULT '',
    hidden boolean NOT NULL DEFAULT false
);

CREATE TABLE gear (
    user_id uuid NOT NULL REFERENCES users,
    kind text NOT NULL, -- The API's GearKind.
    name text NOT NULL,
    PRIMARY KEY (user_id, kind)
);

CREATE TABLE favourites (
    user_id uuid NOT NULL REFERENCES users,
    kind text NOT NULL, -- The API's FavouriteKind.
    ref_id uuid, -- An ID in favourite_options. A game has a name instead.
    name text CHECK ((name IS NULL) <> (ref_id IS NULL)),
    position integer NOT NULL DEFAULT 0,
    UNIQUE NULLS NOT DISTINCT (user_id, kind, ref_id, name)
);

-- One branch per kind of favourite that refers to a row.
CREATE VIEW favourite_options AS
SELECT 'team'::text AS kind, id, name, name_key, logo_id AS image_id FROM teams WHERE NOT hidden
UNION ALL
SELECT 'player'::text, id, nickname, name_key, NULL::uuid FROM players
UNION ALL
SELECT 'map'::text, id, name, fold_name(name), artwork_id FROM game_maps;

CREATE TABLE medals (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    description text NOT NULL DEFAULT '',
    icon_id uuid REFERENCES uploads ON DELETE SET NULL
);
CREATE INDEX ON medals (icon_id);

CREATE FUNCTION visible_medals(viewer_id uuid) RETURNS SETOF medals
LANGUAGE sql STABLE AS $$
    SELECT * FROM medals
$$;

CREATE TABLE user_medals (
    user_id uuid NOT NULL REFERENCES users,
    medal_id uuid NOT NULL REFERENCES medals,
    awarded_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, medal_id)
);
CREATE INDEX ON user_medals (medal_id);

CREATE TABLE beer_gifts (
    id uuid PRIMARY KEY,
    from_id uuid NOT NULL REFERENCES users,
    to_id uuid NOT NULL REFERENCES users CHECK (to_id <> from_id),
    created_at timestamptz NOT NULL DEFAULT now(),
    created_on date NOT NULL GENERATED ALWAYS AS ((created_at AT TIME ZONE 'UTC')::date) STORED,
    UNIQUE (from_id, to_id, created_on)
);
CREATE INDEX ON beer_gifts (to_id, created_at);

CREATE TABLE guestbook_entries (
    id uuid PRIMARY KEY,
    profile_id uuid NOT NULL REFERENCES users,
    author_id uuid NOT NULL REFERENCES users,
    body text NOT NULL,
    -- Two flags, so that neither a moderator nor the profile's owner can undo the other's decision.
    hidden boolean NOT NULL DEFAULT false,
    hidden_by_owner boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    edited_at timestamptz
);
CREATE INDEX ON guestbook_entries (profile_id, created_at, id);
CREATE INDEX ON guestbook_entries (author_id);

-- A block by the profile's owner hides an entry from visitors too, since the owner can no longer see it to hide it.
-- Its author still sees it, and can delete it.
CREATE FUNCTION visible_guestbook_entries(viewer_id uuid) RETURNS SETOF guestbook_entries
LANGUAGE sql STABLE AS $$
    SELECT * FROM guestbook_entries
    WHERE NOT hidden AND NOT hidden_by_owner
      AND author_id <> ALL (ARRAY(SELECT blocked_user_id FROM user_blocks WHERE user_id = viewer_id))
      AND (author_id = viewer_id OR NOT EXISTS (SELECT FROM user_blocks WHERE user_id = profile_id AND blocked_user_id = author_id))
$$;

INSERT INTO target_types VALUES ('medal', 'visible_medals'), ('guestbook_entry', 'visible_guestbook_entries');
