import { useQuery } from "@tanstack/react-query";
import { usePaginatedQuery } from "@shared/query";
import {
  AUDIT_LOG_KEY,
  BANS_KEY,
  BLOCKED_TERMS_KEY,
  buildCaseListKey,
} from "../services/moderationQueryKeys";
import {
  fetchAuditPage,
  fetchBanPage,
  fetchBlockedTerms,
  fetchCasePage,
} from "../services/moderationRequests";

// Other moderators change this data, and it holds other users' private content.
const STAFF_OPTIONS = { staleTime: 0, meta: { isPersisted: false } };

export function useModerationCases(filter) {
  return usePaginatedQuery({
    queryKey: buildCaseListKey(filter),
    fetchPage: (after) => fetchCasePage(filter, after),
    ...STAFF_OPTIONS,
  });
}

export function useBans() {
  return usePaginatedQuery({ queryKey: BANS_KEY, fetchPage: fetchBanPage, ...STAFF_OPTIONS });
}

export function useBlockedTerms() {
  return useQuery({ queryKey: BLOCKED_TERMS_KEY, queryFn: fetchBlockedTerms, ...STAFF_OPTIONS });
}

export function useAuditLog() {
  return usePaginatedQuery({
    queryKey: AUDIT_LOG_KEY,
    fetchPage: fetchAuditPage,
    ...STAFF_OPTIONS,
  });
}
