-- name: LockUserPair :exec
SELECT pg_advisory_xact_lock(hashtextextended(
    'friendship' || least(@viewer_id::uuid, @user_id::uuid)::text || greatest(@viewer_id::uuid, @user_id::uuid)::text, 0));

-- name: GetRelationship :one
SELECT get_relationship_status(@viewer_id::uuid, other.id)::text AS status,
       has_block_between(@viewer_id::uuid, other.id)::boolean AS has_block
FROM visible_users(@viewer_id::uuid) other WHERE other.id = @user_id::uuid;

-- name: CreateFriendRequest :exec
INSERT INTO friendships (user_a, user_b, requester_id, status)
VALUES (least(@viewer_id::uuid, @user_id::uuid), greatest(@viewer_id::uuid, @user_id::uuid), @viewer_id::uuid, 'pending');

-- name: IsSellerOfAd :one
SELECT EXISTS (SELECT FROM visible_ads(@viewer_id::uuid) ad WHERE ad.seller_id = @user_id::uuid AND ad.id = @ad_id::uuid);

-- name: SetFriendRequestAd :exec
UPDATE friendships SET ad_id = @ad_id::uuid
WHERE user_a = least(@viewer_id::uuid, @user_id::uuid) AND user_b = greatest(@viewer_id::uuid, @user_id::uuid) AND status = 'pending';

-- name: AcceptFriendRequest :exec
UPDATE friendships SET status = 'accepted', ad_id = NULL, created_at = now()
WHERE user_a = least(@viewer_id::uuid, @user_id::uuid) AND user_b = greatest(@viewer_id::uuid, @user_id::uuid);

-- name: DeleteFriendship :exec
DELETE FROM friendships
WHERE user_a = least(@viewer_id::uuid, @user_id::uuid) AND user_b = greatest(@viewer_id::uuid, @user_id::uuid);

-- name: CreateBlock :exec
INSERT INTO user_blocks (user_id, blocked_user_id) VALUES (@viewer_id::uuid, @user_id::uuid) ON CONFLICT DO NOTHING;

-- name: DeleteBlock :exec
DELETE FROM user_blocks WHERE user_id = @viewer_id::uuid AND blocked_user_id = @user_id::uuid;
