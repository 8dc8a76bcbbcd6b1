CREATE TABLE friendships (
    user_a uuid NOT NULL REFERENCES users,
    user_b uuid NOT NULL REFERENCES users,
    requester_id uuid NOT NULL CHECK (requester_id IN (user_a, user_b)),
    status text NOT NULL CHECK (status IN ('pending', 'accepted')),
    created_at timestamptz NOT NULL DEFAULT now(), -- The time of the request, and then of its acceptance.
    PRIMARY KEY (user_a, user_b),
    CHECK (user_a < user_b)
);
CREATE INDEX ON friendships (user_b);

-- Each friendships row once from the side of each of its two users.
CREATE VIEW user_friendships AS
    SELECT user_a AS user_id, user_b AS friend_id, requester_id, status, created_at FROM friendships
    UNION ALL
    SELECT user_b, user_a, requester_id, status, created_at FROM friendships;

CREATE FUNCTION has_block_between(first_user_id uuid, second_user_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN EXISTS (SELECT FROM user_blocks WHERE user_id = first_user_id AND blocked_user_id = second_user_id)
        OR EXISTS (SELECT FROM user_blocks WHERE user_id = second_user_id AND blocked_user_id = first_user_id);
END
$$;

-- Returns the API's RelationshipStatus.
CREATE FUNCTION get_relationship_status(viewer_id uuid, other_user_id uuid) RETURNS text
LANGUAGE sql STABLE AS $$
    SELECT coalesce(
        CASE WHEN viewer_id = other_user_id THEN 'self' END,
        (SELECT 'blocked' FROM user_blocks WHERE user_id = viewer_id AND blocked_user_id = other_user_id),
        (SELECT CASE WHEN status = 'accepted' THEN 'friends' WHEN requester_id = viewer_id THEN 'request_sent' ELSE 'request_received' END
         FROM friendships WHERE user_a = least(viewer_id, other_user_id) AND user_b = greatest(viewer_id, other_user_id)),
        'none')
$$;
