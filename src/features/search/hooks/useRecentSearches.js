import { useCurrentUser } from "@shared/session";
import { useRecentSearchStore } from "../store/useRecentSearchStore";

const MAX_QUERY_COUNT = 10;

export function useRecentSearches() {
  const userId = useCurrentUser()?.id ?? null;
  const storedSearches = useRecentSearchStore();
  const queries = storedSearches.userId === userId ? storedSearches.queries : [];

  const setQueries = (newQueries) => useRecentSearchStore.setState({ userId, queries: newQueries });
  const listOthers = (query) =>
    queries.filter((other) => other.toLowerCase() !== query.toLowerCase());

  return {
    queries,
    addQuery: (query) => setQueries([query, ...listOthers(query)].slice(0, MAX_QUERY_COUNT)),
    removeQuery: (query) => setQueries(listOthers(query)),
    clearQueries: () => setQueries([]),
  };
}
