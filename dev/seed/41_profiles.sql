INSERT INTO profiles (user_id, bio)
SELECT seed.get_user_id(username), bio FROM (VALUES
    ('Brokkr', 'Holding B since dial-up. Dad of two, AWP of one.'),
    ('ecoTom', 'Saving for next round since 2002.'),
    ('nadequeen', 'I know a lineup for that. Moderator, mostly patient.'),
    ('m0th', 'Ran the first server from under my bed.'),
    ('smokey', 'If you can see me, the smoke missed.'),
    ('Kestrel', 'Calling for Northpack. Yes, we are going A again.'),
    ('defuse_dad', 'Always has a kit. Online after bedtime.')
) profile (username, bio);

INSERT INTO gear (user_id, kind, name)
SELECT users.id, kind, names[1 + seed.pick_number(username || kind, 3)]
FROM users, (VALUES
    ('mouse', ARRAY['Glide Pro 2', 'Feather Mini', 'Optic 1.1']),
    ('keyboard', ARRAY['Anvil TKL', 'Clack 60', 'Office Beige']),
    ('monitor', ARRAY['24″ · 240 Hz', '27″ · 165 Hz', '19″ CRT']),
    ('sensitivity', ARRAY['2.2 at 400 DPI', '1.1 at 800 DPI', '3.0 at 400 DPI'])
) options (kind, names)
WHERE NOT legacy;

CREATE TABLE seed.medals (name, description, icon, awarded_on, usernames) AS VALUES
    ('Founder', 'Here in the first year', 'founder', date '2002-12-20', ARRAY['m0th', 'Brokkr', 'ecoTom']),
    ('Champion', 'Won the national cup', 'champion', '2004-12-14', ARRAY['Brokkr', '[OG]Mr.X']),
    ('Top aim', 'Most headshots in a league season', 'sharpshooter', '2011-06-19', ARRAY['Brokkr', 'ecoTom', 'nadequeen', 'tapfire']),
    ('Veteran', 'Twenty years in the community', 'veteran', NULL, NULL);
INSERT INTO medals (id, name, description) SELECT seed.generate_id(), name, description FROM seed.medals;
UPDATE medals SET icon_id = seed.attach_image('medal-' || icon || '.png', 'medal', id) FROM seed.medals source WHERE source.name = medals.name;
INSERT INTO user_medals (user_id, medal_id, awarded_at)
SELECT seed.get_user_id(unnest(usernames)), medals.id, awarded_on + time '12:00' FROM seed.medals source JOIN medals USING (name)
UNION ALL
SELECT users.id, medals.id, joined_at + interval '20 years' FROM users, medals
WHERE medals.name = 'Veteran' AND joined_at < now() - interval '20 years' AND NOT legacy;

INSERT INTO beer_gifts (id, from_id, to_id, created_at)
SELECT seed.generate_id(given_at), giver.id, recipient.id, given_at
FROM users giver, users recipient, generate_series(1, 3) gift_number,
LATERAL (SELECT now() - (2 + seed.pick_number(giver.username || recipient.username || gift_number, 7000)) * interval '1 day' AS given_at) gift
WHERE giver.id <> recipient.id AND given_at > greatest(giver.joined_at, recipient.joined_at) AND NOT giver.legacy
ON CONFLICT DO NOTHING;

INSERT INTO guestbook_entries (id, profile_id, author_id, body, created_at)
SELECT seed.generate_id(now() - age), seed.get_user_id(owner), seed.get_user_id(author), body, now() - age FROM (VALUES
    ('Brokkr', 'm0th', 'Twenty-five years and you still [b]never[/b] rotate. Don’t change :)', interval '3 hours'),
    ('Brokkr', 'ecoTom', 'Thanks for the lift home from the LAN. Your monitor is still in my hallway.', '2 days'),
    ('Brokkr', 'zipline', 'Watched your 2004 final demo. How did anyone play at that resolution?', '40 days'),
    ('Brokkr', 'Halvar', 'Rematch. Name the date.', '3 years'),
    ('ecoTom', 'Brokkr', 'Buy a rifle for once. Captain’s orders.', '5 hours'),
    ('ecoTom', 'nadequeen', 'That pistol ace on Saturday deserves a frame :D', '4 days'),
    ('ecoTom', 'lowping', 'Found the network cable you lent me in 2006. Want it back?', '1 year'),
    ('nadequeen', 'defuse_dad', 'Your smoke guide got me out of silver. My kids are almost proud.', '1 day'),
    ('nadequeen', 'Vesper', 'Thank you for keeping this place friendly.', '20 days'),
    ('rusher', 'm0th', 'Your slot on the server is still reserved. Come back some time.', '6 years')
) entry (owner, author, body, age);

UPDATE users SET email = lower(username) || '@example.org', email_verified_at = CASE WHEN NOT legacy THEN now() END
WHERE username IN ('ecoTom', 'Brokkr', 'nadequeen', 'rusher');
INSERT INTO sessions (id, user_id, device_name, created_at, expires_at)
SELECT seed.generate_id(), id, 'Living room tablet', now() - interval '45 days', now() + interval '320 days'
FROM users WHERE email_verified_at IS NOT NULL;
