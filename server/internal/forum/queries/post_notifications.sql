-- name: GetPostAudience :one
SELECT post.author_id, post.body, post.quoted_post_id, topic.title,
       ARRAY(SELECT topic.author_id UNION SELECT user_id FROM topic_follows WHERE topic_id = topic.id)::uuid[] AS subscriber_ids,
       (post.post_number > 1)::boolean AS is_reply
FROM posts post
JOIN topics topic ON topic.id = post.topic_id
WHERE post.id = @post_id;

-- name: ListReferencedUserIDs :many
SELECT users.id FROM users WHERE users.username_key = ANY (@username_keys::text[])
UNION
SELECT post.author_id FROM visible_posts(@viewer_id::uuid) post WHERE post.id = ANY (@post_ids::uuid[]);
