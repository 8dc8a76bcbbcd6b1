CREATE TABLE forum_sections (
    id uuid PRIMARY KEY,
    title text NOT NULL,
    description text NOT NULL DEFAULT '',
    kind text NOT NULL CHECK (kind IN ('general', 'game', 'keys', 'team')),
    "order" integer NOT NULL DEFAULT 0,
    team_id uuid REFERENCES teams CHECK (team_id IS NULL OR kind = 'team')
);

CREATE TABLE topics (
    id uuid PRIMARY KEY,
    section_id uuid NOT NULL REFERENCES forum_sections,
    author_id uuid NOT NULL REFERENCES users,
    title text NOT NULL,
    locked boolean NOT NULL DEFAULT false,
    pinned boolean NOT NULL DEFAULT false,
    hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    -- The highest post_number ever assigned. It never decreases, so no number is reused.
    max_post_number integer NOT NULL DEFAULT 0,
    -- The next four columns describe the posts that are neither hidden nor deleted.
    post_count integer NOT NULL DEFAULT 0,
    reply_count integer NOT NULL DEFAULT 0,
    last_post_number integer NOT NULL DEFAULT 0,
    last_post_at timestamptz NOT NULL DEFAULT now(),
    search_vector tsvector NOT NULL DEFAULT ''
);
CREATE INDEX ON topics (last_post_at, id);
CREATE INDEX ON topics (section_id, last_post_at, id);
CREATE INDEX ON topics (author_id);
CREATE INDEX ON topics (section_id) WHERE pinned;

CREATE TABLE posts (
    id uuid PRIMARY KEY,
    topic_id uuid NOT NULL REFERENCES topics,
    post_number integer NOT NULL,
    author_id uuid NOT NULL REFERENCES users,
    body text NOT NULL,
    quoted_post_id uuid REFERENCES posts,
    has_images boolean NOT NULL DEFAULT false,
    -- One count per reaction kind, in the order of the reactions.kind constraint.
    reaction_counts integer[] NOT NULL DEFAULT '{0,0,0,0,0,0,0}',
    hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    edited_at timestamptz,
    deleted_at timestamptz,
    search_vector tsvector NOT NULL DEFAULT '',
    UNIQUE (topic_id, post_number)
);
CREATE INDEX ON posts (author_id, created_at);

CREATE TABLE reactions (
    post_id uuid NOT NULL REFERENCES posts,
    user_id uuid NOT NULL REFERENCES users,
    kind text NOT NULL CHECK (kind IN ('thumb', 'laugh', 'fire', 'heart', 'gg', 'wow', 'sad')),
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (post_id, user_id)
);

CREATE TABLE topic_reads (
    user_id uuid NOT NULL REFERENCES users,
    topic_id uuid NOT NULL REFERENCES topics,
    last_read_post_number integer NOT NULL,
    opened_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, topic_id)
);

CREATE TABLE topic_follows (
    user_id uuid NOT NULL REFERENCES users,
    topic_id uuid NOT NULL REFERENCES topics,
    PRIMARY KEY (user_id, topic_id)
);
CREATE INDEX ON topic_follows (topic_id, user_id);

-- Recomputes the counters of topic_ids after posts were hidden, restored, deleted or bulk-loaded.
CREATE FUNCTION update_topic_counters(topic_ids uuid[]) RETURNS void
LANGUAGE sql AS $$
    UPDATE topics SET (post_count, reply_count, last_post_number, last_post_at) = (
        SELECT count(*), count(*) FILTER (WHERE post_number > 1), coalesce(max(post_number), 0),
               coalesce(max(posts.created_at), topics.created_at)
        FROM posts WHERE topic_id = topics.id AND NOT posts.hidden AND deleted_at IS NULL
    ) WHERE id = ANY (topic_ids)
$$;

-- The visible_* functions are STABLE SQL so that the planner inlines them.
-- Each per-viewer set is an ARRAY(...), which is computed once per statement.
CREATE FUNCTION visible_sections(viewer_id uuid) RETURNS SETOF forum_sections
LANGUAGE sql STABLE AS $$
    SELECT * FROM forum_sections
    WHERE kind <> 'team'
       OR team_id = ANY (ARRAY(SELECT team_id FROM current_team_users WHERE user_id = viewer_id))
       OR EXISTS (SELECT FROM users WHERE id = viewer_id AND role = 'moderator')
$$;

CREATE FUNCTION visible_topics(viewer_id uuid) RETURNS SETOF topics
LANGUAGE sql STABLE AS $$
    SELECT * FROM topics
    -- A topic disappears with its last post. An imported one may never have had a post.
    WHERE NOT hidden AND (post_count > 0 OR max_post_number = 0)
      AND section_id = ANY (ARRAY(SELECT id FROM visible_sections(viewer_id)))
      AND author_id <> ALL (ARRAY(SELECT blocked_user_id FROM user_blocks WHERE user_id = viewer_id))
$$;

-- The rows of a thread: visible_posts, plus the placeholder of a deleted first post.
CREATE FUNCTION visible_thread_posts(viewer_id uuid) RETURNS SETOF posts
LANGUAGE sql STABLE AS $$
    SELECT post.* FROM posts post
    JOIN visible_topics(viewer_id) topic ON topic.id = post.topic_id
    WHERE NOT post.hidden AND (post.deleted_at IS NULL OR post.post_number = 1)
      AND post.author_id <> ALL (ARRAY(SELECT blocked_user_id FROM user_blocks WHERE user_id = viewer_id))
$$;

CREATE FUNCTION visible_posts(viewer_id uuid) RETURNS SETOF posts
LANGUAGE sql STABLE AS $$
    SELECT * FROM visible_thread_posts(viewer_id) WHERE deleted_at IS NULL
$$;

INSERT INTO target_types VALUES ('topic', 'visible_topics'), ('post', 'visible_posts');
