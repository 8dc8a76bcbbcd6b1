-- For the topics that two authors share. The condition on post_number is always true. It reserves the index
-- for author_topic_posts, because the planner would otherwise also choose it for lists in time order.
CREATE INDEX ON posts (author_id, topic_id, created_at) WHERE NOT hidden AND deleted_at IS NULL AND post_number > 0;

CREATE VIEW author_topic_posts AS
SELECT author_id, topic_id, created_at FROM posts WHERE NOT hidden AND deleted_at IS NULL AND post_number > 0;

CREATE INDEX ON articles (author_id, published_at) WHERE NOT draft;

-- Each user's lineup rows as times. Days are in UTC, and ended_at is exclusive.
CREATE VIEW user_team_periods AS
SELECT players.user_id, member.team_id,
       (member.from_date::timestamp AT TIME ZONE 'UTC')::timestamptz AS started_at,
       (coalesce(member.to_date, 'infinity')::timestamp AT TIME ZONE 'UTC')::timestamptz AS ended_at
FROM players JOIN team_members member ON member.player_id = players.id;
