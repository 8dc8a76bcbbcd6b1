import { fetchJson, sendJson } from "@shared/http";
/** @import * as Api from "@shared/http/schema" */

/** @returns {Promise<Api.ConversationPage>} */
export function fetchConversationPage(filter, after) {
  return fetchJson("/conversations", { filter, after });
}

/** @returns {Promise<Api.UnreadMessageCount>} */
export function fetchUnreadMessageCount() {
  return fetchJson("/unread-message-count");
}

/** @returns {Promise<Api.Conversation>} */
export function fetchConversation(userId) {
  return fetchJson(`/users/${userId}/conversation`);
}

export function setConversationArchived(userId, isArchived) {
  return sendJson(isArchived ? "PUT" : "DELETE", `/users/${userId}/conversation/archive`);
}

export function setConversationReadPosition(userId, messageNumber) {
  return sendJson("PUT", `/users/${userId}/conversation/read`, { messageNumber });
}

/** @returns {Promise<Api.MessagePage>} */
export function fetchMessagePage(userId, afterMessageNumber) {
  return fetchJson(`/users/${userId}/conversation/messages`, { after: afterMessageNumber });
}

/** @returns {Promise<Api.Message>} */
export function fetchMessage(messageId) {
  return fetchJson(`/messages/${messageId}`);
}

/**
 * @param {Api.MessageInput} input
 * @returns {Promise<Api.Message>}
 */
export function createMessage(input, idempotencyKey) {
  return sendJson("POST", "/messages", input, idempotencyKey);
}

/** @returns {Promise<Api.MessageMatchPage>} */
export function fetchMessageMatchPage(query, after) {
  return fetchJson("/message-search", { q: query, after });
}
