WITH video AS MATERIALIZED (
    SELECT seed.generate_id() AS id, * FROM (VALUES
        ('Sugar Mill LAN: the lost tape', 2003, 'scene-lan-hall.jpg', interval '9 days'),
        ('National Cup: the last three rounds', 2004, 'scene-arena-stage.jpg', '60 days'),
        ('Frags of the year', 2005, 'scene-desert-archway.jpg', '120 days')
    ) video (title, year, poster_name, age)
)
INSERT INTO memory_videos (id, title, year, file_id, poster_id, created_at)
SELECT id, title, year, seed.attach_file('lan-tape.mp4', 'memories-' || year || '.mp4', 'memory_video', id),
       seed.attach_image(poster_name, 'memory_video', id), now() - age
FROM video;

CREATE TABLE seed.early_lineups (team_name, first_year, nicknames) AS VALUES
    ('Old Guard', 2002, '{Brokkr,ecoTom,anvil,tusk,Grendel}'::text[]),
    ('Iron Rooks', 2002, '{pilot,castle,bishop,rivet,gambit}'),
    ('Tidewall', 2003, '{m0th,rusher,brine,kelp,undertow}'),
    ('Owl Shift', 2003, '{nadequeen,wren,smokey,talon,dusk}'),
    ('Northpack', 2004, '{Halvar,fenrir,sleet,birch,howl}');

-- One demo per event and pair of the teams that existed then.
CREATE TABLE seed.demos AS
SELECT seed.generate_id() AS id, home.team_name || ' vs ' || away.team_name AS title, event_name, home.nicknames || away.nicknames AS nicknames,
       first_day + seed.pick_number(home.team_name || away.team_name || first_day, 3) AS played_on,
       (ARRAY['Archway', 'Dockyard', 'Summit'])[1 + seed.pick_number(first_day || away.team_name || home.team_name, 3)] AS map
FROM (VALUES
    ('Café cup', date '2002-11-15'), ('Summer ladder', '2003-08-01'), ('Sugar Mill LAN', '2003-10-24'), ('Winter league', '2003-12-12'),
    ('Spring ladder', '2004-04-16'), ('National Cup', '2004-12-10'), ('Autumn league', '2005-10-07')
) event (event_name, first_day)
JOIN seed.early_lineups home ON home.first_year <= extract(year FROM first_day)
JOIN seed.early_lineups away ON away.first_year <= extract(year FROM first_day) AND away.team_name < home.team_name;

INSERT INTO demos (id, title, event, map, players, year, played_on, file_id)
SELECT id, title, event_name, map, array_to_string(nicknames, ', '), extract(year FROM played_on), played_on,
       seed.attach_file('match.dem', lower(replace(title, ' ', '-')) || '-' || played_on || '.dem', 'demo', id)
FROM seed.demos;
INSERT INTO seed.search_texts SELECT 'demos', id, concat_ws(' ', title, event, map, players) FROM public.demos;

INSERT INTO user_tags (id, demo_id, user_id, suggester_id, status, created_at)
SELECT seed.generate_id(), demo.id, users.id, seed.get_user_id('lowping'),
       CASE event_name WHEN 'Café cup' THEN 'suggested' ELSE 'confirmed' END, now() - interval '2 days'
FROM seed.demos demo JOIN users ON username = ANY (nicknames)
WHERE event_name IN ('Café cup', 'Sugar Mill LAN', 'National Cup');
