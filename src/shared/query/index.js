export { mapPageItems, usePaginatedQuery } from "./pagination";
export { clearQueryCache, queryClient } from "./queryClient";
export { useIdempotentMutation } from "./useIdempotentMutation";
export { useRefetchOnFocus } from "./useRefetchOnFocus";
