-- name: GetProfile :one
SELECT users.avatar_id, users.joined_at, users.points, users.role, cover.image_id AS cover_id, coalesce(profiles.bio, '')::text AS bio,
       (SELECT coalesce(sum(post_count), 0) FROM user_post_counts counts WHERE counts.user_id = users.id)::integer AS post_count,
       (SELECT count(*) FROM user_friendships friendship WHERE friendship.user_id = users.id AND status = 'accepted')::integer AS friend_count,
       (SELECT count(played_at) FROM lobby_players player WHERE player.user_id = users.id)::integer AS lobby_count,
       (SELECT count(*) FROM beer_gifts WHERE to_id = users.id)::integer AS beer_count,
       (SELECT count(*) FROM user_medals award WHERE award.user_id = users.id)::integer AS medal_count,
       to_json(ARRAY(
           SELECT json_build_object('id', medals.id, 'name', medals.name, 'description', medals.description,
                                    'iconId', medals.icon_id, 'awardedAt', award.awarded_at)
           FROM user_medals award JOIN medals ON medals.id = award.medal_id
           WHERE award.user_id = users.id ORDER BY award.awarded_at, medals.id LIMIT 4
       ))::json AS medals,
       EXISTS (
           SELECT FROM beer_gifts WHERE from_id = @viewer_id::uuid AND to_id = users.id AND created_on = current_date
       ) AS has_beer_from_viewer_today
FROM users
LEFT JOIN profiles ON profiles.user_id = users.id AND NOT profiles.hidden
LEFT JOIN shop_items cover ON cover.id = users.active_cover_id
WHERE users.id = @user_id::uuid AND users.deleted_at IS NULL;

-- name: SetBio :one
INSERT INTO profiles (user_id, bio) VALUES (@user_id, @bio) ON CONFLICT (user_id) DO UPDATE SET bio = excluded.bio
RETURNING hidden;

-- name: SetProfileHidden :exec
INSERT INTO profiles (user_id, hidden) VALUES (@user_id, @hidden) ON CONFLICT (user_id) DO UPDATE SET hidden = excluded.hidden;

-- name: CreateBeerGift :execrows
INSERT INTO beer_gifts (id, from_id, to_id)
SELECT @id::uuid, @from_id::uuid, @to_id::uuid WHERE NOT has_block_between(@from_id::uuid, @to_id::uuid);

-- name: ListUserPosts :many
SELECT post.id, post.topic_id, post.post_number, post.body, post.created_at,
       (SELECT title FROM topics WHERE topics.id = post.topic_id)::text AS topic_title
FROM posts post
WHERE post.author_id = @user_id::uuid AND (post.created_at, post.id) < (@after_time::timestamptz, @after_id::uuid)
  AND get_relationship_status(@viewer_id::uuid, @user_id::uuid) <> 'blocked'
  -- A scalar subquery, because a join lets the planner start from topics and read all of the user's posts.
  AND (SELECT true FROM visible_posts(@viewer_id::uuid) visible WHERE visible.id = post.id)
ORDER BY post.created_at DESC, post.id DESC LIMIT 21;
