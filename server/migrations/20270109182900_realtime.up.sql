-- Makes every server process close the sockets of a revoked session. The payload is a realtime.envelope.
CREATE FUNCTION publish_session_revocation() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('realtime', json_build_object('userIds', ARRAY[OLD.user_id], 'revokedSessionId', OLD.id)::text);
    RETURN NULL;
END
$$;

CREATE TRIGGER publish_session_revocation AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION publish_session_revocation();
