INSERT INTO galleries (id, kind, title, subtitle, body, created_at)
SELECT seed.generate_id(now() - age::interval), kind, title, subtitle, body, now() - age::interval
FROM (VALUES
    ('gallery', 'Winter Cup', 'Three days at the arena', 'Photos by @nadequeen and @zipline. Tag yourself if you were there.', '1 day'),
    ('gallery', 'Battlestations', 'Where members play', 'Send yours to an editor. Cable management is optional.', '12 days'),
    ('gallery', 'Map postcards', 'Screenshot contest', 'No HUD, no weapon, no filters.', '40 days'),
    ('memories', 'The first meet-up', 'Net café, autumn 2002', 'Twelve computers, thirty people and one kettle.', '400 days'),
    ('memories', 'Sugar Mill LAN', 'October 2003', 'Scanned from the prints in @Halvar’s attic.', '390 days'),
    ('memories', 'National Cup', 'December 2004', 'The final that still starts arguments.', '380 days'),
    ('memories', 'Mountain bootcamp', 'February 2005', 'Five days, one generator.', '370 days'),
    ('memoriam', 'Martin “pilot” Hale', '1981–2019', E'Martin ran our first server from a cupboard in his parents’ flat, and paid for it himself for six years. He never asked anyone for a share.\n\nHe drove half of Iron Rooks to every LAN, stayed to stack the tables afterwards, and answered each newcomer as if their question were a good one. The public server still runs his map cycle.', '300 days'),
    ('memoriam', 'Eva “wren” Lind', '1985–2023', E'Eva called the rounds for Owl Shift for nine seasons without once raising her voice. Most photos from our early years are hers, which is why she is in so few of them.\n\nHer family asked us to keep this page open for anyone who wants to leave a memory.', '200 days')
) gallery (kind, title, subtitle, body, age);

UPDATE galleries SET cover_id = seed.attach_image(CASE WHEN title LIKE 'Martin%' THEN 'memory-hut.jpg' ELSE 'memory-gate.jpg' END, 'gallery', id)
WHERE kind = 'memoriam';

CREATE TABLE seed.photos AS
SELECT seed.generate_id(now() + row_number() OVER () * interval '1 ms') AS id, * FROM (VALUES
    ('Winter Cup', NULL, 'scene-arena-stage', 'Ten minutes before the first quarter-final', '{Kestrel,Vesper}'::text[]),
    ('Winter Cup', NULL, 'scene-trophy', 'The cup, polished for once', '{}'),
    ('Winter Cup', NULL, 'scene-lan-hall', 'The bring-your-own hall at two in the morning', '{ecoTom,nadequeen}'),
    ('Winter Cup', NULL, 'memory-screen', 'Overtime on the big screen', '{}'),
    ('Winter Cup', NULL, 'memory-right-row', 'Row F, where Old Guard warmed up', '{Brokkr}'),
    ('Winter Cup', NULL, 'memory-desk', '', '{}'),
    ('Winter Cup', NULL, 'memory-left-row', 'Last ones out', '{}'),
    ('Battlestations', NULL, 'scene-keyboard-mouse', 'ecoTom’s desk, tidied for the photo', '{}'),
    ('Battlestations', NULL, 'memory-desk', 'The same mouse since 2009', '{}'),
    ('Map postcards', NULL, 'scene-desert-archway', 'Archway at sunset, by smokey', '{}'),
    ('Map postcards', NULL, 'scene-snow-outpost', 'Summit before the first shot, by frostbyte', '{}'),
    ('Map postcards', NULL, 'scene-industrial-yard', 'Dockyard, by lowping', '{}'),
    ('The first meet-up', 2002, 'memory-left-row', 'The first time the nicknames had faces', '{m0th,Brokkr,ecoTom}'),
    ('The first meet-up', 2002, 'memory-desk', 'Somebody’s ball mouse. Whose?', '{}'),
    ('The first meet-up', 2002, 'memory-yard', 'The car park behind the café', '{m0th}'),
    ('Sugar Mill LAN', 2003, 'scene-trophy', 'First prize: this, and a graphics card', '{Brokkr}'),
    ('Sugar Mill LAN', 2003, 'scene-desert-archway', 'The deciding round on the projector', '{}'),
    ('Sugar Mill LAN', 2003, 'scene-arena-stage', 'A stage made of pallets', '{nadequeen}'),
    ('Sugar Mill LAN', 2003, 'scene-keyboard-mouse', 'Found under a table on Sunday', '{}'),
    ('Sugar Mill LAN', 2003, 'scene-lan-hall', 'Two hundred monitors and one fuse box', '{Brokkr,ecoTom,m0th,Halvar}'),
    ('Sugar Mill LAN', 2003, 'memory-right-row', 'Row C, shortly before the power cut', '{ecoTom}'),
    ('Sugar Mill LAN', 2003, 'scene-industrial-yard', 'Unloading on Friday evening', '{}'),
    ('National Cup', 2004, 'scene-trophy', 'Old Guard’s cup', '{Brokkr,[OG]Mr.X}'),
    ('National Cup', 2004, 'memory-screen', '14:14 in the final', '{Brokkr}'),
    ('National Cup', 2004, 'memory-gate', 'Where the 1v4 happened', '{Brokkr}'),
    ('National Cup', 2004, 'memory-left-row', 'The crowd behind the players', '{Brokkr,ecoTom,nadequeen}'),
    ('Mountain bootcamp', 2005, 'scene-snow-outpost', 'The hut. The line was better than at home', '{Brokkr,smokey}'),
    ('Mountain bootcamp', 2005, 'memory-hut', 'Snowed in on day three', '{}'),
    ('Martin “pilot” Hale', 2003, 'memory-left-row', 'Martin’s row at Sugar Mill', '{}'),
    ('Martin “pilot” Hale', 2005, 'scene-snow-outpost', 'The bootcamp he organised', '{}')
) photo (gallery_title, year, image_name, caption, usernames);

