-- The last three replies of each recent topic, for its followers.
INSERT INTO notifications (user_id, id, type, actor_id, target_type, target_id, subject, created_at, read_at)
SELECT follow.user_id, post.id, 'reply', post.author_id, 'post', post.id, topic.title, post.created_at,
       CASE WHEN post.created_at < now() - interval '45 minutes' THEN now() END
FROM topic_follows follow
JOIN topics topic ON topic.id = follow.topic_id
JOIN posts post ON post.topic_id = topic.id AND post.post_number > greatest(1, topic.last_post_number - 3)
WHERE post.author_id <> follow.user_id AND post.created_at > now() - interval '30 days';

INSERT INTO notifications (user_id, id, type, actor_id, target_type, target_id, subject, created_at, read_at)
SELECT users.id, post.id, reference.type, post.author_id, 'post', post.id, topic.title, post.created_at, now()
FROM posts post
JOIN topics topic ON topic.id = post.topic_id
CROSS JOIN (VALUES ('quote', '[quote="'), ('mention', '@')) reference (type, prefix)
JOIN users ON strpos(post.body, reference.prefix || users.username) > 0 AND users.id <> post.author_id
WHERE post.created_at > now() - interval '30 days'
ON CONFLICT DO NOTHING;

INSERT INTO notifications (user_id, id, type, actor_id, target_type, target_id, created_at)
SELECT user_id, seed.generate_id(last_message_at), 'message', other_user_id, 'user', other_user_id, last_message_at
FROM conversation_members WHERE unread_count > 0
UNION ALL
SELECT user_id, seed.generate_id(created_at), 'friend', friend_id, 'user', friend_id, created_at
FROM user_friendships WHERE status = 'pending' AND requester_id = friend_id;
