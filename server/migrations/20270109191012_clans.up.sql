-- A clan is a team that a user captains.
CREATE VIEW active_clans AS
SELECT id, name_key FROM teams
WHERE NOT hidden AND disbanded_at IS NULL
  AND EXISTS (SELECT FROM current_team_users WHERE team_id = teams.id AND role = 'captain');

CREATE INDEX ON forum_sections (team_id);

CREATE TABLE clan_invitations (
    team_id uuid NOT NULL REFERENCES teams,
    user_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (team_id, user_id)
);
CREATE INDEX ON clan_invitations (user_id);

CREATE TABLE clan_challenges (
    id uuid PRIMARY KEY,
    team_a_id uuid NOT NULL REFERENCES teams, -- The challenger.
    team_b_id uuid NOT NULL REFERENCES teams CHECK (team_b_id <> team_a_id),
    starts_at timestamptz NOT NULL,
    best_of integer NOT NULL,
    rounds_per_half integer NOT NULL,
    -- The captains' last step. The API's status also depends on the time and on the status of the match.
    status text NOT NULL DEFAULT 'pending'
        CHECK (status IN ('pending', 'declined', 'cancelled', 'accepted', 'reported', 'disputed')),
    match_id uuid UNIQUE REFERENCES matches,
    reported_by text CHECK (reported_by IN ('a', 'b')),
    reported_result jsonb, -- The API's MatchResultInput. It reaches the match once it is confirmed.
    reported_score_a integer NOT NULL DEFAULT 0,
    reported_score_b integer NOT NULL DEFAULT 0,
    answer_due_at timestamptz,
    dispute_note text NOT NULL DEFAULT '',
    revision integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (num_nulls(reported_by, reported_result, answer_due_at) IN (0, 3))
);
CREATE INDEX ON clan_challenges (team_a_id, created_at, id);
CREATE INDEX ON clan_challenges (team_b_id, created_at, id);

CREATE FUNCTION visible_clan_challenges(viewer_id uuid) RETURNS SETOF clan_challenges
LANGUAGE sql STABLE AS $$
    SELECT * FROM clan_challenges
    WHERE ARRAY[team_a_id, team_b_id] && ARRAY(SELECT team_id FROM current_team_users WHERE user_id = viewer_id)
       OR EXISTS (SELECT FROM users WHERE id = viewer_id AND role = 'moderator')
$$;
INSERT INTO target_types VALUES ('clan_challenge', 'visible_clan_challenges');

-- The challenges whose report waits for a moderator.
CREATE VIEW clan_disputes AS
SELECT challenge.id FROM matches JOIN clan_challenges challenge ON challenge.match_id = matches.id
WHERE matches.status_order > 0
  AND (challenge.status = 'disputed' OR (challenge.status = 'reported' AND challenge.answer_due_at <= now()));

-- The team's row stays for its past matches and lineup history.
CREATE FUNCTION disband_clan(clan_id uuid) RETURNS void
LANGUAGE sql AS $$
    UPDATE teams SET disbanded_at = now() WHERE id = clan_id;
    UPDATE team_members SET to_date = greatest(from_date, (now() AT TIME ZONE 'UTC')::date) WHERE team_id = clan_id AND to_date IS NULL;
    DELETE FROM clan_invitations WHERE team_id = clan_id;
    UPDATE clan_challenges SET status = 'cancelled' WHERE clan_id IN (team_a_id, team_b_id) AND status = 'pending';
    -- The lock keeps an entry from leaving a tournament that is being started.
    DELETE FROM tournament_entries
    WHERE team_id = clan_id AND EXISTS (SELECT FROM tournaments WHERE id = tournament_id AND status = 'upcoming' FOR NO KEY UPDATE);
$$;
