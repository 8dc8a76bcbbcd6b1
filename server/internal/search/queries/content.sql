-- These tables are small enough to take every match from the GIN index. OFFSET 0 keeps the planner from walking
-- a B-tree in the result's order instead, which reads the whole table for a rare word.
-- A parameter in a scalar subquery is hidden from the planner, which therefore keeps one plan.

-- name: SearchAds :many
SELECT ad.id, ad.seller_id, ad.title, ad.body, ad.price::text AS price, ad.currency, ad.status, ad.created_at
FROM ads ad
WHERE ad.id = ANY (ARRAY(
    SELECT matched.id FROM (
        SELECT candidate.id, candidate.seller_id FROM visible_ads(@viewer_id::uuid) candidate
        WHERE candidate.search_vector @@ (SELECT CAST(@search_query::text AS tsquery)) OFFSET 0
    ) matched
    WHERE matched.id >= (SELECT @min_id::uuid) AND matched.id < (SELECT @before_id::uuid)
      AND coalesce(matched.seller_id = (SELECT sqlc.narg(author_id)::uuid), true)
    ORDER BY matched.id DESC LIMIT 21))
ORDER BY ad.id DESC;

-- name: SearchNews :many
SELECT article.id, article.author_id, article.title, article.summary, article.category, article.body, article.cover_id, article.listed_at
FROM articles article
WHERE article.id = ANY (ARRAY(
    SELECT matched.id FROM (
        SELECT candidate.id, candidate.kind, candidate.draft, candidate.author_id, candidate.listed_at
        FROM visible_articles(@viewer_id::uuid) candidate
        WHERE candidate.search_vector @@ (SELECT CAST(@search_query::text AS tsquery)) OFFSET 0
    ) matched
    WHERE matched.kind = 'news' AND NOT matched.draft
      AND (matched.listed_at, matched.id) < (@after_time::timestamptz, @after_id::uuid)
      AND coalesce(matched.author_id = (SELECT sqlc.narg(author_id)::uuid), true)
      AND coalesce(get_utc_year(matched.listed_at) = (SELECT sqlc.narg(year)::integer), true)
    ORDER BY matched.listed_at DESC, matched.id DESC LIMIT 21))
ORDER BY article.listed_at DESC, article.id DESC;

-- name: SearchUsers :many
-- The sort key of an exact match is empty, so that it comes first.
SELECT matched.id, matched.username, matched.joined_at, matched.sort_key FROM (
    SELECT candidate.id, candidate.username, candidate.joined_at,
           coalesce(nullif(candidate.username_key, @username_key::text), '')::text AS sort_key
    FROM visible_users(@viewer_id::uuid) candidate
    WHERE (candidate.username_key = @username_key::text OR candidate.search_vector @@ (SELECT nullif(@search_query::text, '')::tsquery))
      AND candidate.id <> ALL (ARRAY(SELECT blocked_user_id FROM user_blocks WHERE user_id = @viewer_id::uuid))
) matched
WHERE coalesce(matched.sort_key > (SELECT sqlc.narg(after_sort_key)::text), true)
ORDER BY matched.sort_key LIMIT 21;
