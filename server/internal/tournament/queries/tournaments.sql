-- name: GetTournament :one
SELECT * FROM tournaments WHERE id = @id;

-- name: LockUpcomingTournament :one
SELECT * FROM tournaments WHERE id = @id AND status = 'upcoming' FOR NO KEY UPDATE;

-- name: LockTournamentOfMatch :one
SELECT * FROM tournaments WHERE id = (SELECT tournament_id FROM bracket_matches WHERE match_id = @match_id) FOR NO KEY UPDATE;

-- name: SetRules :exec
UPDATE tournaments
SET bracket_format = @bracket_format::text, capacity = @capacity, sign_up_ends_at = @sign_up_ends_at, best_of = @best_of,
    final_best_of = @final_best_of, rounds_per_half = @rounds_per_half, round_interval_minutes = @round_interval_minutes,
    champion_points = @champion_points, revision = revision + 1
WHERE id = @id;

-- name: SetStatus :exec
UPDATE tournaments SET status = @status WHERE id = @id;

-- name: HasMedal :one
SELECT EXISTS (SELECT FROM medals WHERE id = @id);
