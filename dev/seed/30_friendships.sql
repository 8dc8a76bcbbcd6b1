INSERT INTO friendships (user_a, user_b, requester_id, status, created_at)
SELECT least(requester.id, recipient.id), greatest(requester.id, recipient.id), requester.id, status,
       CASE status
           WHEN 'accepted' THEN greatest(requester.joined_at, recipient.joined_at) + interval '40 days'
           ELSE now() - interval '1 hour' * (2 + seed.pick_number(requester.username || recipient.username, 60))
       END
FROM (VALUES
    ('ecoTom', 'accepted', ARRAY['nadequeen', 'Brokkr', 'lowping', 'Kestrel', 'm0th', 'rushB_ben', 'smokey', 'Halvar', '[OG]Mr.X', 'Šípek']),
    ('Brokkr', 'accepted', ARRAY['m0th', 'nadequeen', 'Halvar', 'smokey', 'Kestrel', 'rusher', '[OG]Mr.X', 'tapfire']),
    ('nadequeen', 'accepted', ARRAY['m0th', 'Vesper', 'smokey', 'lowping', 'Лисица']),
    ('m0th', 'accepted', ARRAY['rusher', 'rushB_ben', 'frostbyte']),
    ('Vesper', 'pending', ARRAY['ecoTom']),
    ('defuse_dad', 'pending', ARRAY['ecoTom', 'Brokkr', 'nadequeen']),
    ('ecoTom', 'pending', ARRAY['frostbyte'])
) request (requester_name, status, recipient_names)
JOIN users requester ON requester.username = requester_name
JOIN users recipient ON recipient.username = ANY (recipient_names);

INSERT INTO user_blocks (user_id, blocked_user_id) VALUES (seed.get_user_id('tapfire'), seed.get_user_id('rushB_ben'));
