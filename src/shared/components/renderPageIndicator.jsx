import { PageLoadIndicator } from "./PaginatedList";

/** Returns a list header or footer for pageQuery, the query of a page that is not loaded yet, or null without one. */
export function renderPageIndicator(pageQuery) {
  if (!pageQuery) {
    return null;
  }
  const { isError, isPaused, refetch } = pageQuery;
  return <PageLoadIndicator isError={isError} isPaused={isPaused} onRetry={refetch} />;
}
