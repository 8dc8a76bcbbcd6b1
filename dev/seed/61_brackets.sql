INSERT INTO tournaments (id, name, game, status, location, starts_at)
VALUES (seed.generate_id(), 'Veterans League', 'CS2', 'live', 'Online', date_trunc('hour', now()) - interval '10 days');
UPDATE tournaments SET cover_id = seed.attach_image('scene-snow-outpost.jpg', 'tournament', id) WHERE name = 'Veterans League';

SELECT seed.create_match('Veterans League', stage, team_a, team_b, starts_in::interval, 1, status, map_scores)
FROM (VALUES
    ('Round 1', 'Tidewall', 'Voltline', '-10 days', 'finished', 'Archway 9:3 4:3'),
    ('Round 1', 'Old Guard', 'Iron Rooks', '-10 days 1 hour', 'finished', 'Summit 7:5 6:6'),
    ('Round 2', 'Tidewall', 'Iron Rooks', '-3 days', 'finished', 'Dockyard 4:8 6:5'),
    ('Round 2', 'Voltline', 'Old Guard', '-3 days 1 hour', 'finished', 'Archway 5:7 3:6'),
    ('Round 3', 'Tidewall', 'Old Guard', '4 days', 'scheduled', ''),
    ('Round 3', 'Iron Rooks', 'Voltline', '4 days 1 hour', 'scheduled', '')
) fixture (stage, team_a, team_b, starts_in, status, map_scores);

-- team_names is in the order of the seeds.
CREATE TABLE seed.brackets (name, bracket_format, capacity, best_of, final_best_of, round_interval_minutes, team_names) AS VALUES
    ('Winter Cup', 'single_elimination', 8, 3, 5, 1440, 'Northpack, Iron Rooks, Owl Shift, Ember Five, Tidewall, Voltline, Dune Vipers, Old Guard'),
    ('Veterans League', 'round_robin', 4, 1, 1, 10080, 'Tidewall, Old Guard, Iron Rooks, Voltline'),
    ('Retro LAN', 'single_elimination', 16, 1, 3, 60, 'Iron Rooks, Tidewall, Owl Shift, Voltline, Zero Ping'),
    ('Spring Masters', 'double_elimination', 32, 3, 5, 1440, 'Northpack, Iron Rooks, Owl Shift, Ember Five, Tidewall, Voltline, Dune Vipers, Old Guard, Zero Ping');

UPDATE tournaments
SET bracket_format = source.bracket_format, capacity = source.capacity, best_of = source.best_of, final_best_of = source.final_best_of,
    round_interval_minutes = source.round_interval_minutes, rounds_per_half = CASE game WHEN 'CS 1.6' THEN 15 ELSE 12 END,
    sign_up_ends_at = starts_at - interval '2 days', champion_points = 200
FROM seed.brackets source WHERE source.name = tournaments.name;

INSERT INTO tournament_entries (tournament_id, team_id, seed_order)
SELECT tournaments.id, seed.get_team_id(team_name), seed_order
FROM seed.brackets JOIN tournaments USING (name), string_to_table(team_names, ', ') WITH ORDINALITY entry (team_name, seed_order);

INSERT INTO tournament_players (tournament_id, team_id, player_id, user_id)
SELECT tournament_id, team_id, players.id, players.user_id
FROM tournament_entries JOIN team_members USING (team_id) JOIN players ON players.id = player_id
WHERE to_date IS NULL AND role <> 'coach';

-- The matches of each stage start in the order of their nodes.
INSERT INTO bracket_matches (tournament_id, section, round, position, match_id)
SELECT tournament_id, section, round, row_number() OVER (PARTITION BY tournament_id, stage ORDER BY matches.starts_at), matches.id
FROM matches
JOIN tournaments ON tournaments.id = tournament_id AND bracket_format IS NOT NULL
JOIN (VALUES
    ('Quarter-final', 'upper', 1), ('Semi-final', 'upper', 2), ('Round 1', 'league', 1), ('Round 2', 'league', 2), ('Round 3', 'league', 3)
) node (stage, section, round) USING (stage);
