import { useQueries } from "@tanstack/react-query";
import { useState } from "react";

export const ITEMS_PER_PAGE = 20;

export function getPageNumber(itemNumber) {
  return Math.max(1, Math.ceil(itemNumber / ITEMS_PER_PAGE));
}

function combinePages(results) {
  return {
    items: results.flatMap(({ data }) => data ?? []),
    pages: results.map(({ data, error, isError, isPaused, refetch }) => ({
      itemCount: data?.length,
      error,
      isError,
      isPaused,
      refetch,
    })),
  };
}

const findUnloadedPage = (pages) => pages.find((page) => page.itemCount === undefined);

/**
 * Loads a growing range of pages of numbered items. A page is a fixed range of numbers, so an item is
 * in one cache entry wherever the list opens. Removed items make a page shorter, possibly empty.
 *
 * `query` is for QueryBoundary. `previousPage` and `nextPage` are set while that page is not loaded.
 *
 * @template Item
 * @param {object} options
 * @param {(pageNumber: number) => unknown[]} options.buildPageKey
 * @param {(afterNumber: number) => Promise<{ items: Item[] }>} options.fetchPage
 * @param {(item: Item) => number} options.getItemNumber
 * @param {number} options.startNumber The item at which the list opens. Later changes are ignored.
 * @param {number} options.lastNumber
 * @param {number} options.screenItemCount The most items that fit on the screen.
 * @param {object} [options.meta] The meta of each page's query.
 */
export function usePageRange({
  buildPageKey,
  fetchPage,
  getItemNumber,
  startNumber,
  lastNumber,
  screenItemCount,
  meta,
}) {
  const [initialRange] = useState({
    // A previous page that arrives during the list's first scroll would shift its position.
    first: Math.max(1, getPageNumber(startNumber) - 1),
    // The items after the start must fill the screen for it to scroll to the top.
    last: getPageNumber(Math.max(startNumber, Math.min(startNumber + screenItemCount, lastNumber))),
  });
  const [firstPageNumber, setFirstPageNumber] = useState(initialRange.first);
  // It can be one page past the end, so that the page that a new item starts is loaded too.
  const [requestedPageNumber, setRequestedPageNumber] = useState(
    getPageNumber(startNumber + screenItemCount),
  );
  const pageCount = Math.max(initialRange.last, getPageNumber(lastNumber));
  const lastPageNumber = Math.min(requestedPageNumber, pageCount);

  const buildPageQuery = (pageNumber) => ({
    queryKey: buildPageKey(pageNumber),
    queryFn: async () => {
      const page = await fetchPage((pageNumber - 1) * ITEMS_PER_PAGE);
      return page.items.filter((item) => getPageNumber(getItemNumber(item)) === pageNumber);
    },
    meta,
  });
  const { items, pages } = useQueries({
    queries: Array.from({ length: lastPageNumber - firstPageNumber + 1 }, (_, index) =>
      buildPageQuery(firstPageNumber + index),
    ),
    combine: combinePages,
  });
  const initialStartIndex = initialRange.first - firstPageNumber;
  const initialEndIndex = initialRange.last - firstPageNumber + 1;
  const previousPage = findUnloadedPage(pages.slice(0, initialStartIndex));
  const nextPage = findUnloadedPage(pages.slice(initialEndIndex));

  function loadPreviousPage() {
    if (!previousPage && firstPageNumber > 1 && lastNumber > 0) {
      setFirstPageNumber(firstPageNumber - 1);
    }
  }

  function loadNextPage() {
    if (!nextPage && requestedPageNumber === lastPageNumber) {
      setRequestedPageNumber(lastPageNumber + 1);
    }
  }

  // An empty page adds no rows, so the list would not ask for another one.
  if (pages[0].itemCount === 0) loadPreviousPage();
  if (pages.at(-1).itemCount === 0) loadNextPage();

  return {
    query: findUnloadedPage(pages.slice(initialStartIndex, initialEndIndex)) ?? { data: items },
    previousPage,
    nextPage,
    loadPreviousPage,
    loadNextPage,
  };
}
