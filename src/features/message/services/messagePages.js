import { buildMessagePageKey } from "./messageQueryKeys";
import { fetchMessagePage } from "./messageRequests";

const MESSAGES_PER_PAGE = 20;

export function getPageNumber(messageNumber) {
  return Math.max(1, Math.ceil(messageNumber / MESSAGES_PER_PAGE));
}

/** A page is a fixed range of message numbers, so a message is in one cache entry however it arrived. */
export function buildMessagePageQuery(userId, pageNumber) {
  return {
    queryKey: buildMessagePageKey(userId, pageNumber),
    queryFn: async () => {
      const { items } = await fetchMessagePage(userId, (pageNumber - 1) * MESSAGES_PER_PAGE);
      return items.filter((message) => getPageNumber(message.messageNumber) === pageNumber);
    },
    meta: { isRealtime: true },
  };
}
