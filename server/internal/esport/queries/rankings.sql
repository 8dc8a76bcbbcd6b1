-- name: FindRankingTable :one
-- Among equal fits, the region with the longest history comes first.
SELECT * FROM ranking_tables
ORDER BY game = sqlc.narg(game)::text DESC, region = sqlc.narg(region)::text DESC, period = sqlc.narg(period)::text DESC,
         period DESC, count(*) OVER (PARTITION BY game, region) DESC, id
LIMIT 1;

-- name: GetRankingTable :one
SELECT * FROM ranking_tables WHERE id = @id;

-- name: GetRankingFilters :one
SELECT array_agg(DISTINCT game ORDER BY game)::text[] AS games,
       (array_agg(DISTINCT region ORDER BY region) FILTER (WHERE game = @game::text))::text[] AS regions,
       (array_agg(period ORDER BY period DESC) FILTER (WHERE game = @game::text AND region = @region::text))::text[] AS periods
FROM ranking_tables;

-- name: ListRankingEntries :many
SELECT entry.team_id, entry.position, entry.rating, previous.position AS previous_position
FROM rankings entry
LEFT JOIN rankings previous ON previous.game = entry.game AND previous.region = entry.region AND previous.team_id = entry.team_id
    AND previous.period = (
        SELECT max(earlier.period) FROM ranking_tables earlier
        WHERE earlier.game = @game::text AND earlier.region = @region::text AND earlier.period < @period::text
    )
WHERE entry.game = @game::text AND entry.region = @region::text AND entry.period = @period::text
ORDER BY entry.position;

-- name: ListLatestRankings :many
-- Of a team's entries in its latest period, this selects the region in which it has been ranked most often.
SELECT DISTINCT ON (team_id) * FROM rankings
WHERE team_id = ANY (@team_ids::uuid[]) AND period <= @max_period::text
ORDER BY team_id, period DESC, count(*) OVER (PARTITION BY team_id, game, region) DESC, region;

-- name: ListRankingHistory :many
SELECT * FROM rankings
WHERE team_id = @team_id AND game = @game AND region = @region AND period <= @max_period::text
ORDER BY period DESC LIMIT 12;

-- name: LockRankingTable :one
SELECT revision FROM ranking_tables WHERE id = @id FOR UPDATE;

-- name: SaveRankingTable :one
INSERT INTO ranking_tables (id, game, region, period) VALUES (@id, @game, @region, @period)
ON CONFLICT (id) DO UPDATE
SET game = excluded.game, region = excluded.region, period = excluded.period, revision = ranking_tables.revision + 1
RETURNING *;

-- name: DeleteRankingEntries :exec
DELETE FROM rankings WHERE game = @game AND region = @region AND period = @period;

-- name: CreateRankingEntries :exec
INSERT INTO rankings (game, region, period, team_id, rating, position)
SELECT @game::text, @region::text, @period::text, unnest(@team_ids::uuid[]), unnest(@ratings::integer[]), generate_subscripts(@team_ids::uuid[], 1);
