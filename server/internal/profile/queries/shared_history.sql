-- name: FindEarlySharedTopic :one
-- Merges both users' posts in time order from when both had begun to post, and stops at the first match or after 1,000.
-- A result is the same as that of FindSharedTopic. The scalar subqueries hide their values, so the planner keeps one plan.
SELECT candidate.id AS post_id, topic.title, candidate.created_at
FROM (
    (SELECT other.id, other.topic_id, other.created_at, @viewer_id::uuid AS other_id FROM posts other
     WHERE other.author_id = (SELECT @user_id::uuid) AND NOT other.hidden AND other.deleted_at IS NULL
       AND other.created_at >= (SELECT min(earliest.created_at) FROM posts earliest WHERE earliest.author_id = @viewer_id::uuid)
     ORDER BY other.created_at LIMIT 1000)
    UNION ALL
    (SELECT own.id, own.topic_id, own.created_at, @user_id::uuid FROM posts own
     WHERE own.author_id = (SELECT @viewer_id::uuid) AND NOT own.hidden AND own.deleted_at IS NULL
       AND own.created_at >= (SELECT min(earliest.created_at) FROM posts earliest WHERE earliest.author_id = @user_id::uuid)
     ORDER BY own.created_at LIMIT 1000)
    ORDER BY created_at LIMIT 1000
) candidate, LATERAL (
    SELECT shared.title FROM visible_topics(@viewer_id::uuid) shared
    WHERE shared.id = candidate.topic_id AND EXISTS (
        SELECT FROM author_topic_posts earlier
        WHERE earlier.author_id = candidate.other_id AND earlier.topic_id = candidate.topic_id AND earlier.created_at <= candidate.created_at)
    LIMIT 1
) topic
WHERE get_relationship_status(@viewer_id::uuid, @user_id::uuid) <> 'blocked'
ORDER BY candidate.created_at LIMIT 1;

-- name: FindSharedTopic :one
-- Merges all topics of both users, which takes time in proportion to their posts.
SELECT meeting.id AS post_id, meeting.title, meeting.created_at
FROM (
    SELECT own.topic_id, greatest(own.created_at, other.created_at) AS met_at
    FROM (SELECT DISTINCT ON (post.topic_id) post.topic_id, post.created_at FROM author_topic_posts post
          WHERE post.author_id = @viewer_id::uuid ORDER BY post.topic_id, post.created_at) own
    JOIN (SELECT DISTINCT ON (post.topic_id) post.topic_id, post.created_at FROM author_topic_posts post
          WHERE post.author_id = @user_id::uuid ORDER BY post.topic_id, post.created_at) other ON other.topic_id = own.topic_id
    ORDER BY 2
) shared, LATERAL (
    SELECT posts.id, topic.title, posts.created_at FROM visible_topics(@viewer_id::uuid) topic JOIN posts ON posts.topic_id = topic.id
    WHERE topic.id = shared.topic_id AND posts.author_id IN (@viewer_id::uuid, @user_id::uuid) AND posts.created_at = shared.met_at
      AND NOT posts.hidden AND posts.deleted_at IS NULL
    LIMIT 1
) meeting
WHERE get_relationship_status(@viewer_id::uuid, @user_id::uuid) <> 'blocked'
ORDER BY shared.met_at LIMIT 1;

-- name: ListSharedTeamPeriods :many
-- range_agg joins the consecutive lineup rows that a change of role leaves.
SELECT teams.id, teams.name, teams.logo_id, lower(shared.period)::date AS from_date,
       coalesce(upper(shared.period), lower(shared.period))::date AS to_date, upper_inf(shared.period)::boolean AS is_current
FROM (
    SELECT own.team_id, unnest(range_agg(daterange(own.from_date, own.to_date) * daterange(other.from_date, other.to_date))) AS period
    FROM team_members own JOIN team_members other ON other.team_id = own.team_id
    WHERE own.player_id = (SELECT players.id FROM players WHERE players.user_id = @viewer_id::uuid)
      AND other.player_id = (SELECT players.id FROM players WHERE players.user_id = @user_id::uuid)
    GROUP BY own.team_id
) shared
JOIN teams ON teams.id = shared.team_id AND NOT teams.hidden
ORDER BY 4;

-- name: GetSharedTeamMatchRecord :one
-- Reads only the matches of a common team, or between the two users' teams, while both were on their rosters.
WITH overlap AS (
    SELECT own.team_id, other.team_id AS other_team_id,
           greatest(own.started_at, other.started_at) AS started_at, least(own.ended_at, other.ended_at) AS ended_at
    FROM user_team_periods own, user_team_periods other
    WHERE own.user_id = @viewer_id::uuid AND other.user_id = @user_id::uuid
), shared_sides AS (
    SELECT played.id, played.winner = played.side AS is_won, true AS is_teammate
    FROM overlap JOIN team_matches played ON played.team_id = overlap.team_id
    WHERE overlap.other_team_id = overlap.team_id
      AND played.status = 'finished' AND played.starts_at >= overlap.started_at AND played.starts_at < overlap.ended_at
    UNION ALL
    SELECT played.id, played.winner = played.side, false
    FROM overlap JOIN team_matches played ON played.team_id = overlap.team_id
    WHERE overlap.other_team_id = played.opponent_id
      AND played.status = 'finished' AND played.starts_at >= overlap.started_at AND played.starts_at < overlap.ended_at
)
SELECT count(*) FILTER (WHERE is_teammate)::integer AS teammate_count,
       count(*) FILTER (WHERE NOT is_teammate)::integer AS opponent_count,
       count(*) FILTER (WHERE NOT is_teammate AND is_won)::integer AS win_count,
       count(*) FILTER (WHERE NOT is_teammate AND NOT is_won)::integer AS loss_count
-- A user can be on the rosters of both teams.
FROM (SELECT bool_and(is_teammate) AS is_teammate, bool_or(is_won) AS is_won FROM shared_sides GROUP BY id) shared;

-- name: GetSharedLobbyRecord :one
SELECT count(*) FILTER (WHERE is_teammate)::integer AS teammate_count,
       count(*) FILTER (WHERE NOT is_teammate)::integer AS opponent_count,
       count(*) FILTER (WHERE NOT is_teammate AND margin > 0)::integer AS win_count,
       count(*) FILTER (WHERE NOT is_teammate AND margin < 0)::integer AS loss_count
FROM (
    SELECT own.side = other.side AS is_teammate, CASE own.side WHEN 'a' THEN score_a - score_b ELSE score_b - score_a END AS margin
    FROM lobby_players own
    JOIN lobby_players other ON other.lobby_id = own.lobby_id
    JOIN lobbies ON lobbies.id = own.lobby_id
    WHERE own.user_id = @viewer_id::uuid AND other.user_id = @user_id::uuid AND own.played_at IS NOT NULL
) shared;

-- name: CountSharedTags :one
SELECT count(own.photo_id)::integer AS photo_count, count(own.demo_id)::integer AS demo_count
FROM user_tags own JOIN user_tags other ON other.target_id = own.target_id
WHERE own.user_id = @viewer_id::uuid AND own.status = 'confirmed' AND other.user_id = @user_id::uuid AND other.status = 'confirmed';
