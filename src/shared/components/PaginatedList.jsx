import { FlashList } from "@shopify/flash-list";
import { ActivityIndicator, View } from "react-native";
import { colors } from "../theme/tokens";
import { ActionButton } from "./ActionButton";
import { EmptyPlaceholder } from "./EmptyPlaceholder";
import { Typography } from "./Typography";
import { useRefreshControl } from "./useRefreshControl";

const getItemId = (item) => item.id;
// By default FlashList keeps the old first row at the top, which hides rows that a refresh adds above it.
const UNANCHORED_POSITION = { disabled: true };

/**
 * A FlashList over a query whose data is an array, with pull to refresh and, for usePaginatedQuery, paging.
 * `emptyState` holds EmptyPlaceholder props. Other props go to FlashList. Render it inside QueryBoundary.
 */
export function PaginatedList({ query, emptyState, ...listProps }) {
  const refreshControl = useRefreshControl(query.refetch);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={query.data}
      keyExtractor={getItemId}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={UNANCHORED_POSITION}
      refreshControl={refreshControl}
      ListEmptyComponent={emptyState && <EmptyPlaceholder {...emptyState} />}
      ListFooterComponent={
        query.hasNextPage ? (
          <PageLoadIndicator
            isError={query.isFetchNextPageError}
            isPaused={query.isPaused}
            onRetry={loadNextPage}
          />
        ) : null
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      {...listProps}
    />
  );
}

/** Marks the end of a list that has more pages. */
export function PageLoadIndicator({ isError, isPaused, onRetry }) {
  return (
    <View className="min-h-16 items-center justify-center px-4">
      {isPaused && (
        <Typography variant="footnote" tone="textMuted" className="text-center">
          The rest will load when you’re back online
        </Typography>
      )}
      {!isPaused && isError && (
        <ActionButton
          isCompact
          variant="secondary"
          label="Couldn’t load more. Retry"
          onPress={onRetry}
        />
      )}
      {!isPaused && !isError && (
        <ActivityIndicator aria-label="Loading more" color={colors.textMuted} />
      )}
    </View>
  );
}
