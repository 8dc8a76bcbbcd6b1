-- name: ListFriends :many
SELECT friend.id, friend.username_key
FROM user_friendships friendship
JOIN visible_users(@viewer_id::uuid) friend ON friend.id = friendship.friend_id
WHERE friendship.user_id = @user_id::uuid AND friendship.status = 'accepted' AND friend.username_key > @after_username_key::text
ORDER BY friend.username_key
LIMIT 21;

-- name: ListFriendRequests :many
SELECT other.id, friendship.created_at, get_relationship_status(@viewer_id::uuid, other.id)::text AS status, friendship.ad_id
FROM user_friendships friendship
JOIN visible_users(@viewer_id::uuid) other ON other.id = friendship.friend_id
WHERE friendship.user_id = @viewer_id::uuid AND friendship.status = 'pending'
  AND (friendship.created_at, other.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY friendship.created_at DESC, other.id DESC
LIMIT 21;

-- name: ListBlockedUsers :many
SELECT other.id, block.created_at
FROM user_blocks block
JOIN visible_users(@viewer_id::uuid) other ON other.id = block.blocked_user_id
WHERE block.user_id = @viewer_id::uuid AND (block.created_at, other.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY block.created_at DESC, other.id DESC
LIMIT 21;

-- name: FindFriendCandidates :many
SELECT candidate.id, candidate.username_key, get_relationship_status(@viewer_id::uuid, candidate.id)::text AS status
FROM visible_users(@viewer_id::uuid) candidate
WHERE (candidate.username_key = @username_key::text OR candidate.search_vector @@ nullif(@search_query::text, '')::tsquery)
  AND candidate.id <> @viewer_id::uuid
  AND (candidate.username_key <> @username_key::text, candidate.username_key) > (@after_is_partial_match::boolean, @after_username_key::text)
ORDER BY candidate.username_key <> @username_key::text, candidate.username_key
LIMIT 21;
