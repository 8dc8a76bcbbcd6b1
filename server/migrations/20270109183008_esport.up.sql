CREATE TABLE transfers (
    id uuid PRIMARY KEY,
    player_id uuid NOT NULL REFERENCES players,
    from_team_id uuid REFERENCES teams,
    to_team_id uuid REFERENCES teams,
    role text NOT NULL DEFAULT 'player',
    date date NOT NULL,
    -- The lineup rows that the transfer changed, so that it can be reverted.
    ended_member_id uuid REFERENCES team_members ON DELETE SET NULL,
    started_member_id uuid REFERENCES team_members ON DELETE SET NULL,
    revision integer NOT NULL DEFAULT 1,
    CHECK (from_team_id IS DISTINCT FROM to_team_id)
);
CREATE INDEX ON transfers (date, id);
CREATE INDEX ON transfers (player_id);
CREATE INDEX ON transfers (ended_member_id);
CREATE INDEX ON transfers (started_member_id);

CREATE TABLE game_maps (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    artwork_id uuid REFERENCES uploads ON DELETE SET NULL,
    revision integer NOT NULL DEFAULT 1
);
CREATE UNIQUE INDEX game_maps_name_key ON game_maps (lower(name));

CREATE TABLE tournaments (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    game text NOT NULL,
    status text NOT NULL DEFAULT 'upcoming' CHECK (status IN ('upcoming', 'live', 'finished')),
    format text NOT NULL DEFAULT '',
    location text NOT NULL DEFAULT '',
    starts_at timestamptz NOT NULL,
    cover_id uuid REFERENCES uploads ON DELETE SET NULL,
    -- NULL for a tournament without sign-up, whose matches moderators schedule. The next eight columns are then unused.
    bracket_format text CHECK (bracket_format IN ('single_elimination', 'double_elimination', 'round_robin')),
    capacity integer NOT NULL DEFAULT 0,
    team_count integer NOT NULL DEFAULT 0 CHECK (team_count <= capacity),
    sign_up_ends_at timestamptz NOT NULL DEFAULT now(),
    best_of integer NOT NULL DEFAULT 1,
    final_best_of integer NOT NULL DEFAULT 1,
    rounds_per_half integer NOT NULL DEFAULT 12,
    round_interval_minutes integer NOT NULL DEFAULT 60,
    champion_points integer NOT NULL DEFAULT 0,
    revision integer NOT NULL DEFAULT 1
);
CREATE INDEX ON tournaments (starts_at, id);
CREATE INDEX ON tournaments (status, starts_at, id);
CREATE INDEX ON tournaments (cover_id);

CREATE TABLE matches (
    id uuid PRIMARY KEY,
    tournament_id uuid REFERENCES tournaments,
    stage text NOT NULL DEFAULT '',
    team_a_id uuid NOT NULL REFERENCES teams,
    team_b_id uuid NOT NULL REFERENCES teams,
    starts_at timestamptz NOT NULL,
    best_of integer NOT NULL DEFAULT 1 CHECK (best_of IN (1, 2, 3, 5)),
    -- The format of a map that is added to the match.
    rounds_per_half integer NOT NULL DEFAULT 12,
    overtime_rounds_per_half integer NOT NULL DEFAULT 3,
    allows_draw boolean NOT NULL DEFAULT false,
    allows_all_rounds boolean NOT NULL DEFAULT false,
    is_clan_match boolean NOT NULL DEFAULT false,
    status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'live', 'finished', 'postponed', 'cancelled')),
    -- Derived from match_maps: maps won, or rounds in a best of 1.
    score_a integer NOT NULL DEFAULT 0,
    score_b integer NOT NULL DEFAULT 0,
    winner text CHECK (winner IN ('a', 'b')), -- NULL in a finished match is a draw.
    forfeited_by text CHECK (forfeited_by IN ('a', 'b')),
    -- The winner, 'a' or 'b', of each round that can be undone.
    round_log text NOT NULL DEFAULT '',
    -- Incremented when the teams or the format change. A pick with an older value is void.
    pick_generation integer NOT NULL DEFAULT 1,
    revision integer NOT NULL DEFAULT 1,
    -- The order of the statuses in the list of current matches, and 0 for a match that is over.
    status_order integer NOT NULL GENERATED ALWAYS AS (
        CASE status WHEN 'live' THEN 1 WHEN 'scheduled' THEN 2 WHEN 'postponed' THEN 3 ELSE 0 END
    ) STORED,
    CONSTRAINT matches_distinct_teams CHECK (team_a_id <> team_b_id)
);
CREATE INDEX ON matches (status_order, starts_at, id);
CREATE INDEX ON matches (tournament_id, starts_at, id);
CREATE INDEX ON matches (team_a_id, starts_at, id) INCLUDE (status, winner);
CREATE INDEX ON matches (team_b_id, starts_at, id) INCLUDE (status, winner);
CREATE INDEX ON matches (team_a_id, team_b_id, starts_at);

