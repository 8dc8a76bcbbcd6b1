-- name: ListStoryCounts :many
-- One branch per StoryCountKind.
SELECT 'posts'::text AS kind, year, post_count AS count FROM user_post_counts WHERE user_id = @user_id::uuid AND post_count > 0
UNION ALL
SELECT 'matches', get_utc_year(played.starts_at), count(DISTINCT played.id)::integer
FROM user_team_periods member JOIN team_matches played ON played.team_id = member.team_id
WHERE member.user_id = @user_id::uuid AND played.status = 'finished' AND played.starts_at >= member.started_at AND played.starts_at < member.ended_at
GROUP BY 2
UNION ALL
SELECT 'tournaments', get_utc_year(tournaments.starts_at), count(*)::integer
FROM tournament_players entrant JOIN tournaments ON tournaments.id = entrant.tournament_id
WHERE entrant.user_id = @user_id::uuid AND tournaments.status <> 'upcoming' GROUP BY 2
UNION ALL
SELECT 'lobbies', get_utc_year(played_at), count(*)::integer FROM lobby_players player
WHERE player.user_id = @user_id::uuid AND played_at IS NOT NULL GROUP BY 2
UNION ALL
SELECT 'demos', demos.year, count(*)::integer FROM demo_tags JOIN demos ON demos.id = demo_id WHERE demo_tags.user_id = @user_id::uuid GROUP BY 2
UNION ALL
SELECT 'photos', photo.year, count(*)::integer FROM photo_tags JOIN memory_photos photo ON photo.id = photo_id
WHERE photo_tags.user_id = @user_id::uuid GROUP BY 2
UNION ALL
SELECT 'articles', get_utc_year(published_at), count(*)::integer FROM articles WHERE author_id = @user_id::uuid AND NOT draft GROUP BY 2
UNION ALL
SELECT 'predictions', left(period, 4)::integer, sum(pick_count)::integer FROM prediction_scores score
WHERE score.user_id = @user_id::uuid AND period <> 'all' AND pick_count > 0 GROUP BY 2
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
    FROM posts post
    WHERE post.author_id = @user_id::uuid AND get_relationship_status(@viewer_id::uuid, @user_id::uuid) <> 'blocked'
      -- Scalar subqueries, because a join lets the planner start from topics and read all of the user's posts.
      AND (SELECT true FROM public_topics WHERE public_topics.id = post.topic_id)
      AND (SELECT true FROM visible_posts(@viewer_id::uuid) visible WHERE visible.id = post.id)
    ORDER BY post.created_at LIMIT 1
)
UNION ALL
SELECT 'team_joined', member.from_date, teams.id, teams.name, member.role, teams.logo_id
FROM players JOIN team_members member ON member.player_id = players.id JOIN teams ON teams.id = member.team_id AND NOT teams.hidden
WHERE players.user_id = @user_id::uuid
UNION ALL
SELECT 'team_left', member.to_date, teams.id, teams.name, '', teams.logo_id
FROM players JOIN team_members member ON member.player_id = players.id JOIN teams ON teams.id = member.team_id AND NOT teams.hidden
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
UNION ALL
SELECT 'placing', tournaments.starts_at, tournaments.id, tournaments.name, entry.final_rank::text, NULL
FROM tournament_players entrant
JOIN tournament_entries entry ON entry.tournament_id = entrant.tournament_id AND entry.team_id = entrant.team_id
JOIN tournaments ON tournaments.id = entrant.tournament_id
WHERE entrant.user_id = @user_id::uuid AND entry.final_rank IS NOT NULL
UNION ALL (
    SELECT 'first_lobby', player.played_at, lobby.id, lobby.title, '', NULL
    FROM lobby_players player JOIN visible_lobbies(@viewer_id::uuid) lobby ON lobby.id = player.lobby_id
    WHERE player.user_id = @user_id::uuid AND player.played_at IS NOT NULL
    ORDER BY player.played_at LIMIT 1
)
UNION ALL (
    SELECT 'first_article', published_at, articles.id, articles.title, '', cover_id FROM articles
    WHERE articles.author_id = @user_id::uuid AND NOT draft
    ORDER BY published_at LIMIT 1
)
UNION ALL
SELECT 'demo', make_date(demo.year, 12, 31), demo.id, demo.title, demo.map, NULL FROM (
    SELECT demos.id, demos.year, demos.title, demos.map, row_number() OVER (PARTITION BY demos.year ORDER BY date_key, demos.id) AS number
    FROM demo_tags JOIN demos ON demos.id = demo_id WHERE demo_tags.user_id = @user_id::uuid
) demo WHERE demo.number <= 2
UNION ALL
SELECT 'photo', make_date(photo.year, 12, 31), photo.id, photo.caption, '', photo.image_id FROM (
    SELECT memory_photos.*, row_number() OVER (PARTITION BY memory_photos.year ORDER BY memory_photos.id) AS number
    FROM photo_tags JOIN memory_photos ON memory_photos.id = photo_id WHERE photo_tags.user_id = @user_id::uuid
) photo WHERE photo.number <= 3
ORDER BY 2, 1 DESC, 3;
