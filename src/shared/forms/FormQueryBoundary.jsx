import { useState } from "react";
import { QueryBoundary, Screen, ScreenHeader, Skeleton, SkeletonBlock } from "../components";

/** For a query that only a form uses: it is loaded anew each time the form opens. */
export const FORM_QUERY_OPTIONS = { gcTime: 0, meta: { isPersisted: false } };

/**
 * Renders `children(data)`, a FormScreen, once query has current data. A form reads its
 * default values once, so starting from a cached copy would save stale values.
 */
export function FormQueryBoundary({ query, title, glow, children }) {
  // Once shown, the form stays mounted during later refetches, so that it keeps its input.
  const [isFormShown, setIsFormShown] = useState(false);
  if (!isFormShown && query.data !== undefined && !query.isFetching) {
    setIsFormShown(true);
  }
  if (isFormShown && query.data !== undefined) {
    return children(query.data);
  }
  const { error, isPaused, refetch } = query;
  return (
    <Screen glow={glow} header={<ScreenHeader isCompact title={title} leading="close" />}>
      <QueryBoundary query={{ error, isPaused, refetch }} skeleton={<FormSkeleton />} />
    </Screen>
  );
}

function FormSkeleton() {
  return (
    <Skeleton className="gap-3 px-4 pt-2">
      <SkeletonBlock className="h-[58px] rounded-control" />
      <SkeletonBlock className="h-[58px] rounded-control" />
      <SkeletonBlock className="h-36 rounded-control" />
    </Skeleton>
  );
}
