-- Every row that an import has added. A rerun skips these, so it never restores what was deleted here.
CREATE TABLE legacy_ids (
    file_name text COLLATE "C" NOT NULL,
    legacy_id text COLLATE "C" NOT NULL,
    id uuid NOT NULL,
    -- The old site's flag at the last import. Only a change of it overrides a moderator's decision here.
    hidden boolean NOT NULL DEFAULT false,
    PRIMARY KEY (file_name, legacy_id)
);

-- legacy_ids without the former members that stand in for unknown authors.
CREATE VIEW imported_ids AS
SELECT * FROM legacy_ids WHERE NOT EXISTS (SELECT FROM users WHERE users.id = legacy_ids.id AND auth_id IS NULL);

-- The indexes that a first import has dropped and not yet built again. A rerun builds those of a killed import.
CREATE TABLE dropped_indexes (definition text PRIMARY KEY);
