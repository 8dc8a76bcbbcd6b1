-- name: ListLeaders :many
SELECT user_id, points, pick_count, exact_count, rank FROM (
    SELECT user_id, points, pick_count, exact_count, (rank() OVER (ORDER BY points DESC))::integer AS rank
    FROM prediction_scores WHERE period = @period::text AND pick_count > 0
) leader
WHERE (points, user_id) < (@after_points::integer, @after_id::uuid)
ORDER BY points DESC, user_id DESC LIMIT 21;

-- name: GetLeader :one
SELECT own.user_id, own.points, own.pick_count, own.exact_count,
       (SELECT count(*) + 1 FROM prediction_scores other
        WHERE other.period = @period::text AND other.pick_count > 0 AND other.points > own.points)::integer AS rank
FROM prediction_scores own WHERE own.period = @period::text AND own.user_id = @user_id AND own.pick_count > 0;

-- name: ListFriendLeaders :many
SELECT user_id, points, pick_count, exact_count, (rank() OVER (ORDER BY points DESC))::integer AS rank
FROM prediction_scores
WHERE period = 'all' AND pick_count > 0 AND user_id = ANY (@viewer_id::uuid || ARRAY(
    SELECT friend_id FROM user_friendships WHERE user_friendships.user_id = @viewer_id::uuid AND status = 'accepted'
))
ORDER BY points DESC, user_id DESC;
