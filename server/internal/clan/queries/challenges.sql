-- name: ListChallenges :many
SELECT challenge.* FROM visible_clan_challenges(@viewer_id::uuid) challenge
WHERE @team_id::uuid IN (challenge.team_a_id, challenge.team_b_id)
  AND (challenge.created_at, challenge.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY challenge.created_at DESC, challenge.id DESC LIMIT 21;

-- name: ListDisputes :many
SELECT challenge.* FROM clan_disputes JOIN clan_challenges challenge ON challenge.id = clan_disputes.id
WHERE (challenge.created_at, challenge.id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY challenge.created_at, challenge.id LIMIT 21;

-- name: GetChallenge :one
SELECT challenge.* FROM visible_clan_challenges(@viewer_id::uuid) challenge WHERE challenge.id = @id::uuid;

-- name: LockChallenge :exec
SELECT FROM clan_challenges WHERE id = @id FOR NO KEY UPDATE;

-- name: LockChallengeMatch :exec
SELECT FROM matches WHERE matches.id = (SELECT match_id FROM clan_challenges WHERE clan_challenges.id = @id) FOR NO KEY UPDATE;

-- name: HasPendingChallenge :one
SELECT EXISTS (SELECT FROM clan_challenges WHERE team_a_id = @team_a_id AND team_b_id = @team_b_id AND status = 'pending' AND starts_at > now());

-- name: CreateChallenge :exec
INSERT INTO clan_challenges (id, team_a_id, team_b_id, starts_at, best_of, rounds_per_half)
VALUES (@id, @team_a_id, @team_b_id, @starts_at, @best_of, @rounds_per_half);

-- name: AcceptChallenge :exec
UPDATE clan_challenges SET status = 'accepted', match_id = @match_id::uuid WHERE id = @id;

-- name: SetChallengeStatus :exec
UPDATE clan_challenges SET status = @status WHERE id = @id;

-- name: SetReport :exec
UPDATE clan_challenges
SET status = 'reported', reported_by = @reported_by::text, reported_result = @reported_result, reported_score_a = @reported_score_a,
    reported_score_b = @reported_score_b, answer_due_at = @answer_due_at::timestamptz, revision = revision + 1
WHERE id = @id;

-- name: DisputeReport :exec
UPDATE clan_challenges SET status = 'disputed', dispute_note = @dispute_note WHERE id = @id;
