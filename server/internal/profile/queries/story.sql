-- name: ListStoryCounts :many
-- One branch per StoryCountKind.
SELECT 'posts'::text AS kind, year, post_count AS count FROM user_post_counts WHERE user_id = @user_id::uuid AND post_count > 0
UNION ALL
SELECT 'beers', get_utc_year(created_at), count(*)::integer FROM beer_gifts WHERE to_id = @user_id::uuid GROUP BY 2;

-- name: ListStoryEvents :many
-- One branch per StoryEventKind.
SELECT 'medal'::text AS kind, award.awarded_at AS occurred_at, medals.id AS ref_id, medals.name, medals.description AS detail,
       medals.icon_id AS image_id
FROM user_medals award JOIN medals ON medals.id = award.medal_id
WHERE award.user_id = @user_id::uuid
UNION ALL
SELECT 'joined', joined_at, users.id, username, '', NULL FROM users WHERE users.id = @user_id::uuid
UNION ALL (
    SELECT 'first_post', post.created_at, post.id, (SELECT title FROM topics WHERE topics.id = post.topic_id), '', NULL
    FROM visible_posts(@viewer_id::uuid) post
    WHERE post.author_id = @user_id::uuid AND (SELECT true FROM public_topics WHERE public_topics.id = post.topic_id)
    ORDER BY post.created_at LIMIT 1
)
UNION ALL
SELECT 'team_joined', member.from_date, teams.id, teams.name, member.role, teams.logo_id
FROM players JOIN team_members member ON member.player_id = players.id JOIN teams ON teams.id = member.team_id
WHERE players.user_id = @user_id::uuid
UNION ALL
SELECT 'team_left', member.to_date, teams.id, teams.name, '', teams.logo_id
FROM players JOIN team_members member ON member.player_id = players.id JOIN teams ON teams.id = member.team_id
WHERE players.user_id = @user_id::uuid AND member.to_date IS NOT NULL AND NOT EXISTS (
    SELECT FROM team_members renewal
    WHERE renewal.player_id = member.player_id AND renewal.team_id = member.team_id AND renewal.from_date = member.to_date
      AND renewal.id <> member.id
)
UNION ALL (
    SELECT 'first_beer', gift.created_at, giver.id, CASE WHEN giver.deleted_at IS NULL THEN giver.username ELSE '' END, '', NULL
    FROM beer_gifts gift JOIN users giver ON giver.id = gift.from_id
    WHERE gift.to_id = @user_id::uuid
    ORDER BY gift.created_at LIMIT 1
)
ORDER BY 2, 1 DESC;
