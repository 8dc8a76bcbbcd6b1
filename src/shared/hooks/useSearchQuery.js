import { useEffect, useState } from "react";
import { countCharacters } from "../format";

const MIN_QUERY_LENGTH = 2;
const DEBOUNCE_DELAY_MS = 250;

/** Returns the trimmed text of a search field, or "" when it is too short to search. */
export function parseSearchQuery(text) {
  return countCharacters(text.trim()) < MIN_QUERY_LENGTH ? "" : text.trim();
}

/** Returns parseSearchQuery(text) once typing pauses, and "" at once. */
export function useSearchQuery(text) {
  const query = parseSearchQuery(text);
  const [debouncedQuery, setDebouncedQuery] = useState(query);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);

  return query === "" ? "" : debouncedQuery;
}
