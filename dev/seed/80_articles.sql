-- A NULL age makes a draft.
CREATE PROCEDURE seed.create_article(
    article_kind text, article_category text, age interval, cover text, article_title text, article_summary text, article_body text,
    review_score integer DEFAULT NULL)
LANGUAGE plpgsql AS $$
DECLARE
    written_at timestamptz := now() - coalesce(age, '5 hours');
    article_id uuid := seed.generate_id(written_at);
BEGIN
    INSERT INTO articles (id, kind, author_id, title, summary, category, body, score, cover_id, draft, published_at, created_at)
    VALUES (article_id, article_kind, seed.get_user_id('nadequeen'), article_title, article_summary, article_category,
            trim(article_body, E'\n'), review_score, seed.attach_image(cover || '.jpg', 'article', article_id),
            age IS NULL, now() - age, written_at);
    INSERT INTO seed.search_texts VALUES ('articles', article_id, concat_ws(' ', article_title, article_summary, article_body));
END
$$;

CALL seed.create_article('news', 'Esport', '70 minutes', 'scene-arena-stage',
    'Winter Cup final sells out Harbour Arena in 40 minutes',
    'All 4,200 seats were gone before lunch. A second screen goes up in hall B for everyone who missed out.', $$
Tickets went on sale at eleven, and by twenty to twelve the last row of the balcony was gone. It is the first time that a local final has filled the arena.

“We printed 300 wristbands for our first final and took half of them home,” said tournament director Halvar. “I still have the box.”

[b]If you have no ticket[/b]
[list][*]Hall B shows the final on a big screen, free of charge[*]Returned tickets go on sale at the door at noon[*]Live scores are in the app, half by half[/list]
Picks stay open until the first pistol round.
$$);
CALL seed.create_article('news', 'Community', '6 hours', 'scene-lan-hall',
    '25th anniversary LAN: 118 seats taken, 32 to go',
    'Three days, one hall and a row reserved for CRT monitors.', $$
The seating plan is filling from the back, as it did in 2002. Bring your own machine, a five-metre cable and a sleeping bag. We provide the tables, the network and breakfast.

Saturday night is for CS 1.6 only, and teams are drawn from a hat.
$$);
CALL seed.create_article('news', 'Games', '23 hours', 'scene-industrial-yard',
    'Dockyard loses its crane boost in this week’s update',
    'The most argued-about angle on the map is gone, and the B doors are wider.', $$
The patch removes the ledge that let two players see over the containers into spawn. The B doors are half a metre wider, so one smoke no longer closes them.

The Winter Cup finishes on the old version. Our public servers have already switched.
$$);
CALL seed.create_article('news', 'Esport', '2 days', 'scene-snow-outpost',
    'Summit joins the Frostbite Open map pool',
    'Captains voted 19 to 7 for the snow.', $$
Summit becomes the decider in every best of three. Teams that have never played it can book the practice server on weekday evenings.
$$);
CALL seed.create_article('news', 'Esport', '4 days', 'scene-trophy',
    'Old Guard reach the quarter-finals with an average age of 41',
    'They practise once a week, after the children are asleep.', $$
“We don’t outaim anybody,” said captain Brokkr. “We have just seen every trick before, usually from the receiving end.”

Three of the five played together at our first LAN.
$$);
CALL seed.create_article('news', 'Hardware', '6 days', 'gear-graphics-card',
    'Used graphics cards are finally cheap again',
    'Asking prices in our marketplace have fallen by a third since summer.', $$
A card that holds 240 frames a second on every map in the pool now costs less than the monitor that shows them. Ask the seller for a photo of it running, and check the fans.
$$);
CALL seed.create_article('news', 'Community', '12 days', 'gear-crt',
    'CS 1.6 night returns, every first Friday',
    'Same maps, same config, slower reflexes.', $$
The server opens at nine and has 20 slots. Last time it was full in four minutes, so join the lobby early.
$$);
CALL seed.create_article('news', 'Games', '400 days', 'scene-desert-archway',
    'Archway turns twenty',
    'The map that one of us drew on squared paper is still the most played on our servers.', $$
It was meant to be a warm-up map for one weekend. Eleven versions later, the crate by the arch is still slightly too high to jump on.
$$);
CALL seed.create_article('news', 'Esport', NULL, 'scene-trophy',
    'Spring League: dates and prize pool',
    'Eight weeks, two divisions and a final on stage.', $$
Sign-ups open in February. Matches are on Tuesday and Sunday evenings, and the top four of each division meet at Harbour Arena.
$$);

