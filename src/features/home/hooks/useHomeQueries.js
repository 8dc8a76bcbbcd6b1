import { useQuery } from "@tanstack/react-query";
import { useRealtimeEvent } from "@shared/realtime";
import { HOME_FEED_KEY, MENU_COUNTS_KEY } from "../services/homeQueryKeys";
import { fetchHomeFeed, fetchMenuCounts } from "../services/homeRequests";

export function useHomeFeed() {
  const feedQuery = useQuery({
    queryKey: HOME_FEED_KEY,
    queryFn: fetchHomeFeed,
    meta: { hasReadMarks: true, isRealtime: true },
  });
  // Each tile applies a new score itself. Any other change may start or end a live match.
  useRealtimeEvent("match:update", ({ isScoreOnly }) => {
    if (!isScoreOnly) feedQuery.refetch();
  });
  return feedQuery;
}

export function useMenuCounts() {
  return useQuery({ queryKey: MENU_COUNTS_KEY, queryFn: fetchMenuCounts });
}