-- Each match twice, once from the side of each team.
CREATE VIEW team_matches AS
SELECT id, tournament_id, starts_at, status, winner, 'a'::text AS side, team_a_id AS team_id, team_b_id AS opponent_id FROM matches
UNION ALL
SELECT id, tournament_id, starts_at, status, winner, 'b'::text AS side, team_b_id AS team_id, team_a_id AS opponent_id FROM matches;

CREATE TABLE match_maps (
    match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
    "order" integer NOT NULL,
    map_name text NOT NULL, -- Not a reference: old matches were played on maps that game_maps lacks.
    starting_side_a text CHECK (starting_side_a IN ('ct', 't')),
    rounds_per_half integer NOT NULL CHECK (rounds_per_half > 0),
    overtime_rounds_per_half integer NOT NULL DEFAULT 3 CHECK (overtime_rounds_per_half > 0),
    h1_a integer NOT NULL DEFAULT 0,
    h1_b integer NOT NULL DEFAULT 0,
    h2_a integer NOT NULL DEFAULT 0,
    h2_b integer NOT NULL DEFAULT 0,
    overtime_a integer NOT NULL DEFAULT 0,
    overtime_b integer NOT NULL DEFAULT 0,
    outcome text NOT NULL CHECK (outcome IN ('a', 'b', 'tied', 'in_progress')),
    rounds_a integer NOT NULL GENERATED ALWAYS AS (h1_a + h2_a + overtime_a) STORED,
    rounds_b integer NOT NULL GENERATED ALWAYS AS (h1_b + h2_b + overtime_b) STORED,
    PRIMARY KEY (match_id, "order")
);

-- Totals over the completed maps of finished matches, so that no read aggregates match_maps.
CREATE TABLE team_map_records (
    team_id uuid NOT NULL REFERENCES teams,
    map_name text NOT NULL,
    played_count integer NOT NULL,
    win_count integer NOT NULL,
    overtime_count integer NOT NULL,
    ct_round_count integer NOT NULL,
    t_round_count integer NOT NULL,
    PRIMARY KEY (team_id, map_name)
);
CREATE INDEX ON team_map_records (map_name);

-- Recomputes the records of team_ids after results were changed or bulk-loaded.
CREATE FUNCTION update_team_map_records(team_ids uuid[]) RETURNS void
LANGUAGE sql AS $$
    SELECT FROM teams WHERE id = ANY (team_ids) ORDER BY id FOR NO KEY UPDATE;
    DELETE FROM team_map_records WHERE team_id = ANY (team_ids);
    INSERT INTO team_map_records
    SELECT team_id, map_name, count(*), count(*) FILTER (WHERE outcome = side),
           count(*) FILTER (WHERE overtime_a + overtime_b > 0),
           sum(CASE started_as_ct WHEN true THEN first_half WHEN false THEN second_half ELSE 0 END),
           sum(CASE started_as_ct WHEN true THEN second_half WHEN false THEN first_half ELSE 0 END)
    FROM team_matches
    JOIN match_maps ON match_id = team_matches.id,
    LATERAL (SELECT (starting_side_a = 'ct') = (side = 'a') AS started_as_ct,
                    CASE side WHEN 'a' THEN h1_a ELSE h1_b END AS first_half,
                    CASE side WHEN 'a' THEN h2_a ELSE h2_b END AS second_half) own
    WHERE team_id = ANY (team_ids) AND status = 'finished' AND outcome <> 'in_progress' AND map_name <> ''
    GROUP BY team_id, map_name;
$$;

CREATE TABLE ranking_tables (
    id uuid PRIMARY KEY,
    game text NOT NULL,
    region text NOT NULL,
    period text NOT NULL CHECK (period ~ '^\d{4}-(0[1-9]|1[0-2])$'),
    revision integer NOT NULL DEFAULT 1,
    CONSTRAINT ranking_tables_filter_key UNIQUE (game, region, period)
);

CREATE TABLE rankings (
    game text NOT NULL,
    region text NOT NULL,
    period text NOT NULL,
    team_id uuid NOT NULL REFERENCES teams,
    position integer NOT NULL,
    rating integer NOT NULL,
    PRIMARY KEY (game, region, period, team_id),
    FOREIGN KEY (game, region, period) REFERENCES ranking_tables (game, region, period) ON UPDATE CASCADE
);
CREATE INDEX ON rankings (team_id, period);

CREATE FUNCTION visible_game_maps(viewer_id uuid) RETURNS SETOF game_maps
LANGUAGE sql STABLE AS $$
    SELECT * FROM game_maps
$$;

CREATE FUNCTION visible_tournaments(viewer_id uuid) RETURNS SETOF tournaments
LANGUAGE sql STABLE AS $$
    SELECT * FROM tournaments
$$;

CREATE FUNCTION visible_matches(viewer_id uuid) RETURNS SETOF matches
LANGUAGE sql STABLE AS $$
    SELECT * FROM matches
$$;

INSERT INTO target_types
VALUES ('game_map', 'visible_game_maps'), ('tournament', 'visible_tournaments'), ('match', 'visible_matches');
