-- name: ListSections :many
-- latest_topic_id is the nil UUID for a section without topics.
SELECT section.id, section.title, section.description, section.kind, section."order",
       coalesce((
           SELECT topic.id FROM visible_topics(@viewer_id::uuid) topic WHERE topic.section_id = section.id
           ORDER BY topic.last_post_at DESC, topic.id DESC LIMIT 1
       ), '00000000-0000-0000-0000-000000000000')::uuid AS latest_topic_id
FROM visible_sections(@viewer_id::uuid) section
ORDER BY section."order", section.id;

-- name: IsSectionVisible :one
SELECT EXISTS (SELECT FROM visible_sections(@viewer_id::uuid) section WHERE section.id = @section_id::uuid);
