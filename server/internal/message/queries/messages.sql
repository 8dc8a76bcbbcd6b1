-- name: CreateMessage :one
-- Returns no row unless the two users are friends. The upsert locks the conversations row,
-- so that concurrent messages get distinct message_number values and commit in that order.
WITH conversation AS (
    INSERT INTO conversations (id, user_a, user_b, last_message_number)
    SELECT @new_conversation_id::uuid, friendship.user_a, friendship.user_b, 1
    FROM friendships friendship
    WHERE friendship.user_a = least(@sender_id::uuid, @recipient_id::uuid)
      AND friendship.user_b = greatest(@sender_id::uuid, @recipient_id::uuid)
      AND friendship.status = 'accepted'
      AND EXISTS (SELECT FROM users WHERE users.id = @recipient_id::uuid AND users.deleted_at IS NULL)
    ON CONFLICT (user_a, user_b) DO UPDATE SET last_message_number = conversations.last_message_number + 1
    RETURNING id, last_message_number
), message AS (
    INSERT INTO messages (id, conversation_id, message_number, sender_id, recipient_id, body, has_image, ad_id, idempotency_key, search_vector)
    SELECT @id::uuid, conversation.id, conversation.last_message_number, @sender_id::uuid, @recipient_id::uuid,
           @body::text, @has_image::boolean, sqlc.narg(ad_id)::uuid, sqlc.narg(idempotency_key)::text, array_to_tsvector(@search_terms::text[])
    FROM conversation
    RETURNING conversation_id, message_number, sender_id, recipient_id, created_at
), member AS (
    INSERT INTO conversation_members (user_id, other_user_id, conversation_id, unread_count, last_message_at)
    SELECT message.sender_id, message.recipient_id, message.conversation_id, 0, message.created_at FROM message
    UNION ALL
    SELECT message.recipient_id, message.sender_id, message.conversation_id, 1, message.created_at FROM message
    ON CONFLICT (user_id, other_user_id) DO UPDATE
    SET archived = false, last_message_at = excluded.last_message_at,
        unread_count = conversation_members.unread_count + excluded.unread_count
)
SELECT message.message_number, message.created_at FROM message;

-- name: ListMessages :many
SELECT message.id, message.message_number, message.sender_id, message.body, message.has_image, message.ad_id, message.idempotency_key, message.created_at
FROM visible_messages(@viewer_id::uuid) message
WHERE message.conversation_id = (
        SELECT member.conversation_id FROM conversation_members member
        WHERE member.user_id = @viewer_id::uuid AND member.other_user_id = @other_user_id::uuid)
  AND message.message_number > @after_message_number::integer
ORDER BY message.message_number
LIMIT 21;

-- name: GetMessage :one
SELECT message.id, message.message_number, message.sender_id, message.body, message.has_image, message.ad_id, message.idempotency_key, message.created_at
FROM visible_messages(@viewer_id::uuid) message WHERE message.id = @id::uuid;

-- name: SearchMessages :many
SELECT matched.id, matched.sender_id, matched.body, matched.created_at, member.other_user_id
FROM visible_conversations(@viewer_id::uuid) member
JOIN messages matched ON matched.id = ANY (ARRAY(
    SELECT message.id FROM visible_messages(@viewer_id::uuid) message
    WHERE message.conversation_id = member.conversation_id
      AND message.search_vector @@ (SELECT nullif(@search_query::text, '')::tsquery)
      AND (message.created_at, message.id) < (@after_time::timestamptz, @after_id::uuid)
    ORDER BY message.message_number DESC LIMIT 21))
ORDER BY matched.created_at DESC, matched.id DESC
LIMIT 21;

-- name: SetMessageHidden :one
UPDATE messages SET hidden = @hidden WHERE id = @id RETURNING conversation_id, sender_id, recipient_id;
