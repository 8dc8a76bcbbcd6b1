-- Lower-cases every alphabet, whatever the database's locale.
CREATE FUNCTION fold_name(name text) RETURNS text
LANGUAGE sql IMMUTABLE AS $$
    SELECT lower(name COLLATE "und-x-icu")
$$;

CREATE TABLE teams (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    tag text NOT NULL,
    game text NOT NULL,
    color text NOT NULL DEFAULT 'slate'
        CHECK (color IN ('blue', 'ember', 'slate', 'violet', 'teal', 'amber', 'green', 'crimson')),
    logo_id uuid REFERENCES uploads ON DELETE SET NULL,
    description text NOT NULL DEFAULT '',
    hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    disbanded_at timestamptz,
    name_key text NOT NULL GENERATED ALWAYS AS (fold_name(name)) STORED,
    -- Each edit increments revision, and is refused unless it names the current value.
    revision integer NOT NULL DEFAULT 1
);
CREATE INDEX ON teams (name_key, id);
CREATE INDEX ON teams (logo_id);

CREATE FUNCTION visible_teams(viewer_id uuid) RETURNS SETOF teams
LANGUAGE sql STABLE AS $$
    SELECT * FROM teams WHERE NOT hidden
$$;
INSERT INTO target_types VALUES ('team', 'visible_teams');

CREATE TABLE players (
    id uuid PRIMARY KEY,
    nickname text NOT NULL,
    user_id uuid UNIQUE REFERENCES users,
    country text NOT NULL DEFAULT '',
    name_key text NOT NULL GENERATED ALWAYS AS (fold_name(nickname)) STORED,
    revision integer NOT NULL DEFAULT 1
);
CREATE INDEX ON players (name_key, id);

-- Lineup history. to_date is exclusive, and the rows without one are the current roster.
CREATE TABLE team_members (
    id uuid PRIMARY KEY,
    team_id uuid NOT NULL REFERENCES teams,
    player_id uuid NOT NULL REFERENCES players,
    role text NOT NULL DEFAULT 'player' CHECK (role IN ('captain', 'player', 'substitute', 'coach')),
    from_date date NOT NULL,
    to_date date CHECK (to_date >= from_date)
);
CREATE UNIQUE INDEX ON team_members (team_id, player_id) WHERE to_date IS NULL;
CREATE INDEX ON team_members (team_id, from_date);
CREATE INDEX ON team_members (player_id);

CREATE VIEW current_team_users AS
SELECT member.team_id, player.user_id, member.role, member.from_date
FROM team_members member
JOIN players player ON player.id = member.player_id
WHERE member.to_date IS NULL AND player.user_id IS NOT NULL;

-- The team shown beside a nickname: the current team that the user joined last.
-- Every page of authors reads it, so triggers store it on the user's row.
ALTER TABLE users ADD COLUMN label_team_id uuid REFERENCES teams ON DELETE SET NULL;

CREATE FUNCTION update_label_teams(user_ids uuid[]) RETURNS void
LANGUAGE sql AS $$
    UPDATE users SET label_team_id = (
        SELECT team_id FROM current_team_users JOIN teams ON teams.id = team_id AND NOT teams.hidden
        WHERE user_id = users.id ORDER BY from_date DESC, team_id DESC LIMIT 1
    ) WHERE id = ANY (user_ids)
$$;

CREATE FUNCTION handle_team_member_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM update_label_teams(ARRAY(SELECT user_id FROM players WHERE id IN (OLD.player_id, NEW.player_id)));
    RETURN NULL;
END
$$;
CREATE TRIGGER update_label_team AFTER INSERT OR UPDATE OR DELETE ON team_members
FOR EACH ROW EXECUTE FUNCTION handle_team_member_change();

CREATE FUNCTION handle_player_user_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM update_label_teams(ARRAY[OLD.user_id, NEW.user_id]);
    RETURN NULL;
END
$$;
CREATE TRIGGER update_label_team AFTER UPDATE OF user_id ON players
FOR EACH ROW EXECUTE FUNCTION handle_player_user_change();
