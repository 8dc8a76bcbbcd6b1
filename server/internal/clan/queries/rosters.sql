-- name: ListInvitedUserIDs :many
SELECT user_id FROM clan_invitations WHERE team_id = @team_id ORDER BY created_at;

-- name: GetInvitationConditions :one
SELECT EXISTS (SELECT FROM current_team_users WHERE team_id = @team_id::uuid AND user_id = @user_id::uuid) AS is_member,
       (SELECT count(*) FROM clan_invitations WHERE team_id = @team_id::uuid AND user_id <> @user_id::uuid)::integer AS other_invitation_count;

-- name: CreateInvitation :execrows
INSERT INTO clan_invitations (team_id, user_id) VALUES (@team_id, @user_id) ON CONFLICT DO NOTHING;

-- name: DeleteInvitation :exec
DELETE FROM clan_invitations WHERE team_id = @team_id AND user_id = @user_id;

-- name: CountUserTeams :one
-- A hidden team cannot be left, so it does not count.
SELECT count(*) FROM current_team_users JOIN teams ON teams.id = team_id WHERE user_id = @user_id::uuid AND NOT teams.hidden;

-- name: GetMemberUserID :one
SELECT players.user_id FROM team_members member JOIN players ON players.id = member.player_id
WHERE member.team_id = @team_id AND member.player_id = @player_id AND member.to_date IS NULL;

-- name: ListCaptainIDs :many
SELECT user_id::uuid FROM current_team_users WHERE team_id = ANY (@team_ids::uuid[]) AND role = 'captain';

-- name: ListCaptainedTeamIDs :many
SELECT team_id FROM current_team_users WHERE user_id = @user_id::uuid AND role = 'captain';
