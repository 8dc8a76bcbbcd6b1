CREATE TABLE notifications (
    user_id uuid NOT NULL REFERENCES users,
    id uuid NOT NULL, -- Shared by all recipients of one event.
    type text NOT NULL, -- The API's NotificationType.
    actor_id uuid REFERENCES users,
    target_type text NOT NULL, -- A name in target_types. A foreign key would make all writers lock one row.
    target_id uuid NOT NULL,
    subject text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL DEFAULT now(),
    read_at timestamptz,
    PRIMARY KEY (user_id, id),
    UNIQUE NULLS NOT DISTINCT (user_id, target_id, type, actor_id)
);
CREATE INDEX ON notifications (user_id, created_at, id);

CREATE TABLE disabled_notification_types (
    user_id uuid NOT NULL REFERENCES users,
    type text NOT NULL,
    PRIMARY KEY (user_id, type)
);

CREATE TABLE push_tokens (
    device_token text PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    platform text NOT NULL CHECK (platform IN ('ios', 'android'))
);
CREATE INDEX ON push_tokens (session_id);

-- is_target_visible for many viewers, planned once.
CREATE FUNCTION filter_target_viewers(viewer_ids uuid[], target_type text, target_id uuid) RETURNS uuid[]
LANGUAGE plpgsql STABLE AS $$
DECLARE
    matching_ids uuid[];
BEGIN
    -- Every reply and message runs this. A static statement keeps its plan, which takes longer to make than to run.
    IF target_type = 'post' THEN
        RETURN ARRAY(SELECT viewer.id FROM unnest((SELECT viewer_ids)) viewer (id)
                     WHERE EXISTS (SELECT FROM visible_posts(viewer.id) target WHERE target.id = target_id));
    ELSIF target_type = 'user' THEN
        RETURN ARRAY(SELECT viewer.id FROM unnest((SELECT viewer_ids)) viewer (id)
                     WHERE EXISTS (SELECT FROM visible_users(viewer.id) target WHERE target.id = target_id));
    END IF;
    EXECUTE format('SELECT ARRAY(SELECT viewer.id FROM unnest($1) viewer (id)
                    WHERE EXISTS (SELECT FROM %I(viewer.id) target WHERE target.id = $2))',
                   (SELECT visibility_function FROM target_types WHERE name = target_type))
    INTO matching_ids USING viewer_ids, target_id;
    RETURN matching_ids;
END
$$;

-- is_target_visible for many targets of one type, planned once.
CREATE FUNCTION filter_visible_targets(viewer_id uuid, target_type text, target_ids uuid[]) RETURNS SETOF uuid
LANGUAGE plpgsql STABLE AS $$
DECLARE
    function_name text := (SELECT visibility_function FROM target_types WHERE name = target_type);
BEGIN
    RETURN QUERY EXECUTE format('SELECT id FROM %I($1) WHERE id = ANY ($2)', function_name) USING viewer_id, target_ids;
END
$$;

-- Only a user's newest 300 notifications are candidates, which bounds the cost of checking their targets.
CREATE FUNCTION visible_notifications(viewer_id uuid) RETURNS SETOF notifications
LANGUAGE sql STABLE AS $$
    WITH candidate AS (
        SELECT * FROM notifications WHERE user_id = viewer_id ORDER BY created_at DESC, id DESC LIMIT 300
    )
    SELECT * FROM candidate
    WHERE target_id = ANY (ARRAY(
              SELECT filter_visible_targets(viewer_id, target_type, array_agg(target_id)) FROM candidate GROUP BY target_type))
      AND (actor_id IS NULL OR actor_id <> ALL (ARRAY(SELECT blocked_user_id FROM user_blocks WHERE user_id = viewer_id)))
$$;
