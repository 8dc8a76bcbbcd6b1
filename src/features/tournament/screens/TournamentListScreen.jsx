import Trophy from "lucide-react-native/icons/trophy";
import { View } from "react-native";
import { TOURNAMENT_STATUS_LABELS, TournamentCard } from "@features/esport";
import {
  CardSkeleton,
  IconButton,
  PaginatedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SegmentTabs,
} from "@shared/components";
import { useRouteTabs } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { buildOptions } from "@shared/options";
import { useStaffAddAction } from "@shared/session";
import { useTournamentList } from "../hooks/useTournamentQueries";

const TABS = buildOptions({ all: "All", ...TOURNAMENT_STATUS_LABELS });

const EMPTY_STATES = {
  all: { title: "No tournaments yet", message: "The first one appears here when it is announced." },
  upcoming: {
    title: "No upcoming tournaments",
    message: "The next one appears here when it is announced.",
  },
  live: { title: "No live tournaments", message: "Look under Upcoming for the next one." },
  finished: {
    title: "No finished tournaments",
    message: "Past brackets and champions appear here.",
  },
};

export function TournamentListScreen() {
  const { selectedTab, tabProps } = useRouteTabs(TABS);
  const addAction = useStaffAddAction("New tournament", () => openScreen("TournamentEditor"));
  const tournamentsQuery = useTournamentList(
    selectedTab.value === "all" ? undefined : selectedTab.value,
  );
  const header = (
    <ScreenHeader title="Tournaments">{addAction && <IconButton {...addAction} />}</ScreenHeader>
  );
  return (
    <Screen glow="violet" header={header}>
      <SegmentTabs {...tabProps} />
      <QueryBoundary query={tournamentsQuery} skeleton={<CardSkeleton />}>
        <PaginatedList
          key={selectedTab.value}
          query={tournamentsQuery}
          emptyState={{ icon: Trophy, action: addAction, ...EMPTY_STATES[selectedTab.value] }}
          ListHeaderComponent={<View className="h-2.5" />}
          renderItem={({ item }) => (
            <TournamentCard
              tournament={item}
              onPress={() => openScreen("Tournament", { tournamentId: item.id })}
            />
          )}
        />
      </QueryBoundary>
    </Screen>
  );
}
