INSERT INTO matches (id, team_a_id, team_b_id, starts_at, stage, is_clan_match, best_of, rounds_per_half,
                     allows_draw, allows_all_rounds, status, score_a, score_b, winner)
SELECT id, pg_temp.get_id('teams', team_a_id), pg_temp.get_id('teams', team_b_id), starts_at, stage, is_clan_match, best_of::integer,
       (result #> '{maps,0,roundsPerHalf}')::integer, true, true, 'finished',
       (result -> 'scoreA')::integer, (result -> 'scoreB')::integer, result ->> 'winner'
FROM new_rows;

INSERT INTO match_maps (match_id, map_name, starting_side_a, rounds_per_half, overtime_rounds_per_half,
                        h1_a, h1_b, h2_a, h2_b, overtime_a, overtime_b, outcome, "order")
SELECT new_rows.id, map.*
FROM new_rows, ROWS FROM (jsonb_to_recordset(result -> 'maps') AS (
    "mapName" text, "startingSideA" text, "roundsPerHalf" integer, "overtimeRoundsPerHalf" integer,
    "h1A" integer, "h1B" integer, "h2A" integer, "h2B" integer, "overtimeA" integer, "overtimeB" integer, outcome text
)) WITH ORDINALITY map;

ANALYZE matches, match_maps;
SELECT update_team_map_records(ARRAY(SELECT DISTINCT team_id FROM team_matches WHERE id IN (SELECT id FROM new_rows)));
