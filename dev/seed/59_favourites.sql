INSERT INTO favourites (user_id, kind, ref_id)
SELECT users.id, option.kind, option.id
FROM users, unnest(ARRAY['team', 'player', 'map']) kinds (kind), LATERAL (
    SELECT * FROM favourite_options WHERE kind = kinds.kind ORDER BY seed.pick_number(username || name, 1000) LIMIT 2
) option
WHERE NOT legacy;
INSERT INTO favourites (user_id, kind, name) SELECT id, 'game', unnest(ARRAY['CS 1.6', 'CS2']) FROM users WHERE NOT legacy;
