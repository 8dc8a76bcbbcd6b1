INSERT INTO shop_items (id, kind, name, price) VALUES (seed.generate_id(), 'gold_nick', 'Gold nickname', 2500);

CREATE TABLE seed.covers (name, price, file_name, usernames) AS VALUES
    ('LAN hall', 120, 'scene-lan-hall.jpg', ARRAY['ecoTom', 'smokey']),
    ('Archway', 250, 'scene-desert-archway.jpg', ARRAY['m0th', 'rushB_ben']),
    ('Summit', 250, 'scene-snow-outpost.jpg', ARRAY['Brokkr', 'Halvar']),
    ('Main stage', 800, 'scene-arena-stage.jpg', ARRAY['nadequeen', 'Kestrel']);
INSERT INTO shop_items (id, kind, name, price) SELECT seed.generate_id(), 'other', name, price FROM seed.covers;
UPDATE shop_items SET image_id = seed.attach_image(file_name, 'shop_item', id) FROM seed.covers WHERE covers.name = shop_items.name;
UPDATE users SET active_cover_id = item.id FROM seed.covers JOIN shop_items item USING (name) WHERE username = ANY (usernames);

INSERT INTO purchases (id, user_id, item_id, price, created_at)
SELECT seed.generate_id(), users.id, item.id, price, now() - (3 + seed.pick_number(username || name, 60)) * interval '25 hours'
FROM users JOIN shop_items item
ON item.id IN (active_hat_id, active_cover_id) OR (kind = 'gold_nick' AND gold_nick) OR (username, name) = ('ecoTom', 'Beret');

INSERT INTO point_entries (id, user_id, source_key, amount, reason, description, created_at)
SELECT seed.generate_id(created_at), * FROM (
    SELECT user_id, 'purchase:' || purchases.id, -item.price, 'purchase', name, created_at
    FROM purchases JOIN shop_items item ON item.id = item_id
    UNION ALL
    SELECT id, 'import', (current_date - joined_at::date) / 8 + (SELECT coalesce(sum(price), 0) FROM purchases WHERE user_id = users.id),
           'import', 'Points from the old site', now() - interval '90 days'
    FROM users
    UNION ALL
    SELECT author_id, 'daily_post:' || created_at::date, 1, 'daily_post', 'First post of the day', min(created_at)
    FROM posts WHERE created_at > now() - interval '90 days' GROUP BY author_id, created_at::date
    UNION ALL
    SELECT id, 'grant:lan', 100, 'grant', 'Carried tables at the anniversary LAN', now() - interval '290 hours'
    FROM users WHERE username IN ('ecoTom', 'Brokkr', 'nadequeen', 'lowping')
) entries;
UPDATE users SET points = (SELECT sum(amount) FROM point_entries WHERE user_id = users.id);
