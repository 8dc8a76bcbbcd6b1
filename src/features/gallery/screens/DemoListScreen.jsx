import FilePlay from "lucide-react-native/icons/file-play";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import {
  Card,
  ChipGroup,
  PaginatedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SearchField,
  StaffButton,
} from "@shared/components";
import { useSearchQuery } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { DEFAULT_DEMO_ORDER, DemoRow, DemoTableHeader } from "../components/DemoTable";
import { useDemoList } from "../hooks/useGalleryQueries";
import { YEAR_FILTER_OPTIONS } from "../services/years";

const NO_RESULTS_STATE = { title: "No demos found", message: "Try another year, or fewer words." };
const NO_DEMOS_STATE = {
  title: "No demos yet",
  message: "Recordings of old matches will be kept here.",
};

export function DemoListScreen({ route }) {
  const [year, setYear] = useState(route.params?.year);
  const [order, setOrder] = useState(DEFAULT_DEMO_ORDER);
  const [searchText, setSearchText] = useState("");
  const searchQuery = useSearchQuery(searchText);
  const demosQuery = useDemoList(year, order, searchQuery);

  const header = (
    <ScreenHeader title="Demos">
      <StaffButton icon={Plus} label="New demo" onPress={() => openScreen("DemoEditor")} />
    </ScreenHeader>
  );
  return (
    <Screen glow="ember" header={header}>
      <SearchField
        autoFocus={Boolean(route.params?.isSearchFocused)}
        placeholder="Team, player, map or event"
        className="mx-4 mb-1"
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChipGroup options={YEAR_FILTER_OPTIONS} value={year} onChange={setYear} />
      <Card className="mx-4 mb-3 mt-1.5 flex-1">
        <DemoTableHeader order={order} onChange={setOrder} />
        <QueryBoundary query={demosQuery}>
          <PaginatedList
            key={JSON.stringify([year, order, searchQuery])}
            query={demosQuery}
            emptyState={{
              isCompact: true,
              icon: FilePlay,
              ...(year || searchQuery ? NO_RESULTS_STATE : NO_DEMOS_STATE),
            }}
            renderItem={({ item }) => <DemoRow item={item} />}
          />
        </QueryBoundary>
      </Card>
    </Screen>
  );
}
