CREATE TABLE tournament_entries (
    tournament_id uuid NOT NULL REFERENCES tournaments,
    team_id uuid NOT NULL REFERENCES teams,
    seed_order integer NOT NULL, -- May have gaps. A team's seed is its position in this order.
    final_rank integer CHECK (final_rank BETWEEN 1 AND 3), -- The rank whose medal and points the players hold.
    PRIMARY KEY (tournament_id, team_id)
);
CREATE INDEX ON tournament_entries (team_id);

CREATE FUNCTION handle_tournament_entry_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    UPDATE tournaments SET team_count = team_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
    WHERE id IN (OLD.tournament_id, NEW.tournament_id);
    RETURN NULL;
END
$$;
CREATE TRIGGER update_team_count AFTER INSERT OR DELETE ON tournament_entries
FOR EACH ROW EXECUTE FUNCTION handle_tournament_entry_change();

-- The roster snapshots. The primary key allows a player one team per tournament.
CREATE TABLE tournament_players (
    tournament_id uuid NOT NULL,
    team_id uuid NOT NULL,
    player_id uuid NOT NULL REFERENCES players,
    user_id uuid REFERENCES users, -- Receives the awards, even if the player is later linked to another user.
    PRIMARY KEY (tournament_id, player_id),
    FOREIGN KEY (tournament_id, team_id) REFERENCES tournament_entries ON DELETE CASCADE
);
CREATE INDEX ON tournament_players (user_id);

-- The match of each bracket node whose two teams are known. Package bracket derives the nodes themselves.
CREATE TABLE bracket_matches (
    tournament_id uuid NOT NULL REFERENCES tournaments,
    section text NOT NULL CHECK (section IN ('upper', 'lower', 'final', 'league')),
    round integer NOT NULL,
    position integer NOT NULL,
    match_id uuid NOT NULL UNIQUE REFERENCES matches,
    PRIMARY KEY (tournament_id, section, round, position)
);
