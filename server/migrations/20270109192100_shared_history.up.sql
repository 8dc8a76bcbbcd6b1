-- For the topics that two authors share. The condition on post_number is always true. It reserves the index
-- for author_topic_posts, because the planner would otherwise also choose it for lists in time order.
CREATE INDEX ON posts (author_id, topic_id, created_at) WHERE NOT hidden AND deleted_at IS NULL AND post_number > 0;

CREATE VIEW author_topic_posts AS
SELECT author_id, topic_id, created_at FROM posts WHERE NOT hidden AND deleted_at IS NULL AND post_number > 0;

CREATE INDEX ON articles (author_id, published_at) WHERE NOT draft;

-- The finished matches of a team, once for each user who was on its roster that UTC day.
CREATE VIEW user_team_matches AS
SELECT players.user_id, played.id AS match_id, played.starts_at, played.side, played.winner
FROM players
JOIN team_members member ON member.player_id = players.id
JOIN team_matches played ON played.team_id = member.team_id
    AND played.starts_at >= member.from_date::timestamp AT TIME ZONE 'UTC'
    AND played.starts_at < coalesce(member.to_date, 'infinity')::timestamp AT TIME ZONE 'UTC'
WHERE played.status = 'finished';
