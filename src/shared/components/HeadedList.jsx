import { EmptyPlaceholder } from "./EmptyPlaceholder";
import { PaginatedList } from "./PaginatedList";
import { QueryBoundary } from "./QueryBoundary";

/**
 * A PaginatedList whose `header` scrolls with the rows, and stays while they load or fail.
 * It includes its QueryBoundary. Without `emptyState`, only the header is shown in place of rows.
 */
export function HeadedList({ query, header, skeleton, emptyState, ...listProps }) {
  return (
    <PaginatedList
      query={query}
      data={query.data ?? []}
      emptyState={emptyState}
      ListHeaderComponent={header}
      ListEmptyComponent={
        emptyState && (
          <QueryBoundary query={query} skeleton={skeleton}>
            <EmptyPlaceholder {...emptyState} />
          </QueryBoundary>
        )
      }
      {...listProps}
    />
  );
}