INSERT INTO memory_photos (id, gallery_id, image_id, year, caption, created_at)
SELECT photo.id, galleries.id, seed.attach_image(image_name || '.jpg', 'photo', photo.id),
       coalesce(year, get_utc_year(created_at)), caption, created_at
FROM seed.photos photo JOIN galleries ON galleries.title = gallery_title;

INSERT INTO user_tags (id, photo_id, user_id, suggester_id, status, created_at)
SELECT seed.generate_id(), id, seed.get_user_id(username), seed.get_user_id('m0th'), 'confirmed', now() - interval '20 hours'
FROM seed.photos, unnest(usernames) username;

INSERT INTO user_tags (id, photo_id, user_id, suggester_id, status, created_at)
SELECT seed.generate_id(), id, seed.get_user_id(username), seed.get_user_id('Halvar'), 'suggested', now() - interval '5 hours'
FROM seed.photos, unnest('{ecoTom,Brokkr,nadequeen}'::text[]) username
WHERE caption = 'Unloading on Friday evening';

INSERT INTO pictures_of_day (date, photo_id)
SELECT (now() AT TIME ZONE 'UTC')::date + day_offset, id
FROM seed.photos JOIN (VALUES
    (-2, 'Archway at sunset, by smokey'),
    (-1, 'Ten minutes before the first quarter-final'),
    (0, 'Two hundred monitors and one fuse box'),
    (1, 'Summit before the first shot, by frostbyte'),
    (3, 'Old Guard’s cup')
) picture (day_offset, caption) USING (caption);

SELECT seed.add_comment('photo', id, author_name, age::interval, body)
FROM seed.photos, (VALUES
    ('Halvar', '6 hours', 'The fuse went four times. The fourth was my toaster, I can admit that now.'),
    ('m0th', '3 hours', 'Third row, green monitor. I still have the chair.'),
    ('Brokkr', '50 minutes', 'I carried that CRT from the station. [b]Two kilometres.[/b]')
) comment (author_name, age, body)
WHERE caption = 'Two hundred monitors and one fuse box';

SELECT seed.add_comment('gallery', galleries.id, author_name, age::interval, comment.body)
FROM (VALUES
    ('Martin%', 'm0th', '290 days', 'He unbanned me three times and never mentioned it. Thank you for everything, pilot.'),
    ('Martin%', 'Brokkr', '30 days', 'We left a seat for you at the Autumn LAN, as always.'),
    ('Eva%', 'nadequeen', '198 days', 'She taught me every smoke I know. I still count them in her voice.')
) comment (title_pattern, author_name, age, body)
JOIN galleries ON title LIKE title_pattern;
