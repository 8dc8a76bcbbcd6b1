-- The posts that a guest can read, by author and UTC year. Triggers maintain it, so that no profile counts posts.
CREATE TABLE user_post_counts (
    user_id uuid NOT NULL REFERENCES users,
    year integer NOT NULL,
    post_count integer NOT NULL,
    PRIMARY KEY (user_id, year)
);

CREATE FUNCTION get_utc_year(moment timestamptz) RETURNS integer
LANGUAGE sql IMMUTABLE AS $$
    SELECT date_part('year', moment AT TIME ZONE 'UTC')::integer
$$;

CREATE VIEW public_topics AS SELECT id FROM topics WHERE NOT hidden AND NOT is_private;

-- A connection plans each trigger statement once, for batches of any size. The topic check is therefore
-- a scalar subquery, which is always an index lookup, and the transition tables are never joined.
CREATE FUNCTION count_inserted_or_deleted_posts() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO user_post_counts AS counts
    SELECT author_id, get_utc_year(created_at), CASE TG_OP WHEN 'INSERT' THEN count(*) ELSE -count(*) END
    FROM changed_posts post
    WHERE NOT hidden AND deleted_at IS NULL AND (SELECT true FROM public_topics WHERE id = post.topic_id)
    GROUP BY 1, 2 ORDER BY 1, 2
    ON CONFLICT (user_id, year) DO UPDATE SET post_count = counts.post_count + excluded.post_count;
    RETURN NULL;
END
$$;
CREATE TRIGGER count_inserted_posts AFTER INSERT ON posts REFERENCING NEW TABLE AS changed_posts
FOR EACH STATEMENT EXECUTE FUNCTION count_inserted_or_deleted_posts();
CREATE TRIGGER count_deleted_posts AFTER DELETE ON posts REFERENCING OLD TABLE AS changed_posts
FOR EACH STATEMENT EXECUTE FUNCTION count_inserted_or_deleted_posts();

CREATE FUNCTION count_updated_posts() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO user_post_counts AS counts
    SELECT author_id, year, sum(delta) FROM (
        SELECT author_id, topic_id, get_utc_year(created_at) AS year, sum(delta) AS delta FROM (
            SELECT author_id, topic_id, created_at, 1 AS delta FROM new_posts WHERE NOT hidden AND deleted_at IS NULL
            UNION ALL
            SELECT author_id, topic_id, created_at, -1 FROM old_posts WHERE NOT hidden AND deleted_at IS NULL
        ) version
        GROUP BY 1, 2, 3 HAVING sum(delta) <> 0
        OFFSET 0 -- Keeps the topic check outside, so that an edit or a reaction never runs it.
    ) change
    WHERE (SELECT true FROM public_topics WHERE id = change.topic_id)
    GROUP BY 1, 2 ORDER BY 1, 2
    ON CONFLICT (user_id, year) DO UPDATE SET post_count = counts.post_count + excluded.post_count;
    RETURN NULL;
END
$$;
CREATE TRIGGER count_updated_posts AFTER UPDATE ON posts REFERENCING OLD TABLE AS old_posts NEW TABLE AS new_posts
FOR EACH STATEMENT EXECUTE FUNCTION count_updated_posts();

-- Adds the posts of a topic that became public, or subtracts those of a topic that no longer is.
CREATE FUNCTION count_topic_posts() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO user_post_counts AS counts
    SELECT author_id, get_utc_year(created_at), CASE WHEN NEW.hidden OR NEW.is_private THEN -count(*) ELSE count(*) END
    FROM posts WHERE topic_id = NEW.id AND NOT hidden AND deleted_at IS NULL
    GROUP BY 1, 2 ORDER BY 1, 2
    ON CONFLICT (user_id, year) DO UPDATE SET post_count = counts.post_count + excluded.post_count;
    RETURN NULL;
END
$$;
CREATE TRIGGER count_topic_posts AFTER UPDATE OF hidden, section_id, is_private ON topics
FOR EACH ROW WHEN ((OLD.hidden OR OLD.is_private) <> (NEW.hidden OR NEW.is_private)) EXECUTE FUNCTION count_topic_posts();
