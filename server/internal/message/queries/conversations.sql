-- name: ListConversations :many
SELECT member.conversation_id, member.other_user_id, member.archived, member.unread_count, member.last_message_at,
       last_message.sender_id, last_message.body, last_message.has_image
FROM visible_conversations(@viewer_id::uuid) member
JOIN messages last_message ON last_message.id = (
    SELECT message.id FROM visible_messages(@viewer_id::uuid) message
    WHERE message.conversation_id = member.conversation_id ORDER BY message.message_number DESC LIMIT 1)
WHERE member.archived = @archived::boolean AND member.unread_count >= @min_unread_count::integer
  AND (member.last_message_at, member.conversation_id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY member.last_message_at DESC, member.conversation_id DESC
LIMIT 21;

-- name: GetConversation :one
SELECT (other.deleted_at IS NULL AND get_relationship_status(@viewer_id::uuid, other.id) = 'friends')::boolean AS can_send,
       coalesce(member.archived, false)::boolean AS archived,
       coalesce(member.last_read_message_number, 0)::integer AS last_read_message_number,
       coalesce(conversation.last_message_number, 0)::integer AS last_message_number
FROM users other
LEFT JOIN visible_conversations(@viewer_id::uuid) member ON member.other_user_id = other.id
LEFT JOIN conversations conversation ON conversation.id = member.conversation_id
WHERE other.id = @other_user_id::uuid;

-- name: CountUnreadMessages :one
SELECT coalesce(sum(member.unread_count), 0)::bigint FROM visible_conversations(@viewer_id::uuid) member WHERE NOT member.archived;

-- name: SetConversationArchived :execrows
UPDATE conversation_members SET archived = @archived WHERE user_id = @user_id AND other_user_id = @other_user_id;

-- name: AdvanceReadPosition :execrows
UPDATE conversation_members member
SET last_read_message_number = greatest(member.last_read_message_number, least(@message_number::integer, conversation.last_message_number))
FROM conversations conversation
WHERE conversation.id = member.conversation_id AND member.user_id = @user_id AND member.other_user_id = @other_user_id;

-- name: LockUnreadCount :one
SELECT unread_count FROM conversation_members WHERE user_id = @user_id AND other_user_id = @other_user_id FOR NO KEY UPDATE;

-- name: LockConversation :exec
SELECT FROM conversations WHERE id = @id FOR NO KEY UPDATE;

-- name: UpdateConversationCounters :exec
SELECT update_conversation_counters(@user_id::uuid, @other_user_id::uuid);
