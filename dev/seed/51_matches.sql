CREATE TABLE seed.game_maps (name, artwork) AS VALUES
    ('Archway', 'desert-archway'), ('Dockyard', 'industrial-yard'), ('Summit', 'snow-outpost');
INSERT INTO game_maps (id, name) SELECT seed.generate_id(), name FROM seed.game_maps;
UPDATE game_maps SET artwork_id = seed.attach_image('scene-' || artwork || '.jpg', 'game_map', id)
FROM seed.game_maps source WHERE source.name = game_maps.name;

CREATE TABLE seed.tournament_records (name, game, status, format, location, starts_in, cover) AS VALUES
    ('Winter Cup', 'CS2', 'live', 'Single elimination', 'Harbour Arena', interval '-30 hours', 'arena-stage'),
    ('Clan League', 'CS2', 'live', 'Round robin', 'Online', '-50 days', 'keyboard-mouse'),
    ('Autumn Masters', 'CS2', 'finished', 'Single elimination', 'Harbour Arena', '-75 days', 'trophy'),
    ('Retro LAN', 'CS 1.6', 'upcoming', 'Single elimination', 'Old Brewery Hall', '13 days', 'lan-hall'),
    ('Spring Masters', 'CS2', 'upcoming', 'Double elimination', 'Online', '41 days', 'desert-archway');
INSERT INTO tournaments (id, name, game, status, format, location, starts_at)
SELECT seed.generate_id(), name, game, status, format, location, date_trunc('hour', now()) + starts_in FROM seed.tournament_records;
UPDATE tournaments SET cover_id = seed.attach_image('scene-' || cover || '.jpg', 'tournament', id)
FROM seed.tournament_records source WHERE source.name = tournaments.name;

-- Inserts a match with halves of 12 rounds and returns its ID.
-- map_scores lists the halves and overtime of each map, as in 'Archway 8:4 5:5, Dockyard 5:7 7:5 2:4, Summit'.
CREATE FUNCTION seed.create_match(
    tournament_name text, stage_name text, team_a text, team_b text, starts_in interval, map_count integer, match_status text, map_scores text
) RETURNS uuid
LANGUAGE plpgsql AS $$
DECLARE
    new_id uuid := seed.generate_id();
BEGIN
    INSERT INTO matches (id, tournament_id, stage, team_a_id, team_b_id, starts_at, best_of, status)
    VALUES (new_id, (SELECT id FROM tournaments WHERE name = tournament_name), stage_name, seed.get_team_id(team_a), seed.get_team_id(team_b),
            date_bin('15 minutes', now() + starts_in, current_date::timestamptz), map_count, match_status);

    INSERT INTO match_maps (match_id, "order", map_name, starting_side_a, rounds_per_half, h1_a, h1_b, h2_a, h2_b, overtime_a, overtime_b, outcome)
    SELECT new_id, map_number, fields[1], CASE map_number % 2 WHEN 1 THEN 'ct' ELSE 't' END, 12,
           fields[2]::integer, fields[3]::integer, fields[4]::integer, fields[5]::integer, fields[6]::integer, fields[7]::integer, 'in_progress'
    FROM string_to_table(map_scores, ', ') WITH ORDINALITY map_score (text, map_number),
         regexp_split_to_array(text || ' 0:0 0:0 0:0', '[ :]') fields;

    UPDATE match_maps SET outcome = CASE WHEN rounds_a > rounds_b THEN 'a' ELSE 'b' END
    WHERE match_id = new_id AND greatest(rounds_a, rounds_b) > 12;

    UPDATE matches SET (score_a, score_b) = (
        SELECT coalesce(sum(CASE map_count WHEN 1 THEN rounds_a ELSE (outcome = 'a')::integer END), 0),
               coalesce(sum(CASE map_count WHEN 1 THEN rounds_b ELSE (outcome = 'b')::integer END), 0)
        FROM match_maps WHERE match_id = new_id
    ) WHERE id = new_id;
    UPDATE matches SET winner = CASE WHEN score_a > score_b THEN 'a' ELSE 'b' END WHERE id = new_id AND status = 'finished';
    PERFORM update_team_map_records(ARRAY[seed.get_team_id(team_a), seed.get_team_id(team_b)]);
    RETURN new_id;
END
$$;

