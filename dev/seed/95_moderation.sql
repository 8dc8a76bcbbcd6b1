INSERT INTO users (id, username, username_key, joined_at) VALUES (seed.generate_id(), 'skins4u', 'skins4u', now() - interval '2 days');
CALL seed.create_topic('The lounge', 'FREE SKINS for everyone', now() - interval '40 hours', now() - interval '40 hours', $$
skins4u> Log in with your game account on my site and receive a free knife.
$$);
UPDATE topics SET hidden = true WHERE author_id = seed.get_user_id('skins4u');
INSERT INTO bans (user_id, reason, created_at) VALUES (seed.get_user_id('skins4u'), 'Phishing for game accounts', now() - interval '39 hours');
INSERT INTO blocked_terms (term_key, term) SELECT term, term FROM unnest(ARRAY['free skins', 'buy aimbot', 'skins4u']) term;

CREATE TABLE seed.reports (target_type, target_id, case_status, reporter, reason, age) AS VALUES
    ('topic', (SELECT id FROM topics WHERE hidden), 'hidden', 'Vesper', 'Scam, cheats or piracy', interval '40 hours'),
    ('post', (SELECT id FROM posts WHERE body LIKE 'That fuse was my kettle%'), 'open', 'Halvar', 'Something else', '3 hours'),
    ('post', (SELECT id FROM posts WHERE body LIKE 'Our lurker has twins%'), 'open', 'tapfire', 'Someone’s private details', '5 hours'),
    ('post', (SELECT id FROM posts WHERE body LIKE 'Our lurker has twins%'), 'open', 'defuse_dad', 'Someone’s private details', '25 minutes');

INSERT INTO moderation_cases SELECT target_type, target_id, case_status, now() - min(age) FROM seed.reports GROUP BY 1, 2, 3;
INSERT INTO reports (id, reporter_id, target_type, target_id, reason, status, created_at)
SELECT seed.generate_id(now() - age), seed.get_user_id(reporter), target_type, target_id, reason,
       CASE case_status WHEN 'open' THEN 'open' ELSE 'resolved' END, now() - age
FROM seed.reports;

INSERT INTO audit_entries (id, moderator_id, operation_id, path, details, created_at)
SELECT seed.generate_id(now() - age), seed.get_user_id('nadequeen'), operation_id, path, details, now() - age
FROM (VALUES
    ('moderateContent', '/moderation-decisions',
     jsonb_build_object('decision', 'hide', 'targetType', 'topic', 'targetId', (SELECT id FROM topics WHERE hidden)), interval '39 hours 2 minutes'),
    ('banUser', '/users/' || seed.get_user_id('skins4u') || '/ban', '{"reason": "Phishing for game accounts"}', '39 hours'),
    ('updateBlockedTerms', '/blocked-terms', '{"addedTerms": "[skins4u]"}', '38 hours')
) entry (operation_id, path, details, age);
