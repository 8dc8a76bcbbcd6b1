INSERT INTO forum_sections (id, title, description, kind, "order")
SELECT id, title, description, kind, (SELECT coalesce(max("order"), 0) FROM forum_sections) + row_number() OVER (ORDER BY line_number)
FROM new_rows;

-- This also links a section whose team arrives in a later export.
UPDATE forum_sections SET team_id = pg_temp.get_id('teams', staged.team_id)
FROM staged
WHERE forum_sections.id = pg_temp.get_id('sections', staged.legacy_id) AND forum_sections.kind = 'team' AND forum_sections.team_id IS NULL;
