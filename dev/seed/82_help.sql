INSERT INTO faqs (id, position, title, body)
SELECT seed.generate_id(), * FROM (VALUES
    (1, 'Does my account from the old site still work?',
        'Yes. Sign in with your old nickname and password, clan tag included. Your posts, friends and medals are where you left them.'),
    (2, 'I forgot my password',
        'Ask for a reset code on the sign-in screen. We send it only to an email address that you have confirmed. If your address is from 2004, contact us instead.'),
    (3, 'How do I earn points?',
        '[list][*]3 for predicting the exact score[*]1 for predicting only the winner[*]1 for your first post of the day[/list]Tournament placings earn points too. Spend them in the shop.'),
    (4, 'Why can’t I message someone?',
        'Messages are between friends only. Send a friend request from their profile, and write once they accept.'),
    (5, 'How do I quote part of a post?',
        'Press and hold the post, choose [b]Quote[/b], and select the words that you want to answer.'),
    (6, 'Is buying in the marketplace safe?',
        'Deals are between you and the seller; Homespawn handles no money. Meet in person where you can, and report an ad that looks wrong.'),
    (7, 'How do I report or block someone?',
        'Posts, comments and ads have [b]Report[/b] in their menu, and only moderators see who reported. To block a member, open their profile.'),
    (8, 'Can I export or delete my data?',
        'Yes, both are in your account settings. Deleting an account can’t be undone.')
) faq;

INSERT INTO contact_messages (id, sender_id, email, subject, message, status, created_at)
SELECT seed.generate_id(now() - age), seed.get_user_id(sender_name), email, subject, message, status, now() - age
FROM (VALUES
    (NULL, 'martin@example.org', interval '50 minutes', 'open', 'My account from 2003',
        'I played as kobra until about 2007. The mailbox that I registered with is long gone. Is there a way to get the account back? Brokkr can vouch for me.'),
    ('defuse_dad', 'dad@example.org', '7 hours', 'open', 'Age limit at the anniversary LAN',
        'My son is 13. Can he have a seat next to mine if I stay the whole time?'),
    (NULL, 'pizzeria@example.com', '2 days', 'open', 'Food for your event',
        'We are two streets from the hall and can deliver until three in the morning. Who should we talk to?'),
    ('Halvar', 'halvar@example.org', '9 days', 'resolved', 'Wrong year on a photo',
        'The picture with the orange sofa is from 2004, not 2003. I know because it was my sofa.')
) contact (sender_name, email, age, status, subject, message);
