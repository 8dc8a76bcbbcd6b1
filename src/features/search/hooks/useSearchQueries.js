import { useQuery } from "@tanstack/react-query";
import { usePaginatedQuery } from "@shared/query";
import { buildResultListKey, SECTION_OPTIONS_KEY } from "../services/searchQueryKeys";
import { fetchResultPage, fetchSearchableSections } from "../services/searchRequests";

/** A change of criteria cancels the request in progress, because fetchPage uses its signal. */
export function useSearchResults(criteria) {
  return usePaginatedQuery({
    queryKey: buildResultListKey(criteria),
    fetchPage: (after, signal) => fetchResultPage(criteria, after, signal),
    meta: { isPersisted: false },
  });
}

/** @returns {{ value: string, label: string }[]} Empty until the sections are loaded. */
export function useSectionOptions() {
  const { data } = useQuery({ queryKey: SECTION_OPTIONS_KEY, queryFn: fetchSearchableSections });
  return data?.items.map(({ id, title }) => ({ value: id, label: title })) ?? [];
}
