CREATE TABLE conversations (
    id uuid PRIMARY KEY,
    user_a uuid NOT NULL REFERENCES users,
    user_b uuid NOT NULL REFERENCES users,
    -- The highest message_number ever assigned.
    last_message_number integer NOT NULL,
    UNIQUE (user_a, user_b),
    CHECK (user_a < user_b)
);

-- Each user's own state of a conversation.
CREATE TABLE conversation_members (
    user_id uuid NOT NULL REFERENCES users,
    other_user_id uuid NOT NULL REFERENCES users,
    conversation_id uuid NOT NULL REFERENCES conversations,
    archived boolean NOT NULL DEFAULT false,
    last_read_message_number integer NOT NULL DEFAULT 0,
    -- The next two columns describe the messages that are not hidden.
    unread_count integer NOT NULL DEFAULT 0,
    last_message_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, other_user_id)
);
CREATE INDEX ON conversation_members (user_id, archived, last_message_at, conversation_id);

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    conversation_id uuid NOT NULL REFERENCES conversations,
    message_number integer NOT NULL,
    sender_id uuid NOT NULL REFERENCES users,
    recipient_id uuid NOT NULL REFERENCES users,
    body text NOT NULL,
    has_image boolean NOT NULL DEFAULT false,
    idempotency_key text,
    hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    -- Not indexed: a search reads the viewer's own conversations only.
    search_vector tsvector NOT NULL DEFAULT '',
    UNIQUE (conversation_id, message_number)
);

-- Recomputes a conversation_members row after its read position or its messages' hidden flags changed.
CREATE FUNCTION update_conversation_counters(member_id uuid, other_member_id uuid) RETURNS void
LANGUAGE sql AS $$
    UPDATE conversation_members member SET
        unread_count = (
            SELECT count(*) FROM messages
            WHERE conversation_id = member.conversation_id AND message_number > member.last_read_message_number
              AND recipient_id = member.user_id AND NOT hidden),
        last_message_at = coalesce((
            SELECT created_at FROM messages WHERE conversation_id = member.conversation_id AND NOT hidden
            ORDER BY message_number DESC LIMIT 1), last_message_at)
    WHERE user_id = member_id AND other_user_id = other_member_id
$$;

CREATE FUNCTION visible_conversations(viewer_id uuid) RETURNS SETOF conversation_members
LANGUAGE sql STABLE AS $$
    SELECT * FROM conversation_members
    WHERE user_id = viewer_id
      AND other_user_id <> ALL (ARRAY(SELECT blocked_user_id FROM user_blocks WHERE user_id = viewer_id))
$$;

CREATE FUNCTION visible_messages(viewer_id uuid) RETURNS SETOF messages
LANGUAGE sql STABLE AS $$
    SELECT * FROM messages
    WHERE NOT hidden
      -- A CASE, because the planner takes an OR of these columns as very selective and then sorts whole conversations.
      AND CASE viewer_id WHEN sender_id THEN true WHEN recipient_id THEN true ELSE false END
      AND NOT ARRAY[sender_id, recipient_id] && ARRAY(SELECT blocked_user_id FROM user_blocks WHERE user_id = viewer_id)
$$;
INSERT INTO target_types VALUES ('message', 'visible_messages');
