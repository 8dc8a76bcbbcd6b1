import Pencil from "lucide-react-native/icons/pencil";
import Shield from "lucide-react-native/icons/shield";
import Swords from "lucide-react-native/icons/swords";
import { View } from "react-native";
import {
  IconButton,
  QueryBoundary,
  RefreshablePage,
  Screen,
  ScreenHeader,
  SegmentTabs,
  StaffButton,
} from "@shared/components";
import { openScreen } from "@shared/navigation";
import { useTeam } from "../hooks/useEsportQueries";
import { useLocalTabs } from "../hooks/useLocalTabs";
import { isUserCaptain } from "../services/teams";
import { RecordSkeleton } from "./DetailSkeletons";
import { FormDots } from "./FormDots";
import { MatchList } from "./MatchList";
import { TeamBackdrop } from "./TeamGlows";
import { TeamHeading } from "./TeamHeading";
import { TeamRosterTab } from "./TeamRosterTab";
import { TeamStatisticsTab } from "./TeamStatisticsTab";

const TABS = [
  { value: "roster", label: "Roster", Content: TeamRosterTab },
  { value: "matches", label: "Matches" },
  { value: "statistics", label: "Stats", Content: TeamStatisticsTab },
];

export function TeamView({ teamId, initialTab }) {
  const teamQuery = useTeam(teamId);
  const { selectedTab, tabProps } = useLocalTabs(TABS, initialTab);
  const team = teamQuery.data?.team;

  function renderDetail(detail) {
    const header = (
      <View>
        <TeamHero {...detail} />
        <SegmentTabs {...tabProps} />
      </View>
    );
    if (selectedTab.value === "matches") {
      return (
        <MatchList
          path={`/teams/${teamId}/matches`}
          header={header}
          emptyState={{ isCompact: true, icon: Swords, title: "No matches yet" }}
        />
      );
    }
    return (
      <RefreshablePage header={header} onRefresh={teamQuery.refetch}>
        <selectedTab.Content {...detail} />
      </RefreshablePage>
    );
  }

  const screenHeader = (
    <ScreenHeader isCompact title="Team">
      {teamQuery.data?.members.some(isUserCaptain) && (
        <IconButton
          icon={Shield}
          size={20}
          label="Clan page"
          onPress={() => openScreen("Clan", { teamId })}
        />
      )}
      <StaffButton
        icon={Pencil}
        label="Edit team"
        onPress={() => openScreen("TeamEditor", { teamId })}
      />
    </ScreenHeader>
  );
  return (
    <Screen glow="violet" backdrop={team && <TeamBackdrop team={team} />} header={screenHeader}>
      <QueryBoundary query={teamQuery} skeleton={<RecordSkeleton />}>
        {renderDetail}
      </QueryBoundary>
    </Screen>
  );
}

function TeamHero({ team, rankingHistory, recentForm }) {
  const rank = rankingHistory.at(-1)?.position;
  return (
    <TeamHeading team={team} detail={rank && `Rank ${rank}`}>
      <FormDots results={recentForm} />
    </TeamHeading>
  );
}
