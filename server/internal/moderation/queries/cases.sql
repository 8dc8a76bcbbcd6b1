-- name: GetReportableContent :one
SELECT * FROM reportable_content WHERE target_type = @target_type::text AND id = @target_id;

-- name: SaveCase :exec
-- The upsert locks the case, so that a report and a decision on one target run one after the other.
INSERT INTO moderation_cases (target_type, target_id, status) VALUES (@target_type, @target_id, @status)
ON CONFLICT (target_id, target_type) DO UPDATE SET status = excluded.status, updated_at = now();

-- name: LockCase :execrows
SELECT FROM moderation_cases WHERE target_type = @target_type AND target_id = @target_id FOR NO KEY UPDATE;

-- name: ListCases :many
SELECT target_type, target_id, updated_at,
       (SELECT count(*) FROM reports
        WHERE reports.target_id = moderation_cases.target_id AND reports.target_type = moderation_cases.target_type
          AND reports.status = 'open') AS open_report_count
FROM moderation_cases
WHERE moderation_cases.status = @status AND (updated_at, moderation_cases.target_id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY updated_at DESC, moderation_cases.target_id DESC LIMIT 21;

-- name: ListReportableContent :many
SELECT * FROM reportable_content WHERE id = ANY (@target_ids::uuid[]);

-- name: CreateReport :one
INSERT INTO reports (id, reporter_id, target_type, target_id, reason)
VALUES (@id, @reporter_id, @target_type, @target_id, @reason)
RETURNING *;

-- name: ListLatestReports :many
SELECT * FROM reports WHERE id IN (
    SELECT numbered.id FROM (
        SELECT report.id, row_number() OVER (PARTITION BY report.target_id ORDER BY report.id DESC) AS position
        FROM reports report WHERE report.target_id = ANY (@target_ids::uuid[])
    ) numbered WHERE position <= 5
)
ORDER BY id DESC;

-- name: CloseReports :exec
UPDATE reports SET status = @status WHERE target_type = @target_type AND target_id = @target_id AND status = 'open';
