import { useSections } from "@features/forum";
import { usePaginatedQuery } from "@shared/query";
import { buildResultListKey } from "../services/searchQueryKeys";
import { fetchResultPage } from "../services/searchRequests";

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
  const { data: sections } = useSections();
  return sections?.map(({ id, title }) => ({ value: id, label: title })) ?? [];
}
