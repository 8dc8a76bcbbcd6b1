-- side_a and side_b list usernames, and the first of side_a is the host. A lobby with a score is finished.
CREATE TABLE seed.lobbies AS
SELECT seed.generate_id() AS id, date_bin('5 minutes', now() + starts_in::interval, current_date::timestamptz) AS starts_at, *
FROM (VALUES
    ('five_v_five', 'Evening 5v5, all ranks', 'Archway', '45 minutes', 'nadequeen Brokkr lowping smokey', 'm0th rushB_ben tapfire', NULL, NULL),
    ('five_v_five', 'Tryhard mix, mics required', 'Summit', '3 hours', 'Kestrel Vesper Halvar frostbyte zipline', 'rushB_ben tapfire lowping Šípek Лисица', NULL, NULL),
    ('five_v_five', 'After the kids’ bedtime', 'Dockyard', '26 hours', 'ecoTom defuse_dad', 'Brokkr', NULL, NULL),
    ('cs16_night', 'CS 1.6 night: 640×480 only', 'Archway', '6 days', 'm0th [OG]Mr.X ecoTom', 'Brokkr smokey Halvar', NULL, NULL),
    ('cs16_night', 'Pistols and knives, like in 2003', 'Summit', '13 days', '[OG]Mr.X', 'Šípek', NULL, NULL),
    ('five_v_five', 'Midweek mix', 'Dockyard', '-2 days', 'Brokkr ecoTom smokey tapfire Vesper', 'nadequeen m0th lowping rushB_ben zipline', 13, 10),
    ('five_v_five', 'One more before bed', 'Summit', '-5 days', 'nadequeen Kestrel lowping Halvar Brokkr', 'ecoTom m0th smokey defuse_dad Šípek', 13, 7),
    ('cs16_night', 'CS 1.6 night', 'Archway', '-8 days', 'm0th [OG]Mr.X smokey Halvar rushB_ben', 'Brokkr ecoTom nadequeen lowping Šípek', 14, 16)
) lobby (kind, title, map_name, starts_in, side_a, side_b, score_a, score_b);

INSERT INTO lobbies (id, kind, host_id, title, game, map_name, starts_at, status, score_a, score_b)
SELECT id, kind, seed.get_user_id(split_part(side_a, ' ', 1)), title, CASE kind WHEN 'cs16_night' THEN 'CS 1.6' ELSE 'CS2' END, map_name, starts_at,
       CASE WHEN score_a IS NULL THEN 'open' ELSE 'finished' END, coalesce(score_a, 0), coalesce(score_b, 0)
FROM seed.lobbies;
UPDATE lobbies SET server_address = 'play.example.org:27016', server_password = 'longA2002' WHERE status = 'open';

INSERT INTO lobby_players (lobby_id, user_id, side, joined_at, played_at)
SELECT id, seed.get_user_id(username), side, least(starts_at, now()) - (20 - position) * interval '5 minutes',
       CASE WHEN score_a IS NOT NULL THEN starts_at END
FROM seed.lobbies, LATERAL (VALUES ('a', side_a), ('b', side_b)) team (side, usernames),
     string_to_table(usernames, ' ') WITH ORDINALITY player (username, position);

INSERT INTO lobby_late_leaves (id, lobby_id, user_id, starts_at, left_at)
SELECT seed.generate_id(), id, seed.get_user_id('frostbyte'), starts_at, starts_at - interval '4 minutes' FROM lobbies WHERE title = 'Midweek mix';

INSERT INTO lobby_posts (id, kind, author_id, game, created_at, expires_at, title, body)
SELECT seed.generate_id(now() - age::interval), kind, seed.get_user_id(author_name), game, now() - age::interval,
       date_trunc('hour', now()) + expires_in::interval, title, body
FROM (VALUES
    ('looking_for_team', 'Лисица', 'CS2', '3 hours', '28 days', 'Support player, free three evenings a week',
     'I know every smoke on Archway and Summit, and I don’t mind buying for the AWP. Looking for a calm team that wants to play [b]Spring Masters[/b].'),
    ('looking_for_team', 'lowping', 'CS2', '1 day', '20 days', 'Zero Ping needs a fifth',
     'Four adults with jobs. We play Tuesday and Thursday from 21:00. Rank matters less than turning up.'),
    ('looking_for_team', 'Šípek', 'CS 1.6', '4 days', '10 days', 'Old rifler wants a team for Retro LAN',
     'Last played seriously in 2008. I have a car and room for three monitors.'),
    ('looking_for_team', 'ecoTom', 'Quake Live', '6 days', '24 days', 'Duel partner for lunch breaks',
     'Half an hour on weekdays. I time the armour out loud, sorry in advance.'),
    ('free_game', 'smokey', 'Harbour Run', '5 hours', '3 days', 'Free to keep for three more days',
     'Four-player co-op heists. It runs on anything, and one round fits between two maps.'),
    ('free_game', 'Halvar', 'OpenTTD', '2 days', '60 days', 'Free forever, and we have a server',
     'Trains, mostly. Get it at [url]https://www.openttd.org[/url] and ask me for the address.'),
    ('free_game', 'Vesper', 'Xonotic', '5 days', '40 days', 'The best warm-up that costs nothing',
     'Ten minutes of instagib before a match does more than any aim trainer.')
) post (kind, author_name, game, age, expires_in, title, body);

SELECT seed.add_comment('lobby_post', id, author_name, age::interval, comment.body)
FROM lobby_posts, (VALUES
    ('lowping', '2 hours', 'We are one short. Come to tonight’s lobby and see if you can stand us.'),
    ('nadequeen', '50 minutes', 'Can confirm the smokes. She taught me two.')
) comment (author_name, age, body)
WHERE author_id = seed.get_user_id('Лисица');
