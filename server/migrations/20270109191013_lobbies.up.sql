CREATE TABLE lobbies (
    id uuid PRIMARY KEY,
    kind text NOT NULL CHECK (kind IN ('five_v_five', 'cs16_night')),
    host_id uuid NOT NULL REFERENCES users,
    title text NOT NULL,
    game text NOT NULL,
    map_name text NOT NULL DEFAULT '',
    starts_at timestamptz NOT NULL,
    slots integer NOT NULL DEFAULT 10,
    server_address text NOT NULL DEFAULT '',
    server_password text NOT NULL DEFAULT '',
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'finished', 'cancelled')),
    score_a integer NOT NULL DEFAULT 0,
    score_b integer NOT NULL DEFAULT 0,
    is_reminder_sent boolean NOT NULL DEFAULT false,
    hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON lobbies (starts_at, id);
CREATE INDEX ON lobbies (host_id);

CREATE TABLE lobby_players (
    lobby_id uuid NOT NULL REFERENCES lobbies,
    user_id uuid NOT NULL REFERENCES users,
    side text NOT NULL CHECK (side IN ('a', 'b')),
    joined_at timestamptz NOT NULL DEFAULT now(),
    -- The lobby's start while it is finished and not hidden, so that one index lists and counts a user's matches.
    played_at timestamptz,
    PRIMARY KEY (lobby_id, user_id)
);
CREATE INDEX ON lobby_players (user_id, played_at, lobby_id) INCLUDE (side);

CREATE TABLE lobby_late_leaves (
    id uuid PRIMARY KEY,
    lobby_id uuid NOT NULL REFERENCES lobbies,
    user_id uuid NOT NULL REFERENCES users,
    starts_at timestamptz NOT NULL, -- The lobby's start at left_at. The host can move it afterwards.
    left_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON lobby_late_leaves (left_at, id);
CREATE INDEX ON lobby_late_leaves (user_id);

-- A player who blocks the host still sees the lobby, in order to leave it.
CREATE FUNCTION visible_lobbies(viewer_id uuid) RETURNS SETOF lobbies
LANGUAGE sql STABLE AS $$
    SELECT * FROM lobbies
    WHERE NOT hidden AND (host_id <> ALL (ARRAY(SELECT blocked_user_id FROM user_blocks WHERE user_id = viewer_id))
                          OR EXISTS (SELECT FROM lobby_players WHERE lobby_id = lobbies.id AND user_id = viewer_id))
$$;

CREATE TABLE lobby_posts (
    id uuid PRIMARY KEY,
    kind text NOT NULL CHECK (kind IN ('free_game', 'looking_for_team')),
    author_id uuid NOT NULL REFERENCES users,
    title text NOT NULL,
    body text NOT NULL,
    game text NOT NULL,
    hidden boolean NOT NULL DEFAULT false,
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON lobby_posts (kind, created_at, id);
CREATE INDEX ON lobby_posts (kind, expires_at);
CREATE INDEX ON lobby_posts (author_id);

CREATE FUNCTION visible_lobby_posts(viewer_id uuid) RETURNS SETOF lobby_posts
LANGUAGE sql STABLE AS $$
    SELECT * FROM lobby_posts
    WHERE NOT hidden AND author_id <> ALL (ARRAY(SELECT blocked_user_id FROM user_blocks WHERE user_id = viewer_id))
$$;

INSERT INTO target_types VALUES ('lobby', 'visible_lobbies'), ('lobby_post', 'visible_lobby_posts');
