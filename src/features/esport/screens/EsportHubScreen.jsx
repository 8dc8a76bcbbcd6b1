import MapIcon from "lucide-react-native/icons/map";
import Pencil from "lucide-react-native/icons/pencil";
import Radio from "lucide-react-native/icons/radio";
import Swords from "lucide-react-native/icons/swords";
import Target from "lucide-react-native/icons/target";
import {
  ActionButton,
  IconButton,
  ListDetailLayout,
  Screen,
  ScreenHeader,
  SegmentTabs,
  StaffButton,
  useDetailSelection,
} from "@shared/components";
import { useIsLargeText, useRouteTabs } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { useIsModerator } from "@shared/session";
import { PlayersTab, TeamsTab, TournamentsTab } from "../components/DirectoryTabs";
import { MatchList } from "../components/MatchList";
import { MatchView } from "../components/MatchView";
import { RankingsTab } from "../components/RankingsTab";
import { TransfersTab } from "../components/TransfersTab";

const TABS = [
  { value: "live", label: "Live", Content: LiveTab },
  { value: "results", label: "Results", Content: ResultsTab },
  { value: "rankings", label: "Rankings", Content: RankingsTab },
  { value: "teams", label: "Teams", Content: TeamsTab },
  { value: "players", label: "Players", Content: PlayersTab },
  { value: "transfers", label: "Transfers", Content: TransfersTab },
  { value: "tournaments", label: "Tournaments", Content: TournamentsTab },
];

const NO_SELECTION_STATE = {
  icon: Swords,
  title: "Pick a match",
  message: "Matches from Live and Results open here.",
};

export function EsportHubScreen() {
  const { selectedTab, tabProps } = useRouteTabs(TABS);
  const { selectedParams, openDetail } = useDetailSelection("Match");
  return (
    <ListDetailLayout
      emptyState={NO_SELECTION_STATE}
      detail={selectedParams && <MatchView key={selectedParams.matchId} {...selectedParams} />}
    >
      <Screen glow="violet" header={<HubHeader />}>
        <SegmentTabs {...tabProps} />
        <selectedTab.Content selectedMatchId={selectedParams?.matchId} onOpen={openDetail} />
      </Screen>
    </ListDetailLayout>
  );
}

function HubHeader() {
  const isLargeText = useIsLargeText();
  const isModerator = useIsModerator();
  const picksProps = { icon: Target, label: "My picks", onPress: () => openScreen("Predictions") };
  return (
    <ScreenHeader title="Esport">
      <StaffButton icon={Pencil} label="Manage esport" onPress={() => openScreen("EsportAdmin")} />
      <IconButton icon={MapIcon} size={20} label="Maps" onPress={() => openScreen("GameMapList")} />
      {isLargeText || isModerator ? (
        <IconButton size={20} {...picksProps} />
      ) : (
        <ActionButton isCompact variant="outline" className="ml-1 mr-2" {...picksProps} />
      )}
    </ScreenHeader>
  );
}

function LiveTab(selectionProps) {
  return (
    <MatchList
      {...selectionProps}
      featuresLiveMatch
      path="/matches"
      emptyState={{
        icon: Radio,
        title: "No matches right now",
        message: "Live and upcoming matches appear here.",
      }}
    />
  );
}

function ResultsTab(selectionProps) {
  return (
    <MatchList
      {...selectionProps}
      path="/match-results"
      emptyState={{
        icon: Swords,
        title: "No results yet",
        message: "Finished matches appear here.",
      }}
    />
  );
}
