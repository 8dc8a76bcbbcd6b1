CREATE FUNCTION seed.add_comment(row_type text, row_id uuid, author_name text, age interval, comment_body text) RETURNS void
LANGUAGE sql AS $$
    INSERT INTO comments (id, target_type, target_id, author_id, body, created_at)
    VALUES (seed.generate_id(now() - age), row_type, row_id, seed.get_user_id(author_name), comment_body, now() - age)
$$;

SELECT seed.add_comment('match', matches.id, author_name, age::interval, body)
FROM matches, (VALUES
    ('m0th', '3 hours', 'Rematch of the Autumn final. Ember Five look sharper with flint, I give them a map.'),
    ('lowping', '110 minutes', 'Kestrel read every single B hit on Archway. That was a clinic.'),
    ('smokey', '48 minutes', 'Overtime on Dockyard again :lol: these two never finish it in 24 rounds'),
    ('ecoTom', '41 minutes', 'My 2:1 is still alive. Please, Northpack, no heroics on Summit.'),
    ('Brokkr', '16 minutes', 'We ran that same fake in 2004. [b]It did not work then either.[/b]'),
    ('nadequeen', '3 minutes', 'Vesper with the 1v3 on eight health. The whole arena stood up.')
) comment (author_name, age, body)
WHERE status = 'live' AND stage = 'Semi-final';

SELECT seed.add_comment('tournament', tournaments.id, author_name, age::interval, body)
FROM (VALUES
    ('Winter Cup', 'defuse_dad', '2 days', 'Taking my son to his first LAN. Is there parking at the arena?'),
    ('Winter Cup', 'nadequeen', '47 hours', '@defuse_dad yes, behind hall B, and it’s free with a ticket.'),
    ('Winter Cup', 'Brokkr', '25 hours', 'Out in the quarters, but we took nine rounds off the champions on Summit :)'),
    ('Retro LAN', '[OG]Mr.X', '4 days', 'Bringing the CRT. Somebody else bring a trolley.')
) comment (tournament_name, author_name, age, body)
JOIN tournaments ON tournaments.name = tournament_name;
