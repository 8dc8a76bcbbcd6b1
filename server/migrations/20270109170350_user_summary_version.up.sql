-- One row, whose version changes in the same commit as any column that a user summary shows.
-- user.SummaryCache keys its entries by that version.
CREATE TABLE user_summary_version (version bigint NOT NULL);
INSERT INTO user_summary_version VALUES (0);

CREATE FUNCTION renew_user_summary_version() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    UPDATE user_summary_version SET version = txid_current() WHERE version <> txid_current();
    RETURN NULL;
END
$$;

-- The triggers are deferred, so that a transaction locks the row last and only while it commits.
CREATE CONSTRAINT TRIGGER renew_user_summary_version
AFTER UPDATE OF username, avatar_id, gold_nick, deleted_at, active_hat_id, label_team_id ON users
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION renew_user_summary_version();

CREATE CONSTRAINT TRIGGER renew_user_summary_version AFTER UPDATE OF image_id ON shop_items
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION renew_user_summary_version();

CREATE CONSTRAINT TRIGGER renew_user_summary_version AFTER UPDATE OF name, color ON teams
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION renew_user_summary_version();
