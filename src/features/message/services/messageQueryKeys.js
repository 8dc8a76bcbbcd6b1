const MESSAGE_KEY = ["message"];

/** The queries that any conversation's change affects. */
export const OVERVIEW_KEY = [...MESSAGE_KEY, "overview"];
export const CONVERSATION_LISTS_KEY = [...OVERVIEW_KEY, "list"];
export const UNREAD_COUNT_KEY = [...OVERVIEW_KEY, "unreadCount"];

export const buildConversationListKey = (filter) => [...CONVERSATION_LISTS_KEY, filter];
export const buildSearchKey = (query) => [...OVERVIEW_KEY, "search", query];
export const buildConversationKey = (userId) => [...MESSAGE_KEY, "conversation", userId];
export const buildMessagePageKey = (userId, pageNumber) => [
  ...MESSAGE_KEY,
  "page",
  userId,
  pageNumber,
];
export const buildMessageKey = (messageId) => [...MESSAGE_KEY, "item", messageId];
