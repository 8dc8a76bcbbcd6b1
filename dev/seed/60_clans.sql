UPDATE teams SET description = source.description
FROM (VALUES
    ('Old Guard', 'Together since the internet café closed. We train on Tuesdays, once the kids are asleep.'),
    ('Tidewall', 'Slow defaults, late executes, no excuses. Always up for a best of 3.'),
    ('Owl Shift', 'For people whose evening starts at 23:00. Looking for a second AWP.'),
    ('Northpack', 'Autumn Masters champions. Scrims on weekdays only.'),
    ('Ember Five', 'If in doubt, rush B.')
) source (name, description)
WHERE source.name = teams.name;

INSERT INTO teams (id, name, tag, game, color, description, created_at)
VALUES (seed.generate_id(), 'Zero Ping', 'ZP', 'CS2', 'blue', 'Four friends from the Saturday lobby, one short of a team.', now() - interval '40 days');

WITH player AS (
    INSERT INTO players (id, nickname, user_id)
    SELECT seed.generate_id(), username, id FROM users WHERE username IN ('lowping', 'smokey', 'tapfire', 'defuse_dad')
    RETURNING id, nickname
)
INSERT INTO team_members (id, team_id, player_id, role, from_date)
SELECT seed.generate_id(), seed.get_team_id('Zero Ping'), id, CASE nickname WHEN 'lowping' THEN 'captain' ELSE 'player' END, current_date - 40
FROM player;

INSERT INTO clan_invitations (team_id, user_id)
VALUES (seed.get_team_id('Zero Ping'), seed.get_user_id('ecoTom')), (seed.get_team_id('Old Guard'), seed.get_user_id('Šípek'));

INSERT INTO clan_challenges (id, team_a_id, team_b_id, starts_at, best_of, rounds_per_half, created_at)
VALUES (seed.generate_id(), seed.get_team_id('Zero Ping'), seed.get_team_id('Old Guard'), current_date + 3 + time '20:00', 3, 12, now() - interval '2 hours');

-- The challenger reports a 13:9 in each of these but the one that is only accepted.
CREATE TABLE seed.clan_matches AS
SELECT seed.create_match(NULL, '', team_a, team_b, starts_in::interval, 1, match_status, map_scores) AS match_id, challenge_status, dispute_note
FROM (VALUES
    ('Old Guard', 'Owl Shift', '26 hours', 'scheduled', '', 'accepted', ''),
    ('Tidewall', 'Old Guard', '-5 hours', 'scheduled', '', 'reported', ''),
    ('Ember Five', 'Zero Ping', '-28 hours', 'scheduled', '', 'disputed', 'The server crashed at 9:9, and they played the last four rounds against bots.'),
    ('Old Guard', 'Zero Ping', '-12 days', 'finished', 'Dockyard 8:4 5:5', 'reported', '')
) fixture (team_a, team_b, starts_in, match_status, map_scores, challenge_status, dispute_note);

UPDATE matches SET is_clan_match = true, allows_draw = true WHERE id IN (SELECT match_id FROM seed.clan_matches);

INSERT INTO clan_challenges (id, team_a_id, team_b_id, starts_at, best_of, rounds_per_half, status, match_id, dispute_note, created_at)
SELECT seed.generate_id(), team_a_id, team_b_id, starts_at, best_of, rounds_per_half, challenge_status, match_id, dispute_note, starts_at - interval '3 days'
FROM seed.clan_matches JOIN matches ON matches.id = match_id;

UPDATE clan_challenges
SET reported_by = 'a', reported_score_a = 13, reported_score_b = 9, answer_due_at = starts_at + interval '49 hours', reported_result = '{
    "status": "finished",
    "maps": [{"mapName": "Dockyard", "startingSideA": "ct", "roundsPerHalf": 12, "overtimeRoundsPerHalf": 3,
              "h1A": 8, "h1B": 4, "h2A": 5, "h2B": 5, "overtimeA": 0, "overtimeB": 0, "outcome": "a"}]}'
WHERE status IN ('reported', 'disputed');
SELECT seed.attach_image('scene-industrial-yard.jpg', 'clan_challenge', id) FROM clan_challenges WHERE reported_by IS NOT NULL;

SELECT seed.add_comment('clan_challenge', id, 'm0th', '4 hours', 'Good games. That second half was closer than it looks.')
FROM clan_challenges WHERE team_a_id = seed.get_team_id('Tidewall');

SELECT seed.add_comment('team', seed.get_team_id('Old Guard'), author_name, age::interval, body)
FROM (VALUES
    ('smokey', '9 days', 'Twenty-four years and the same B hold. Never change.'),
    ('lowping', '3 hours', 'Challenge sent. We want our revenge for Dockyard.')
) comment (author_name, age, body);
