-- A player who has left on the old site loses access to the team's forum here too.
UPDATE team_members SET to_date = greatest(staged.to_date, team_members.from_date)
FROM staged
WHERE team_members.id = pg_temp.get_id('lineups', legacy_id) AND team_members.to_date IS NULL AND staged.to_date IS NOT NULL;

-- The conflict is a player who is already on the roster here.
INSERT INTO team_members (id, team_id, player_id, role, from_date, to_date)
SELECT id, pg_temp.get_id('teams', team_id), pg_temp.get_id('players', player_id), role, from_date, to_date FROM new_rows
ON CONFLICT DO NOTHING;
