-- name: ListTeamMembers :many
SELECT * FROM team_members WHERE team_id = @team_id ORDER BY from_date, id;

-- name: ListPlayerMemberships :many
SELECT * FROM team_members WHERE player_id = @player_id ORDER BY to_date DESC, from_date DESC, id;

-- name: ListLineups :many
SELECT * FROM team_members
WHERE team_id = ANY (@team_ids::uuid[]) AND from_date <= @date::date AND (to_date IS NULL OR to_date > @date::date)
ORDER BY array_position(ARRAY['captain', 'player', 'substitute', 'coach'], role), from_date, id;

-- name: HasMembershipAfter :one
SELECT EXISTS (
    SELECT FROM team_members WHERE team_id = @team_id AND player_id = @player_id AND (to_date IS NULL OR to_date > @date::date)
);

-- name: StartMembership :exec
INSERT INTO team_members (id, team_id, player_id, role, from_date) VALUES (@id, @team_id, @player_id, @role, @from_date);

-- name: EndMembership :one
UPDATE team_members SET to_date = @to_date::date WHERE team_id = @team_id AND player_id = @player_id AND to_date IS NULL RETURNING id;

-- name: SetMemberRole :one
UPDATE team_members SET role = @role WHERE team_id = @team_id AND player_id = @player_id AND to_date IS NULL RETURNING id;

-- name: DeleteCurrentMembership :one
DELETE FROM team_members WHERE id = @id AND to_date IS NULL RETURNING id;

-- name: ReopenMembership :one
UPDATE team_members SET to_date = NULL
WHERE team_members.id = @id AND NOT EXISTS (
    SELECT FROM team_members later
    WHERE later.player_id = team_members.player_id AND later.team_id = team_members.team_id
      AND (later.from_date, later.id) > (team_members.from_date, team_members.id)
)
RETURNING id;
