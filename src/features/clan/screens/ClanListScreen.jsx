import Search from "lucide-react-native/icons/search";
import Shield from "lucide-react-native/icons/shield";
import { useState } from "react";
import { invalidateEsportQueries, useRecordSearch } from "@features/esport";
import {
  HeaderAddButton,
  PaginatedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SearchField,
} from "@shared/components";
import { useSearchQuery } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { ClanRow } from "../components/ClanRow";
import { OwnClans } from "../components/OwnClans";

const NO_RESULTS_STATE = {
  icon: Search,
  title: "No clans found",
  message: "Check the spelling or try a shorter name.",
};
const NO_CLANS_STATE = {
  icon: Shield,
  title: "No clans yet",
  message: "Start the first one and invite your friends.",
  action: { label: "Start a clan", isWrite: true, onPress: () => openScreen("ClanEditor") },
};

export function ClanListScreen() {
  const [searchText, setSearchText] = useState("");
  const searchQuery = useSearchQuery(searchText);
  const clansQuery = useRecordSearch("/clans", searchQuery);

  const header = (
    <ScreenHeader title="Clans">
      <HeaderAddButton isWrite label="New clan" onPress={() => openScreen("ClanEditor")} />
    </ScreenHeader>
  );
  return (
    <Screen glow="violet" header={header}>
      <SearchField
        className="mx-4 my-1"
        placeholder="Search clans"
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryBoundary query={clansQuery}>
        <PaginatedList
          query={clansQuery}
          onRefresh={invalidateEsportQueries}
          emptyState={searchQuery ? NO_RESULTS_STATE : NO_CLANS_STATE}
          ListHeaderComponent={searchQuery ? null : <OwnClans />}
          renderItem={({ item }) => <ClanRow clan={item} />}
        />
      </QueryBoundary>
    </Screen>
  );
}