SELECT seed.create_match(tournament, stage, team_a, team_b, starts_in::interval, best_of, status, map_scores)
FROM (VALUES
    ('Autumn Masters', 'Semi-final', 'Northpack', 'Tidewall', '-75 days', 3, 'finished', 'Summit 9:3 4:4, Archway 6:6 7:4'),
    ('Autumn Masters', 'Semi-final', 'Ember Five', 'Iron Rooks', '-74 days -21 hours', 3, 'finished', 'Dockyard 7:5 6:3, Summit 4:8 6:5, Archway 8:4 5:7'),
    ('Autumn Masters', 'Grand final', 'Northpack', 'Ember Five', '-74 days', 5, 'finished', 'Archway 7:5 6:2, Dockyard 3:9 5:4, Summit 6:6 6:6 7:5, Archway 9:3 4:3'),
    ('Winter Cup', 'Quarter-final', 'Northpack', 'Old Guard', '-30 hours', 3, 'finished', 'Archway 10:2 3:3, Summit 7:5 6:4'),
    ('Winter Cup', 'Quarter-final', 'Ember Five', 'Tidewall', '-28 hours', 3, 'finished', 'Dockyard 8:4 5:3, Archway 5:7 4:6, Summit 6:6 7:5'),
    ('Winter Cup', 'Quarter-final', 'Iron Rooks', 'Dune Vipers', '-26 hours', 3, 'finished', 'Archway 4:8 8:4 1:4, Summit 9:3 4:2, Dockyard 7:5 6:3'),
    ('Winter Cup', 'Quarter-final', 'Owl Shift', 'Voltline', '-24 hours', 3, 'finished', 'Summit 8:4 5:6, Dockyard 6:6 7:1'),
    ('Winter Cup', 'Semi-final', 'Northpack', 'Ember Five', '-150 minutes', 3, 'live', 'Archway 8:4 5:5, Dockyard 5:7 7:5 2:4, Summit 7:5 3:2'),
    ('Winter Cup', 'Semi-final', 'Iron Rooks', 'Owl Shift', '1 hour', 3, 'scheduled', 'Dockyard, Summit, Archway'),
    ('Clan League', 'Week 8', 'Tidewall', 'Voltline', '-20 minutes', 1, 'live', 'Dockyard 6:4'),
    ('Clan League', 'Week 8', 'Old Guard', 'Dune Vipers', '-45 minutes', 1, 'live', 'Archway 7:5 4:6'),
    ('Clan League', 'Week 9', 'Old Guard', 'Tidewall', '7 days', 1, 'scheduled', ''),
    ('Clan League', 'Week 9', 'Northpack', 'Owl Shift', '7 days 1 hour', 1, 'scheduled', ''),
    ('Clan League', 'Week 8', 'Ember Five', 'Iron Rooks', '-1 hour', 1, 'postponed', ''),
    ('Retro LAN', 'Show match', 'Old Guard', 'Iron Rooks', '13 days', 5, 'scheduled', ''),
    (NULL, 'Show match', 'Voltline', 'Dune Vipers', '-3 days', 3, 'cancelled', '')
) fixture (tournament, stage, team_a, team_b, starts_in, best_of, status, map_scores);

-- The first seven weeks of the league: a round robin, in which two teams meet in the week that is the XOR of their numbers.
WITH league_team AS (
    SELECT name, (ordinality - 1)::integer AS number
    FROM unnest(ARRAY['Northpack', 'Iron Rooks', 'Owl Shift', 'Ember Five', 'Tidewall', 'Voltline', 'Dune Vipers', 'Old Guard']) WITH ORDINALITY AS name
)
SELECT seed.create_match(
    'Clan League', 'Week ' || week, a.name, b.name, make_interval(weeks => week - 8, hours => -a.number), 1, 'finished',
    (ARRAY['Archway', 'Dockyard', 'Summit'])[(a.number + b.number) % 3 + 1] || ' ' ||
    (ARRAY['9:3 4:2', '7:5 6:5', '5:7 8:3', '6:6 6:6 4:2', '8:4 5:4', '4:8 6:5', '6:6 3:7'])[seed.pick_number(a.name || b.name, 7) + 1]
)
FROM league_team a JOIN league_team b ON a.number < b.number, LATERAL (SELECT a.number # b.number AS week) pairing;
