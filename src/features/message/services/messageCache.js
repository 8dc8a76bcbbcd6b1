import { getPageNumber, queryClient, restartQueries } from "@shared/query";
import {
  buildConversationKey,
  buildMessagePageKey,
  CONVERSATION_LISTS_KEY,
  OVERVIEW_KEY,
} from "./messageQueryKeys";

export function refetchConversation(userId) {
  restartQueries(OVERVIEW_KEY);
  restartQueries(buildConversationKey(userId));
}

export function refetchMessage(userId, messageNumber) {
  refetchConversation(userId);
  restartQueries(buildMessagePageKey(userId, getPageNumber(messageNumber)));
}

/** Shows a sent message at once. The refetch adds any message that arrived just before it. */
export function addSentMessage(userId, message) {
  const { messageNumber } = message;
  queryClient.setQueryData(
    buildMessagePageKey(userId, getPageNumber(messageNumber)),
    (messages = []) => [
      ...messages.filter((other) => other.messageNumber < messageNumber),
      message,
      ...messages.filter((other) => other.messageNumber > messageNumber),
    ],
  );
  queryClient.setQueryData(
    buildConversationKey(userId),
    (conversation) =>
      conversation && {
        ...conversation,
        lastMessageNumber: Math.max(conversation.lastMessageNumber, messageNumber),
      },
  );
  refetchMessage(userId, messageNumber);
}

export function removeListedConversation(userId) {
  const removeFromPage = (page) => ({
    ...page,
    items: page.items.filter(({ user }) => user.id !== userId),
  });
  queryClient.setQueriesData(
    { queryKey: CONVERSATION_LISTS_KEY },
    (data) => data && { ...data, pages: data.pages.map(removeFromPage) },
  );
}
