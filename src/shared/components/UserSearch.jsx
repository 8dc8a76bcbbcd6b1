import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import { useState } from "react";
import { ScrollView } from "react-native";
import { useSearchQuery } from "../hooks";
import { fetchJson } from "../http";
import { usePaginatedQuery } from "../query";
import { PaginatedList } from "./PaginatedList";
import { QueryBoundary } from "./QueryBoundary";
import { SearchField } from "./SearchField";

const EMPTY_STATE = {
  isCompact: true,
  icon: UserRoundSearch,
  title: "Nobody by that name",
  message: "They may have had another nickname back then.",
};

/** A search field above `renderUser(user)` for each match. Children are shown until there is a query. */
export function UserSearch({ autoFocus, renderUser, children }) {
  const [searchText, setSearchText] = useState("");
  const searchQuery = useSearchQuery(searchText);
  return (
    <>
      <SearchField
        autoFocus={autoFocus}
        placeholder="Search members"
        className="mx-4"
        value={searchText}
        onChangeText={setSearchText}
      />
      {searchQuery ? (
        <MatchingUsers searchQuery={searchQuery} renderUser={renderUser} />
      ) : (
        <ScrollView keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      )}
    </>
  );
}

function MatchingUsers({ searchQuery, renderUser }) {
  const resultsQuery = usePaginatedQuery({
    queryKey: ["userSearch", searchQuery],
    fetchPage: (after, signal) =>
      fetchJson("/search", { type: "users", q: searchQuery, after }, { signal }),
    meta: { isPersisted: false },
  });
  return (
    <QueryBoundary query={resultsQuery}>
      <PaginatedList
        query={resultsQuery}
        emptyState={EMPTY_STATE}
        renderItem={({ item }) => renderUser(item.user)}
      />
    </QueryBoundary>
  );
}
