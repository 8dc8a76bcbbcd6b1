import { useQueries } from "@tanstack/react-query";
import { useState } from "react";
import { buildMessagePageQuery, getPageNumber } from "../services/messagePages";

function combinePages(results) {
  return {
    messages: results.flatMap(({ data }) => data ?? []),
    isFirstPageEmpty: results[0].data?.length === 0,
    missingPages: results.map(({ data, error, isError, isPaused, refetch }) =>
      data ? null : { error, isError, isPaused, refetch },
    ),
  };
}

/**
 * Loads a growing range of pages around startMessageNumber. Once the range reaches the
 * conversation's end, it also takes in every page that new messages add.
 *
 * `query` is for QueryBoundary. `olderPage` and `newerPage` describe a page that is not loaded yet.
 */
export function useConversationMessages(conversation, startMessageNumber) {
  const pageCount = getPageNumber(Math.max(startMessageNumber, conversation.lastMessageNumber));
  const [initialRange] = useState({
    first: Math.max(1, getPageNumber(startMessageNumber) - 1),
    last: Math.min(pageCount, getPageNumber(startMessageNumber) + 1),
  });
  const [firstPageNumber, setFirstPageNumber] = useState(initialRange.first);
  const [maxPageNumber, setMaxPageNumber] = useState(initialRange.last);
  if (maxPageNumber === pageCount) {
    setMaxPageNumber(Infinity);
  }
  const lastPageNumber = Math.max(initialRange.last, Math.min(maxPageNumber, pageCount));

  const { messages, isFirstPageEmpty, missingPages } = useQueries({
    queries: Array.from({ length: lastPageNumber - firstPageNumber + 1 }, (_, index) =>
      buildMessagePageQuery(conversation.user.id, firstPageNumber + index),
    ),
    combine: combinePages,
  });
  const [olderPage, newerPage] = [missingPages[0], missingPages.slice(1).find(Boolean)];
  const missingInitialPage = missingPages
    .slice(initialRange.first - firstPageNumber, initialRange.last - firstPageNumber + 1)
    .find(Boolean);
  const isAtEnd = maxPageNumber === Infinity;
  // A page of hidden messages adds no rows, so the list would not ask for another one.
  if (isFirstPageEmpty && firstPageNumber > 1 && conversation.lastMessageNumber > 0) {
    setFirstPageNumber(firstPageNumber - 1);
  }

  return {
    query: missingInitialPage ?? { data: messages },
    olderPage,
    newerPage,
    loadOlderPage: () => !olderPage && setFirstPageNumber(Math.max(1, firstPageNumber - 1)),
    loadNewerPage: () => !newerPage && !isAtEnd && setMaxPageNumber(lastPageNumber + 1),
  };
}
