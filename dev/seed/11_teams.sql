INSERT INTO teams (id, name, tag, game, color, created_at)
SELECT seed.generate_id(founded_on), name, tag, 'CS2', color, founded_on
FROM (VALUES
    ('Old Guard', 'OG', 'crimson', date '2002-05-01'),
    ('Iron Rooks', 'IR', 'slate', '2002-10-12'),
    ('Tidewall', 'TW', 'teal', '2003-02-20'),
    ('Owl Shift', 'OWL', 'violet', '2003-03-15'),
    ('Voltline', 'VL', 'amber', '2003-05-30'),
    ('Northpack', 'NP', 'blue', '2003-09-01'),
    ('Ember Five', 'E5', 'ember', '2014-01-25'),
    ('Dune Vipers', 'DV', 'green', '2019-06-08')
) team (name, tag, color, founded_on);
UPDATE teams SET logo_id = seed.attach_image('crest-' || replace(lower(name), ' ', '-') || '.png', 'team', id);

CREATE TABLE seed.user_memberships (username, team_name, role, from_date) AS VALUES
    ('Brokkr', 'Old Guard', 'captain', date '2002-05-01'),
    ('[OG]Mr.X', 'Old Guard', 'player', '2004-03-01'),
    ('ecoTom', 'Old Guard', 'player', '2006-09-10'),
    ('m0th', 'Tidewall', 'captain', '2003-02-20'),
    ('nadequeen', 'Owl Shift', 'captain', '2003-03-15'),
    ('rushB_ben', 'Ember Five', 'captain', '2014-01-25'),
    ('Halvar', 'Northpack', 'player', '2016-02-01'),
    ('Kestrel', 'Northpack', 'captain', '2019-08-12'),
    ('Vesper', 'Northpack', 'player', '2022-01-10'),
    ('frostbyte', 'Northpack', 'player', '2024-07-01'),
    ('zipline', 'Northpack', 'player', '2026-03-15');

INSERT INTO players (id, nickname, user_id)
SELECT seed.generate_id(from_date), username, seed.get_user_id(username) FROM seed.user_memberships;

INSERT INTO team_members (id, team_id, player_id, role, from_date)
SELECT seed.generate_id(from_date), seed.get_team_id(team_name), players.id, role, from_date
FROM seed.user_memberships JOIN players ON players.nickname = username;
