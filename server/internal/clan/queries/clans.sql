-- name: ListClanKeys :many
SELECT id, name_key FROM active_clans
WHERE (name_key, id) > (@after_name::text, @after_id::uuid) AND strpos(name_key, fold_name(@search_text::text)) > 0
ORDER BY name_key, id LIMIT 21;

-- name: ListOwnClanIDs :many
(SELECT invitation.team_id FROM clan_invitations invitation WHERE invitation.user_id = @user_id::uuid ORDER BY created_at DESC LIMIT 20)
UNION ALL
(SELECT member.team_id FROM current_team_users member WHERE member.user_id = @user_id::uuid ORDER BY from_date);

-- name: ListClansByID :many
SELECT team.id, team.description, team.created_at, team.disbanded_at,
       (SELECT count(*) FROM team_members WHERE team_id = team.id AND to_date IS NULL)::integer AS member_count,
       coalesce((SELECT role FROM current_team_users WHERE team_id = team.id AND user_id = @viewer_id::uuid), '')::text AS own_role,
       EXISTS (SELECT FROM clan_invitations WHERE team_id = team.id AND user_id = @viewer_id::uuid) AS is_invited
FROM visible_teams(@viewer_id::uuid) team
WHERE team.id = ANY ((SELECT @ids::uuid[])::uuid[])
ORDER BY array_position(@ids::uuid[], team.id);

-- name: LockClan :one
SELECT id FROM teams WHERE id = @id AND disbanded_at IS NULL FOR NO KEY UPDATE;

-- name: LockClanName :exec
SELECT pg_advisory_xact_lock(hashtextextended('clan_name:' || fold_name(@name::text), 0));

-- name: IsNameTaken :one
-- A team may keep its name, since imported teams can share one.
SELECT coalesce(bool_and(id <> @team_id::uuid), false)::boolean FROM teams WHERE name_key = fold_name(@name::text) AND disbanded_at IS NULL;

-- name: SetDescription :exec
UPDATE teams SET description = @description WHERE id = @id;

-- name: HasOpenCompetition :one
SELECT (EXISTS (SELECT FROM matches WHERE status_order > 0 AND @team_id::uuid IN (team_a_id, team_b_id))
     OR EXISTS (SELECT FROM tournament_entries entry JOIN tournaments ON tournaments.id = entry.tournament_id
                WHERE entry.team_id = @team_id::uuid AND tournaments.status = 'live'))::boolean;

-- name: DisbandClan :exec
SELECT disband_clan(@id::uuid);

-- name: SetClanHidden :one
UPDATE teams SET hidden = @hidden WHERE id = @id RETURNING id;

-- name: UpdateRosterLabels :exec
SELECT update_label_teams(ARRAY(SELECT user_id FROM current_team_users WHERE team_id = @team_id));
