import { buildParagraph, buildUserSummary, generateId } from "./common";

const CREATED_AT = "2027-01-09T18:00:00Z";

export function buildConversation(fields) {
  return {
    user: buildUserSummary(),
    canSend: true,
    isArchived: false,
    lastMessageNumber: 0,
    lastReadMessageNumber: 0,
    ...fields,
  };
}

export function buildConversationSummary(fields) {
  return {
    id: generateId(),
    user: buildUserSummary(),
    isArchived: false,
    unreadCount: 0,
    lastMessage: { isOwn: false, text: "Are you in?", hasImage: false, createdAt: CREATED_AT },
    ...fields,
  };
}

export function buildMessage({ body, ...fields }) {
  return {
    id: generateId(),
    messageNumber: 1,
    isOwn: false,
    bodyNodes: [buildParagraph(body)],
    plainText: body,
    images: [],
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildNotification(fields) {
  return {
    id: generateId(),
    type: "reply",
    targetType: "post",
    targetId: generateId(),
    actor: buildUserSummary(),
    subject: "Your best LAN memory",
    isRead: false,
    createdAt: CREATED_AT,
    ...fields,
  };
}
