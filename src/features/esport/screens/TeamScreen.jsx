import Swords from "lucide-react-native/icons/swords";
import { View } from "react-native";
import {
  Glow,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SegmentTabs,
  Typography,
} from "@shared/components";
import { joinDetails } from "@shared/format";
import { openScreen } from "@shared/navigation";
import { CardSkeleton } from "../components/CardSkeleton";
import { FormDots } from "../components/Charts";
import { EditButton } from "../components/EditButton";
import { MatchList } from "../components/MatchList";
import { RefreshablePage } from "../components/RefreshablePage";
import { TeamCrest } from "../components/TeamCrest";
import { getTeamColor } from "../components/TeamGlows";
import { TeamRosterTab } from "../components/TeamRosterTab";
import { TeamStatisticsTab } from "../components/TeamStatisticsTab";
import { useTeam } from "../hooks/useEsportQueries";
import { useRouteTabs } from "../hooks/useRouteTabs";

const TABS = [
  { value: "roster", label: "Roster", Content: TeamRosterTab },
  { value: "matches", label: "Matches" },
  { value: "statistics", label: "Stats", Content: TeamStatisticsTab },
];

export function TeamScreen({ route }) {
  const { teamId } = route.params;
  const teamQuery = useTeam(teamId);
  const { selectedTab, tabProps } = useRouteTabs(TABS);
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
      <EditButton label="Edit team" onPress={() => openScreen("TeamEditor", { teamId })} />
    </ScreenHeader>
  );
  return (
    <Screen
      glow="violet"
      backdrop={
        team && <Glow color={getTeamColor(team)} x="15%" y={120} radius={320} opacity={0.42} />
      }
      header={screenHeader}
    >
      <QueryBoundary query={teamQuery} skeleton={<CardSkeleton />}>
        {renderDetail}
      </QueryBoundary>
    </Screen>
  );
}

function TeamHero({ team, rankingHistory, recentForm }) {
  const rank = rankingHistory.at(-1)?.position;
  return (
    <View className="flex-row items-center gap-4 px-4 pb-3 pt-1">
      <TeamCrest team={team} size={80} />
      <View className="flex-1 gap-1">
        <Typography role="heading" variant="display">
          {team.name}
        </Typography>
        <Typography variant="footnote" tone="textSecondary">
          {joinDetails(team.tag, team.game, rank && `Rank ${rank}`)}
        </Typography>
        <FormDots results={recentForm} />
      </View>
    </View>
  );
}
