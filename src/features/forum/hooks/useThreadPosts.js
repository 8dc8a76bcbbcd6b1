import { useQueries } from "@tanstack/react-query";
import { useState } from "react";
import { buildPostPageQuery, getPageNumber } from "../services/threadPages";

const MAX_POSTS_ON_SCREEN = 8;

const selectPageState = ({ data, error, isError, isPaused, refetch }) => ({
  postCount: data?.length,
  error,
  isError,
  isPaused,
  refetch,
});

function combinePages(results) {
  return {
    posts: results.flatMap((result) => result.data ?? []),
    pages: results.map(selectPageState),
  };
}

const isLoaded = (page) => page.postCount !== undefined;

/**
 * Loads a growing range of a thread's pages around startPostNumber. The page before it is loaded
 * from the start, because a page that arrives during the list's first scroll shifts its position.
 *
 * `query` is for QueryBoundary. `previousPage` and `nextPage` describe a page that is not loaded yet.
 */
export function useThreadPosts(topic, startPostNumber) {
  const startPageNumber = getPageNumber(startPostNumber);
  const pageCount = Math.max(startPageNumber, getPageNumber(topic.lastPostNumber));
  const [initialRange] = useState({
    first: Math.max(1, startPageNumber - 1),
    // The posts after the start must fill the screen for it to scroll to the top.
    last: Math.min(pageCount, getPageNumber(startPostNumber + MAX_POSTS_ON_SCREEN)),
  });
  const [range, setRange] = useState(initialRange);

  const { posts, pages } = useQueries({
    queries: Array.from({ length: range.last - range.first + 1 }, (_, index) =>
      buildPostPageQuery(topic.id, range.first + index),
    ),
    combine: combinePages,
  });
  const [firstPage, lastPage] = [pages[0], pages.at(-1)];

  function loadPreviousPage() {
    if (range.first > 1 && isLoaded(firstPage))
      setRange((current) => ({ ...current, first: range.first - 1 }));
  }
  function loadNextPage() {
    if (range.last < pageCount && isLoaded(lastPage))
      setRange((current) => ({ ...current, last: range.last + 1 }));
  }
  // An empty page adds no rows, so the list would not ask for another one.
  if (firstPage.postCount === 0) loadPreviousPage();
  if (lastPage.postCount === 0) loadNextPage();

  const initialPages = pages.slice(
    initialRange.first - range.first,
    initialRange.last - range.first + 1,
  );
  return {
    query: initialPages.find((page) => !isLoaded(page)) ?? { data: posts },
    previousPage: isLoaded(firstPage) ? null : firstPage,
    nextPage: isLoaded(lastPage) ? null : lastPage,
    loadPreviousPage,
    loadNextPage,
  };
}
