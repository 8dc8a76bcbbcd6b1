-- name: ListEntries :many
SELECT entry.team_id, entry.final_rank,
       array_remove(array_agg(player.player_id ORDER BY player.player_id), NULL)::uuid[] AS player_ids,
       array_remove(array_agg(player.user_id), NULL)::uuid[] AS user_ids
FROM tournament_entries entry
LEFT JOIN tournament_players player ON player.tournament_id = entry.tournament_id AND player.team_id = entry.team_id
WHERE entry.tournament_id = @tournament_id
GROUP BY entry.tournament_id, entry.team_id
ORDER BY entry.seed_order;

-- name: HasEntry :one
SELECT EXISTS (SELECT FROM tournament_entries WHERE tournament_id = @tournament_id AND team_id = @team_id);

-- name: CreateEntry :exec
INSERT INTO tournament_entries (tournament_id, team_id, seed_order)
SELECT @tournament_id::uuid, @team_id::uuid, coalesce(max(seed_order), 0) + 1 FROM tournament_entries WHERE tournament_id = @tournament_id::uuid;

-- name: DeleteEntry :exec
DELETE FROM tournament_entries WHERE tournament_id = @tournament_id AND team_id = @team_id;

-- name: DeleteRosterSnapshot :exec
DELETE FROM tournament_players WHERE tournament_id = @tournament_id AND team_id = @team_id;

-- name: ListSignedUpNicknames :many
SELECT players.nickname FROM tournament_players entered
JOIN players ON players.id = entered.player_id
JOIN team_members member ON member.player_id = players.id AND member.to_date IS NULL AND member.role <> 'coach'
WHERE entered.tournament_id = @tournament_id AND member.team_id = @team_id
ORDER BY players.name_key;

-- name: CreateRosterSnapshot :exec
INSERT INTO tournament_players (tournament_id, team_id, player_id, user_id)
SELECT @tournament_id::uuid, member.team_id, players.id, players.user_id
FROM team_members member JOIN players ON players.id = member.player_id
WHERE member.team_id = @team_id::uuid AND member.to_date IS NULL AND member.role <> 'coach';

-- name: SetSeedOrder :execrows
UPDATE tournament_entries SET seed_order = array_position(@team_ids::uuid[], team_id)
WHERE tournament_id = @tournament_id AND team_id = ANY (@team_ids::uuid[]);

-- name: SetFinalRank :exec
UPDATE tournament_entries SET final_rank = nullif(@final_rank::integer, 0) WHERE tournament_id = @tournament_id AND team_id = @team_id;
