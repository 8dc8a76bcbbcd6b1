import { useQuery } from "@tanstack/react-query";
import { usePaginatedQuery } from "@shared/query";
import { useCurrentUser } from "@shared/session";
import {
  buildConversationKey,
  buildConversationListKey,
  buildMessageKey,
  buildSearchKey,
  UNREAD_COUNT_KEY,
} from "../services/messageQueryKeys";
import {
  fetchConversation,
  fetchConversationPage,
  fetchMessage,
  fetchMessageMatchPage,
  fetchUnreadMessageCount,
} from "../services/messageRequests";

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
