-- name: GetForumSectionID :one
SELECT section.id FROM visible_sections(@viewer_id::uuid) section WHERE section.team_id = @team_id::uuid ORDER BY section."order", section.id LIMIT 1;
