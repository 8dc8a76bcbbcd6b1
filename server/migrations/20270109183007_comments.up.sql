CREATE TABLE comments (
    id uuid PRIMARY KEY,
    target_type text NOT NULL REFERENCES target_types CHECK (target_type <> 'comment'),
    target_id uuid NOT NULL,
    author_id uuid NOT NULL REFERENCES users,
    body text NOT NULL,
    hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    edited_at timestamptz
);
CREATE INDEX ON comments (target_id, created_at, id) INCLUDE (target_type, author_id, hidden);
CREATE INDEX ON comments (author_id);

-- For a statement whose caller has checked that the viewer may read the comments' targets.
CREATE FUNCTION visible_target_comments(viewer_id uuid) RETURNS SETOF comments
LANGUAGE sql STABLE AS $$
    SELECT * FROM comments
    WHERE NOT hidden AND author_id <> ALL (ARRAY(SELECT blocked_user_id FROM user_blocks WHERE user_id = viewer_id))
$$;

CREATE FUNCTION visible_comments(viewer_id uuid) RETURNS SETOF comments
LANGUAGE sql STABLE AS $$
    SELECT * FROM visible_target_comments(viewer_id) WHERE is_target_visible(viewer_id, target_type, target_id)
$$;
INSERT INTO target_types VALUES ('comment', 'visible_comments');
