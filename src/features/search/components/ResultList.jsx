import Search from "lucide-react-native/icons/search";
import { PaginatedList, QueryBoundary } from "@shared/components";
import { useSearchResults } from "../hooks/useSearchQueries";
import { SEARCH_TYPES } from "../services/searchTypes";
import { RESULT_ROWS } from "./ResultRows";

/** `emptyAction` holds the ActionButton props of an empty result. */
export function ResultList({ criteria, emptyAction, onSelect }) {
  const query = useSearchResults(criteria);
  const Row = RESULT_ROWS[criteria.type];
  const emptyState = {
    icon: Search,
    isCompact: true,
    title: `No ${SEARCH_TYPES[criteria.type].noun} found`,
    message: "Try fewer words, or the start of a word.",
    action: emptyAction,
  };
  return (
    <QueryBoundary query={query}>
      <PaginatedList
        key={JSON.stringify(criteria)}
        query={query}
        emptyState={emptyState}
        renderItem={({ item }) => <Row result={item} onPress={() => onSelect(item)} />}
      />
    </QueryBoundary>
  );
}
