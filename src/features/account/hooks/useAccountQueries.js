import { useQuery } from "@tanstack/react-query";
import { usePaginatedQuery } from "@shared/query";
import { OWN_EMAIL_KEY, SESSIONS_KEY } from "../services/accountQueryKeys";
import { fetchOwnEmail, fetchSessionPage } from "../services/accountRequests";

export function useOwnEmail() {
  return useQuery({ queryKey: OWN_EMAIL_KEY, queryFn: fetchOwnEmail });
}

export function useSessionList() {
  return usePaginatedQuery({ queryKey: SESSIONS_KEY, fetchPage: fetchSessionPage });
}
