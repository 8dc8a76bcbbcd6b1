-- name: GetPostAudience :one
SELECT post.id, post.post_number, post.author_id, post.body, post.quoted_post_id, topic.title AS topic_title, topic.author_id AS topic_author_id,
       ARRAY(SELECT user_id FROM topic_follows WHERE topic_id = topic.id)::uuid[] AS follower_ids
FROM posts post
JOIN topics topic ON topic.id = post.topic_id
WHERE post.id = @post_id;

-- name: ListReferencedUserIDs :many
SELECT users.id FROM users WHERE users.username_key = ANY ((SELECT @username_keys::text[])::text[])
UNION
SELECT post.author_id FROM visible_posts(@viewer_id::uuid) post WHERE post.id = ANY ((SELECT @post_ids::uuid[])::uuid[]);
