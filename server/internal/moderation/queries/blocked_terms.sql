-- name: ListBlockedTerms :many
SELECT term FROM blocked_terms ORDER BY term_key;

-- name: DeleteBlockedTerms :exec
DELETE FROM blocked_terms WHERE term_key = ANY (@term_keys::text[]);

-- name: CreateBlockedTerms :exec
INSERT INTO blocked_terms (term_key, term) SELECT unnest(@term_keys::text[]), unnest(@terms::text[]) ON CONFLICT DO NOTHING;

-- name: FindBlockedTerms :many
SELECT padded_text::text, blocked.term FROM unnest((SELECT @padded_texts::text[])) padded_text,
LATERAL (SELECT term FROM blocked_terms WHERE strpos(padded_text, ' ' || term_key || ' ') > 0 LIMIT 1) blocked;
