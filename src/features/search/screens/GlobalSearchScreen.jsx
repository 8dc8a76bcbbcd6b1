import { useState } from "react";
import { Keyboard } from "react-native";
import { Screen, ScreenHeader, SearchField, SegmentTabs } from "@shared/components";
import { parseSearchQuery, useDisclosure, useSearchQuery } from "@shared/hooks";
import { buildDefinitionOptions } from "@shared/options";
import { AuthorPicker } from "../components/AuthorPicker";
import { FilterBar } from "../components/FilterBar";
import { RecentSearchList } from "../components/RecentSearchList";
import { ResultList } from "../components/ResultList";
import { useRecentSearches } from "../hooks/useRecentSearches";
import { buildFilterParams, SEARCH_TYPES } from "../services/searchTypes";

const TYPE_OPTIONS = buildDefinitionOptions(SEARCH_TYPES);

export function GlobalSearchScreen() {
  const [searchText, setSearchText] = useState("");
  const [type, setType] = useState("topics");
  const [filters, setFilters] = useState({});
  const authorPicker = useDisclosure();
  const searchQuery = useSearchQuery(searchText);
  const { addQuery } = useRecentSearches();
  const { hasFilters, hasSections, openResult } = SEARCH_TYPES[type];
  const filterParams = buildFilterParams(type, filters);
  const isFiltered = Object.values(filterParams).some(Boolean);

  function recordQuery() {
    const typedQuery = parseSearchQuery(searchText);
    if (typedQuery) addQuery(typedQuery);
  }

  function selectResult(result) {
    Keyboard.dismiss();
    recordQuery();
    openResult(result);
  }

  function selectAuthor(author) {
    setFilters({ ...filters, author });
    authorPicker.onClose();
  }

  if (authorPicker.isOpen) {
    return <AuthorPicker onSelect={selectAuthor} onCancel={authorPicker.onClose} />;
  }
  return (
    <Screen glow="blue" header={<ScreenHeader title="Search" leading="none" />}>
      <SearchField
        placeholder="Search Homespawn"
        className="mx-4 mb-1"
        value={searchText}
        onChangeText={setSearchText}
        onSubmitEditing={recordQuery}
      />
      <SegmentTabs options={TYPE_OPTIONS} value={type} onChange={setType} />
      {searchQuery ? (
        <>
          {hasFilters && (
            <FilterBar
              filters={filters}
              hasSections={hasSections}
              onChange={setFilters}
              onPickAuthor={authorPicker.onOpen}
            />
          )}
          <ResultList
            criteria={{ type, q: searchQuery, ...filterParams }}
            emptyAction={
              isFiltered && {
                label: "Clear filters",
                variant: "secondary",
                onPress: () => setFilters({}),
              }
            }
            onSelect={selectResult}
          />
        </>
      ) : (
        <RecentSearchList onSelect={setSearchText} />
      )}
    </Screen>
  );
}
