import Share from "lucide-react-native/icons/share";
import { View } from "react-native";
import {
  RecordSkeleton,
  TournamentMatchesTab,
  TournamentSummary,
  useTournament,
} from "@features/esport";
import { IconButton, QueryBoundary, Screen, ScreenHeader, SegmentTabs } from "@shared/components";
import { useRouteTabs } from "@shared/hooks";
import { useShareLink } from "@shared/links";
import { useIsModerator } from "@shared/session";
import { BracketTab } from "../components/BracketTab";
import { EntriesTab } from "../components/EntriesTab";
import { TournamentMenu } from "../components/TournamentMenu";
import {
  TournamentCommentsTab,
  TournamentStatisticsTab,
  TournamentTeamsTab,
} from "../components/TournamentTabs";

const MATCHES_TAB = { value: "matches", label: "Matches", Content: TournamentMatchesTab };
const TEAMS_TAB = { value: "teams", label: "Teams", Content: TournamentTeamsTab };
const BRACKET_TAB = { value: "bracket", label: "Bracket", Content: BracketTab };
const ENTRIES_TAB = { ...TEAMS_TAB, Content: EntriesTab };
const COMMON_TABS = [
  { value: "statistics", label: "Stats", Content: TournamentStatisticsTab },
  { value: "comments", label: "Comments", Content: TournamentCommentsTab },
];

function listTabs(tournament) {
  if (!tournament?.rules) return [MATCHES_TAB, TEAMS_TAB, ...COMMON_TABS];
  if (tournament.status === "upcoming") return [ENTRIES_TAB, BRACKET_TAB, ...COMMON_TABS];
  return [BRACKET_TAB, ENTRIES_TAB, ...COMMON_TABS];
}

export function TournamentScreen({ route }) {
  const { tournamentId } = route.params;
  const tournamentQuery = useTournament(tournamentId);
  const { selectedTab, tabProps } = useRouteTabs(listTabs(tournamentQuery.data));
  const isModerator = useIsModerator();
  const shareLink = useShareLink();

  function renderTournament(tournament) {
    const header = (
      <View>
        <TournamentSummary tournament={tournament} titleVariant="display" className="px-4 pb-2" />
        <SegmentTabs {...tabProps} />
      </View>
    );
    return <selectedTab.Content tournament={tournament} header={header} />;
  }

  const screenHeader = (
    <ScreenHeader isCompact title="Tournament">
      {isModerator && tournamentQuery.data && <TournamentMenu tournament={tournamentQuery.data} />}
      {tournamentQuery.data && (
        <IconButton
          icon={Share}
          label="Share tournament"
          onPress={() =>
            shareLink({ title: tournamentQuery.data.name, path: `tournaments/${tournamentId}` })
          }
        />
      )}
    </ScreenHeader>
  );
  return (
    <Screen isKeyboardAvoiding glow="violet" header={screenHeader}>
      <QueryBoundary query={tournamentQuery} skeleton={<RecordSkeleton />}>
        {renderTournament}
      </QueryBoundary>
    </Screen>
  );
}
