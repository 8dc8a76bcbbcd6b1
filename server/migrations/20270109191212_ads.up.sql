CREATE TABLE ads (
    id uuid PRIMARY KEY,
    seller_id uuid NOT NULL REFERENCES users,
    title text NOT NULL,
    body text NOT NULL,
    price numeric(11, 2) NOT NULL CHECK (price >= 0),
    currency text NOT NULL, -- An ISO 4217 code.
    status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'sold')),
    hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    search_vector tsvector NOT NULL DEFAULT ''
);
CREATE INDEX ON ads (status, created_at, id);
CREATE INDEX ON ads (seller_id, created_at, id);

CREATE FUNCTION visible_ads(viewer_id uuid) RETURNS SETOF ads
LANGUAGE sql STABLE AS $$
    SELECT * FROM ads
    WHERE NOT hidden AND seller_id <> ALL (ARRAY(SELECT blocked_user_id FROM user_blocks WHERE user_id = viewer_id))
$$;
INSERT INTO target_types VALUES ('ad', 'visible_ads');

-- The ad that a message or a pending friend request is about.
ALTER TABLE messages ADD COLUMN ad_id uuid REFERENCES ads ON DELETE SET NULL;
CREATE INDEX ON messages (ad_id) WHERE ad_id IS NOT NULL;
ALTER TABLE friendships ADD COLUMN ad_id uuid REFERENCES ads ON DELETE SET NULL;
CREATE INDEX ON friendships (ad_id) WHERE ad_id IS NOT NULL;

CREATE OR REPLACE VIEW user_friendships AS
    SELECT user_a AS user_id, user_b AS friend_id, requester_id, status, created_at, ad_id FROM friendships
    UNION ALL
    SELECT user_b, user_a, requester_id, status, created_at, ad_id FROM friendships;
