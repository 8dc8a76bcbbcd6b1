import { FlashList } from "@shopify/flash-list";
import { EmptyPlaceholder } from "./EmptyPlaceholder";
import { PageLoadIndicator } from "./PageLoadIndicator";
import { useRefreshControl } from "./useRefreshControl";

const getItemId = (item) => item.id;
// By default FlashList keeps the old first row at the top, which hides rows that a refresh adds above it.
const UNANCHORED_POSITION = { disabled: true };
const CENTERING_STYLE = { flexGrow: 1 };

/**
 * A FlashList over a query whose data is an array, with pull to refresh and, for usePaginatedQuery, paging.
 * `emptyState` holds EmptyPlaceholder props, and `onRefresh` reloads the list's header on a pull.
 * Other props go to FlashList. Render it inside QueryBoundary.
 */
export function PaginatedList({
  query,
  emptyState,
  onRefresh,
  contentContainerStyle,
  ...listProps
}) {
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));
  const { hasNextPage, isFetchNextPageError, isPaused, isRefetching, fetchNextPage } = query;
  const isEmptyStateCentered = query.data?.length === 0 && emptyState && !emptyState.isCompact;

  async function loadNextPage() {
    if (!hasNextPage) return;
    // During a refetch this call only waits for it. Cancelling it would leave the loaded pages stale.
    if (isRefetching) await fetchNextPage({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={query.data}
      contentContainerStyle={[isEmptyStateCentered && CENTERING_STYLE, contentContainerStyle]}
      keyExtractor={getItemId}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={UNANCHORED_POSITION}
      refreshControl={refreshControl}
      ListEmptyComponent={emptyState && <EmptyPlaceholder {...emptyState} />}
      ListFooterComponent={
        hasNextPage ? (
          <PageLoadIndicator
            query={{ isError: isFetchNextPageError, isPaused, refetch: loadNextPage }}
          />
        ) : null
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      {...listProps}
    />
  );
}
