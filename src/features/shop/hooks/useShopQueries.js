import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { usePaginatedQuery } from "@shared/query";
import { refreshCurrentUser, useCurrentUser } from "@shared/session";
import { POINT_ENTRIES_KEY, SHOP_ITEMS_KEY } from "../services/shopQueryKeys";
import { fetchPointEntryPage, fetchShopItems } from "../services/shopRequests";

export function useShopItems() {
  return useQuery({
    queryKey: SHOP_ITEMS_KEY,
    queryFn: fetchShopItems,
    select: (list) => list.items,
  });
}

export function usePointEntries() {
  return usePaginatedQuery({
    queryKey: POINT_ENTRIES_KEY,
    fetchPage: fetchPointEntryPage,
    staleTime: 0,
  });
}

/** Returns the signed-in user's points. It refreshes them on mount, since posts and predictions change them. */
export function useBalance() {
  useEffect(() => {
    refreshCurrentUser();
  }, []);
  return useCurrentUser()?.points;
}
