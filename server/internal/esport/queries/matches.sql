-- name: ListMatchesByID :many
SELECT sqlc.embed(matches), tournaments.name AS tournament_name,
       own.pick_a, own.pick_b, own.pick_generation AS own_pick_generation, own.points_awarded
FROM matches
LEFT JOIN tournaments ON tournaments.id = matches.tournament_id
LEFT JOIN predictions own ON own.match_id = matches.id AND own.user_id = @viewer_id
WHERE matches.id = ANY ((SELECT @ids::uuid[])::uuid[])
ORDER BY array_position(@ids::uuid[], matches.id);

-- name: ListMatchMaps :many
SELECT * FROM match_maps WHERE match_id = ANY ((SELECT @match_ids::uuid[])::uuid[]) ORDER BY match_id, "order";

-- name: LockMatch :one
SELECT * FROM matches WHERE id = @id FOR NO KEY UPDATE;

-- name: CreateMatch :exec
INSERT INTO matches (id, tournament_id, stage, team_a_id, team_b_id, starts_at, best_of, rounds_per_half,
                     overtime_rounds_per_half, allows_draw, allows_all_rounds, is_clan_match)
VALUES (@id, @tournament_id, @stage, @team_a_id, @team_b_id, @starts_at, @best_of, @rounds_per_half,
        @overtime_rounds_per_half, @allows_draw, @allows_all_rounds, @is_clan_match);

-- name: UpdateMatch :exec
UPDATE matches
SET tournament_id = @tournament_id, stage = @stage, team_a_id = @team_a_id, team_b_id = @team_b_id, starts_at = @starts_at,
    best_of = @best_of, rounds_per_half = @rounds_per_half, overtime_rounds_per_half = @overtime_rounds_per_half,
    allows_draw = @allows_draw, allows_all_rounds = @allows_all_rounds, is_clan_match = @is_clan_match,
    status = @status, score_a = @score_a, score_b = @score_b, winner = @winner, forfeited_by = @forfeited_by,
    round_log = @round_log, pick_generation = @pick_generation, revision = @revision
WHERE id = @id;

-- name: DeleteMatchMaps :exec
DELETE FROM match_maps WHERE match_id = @match_id;

-- name: CreateMatchMap :exec
INSERT INTO match_maps (match_id, "order", map_name, starting_side_a, rounds_per_half, overtime_rounds_per_half,
                        h1_a, h1_b, h2_a, h2_b, overtime_a, overtime_b, outcome)
VALUES (@match_id, (SELECT count(*) + 1 FROM match_maps WHERE match_id = @match_id),
        coalesce((SELECT name FROM game_maps WHERE lower(name) = lower(@map_name::text)), @map_name::text),
        @starting_side_a, @rounds_per_half, @overtime_rounds_per_half, @h1_a, @h1_b, @h2_a, @h2_b, @overtime_a, @overtime_b, @outcome);
