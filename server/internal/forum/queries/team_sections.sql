-- name: CreateTeamSection :exec
INSERT INTO forum_sections (id, title, description, kind, "order", team_id)
SELECT @id::uuid, @title::text, 'Private to the roster', 'team', coalesce(max("order"), 0) + 1, @team_id::uuid FROM forum_sections;

-- name: RenameTeamSection :exec
UPDATE forum_sections SET title = @new_title WHERE team_id = @team_id::uuid AND title = @old_title;
