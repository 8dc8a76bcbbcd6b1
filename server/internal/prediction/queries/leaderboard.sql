-- name: ListLeaders :many
SELECT * FROM prediction_leaders
WHERE period = @period AND (points, user_id) < (@after_points::integer, @after_id::uuid)
ORDER BY points DESC, user_id DESC LIMIT 21;

-- name: GetLeader :one
SELECT * FROM prediction_leaders WHERE period = @period AND user_id = @user_id;

-- name: ListFriendLeaders :many
SELECT period, user_id, points, pick_count, exact_count, (rank() OVER (ORDER BY points DESC))::integer AS rank
FROM prediction_scores
WHERE period = 'all' AND pick_count > 0 AND user_id = ANY (@viewer_id::uuid || ARRAY(
    SELECT friend_id FROM user_friendships WHERE user_friendships.user_id = @viewer_id::uuid AND status = 'accepted'
))
ORDER BY points DESC, user_id DESC;
