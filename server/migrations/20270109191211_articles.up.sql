CREATE TABLE articles (
    id uuid PRIMARY KEY,
    kind text NOT NULL CHECK (kind IN ('news', 'review', 'guide')),
    author_id uuid NOT NULL REFERENCES users,
    title text NOT NULL,
    summary text NOT NULL DEFAULT '',
    category text NOT NULL DEFAULT '',
    body text NOT NULL,
    score integer CHECK (score IS NULL OR (kind = 'review' AND score BETWEEN 0 AND 100)),
    cover_id uuid REFERENCES uploads ON DELETE SET NULL,
    draft boolean NOT NULL DEFAULT false,
    -- The first publication. It stays when the article is withdrawn, so a correction does not move it to the top.
    published_at timestamptz CHECK (draft OR published_at IS NOT NULL),
    created_at timestamptz NOT NULL DEFAULT now(),
    listed_at timestamptz NOT NULL GENERATED ALWAYS AS (coalesce(published_at, created_at)) STORED,
    reading_minutes integer NOT NULL GENERATED ALWAYS AS (1 + length(body) / 1200) STORED,
    revision integer NOT NULL DEFAULT 1,
    search_vector tsvector NOT NULL DEFAULT ''
);
CREATE INDEX ON articles (kind, draft, listed_at, id);
CREATE INDEX ON articles (cover_id);

CREATE FUNCTION visible_articles(viewer_id uuid) RETURNS SETOF articles
LANGUAGE sql STABLE AS $$
    SELECT * FROM articles WHERE NOT draft OR EXISTS (SELECT FROM users WHERE id = viewer_id AND role = 'moderator')
$$;
INSERT INTO target_types VALUES ('article', 'visible_articles');
