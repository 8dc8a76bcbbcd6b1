INSERT INTO topic_reads (user_id, topic_id, last_read_post_number, opened_at)
SELECT users.id, posts.topic_id, max(posts.post_number), max(posts.created_at)
FROM new_rows
JOIN users ON users.id = pg_temp.get_id('users', user_id) AND users.deleted_at IS NULL
JOIN posts ON posts.id = pg_temp.get_id('posts', post_id)
GROUP BY users.id, posts.topic_id
ON CONFLICT (user_id, topic_id) DO UPDATE
SET last_read_post_number = greatest(topic_reads.last_read_post_number, excluded.last_read_post_number);
