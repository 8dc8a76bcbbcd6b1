INSERT INTO shop_items (id, kind, name, price)
SELECT seed.generate_id(), 'hat', name, price
FROM (VALUES ('Beret', 30), ('Propeller', 50), ('Sheriff', 200), ('Wizard', 350), ('Viking', 600), ('Crown', 1500)) hat (name, price);
UPDATE shop_items SET image_id = seed.attach_image('hat-' || lower(name) || '.png', 'shop_item', id);

CREATE TABLE seed.people (username, joined_on, avatar, hat) AS VALUES
    ('m0th', date '2002-02-11', 'curls', 'Crown'),
    ('Brokkr', '2002-03-09', 'beard', 'Viking'),
    ('ecoTom', '2002-09-21', 'glasses', NULL),
    ('nadequeen', '2003-01-17', 'headset', NULL),
    ('rusher', '2003-04-02', NULL, NULL),
    ('smokey', '2003-06-30', 'respirator', 'Propeller'),
    ('rushB_ben', '2003-08-14', 'balaclava', NULL),
    ('Halvar', '2003-10-05', 'moustache', NULL),
    ('[OG]Mr.X', '2004-02-29', 'hood', 'Sheriff'),
    ('lowping', '2005-11-12', 'cap', NULL),
    ('Šípek', '2006-05-08', NULL, NULL),
    ('tapfire', '2009-07-19', 'blond', NULL),
    ('Kestrel', '2012-08-25', 'helmet', NULL),
    ('Vesper', '2015-03-03', 'bun', 'Beret'),
    ('frostbyte', '2018-12-01', 'blond', 'Wizard'),
    ('zipline', '2021-04-16', 'curls', NULL),
    ('defuse_dad', '2024-10-27', 'moustache', NULL),
    ('Лисица', '2026-06-06', 'bun', NULL);

INSERT INTO users (id, username, username_key, joined_at, gold_nick, role, active_hat_id)
SELECT seed.generate_id(joined_on), username, lower(username COLLATE "und-x-icu"), joined_on + time '19:00',
       username IN ('m0th', 'Brokkr'), CASE username WHEN 'nadequeen' THEN 'moderator' ELSE 'member' END,
       (SELECT id FROM shop_items WHERE name = hat)
FROM seed.people;

UPDATE users SET avatar_id = seed.attach_image('avatar-' || avatar || '.jpg', 'user', id)
FROM seed.people WHERE people.username = users.username AND avatar IS NOT NULL;
INSERT INTO seed.search_texts SELECT 'users', id, username FROM users;

-- dev/README.md lists the passwords of these two hashes.
UPDATE users SET legacy = true, auth_id = '212' WHERE username = 'rusher';
INSERT INTO credentials (user_id, scheme, hash, charset, input_transform)
SELECT id, 'phpass', '$H$9iUlYssa.eNj9oDZE29SNEickpcGrj1', 'utf-8', 'phpbb3' FROM users WHERE legacy;
INSERT INTO credentials (user_id, scheme, hash)
SELECT id, 'argon2id', '$argon2id$v=19$m=19456,t=2,p=1$jTFgdt6qH2m93Cnhnsd2sg$x7KB2T9btFyp3wSlNEM+5PWHxjIWxD0SXcjR1ANXMpE' FROM users WHERE NOT legacy;
