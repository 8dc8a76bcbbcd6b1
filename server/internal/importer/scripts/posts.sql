CREATE TEMPORARY TABLE hidden_changes AS
SELECT row_id, is_hidden, topic_id FROM pg_temp.record_hidden_changes('posts') JOIN posts ON posts.id = row_id;

-- The row locks keep replies from the running server out until the numbers and counters are set.
CREATE TEMPORARY TABLE changed_topics AS
SELECT id, max_post_number FROM topics
WHERE id IN (
    SELECT pg_temp.get_id('topics', topic_id) FROM (SELECT DISTINCT topic_id FROM new_rows) legacy_topics
    UNION SELECT topic_id FROM hidden_changes
)
ORDER BY id FOR NO KEY UPDATE;
ANALYZE changed_topics;

-- New posts follow the existing ones. Ordering by length first sorts numeric IDs by value.
INSERT INTO posts (id, topic_id, post_number, author_id, body, has_images, hidden, created_at, search_vector)
SELECT post.id, topic.id,
       max_post_number + row_number() OVER (PARTITION BY topic.id ORDER BY created_at, length(post.legacy_id), post.legacy_id),
       author.id, body, images[1] IS NOT NULL, post.hidden, created_at, array_to_tsvector(search_terms)
FROM new_rows post
JOIN legacy_ids topic ON topic.file_name = 'topics' AND topic.legacy_id = post.topic_id
JOIN legacy_ids author ON author.file_name = 'users' AND author.legacy_id = post.author_id
JOIN changed_topics ON changed_topics.id = topic.id;

SELECT pg_temp.attach_uploads('post', id, images) FROM new_rows WHERE images IS NOT NULL;
UPDATE posts SET hidden = is_hidden FROM hidden_changes WHERE id = row_id;

ANALYZE posts (topic_id, post_number);
UPDATE topics SET max_post_number = (SELECT max(post_number) FROM posts WHERE topic_id = topics.id)
WHERE id IN (SELECT id FROM changed_topics);
SELECT update_topic_counters(ARRAY(SELECT id FROM changed_topics));
