-- name: ListArticles :many
-- The scalar subqueries hide their values from the planner, which therefore keeps one plan.
SELECT article.id, article.kind, article.title, article.summary, article.category, article.score, article.draft,
       article.listed_at, article.reading_minutes, article.cover_id, cover.width AS cover_width, cover.height AS cover_height,
       (SELECT count(*) FROM visible_target_comments(@viewer_id::uuid) comment
        WHERE comment.target_id = article.id AND comment.target_type = 'article')::integer AS comment_count
FROM visible_articles(@viewer_id::uuid) article
LEFT JOIN uploads cover ON cover.id = article.cover_id
WHERE article.kind = (SELECT @kind::text) AND article.draft = (SELECT @draft::boolean)
  AND coalesce(article.category = (SELECT sqlc.narg(category)::text), true)
  AND (article.listed_at, article.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY article.listed_at DESC, article.id DESC
LIMIT (SELECT @row_count::bigint);

-- name: GetArticle :one
SELECT article.id, article.kind, article.author_id, article.title, article.summary, article.category, article.body,
       article.score, article.draft, article.listed_at, article.reading_minutes, article.revision,
       article.cover_id, cover.width AS cover_width, cover.height AS cover_height
FROM visible_articles(@viewer_id::uuid) article
LEFT JOIN uploads cover ON cover.id = article.cover_id
WHERE article.id = @id::uuid;

-- name: ListCategories :many
SELECT recent.category FROM (
    SELECT category FROM articles WHERE kind = @kind AND NOT draft ORDER BY listed_at DESC LIMIT 500
) recent
WHERE recent.category <> ''
GROUP BY recent.category ORDER BY count(*) DESC, recent.category LIMIT 20;

-- name: LockArticle :one
SELECT revision FROM articles WHERE id = @id FOR UPDATE;

-- name: SaveArticle :exec
INSERT INTO articles (id, kind, author_id, title, summary, category, body, score, cover_id, draft, published_at, search_vector)
VALUES (@id, @kind, @author_id, @title, @summary, @category, @body, @score, @cover_id, @draft::boolean,
        CASE WHEN NOT @draft::boolean THEN now() END, array_to_tsvector(@search_terms::text[]))
ON CONFLICT (id) DO UPDATE
SET kind = excluded.kind, title = excluded.title, summary = excluded.summary, category = excluded.category, body = excluded.body,
    score = excluded.score, cover_id = excluded.cover_id, draft = excluded.draft, search_vector = excluded.search_vector,
    published_at = coalesce(articles.published_at, excluded.published_at), revision = articles.revision + 1;

-- name: DeleteArticle :one
DELETE FROM articles WHERE id = @id RETURNING id;
