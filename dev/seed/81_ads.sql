CREATE TABLE seed.offers (seller_name, age, price, status, photos, title, body) AS VALUES
    ('smokey', interval '35 minutes', 49.90, 'active', ARRAY['scene-keyboard-mouse', 'gear-keycaps', 'gear-mouse'],
        '60% keyboard, quiet red switches',
        E'One year old and never seen a drink. I miss my arrow keys, so it has to go.\n[list][*]Green WASD caps and the originals[*]Box and braided cable[/list]Pick it up at the anniversary LAN, or I post it for 5 more. The mouse stays with me.'),
    ('tapfire', '3 hours', 240, 'active', ARRAY['gear-graphics-card'],
        'Graphics card, 12 GB, under warranty', 'Never mined on. The receipt is from last March, and you can see it running before you pay.'),
    ('lowping', '9 hours', 90, 'active', ARRAY['gear-monitor'],
        '24-inch 144 Hz monitor', 'One dead pixel, top left. Comes with its stand and a DisplayPort cable. Pick-up only.'),
    ('ecoTom', '3 days', 35, 'active', ARRAY['gear-headset'],
        'Northwave H7 headset, new pads', 'Works as it should. I replaced the ear pads in November, and then got a new headset for Christmas.'),
    ('[OG]Mr.X', '4 days', 0, 'active', ARRAY['gear-crt'],
        '19-inch CRT, 100 Hz, LAN veteran', 'My spare one. It weighs 23 kilos and I live on the fourth floor. [b]Bring a friend.[/b]'),
    ('Brokkr', '6 days', 25, 'active', ARRAY['gear-mouse'],
        'White wired mouse, 58 grams', 'Too small for my hands. Used for two weeks, with spare feet in the box.'),
    ('nadequeen', '11 days', 18, 'active', '{}',
        '16-port gigabit switch', 'Retired after nine LANs. All ports work, and it has no fan.'),
    ('ecoTom', '20 days', 60, 'sold', ARRAY['scene-arena-stage'],
        'Two tickets for the Winter Cup semi-finals', 'Row 9, at the price I paid.');

INSERT INTO ads (id, seller_id, title, body, price, currency, status, created_at)
SELECT seed.generate_id(now() - age), seed.get_user_id(seller_name), title, body, price, 'EUR', status, now() - age FROM seed.offers;

SELECT seed.attach_image(photo || '.jpg', 'ad', (SELECT id FROM ads WHERE ads.title = offers.title))
FROM seed.offers, unnest(photos) photo;
INSERT INTO seed.search_texts SELECT 'ads', id, title || ' ' || body FROM ads;

UPDATE messages SET ad_id = (SELECT id FROM ads WHERE title = '24-inch 144 Hz monitor')
WHERE body = 'Is the 144 Hz monitor still for sale?';
UPDATE friendships SET ad_id = (SELECT id FROM ads WHERE title LIKE 'Northwave%')
WHERE status = 'pending' AND requester_id = seed.get_user_id('defuse_dad') AND seed.get_user_id('ecoTom') IN (user_a, user_b);
