-- A long-running topic, so that each story has posts across the years.
INSERT INTO topics (id, section_id, author_id, title, created_at)
SELECT seed.generate_id('2002-03-10'), id, seed.get_user_id('m0th'), 'Who’s on tonight?', '2002-03-10'
FROM forum_sections WHERE kind = 'general' ORDER BY "order" LIMIT 1;

INSERT INTO posts (id, topic_id, post_number, author_id, body, created_at)
SELECT seed.generate_id(posted_at), topics.id, row_number() OVER (ORDER BY posted_at), post.author_id, body, posted_at
FROM topics, LATERAL (
    SELECT topics.author_id, topics.created_at AS posted_at, 'Say here when you’re on the server, so nobody waits alone.' AS body
    UNION ALL
    SELECT users.id, posted_at, (ARRAY[
        'On from nine. Save me a slot.', 'In, if someone else calls tonight.', 'One map, then bed. I mean it this time.',
        'Late shift, start without me.', 'Warming up now. We need two more.', 'gg all, same time tomorrow?',
        'Count me in after dinner.', 'My connection is behaving for once. Let’s go.', 'Anything but Dockyard and I’m there.'
    ])[1 + seed.pick_number(username || posted_at, 9)]
    FROM users, generate_series(2002, extract(year FROM now())::integer - 2) year,
         generate_series(1, greatest(0, 9 - 2 * abs(year - 2004), 5 - abs(year - 2020)) + seed.pick_number(username || year, 3)) post_index,
         LATERAL (SELECT make_date(year, 1, 1) + seed.pick_number(username || year || post_index, 365) + time '18:30' AS posted_at) schedule
    WHERE username IN ('m0th', 'Brokkr', 'ecoTom', 'nadequeen', 'Kestrel') AND posted_at > greatest(joined_at, topics.created_at)
) post
WHERE title = 'Who’s on tonight?';

UPDATE topics SET max_post_number = (SELECT count(*) FROM posts WHERE topic_id = topics.id) WHERE title = 'Who’s on tonight?';
SELECT update_topic_counters(ARRAY(SELECT id FROM topics WHERE title = 'Who’s on tonight?'));
INSERT INTO seed.search_texts
SELECT 'topics', id, title FROM topics WHERE title = 'Who’s on tonight?'
UNION ALL
SELECT 'posts', posts.id, body FROM posts JOIN topics ON topics.id = topic_id WHERE title = 'Who’s on tonight?';
