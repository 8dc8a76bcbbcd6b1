export { mapPageItems, usePaginatedQuery } from "./pagination";
export { clearQueryCache, queryClient } from "./queryClient";
export { useDeleteResourceRow, useResourceList, useResourceRow } from "./resource";
export { restartQueries } from "./restartQueries";
export { useIdempotentMutation } from "./useIdempotentMutation";
export { getPageNumber, ITEMS_PER_PAGE, usePageRange } from "./usePageRange";
export { useRefetchOnFocus } from "./useRefetchOnFocus";
export { useRequestAction } from "./useRequestAction";
