-- One row per target that was reported or hidden. It orders the moderators' queue.
CREATE TABLE moderation_cases (
    target_type text NOT NULL REFERENCES target_types,
    target_id uuid NOT NULL,
    status text NOT NULL CHECK (status IN ('open', 'hidden', 'closed')),
    updated_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (target_id, target_type)
);
CREATE INDEX ON moderation_cases (status, updated_at, target_id);

CREATE TABLE reports (
    id uuid PRIMARY KEY,
    reporter_id uuid NOT NULL REFERENCES users,
    target_type text NOT NULL,
    target_id uuid NOT NULL,
    reason text NOT NULL,
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'resolved', 'rejected')),
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (target_id, target_type, reporter_id),
    FOREIGN KEY (target_id, target_type) REFERENCES moderation_cases
);
CREATE INDEX ON reports (reporter_id);

CREATE TABLE blocked_terms (
    term_key text PRIMARY KEY, -- tokenizer.FoldWords(term)
    term text NOT NULL
);

CREATE TABLE audit_entries (
    id uuid PRIMARY KEY,
    moderator_id uuid NOT NULL REFERENCES users,
    operation_id text NOT NULL,
    path text NOT NULL,
    details jsonb NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON audit_entries (created_at, id);

-- Everything that members write, hidden rows included. The context is the page that shows the row.
CREATE VIEW reportable_content AS
SELECT 'post'::text AS target_type, posts.id, posts.author_id, title, body, posts.hidden, 'post'::text AS context_type, posts.id AS context_id
FROM posts JOIN topics ON topics.id = topic_id WHERE deleted_at IS NULL
UNION ALL
SELECT 'topic', id, author_id, title, '', hidden, 'topic', id FROM topics
UNION ALL
SELECT 'comment', id, author_id, '', body, hidden, target_type, target_id FROM comments
UNION ALL
SELECT 'message', id, sender_id, '', body, hidden, '', id FROM messages
UNION ALL
SELECT 'guestbook_entry', id, author_id, '', body, hidden, 'user', profile_id FROM guestbook_entries
UNION ALL
SELECT 'user', id, id, '', concat_ws(E'\n', bio, (SELECT string_agg(name, E'\n') FROM gear WHERE gear.user_id = id)),
       coalesce(hidden, false), 'user', id
FROM users LEFT JOIN profiles ON user_id = id WHERE deleted_at IS NULL
UNION ALL
SELECT 'ad', id, seller_id, title, body, hidden, 'ad', id FROM ads
UNION ALL
SELECT 'lobby', id, host_id, title, concat_ws(' ', game, map_name), hidden, 'lobby', id FROM lobbies
UNION ALL
SELECT 'lobby_post', id, author_id, title, body, hidden, 'lobby_post', id FROM lobby_posts
UNION ALL
-- A clan's author is its captain, or the nil UUID.
SELECT 'team', id,
       coalesce((SELECT user_id FROM current_team_users WHERE team_id = id AND role = 'captain' LIMIT 1), '00000000-0000-0000-0000-000000000000'),
       name || ' (' || tag || ')', description, hidden, 'team', id
FROM teams;
