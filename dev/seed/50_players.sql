UPDATE players SET country = 'Czechia';

-- Each row is one stay in a team. It ends when the player's next row starts; a NULL team is a retirement.
CREATE TABLE seed.careers AS
SELECT seed.generate_id(current_date - days_ago) AS member_id, nickname, seed.get_team_id(team_name) AS team_id, role,
       current_date - days_ago AS from_date
FROM (VALUES
    ('oldwolf', 'Northpack', 'player', 3100), ('oldwolf', 'Iron Rooks', 'coach', 920),
    ('brisk', 'Northpack', 'player', 1900), ('brisk', 'Ember Five', 'player', 300),
    ('tundra', 'Northpack', 'player', 3600), ('tundra', NULL, 'player', 1825),
    ('cinder', 'Ember Five', 'player', 1500), ('Pyre', 'Ember Five', 'player', 1100),
    ('flint', 'Voltline', 'player', 1300), ('flint', 'Ember Five', 'player', 34),
    ('ashka', 'Ember Five', 'player', 1700), ('ashka', 'Dune Vipers', 'player', 36),
    ('Bastion', 'Iron Rooks', 'captain', 2400), ('gambit', 'Iron Rooks', 'player', 1450),
    ('rivet', 'Iron Rooks', 'player', 980), ('Kovář', 'Iron Rooks', 'player', 700),
    ('nightjar', 'Owl Shift', 'player', 1600), ('nightjar', 'Iron Rooks', 'player', 12),
    ('hoot', 'Owl Shift', 'player', 1250), ('dusk', 'Owl Shift', 'player', 860), ('Talon', 'Owl Shift', 'player', 610),
    ('pixelpeek', 'Owl Shift', 'player', 9),
    ('undertow', 'Tidewall', 'player', 2000), ('reef', 'Tidewall', 'player', 1400), ('Marlin', 'Tidewall', 'player', 750),
    ('sidewinder', 'Dune Vipers', 'player', 1000), ('sidewinder', 'Tidewall', 'player', 58),
    ('Ampere', 'Voltline', 'captain', 2200), ('fuse', 'Voltline', 'player', 1350), ('ohm', 'Voltline', 'player', 900),
    ('jolt', 'Voltline', 'player', 480), ('sparky', 'Voltline', 'player', 30),
    ('Mamba', 'Dune Vipers', 'captain', 1800), ('mirage', 'Dune Vipers', 'player', 1200),
    ('fang', 'Dune Vipers', 'player', 640), ('sirocco', 'Dune Vipers', 'player', 410),
    ('grandad', 'Old Guard', 'player', 6200),
    ('Relic', 'Iron Rooks', 'player', 5400), ('Relic', 'Old Guard', 'player', 14)
) career (nickname, team_name, role, days_ago);

INSERT INTO players (id, nickname, country)
SELECT seed.generate_id(min(from_date)), nickname, (ARRAY['Czechia', 'Czechia', 'Czechia', 'Slovakia', 'Poland'])[seed.pick_number(nickname, 5) + 1]
FROM seed.careers GROUP BY nickname;

CREATE VIEW seed.career_steps AS
SELECT careers.*, players.id AS player_id, lead(from_date) OVER career AS to_date,
       lag(team_id) OVER career AS previous_team_id, lag(member_id) OVER career AS previous_member_id
FROM seed.careers JOIN players USING (nickname)
WINDOW career AS (PARTITION BY nickname ORDER BY from_date);

INSERT INTO team_members (id, team_id, player_id, role, from_date, to_date)
SELECT member_id, team_id, player_id, role, from_date, to_date FROM seed.career_steps WHERE team_id IS NOT NULL;

INSERT INTO transfers (id, player_id, from_team_id, to_team_id, role, date, ended_member_id, started_member_id)
SELECT seed.generate_id(from_date), player_id, previous_team_id, team_id, role, from_date, previous_member_id,
       CASE WHEN team_id IS NOT NULL THEN member_id END
FROM seed.career_steps WHERE previous_team_id IS NOT NULL OR from_date > current_date - 500;
