import { useQuery } from "@tanstack/react-query";
import { usePageRange, usePaginatedQuery } from "@shared/query";
import { useCurrentUser } from "@shared/session";
import {
  buildConversationKey,
  buildConversationListKey,
  buildMessageKey,
  buildMessagePageKey,
  buildSearchKey,
  UNREAD_COUNT_KEY,
} from "../services/messageQueryKeys";
import {
  fetchConversation,
  fetchConversationPage,
  fetchMessage,
  fetchMessageMatchPage,
  fetchMessagePage,
  fetchUnreadMessageCount,
} from "../services/messageRequests";

const MAX_MESSAGES_ON_SCREEN = 20;

export function useConversations(filter) {
  return usePaginatedQuery({
    queryKey: buildConversationListKey(filter),
    fetchPage: (after) => fetchConversationPage(filter, after),
    meta: { isRealtime: true },
  });
}

export function useUnreadMessageCount() {
  return useQuery({
    queryKey: UNREAD_COUNT_KEY,
    queryFn: fetchUnreadMessageCount,
    enabled: useCurrentUser() !== null,
    meta: { isRealtime: true },
  }).data?.count;
}

export function useConversation(userId) {
  return useQuery({
    queryKey: buildConversationKey(userId),
    queryFn: () => fetchConversation(userId),
    meta: { isRealtime: true },
  });
}

export function useConversationMessages({ user, lastMessageNumber }, startMessageNumber) {
  return usePageRange({
    buildPageKey: (pageNumber) => buildMessagePageKey(user.id, pageNumber),
    fetchPage: (after) => fetchMessagePage(user.id, after),
    getItemNumber: (message) => message.messageNumber,
    startNumber: startMessageNumber,
    lastNumber: lastMessageNumber,
    screenItemCount: MAX_MESSAGES_ON_SCREEN,
    meta: { isRealtime: true },
  });
}

export function useMessage(messageId) {
  return useQuery({
    queryKey: buildMessageKey(messageId),
    queryFn: () => fetchMessage(messageId),
    enabled: messageId !== undefined,
    meta: { isPersisted: false },
  });
}

export function useMessageSearch(query) {
  return usePaginatedQuery({
    queryKey: buildSearchKey(query),
    fetchPage: (after) => fetchMessageMatchPage(query, after),
    meta: { isPersisted: false },
  });
}
