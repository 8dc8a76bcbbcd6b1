-- A deleted user with an auth_id deleted the account here, which erased their conversations.
CREATE TEMPORARY TABLE new_messages AS
SELECT new_rows.id, new_rows.legacy_id, sender.id AS sender_id, recipient.id AS recipient_id, body, created_at, search_terms,
       least(sender.id, recipient.id) AS user_a, greatest(sender.id, recipient.id) AS user_b
FROM new_rows
JOIN legacy_ids legacy_sender ON legacy_sender.file_name = 'users' AND legacy_sender.legacy_id = sender_id
JOIN legacy_ids legacy_recipient ON legacy_recipient.file_name = 'users' AND legacy_recipient.legacy_id = recipient_id
JOIN users sender ON sender.id = legacy_sender.id
JOIN users recipient ON recipient.id = legacy_recipient.id
WHERE (sender.deleted_at IS NULL OR sender.auth_id IS NULL) AND (recipient.deleted_at IS NULL OR recipient.auth_id IS NULL);

-- The upsert reserves the message numbers, and locks the conversations that exist.
INSERT INTO conversations (id, user_a, user_b, last_message_number)
SELECT pg_temp.build_id('conversations', concat(user_a, user_b), min(created_at)), user_a, user_b, count(*)
FROM new_messages GROUP BY user_a, user_b ORDER BY user_a, user_b
ON CONFLICT (user_a, user_b) DO UPDATE SET last_message_number = conversations.last_message_number + excluded.last_message_number;
ANALYZE new_messages, conversations;

INSERT INTO messages (id, conversation_id, message_number, sender_id, recipient_id, body, created_at, search_vector)
SELECT message.id, conversation.id,
       last_message_number + 1 - row_number() OVER (PARTITION BY conversation.id ORDER BY created_at DESC, length(legacy_id) DESC, legacy_id DESC),
       sender_id, recipient_id, body, created_at, array_to_tsvector(search_terms)
FROM new_messages message JOIN conversations conversation USING (user_a, user_b);
ANALYZE messages;

CREATE TEMPORARY TABLE changed_members AS
SELECT member.user_id, member.other_user_id, conversation.id, last_message_number
FROM conversations conversation, LATERAL (VALUES (user_a, user_b), (user_b, user_a)) member (user_id, other_user_id)
WHERE (user_a, user_b) IN (SELECT user_a, user_b FROM new_messages);

-- A new conversation starts as read. Messages that are added to an existing one are unread.
INSERT INTO conversation_members (user_id, other_user_id, conversation_id, last_read_message_number)
SELECT * FROM changed_members ON CONFLICT DO NOTHING;
SELECT count(*) FROM changed_members, update_conversation_counters(user_id, other_user_id);
DROP TABLE new_messages;