CALL seed.create_article('review', 'Mice', '1 day', 'gear-mouse',
    'Featherline S2: 52 grams, no excuses',
    'The first light mouse that doesn’t feel hollow. Now every miss is your own.', $$
After a month of evenings, the shell has not creaked once. The shape is close to the office mouse that half of this site grew up on, and the cable is so soft that you forget it.

[b]Good[/b]
[list][*]A safe shape for any grip[*]No software needed[/list]
[b]Not so good[/b]
[list][*]The wheel is loud enough to wake a toddler[/list]
$$, 92);
CALL seed.create_article('review', 'Games', '5 days', 'scene-snow-outpost',
    'Whiteout Protocol',
    'A tense co-op shooter whose missions fit between bedtime and midnight.', $$
Four players, one radio and a storm that hides everything beyond ten metres. The missions last 25 minutes and reward talking over aiming. There are only six of them, and you will want twelve.
$$, 81);
CALL seed.create_article('review', 'Audio', '16 days', 'gear-headset',
    'Northwave H7 headset',
    'You hear every footstep. Your team hears you from inside a tin.', $$
Positional sound is excellent and the pads stay cool through a best of three. The microphone lets it down, so plan for a separate one.
$$, 64);
CALL seed.create_article('review', 'Keyboards', '40 days', 'gear-keycaps',
    'Sixty Compact keyboard',
    'More room for the mouse, if you can live without arrow keys.', $$
Solid, quiet and small enough for a backpack. Your old buy binds on the number pad will need a new home.
$$, 78);

CALL seed.create_article('guide', 'Tactics', '2 days', 'scene-industrial-yard',
    'Three Dockyard smokes that win the B site',
    'No jump throws, and you can learn them in ten minutes.', $$
[list=1][*][b]Crane.[/b] Stand in the corner by the blue container and aim at the tip of the hook.[*][b]Office.[/b] From the same corner, aim at the second lamp and take one step forward.[*][b]Doors.[/b] Bounce it off the left wall as you walk in.[/list]
Throw the first two together, count to three and go.
$$);
CALL seed.create_article('guide', 'Setup', '5 days', 'gear-crt',
    'Run CS 1.6 properly on a modern PC',
    'Get the old feel back before Friday.', $$
Choose a 4:3 resolution, turn off vertical sync and put this in your userconfig.cfg:
[code]fps_max 99.5
rate 100000
cl_updaterate 102
m_rawinput 1[/code]
$$);
CALL seed.create_article('guide', 'Tactics', '9 days', 'scene-desert-archway',
    'Holding Archway with two players',
    'Give up the arch, keep the site.', $$
One player watches the stairs from behind the crate, and the other stays hidden until the first shot. Neither peeks. Your job is to last the twelve seconds that the rotation needs.
$$);
CALL seed.create_article('guide', 'Aim', '20 days', 'gear-mouse',
    'A 15-minute warm-up for people with jobs',
    'Enough to stop losing the first three rounds.', $$
Five minutes of slow single taps, five of stopping before you shoot, and five of deathmatch with the sound off. Stop while it still feels good.
$$);
CALL seed.create_article('guide', 'LAN', '33 days', 'scene-lan-hall',
    'What to pack for your first LAN',
    'Twenty-five years of forgotten cables in one list.', $$
[list][*]Two power cables and an extension lead[*]A network cable of at least five metres[*]Headphones, never speakers[*]Games that are already updated[/list]
$$);
CALL seed.create_article('guide', 'Setup', '50 days', 'gear-monitor',
    'Is your monitor really running at 144 Hz?',
    'At our last LAN, one in six was not.', $$
Open the advanced display settings and read the refresh rate. If 144 is missing from the list, the cable is the usual cause: use DisplayPort.
$$);

SELECT seed.add_comment('article', articles.id, author_name, age::interval, comment.body)
FROM (VALUES
    ('Winter Cup final%', 'Brokkr', '62 minutes', 'I remember that box of wristbands. We used them as cable ties until 2009.'),
    ('Winter Cup final%', 'defuse_dad', '44 minutes', 'Got two in row 14. My son is more excited than at Christmas.'),
    ('Winter Cup final%', 'lowping', '31 minutes', 'Was in a meeting at eleven. See you all in hall B :('),
    ('Winter Cup final%', 'ecoTom', '12 minutes', 'From a school gym to a full arena. Not bad at all.'),
    ('25th anniversary%', '[OG]Mr.X', '5 hours', 'The CRT row needs stronger tables. I speak from experience.'),
    ('25th anniversary%', 'Vesper', '2 hours', 'Seat 41. Come and say hello!'),
    ('Dockyard loses%', 'rushB_ben', '20 hours', 'Wider B doors? They finally listened to me.'),
    ('Old Guard reach%', 'm0th', '3 days', 'It is 40.6, thank you very much.'),
    ('Featherline%', 'tapfire', '19 hours', 'Can confirm the part about the wheel.'),
    ('Three Dockyard%', 'smokey', '1 day', 'The office one still works after the update.')
) comment (title_pattern, author_name, age, body)
JOIN articles ON articles.title LIKE title_pattern;
