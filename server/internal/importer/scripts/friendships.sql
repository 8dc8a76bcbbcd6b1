-- An export may list a friendship from both sides, and a request may be accepted between two exports.
INSERT INTO friendships (user_a, user_b, requester_id, status, created_at)
SELECT least(requester.id, friend.id), greatest(requester.id, friend.id), requester.id, status, created_at
FROM new_rows
JOIN users requester ON requester.id = pg_temp.get_id('users', user_id) AND requester.deleted_at IS NULL
JOIN users friend ON friend.id = pg_temp.get_id('users', friend_id) AND friend.deleted_at IS NULL
WHERE NOT has_block_between(requester.id, friend.id)
ORDER BY status, created_at, legacy_id
ON CONFLICT DO NOTHING;

-- The requester and the time tell an imported request from one that was made here.
UPDATE friendships SET status = 'accepted'
FROM staged, pg_temp.get_id('users', user_id) requester, pg_temp.get_id('users', friend_id) friend
WHERE user_a = least(requester, friend) AND user_b = greatest(requester, friend)
  AND staged.status = 'accepted' AND friendships.status = 'pending'
  AND requester_id = requester AND friendships.created_at = staged.created_at;
