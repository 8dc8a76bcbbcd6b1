import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useResourceList } from "@shared/query";
import { useCurrentUser } from "@shared/session";
import { buildMemoryCountsKey, PICTURE_OF_DAY_KEY } from "../services/galleryQueryKeys";
import { fetchMemoryCounts, fetchPictureOfDay } from "../services/galleryRequests";
import { DEMOS, TAG_SUGGESTIONS } from "../services/galleryResources";

export function usePictureOfDay() {
  return useQuery({ queryKey: PICTURE_OF_DAY_KEY, queryFn: fetchPictureOfDay });
}

export function useMemoryCounts(year) {
  return useQuery({ queryKey: buildMemoryCountsKey(year), queryFn: () => fetchMemoryCounts(year) });
}

/** `order` is `{ sort, isDescending }`. The previous rows stay until those of new arguments have loaded. */
export function useDemoList(year, order, searchQuery) {
  const demosQuery = useResourceList(
    DEMOS,
    { year, ...order, q: searchQuery || undefined },
    { placeholderData: keepPreviousData, meta: { isPersisted: !searchQuery } },
  );
  return demosQuery.isPlaceholderData && demosQuery.isPaused
    ? { ...demosQuery, data: undefined }
    : demosQuery;
}

export function useTagSuggestions() {
  return useResourceList(TAG_SUGGESTIONS, {}, { enabled: useCurrentUser() !== null, staleTime: 0 });
}
