UPDATE topics SET pinned = true, locked = title LIKE 'Forum rules%' WHERE title LIKE 'Forum rules%' OR title LIKE '25th%';

-- Link each quote to the earlier post that holds its text.
UPDATE posts SET quoted_post_id = source.id, body = regexp_replace(posts.body, '"\]', '" post_id=' || source.id || ']')
FROM posts source
WHERE source.topic_id = posts.topic_id AND source.post_number < posts.post_number
  AND strpos(source.body, substring(posts.body FROM '"\](.*)\[/quote\]')) > 0;

CREATE TABLE seed.reaction_kinds AS
SELECT * FROM unnest(ARRAY['thumb', 'laugh', 'fire', 'heart', 'gg', 'wow', 'sad']) WITH ORDINALITY kinds (kind, position);

-- Each post attracts two neighbouring kinds from about a third of the users who had joined by then.
INSERT INTO reactions (post_id, user_id, kind, created_at)
SELECT posts.id, users.id, kind, posts.created_at
FROM posts
JOIN users ON users.id <> posts.author_id AND users.joined_at < posts.created_at AND NOT users.legacy
JOIN seed.reaction_kinds ON position = 1 + length(body) % 4 + seed.pick_number(username || post_number, 2)
WHERE seed.pick_number(username || length(body), 3) = 0;

-- Users have read the old topics, and the recent ones up to their own last post.
INSERT INTO topic_reads (user_id, topic_id, last_read_post_number)
SELECT users.id, topics.id, last_post_number FROM users, topics WHERE last_post_at < now() - interval '1 year';
INSERT INTO topic_reads (user_id, topic_id, last_read_post_number)
SELECT author_id, topic_id, max(post_number) FROM posts GROUP BY author_id, topic_id
ON CONFLICT DO NOTHING;
INSERT INTO topic_reads (user_id, topic_id, last_read_post_number)
SELECT seed.get_user_id('ecoTom'), id, post_number
FROM topics JOIN (VALUES ('Your best%', 30), ('25th%', 2), ('CS 1.6 night%', 1), ('Need a fifth%', 3), ('Found my%', 2)) positions (pattern, post_number)
ON title LIKE pattern
ON CONFLICT (user_id, topic_id) DO UPDATE SET last_read_post_number = excluded.last_read_post_number;

INSERT INTO topic_follows (user_id, topic_id) SELECT author_id, id FROM topics;
INSERT INTO topic_follows (user_id, topic_id) SELECT seed.get_user_id('ecoTom'), id FROM topics WHERE title = 'Winter Cup match thread';
