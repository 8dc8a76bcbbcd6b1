import { useQuery } from "@tanstack/react-query";
import { FORM_QUERY_OPTIONS } from "@shared/forms";
import { usePaginatedQuery } from "@shared/query";
import { buildAdKey, buildAdListKey, buildEditedAdKey } from "../services/marketplaceQueryKeys";
import { fetchAd, fetchAdPage } from "../services/marketplaceRequests";

export function useAdList(filter) {
  return usePaginatedQuery({
    queryKey: buildAdListKey(filter),
    fetchPage: (after) => fetchAdPage(filter, after),
  });
}

export function useAd(adId) {
  return useQuery({ queryKey: buildAdKey(adId), queryFn: () => fetchAd(adId) });
}

export function useEditedAd(adId) {
  return useQuery({
    queryKey: buildEditedAdKey(adId),
    queryFn: () => fetchAd(adId),
    ...FORM_QUERY_OPTIONS,
  });
}
