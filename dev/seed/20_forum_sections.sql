INSERT INTO forum_sections (id, "order", kind, title, description, team_id)
SELECT seed.generate_id(), * FROM (VALUES
    (1, 'game', 'Counter-Strike', 'From beta 7 to CS2', NULL),
    (2, 'game', 'Other games', 'What we play between matches', NULL),
    (3, 'general', 'The lounge', 'Life outside the server', NULL),
    (4, 'general', 'Hardware and setups', 'Mice, monitors and old configs', NULL),
    (5, 'keys', 'Keys and giveaways', 'Spare keys, trades and free weekends', NULL),
    (6, 'team', 'Old Guard', 'Private to the roster', seed.get_team_id('Old Guard'))
) section;

-- Creates a topic from a transcript with one "username> body" paragraph per post. The posts are spread
-- evenly from first_post_at to last_post_at. A final " +file.jpg" attaches that image.
CREATE PROCEDURE seed.create_topic(section_title text, topic_title text, first_post_at timestamptz, last_post_at timestamptz, transcript text)
LANGUAGE plpgsql AS $$
DECLARE
    entries text[] := regexp_split_to_array(btrim(transcript, E'\n'), E'\n(?=\\S+> )');
    topic_id uuid := seed.generate_id(first_post_at);
    post_id uuid;
    posted_at timestamptz;
    body text;
BEGIN
    INSERT INTO topics (id, section_id, author_id, title, created_at, max_post_number)
    SELECT topic_id, id, seed.get_user_id(split_part(entries[1], '> ', 1)), topic_title, first_post_at, cardinality(entries)
    FROM forum_sections WHERE title = section_title;
    INSERT INTO seed.search_texts VALUES ('topics', topic_id, topic_title);

    FOR post_number IN 1..cardinality(entries) LOOP
        posted_at := first_post_at + (last_post_at - first_post_at) * (post_number - 1) / greatest(cardinality(entries) - 1, 1);
        post_id := seed.generate_id(posted_at);
        body := regexp_replace(entries[post_number], '^\S+> | \+\S+\.jpg', '', 'g');
        PERFORM seed.attach_image(match[1], 'post', post_id) FROM regexp_matches(entries[post_number], ' \+(\S+\.jpg)', 'g') match;
        INSERT INTO posts (id, topic_id, post_number, author_id, body, has_images, created_at)
        VALUES (post_id, topic_id, post_number, seed.get_user_id(split_part(entries[post_number], '> ', 1)), body, FOUND, posted_at);
        INSERT INTO seed.search_texts VALUES ('posts', post_id, body);
    END LOOP;
    PERFORM update_topic_counters(ARRAY[topic_id]);
END
$$;
