import Share from "lucide-react-native/icons/share";
import { View } from "react-native";
import { IconButton, QueryBoundary, Screen, ScreenHeader, SegmentTabs } from "@shared/components";
import { useShareLink } from "@shared/links";
import { openScreen } from "@shared/navigation";
import { CardSkeleton } from "../components/CardSkeleton";
import { EditButton } from "../components/EditButton";
import { TournamentSummary } from "../components/TournamentSummary";
import {
  TournamentCommentsTab,
  TournamentMatchesTab,
  TournamentStatisticsTab,
  TournamentTeamsTab,
} from "../components/TournamentTabs";
import { useTournament } from "../hooks/useEsportQueries";
import { useRouteTabs } from "../hooks/useRouteTabs";

const TABS = [
  { value: "matches", label: "Matches", Content: TournamentMatchesTab },
  { value: "teams", label: "Teams", Content: TournamentTeamsTab },
  { value: "statistics", label: "Stats", Content: TournamentStatisticsTab },
  { value: "comments", label: "Comments", Content: TournamentCommentsTab },
];

export function TournamentScreen({ route }) {
  const { tournamentId } = route.params;
  const tournamentQuery = useTournament(tournamentId);
  const { selectedTab, tabProps } = useRouteTabs(TABS);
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
      <EditButton
        label="Edit tournament"
        onPress={() => openScreen("TournamentEditor", { tournamentId })}
      />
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
      <QueryBoundary query={tournamentQuery} skeleton={<CardSkeleton />}>
        {renderTournament}
      </QueryBoundary>
    </Screen>
  );
}
