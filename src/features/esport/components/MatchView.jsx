import { View } from "react-native";
import { CommentList } from "@features/comment";
import {
  QueryBoundary,
  RefreshablePage,
  Screen,
  ScreenHeader,
  SegmentTabs,
} from "@shared/components";
import { useLocalTabs } from "../hooks/useLocalTabs";
import { useMatch } from "../hooks/useMatchQueries";
import { MatchSkeleton } from "./DetailSkeletons";
import { MatchHeader } from "./MatchHeader";
import { MatchHero } from "./MatchHero";
import { MatchHistoryTab } from "./MatchHistoryTab";
import { MatchLineupsTab } from "./MatchLineupsTab";
import { MatchMapsTab } from "./MatchMapsTab";
import { TeamGlows } from "./TeamGlows";

const TABS = [
  { value: "maps", label: "Maps", Content: MatchMapsTab },
  { value: "history", label: "Head-to-head", Content: MatchHistoryTab },
  { value: "lineups", label: "Lineups", Content: MatchLineupsTab },
  { value: "comments", label: "Comments" },
];

export function MatchView({ matchId, initialTab }) {
  const matchQuery = useMatch(matchId);
  const { selectedTab, tabProps } = useLocalTabs(TABS, initialTab);
  const match = matchQuery.data?.match;

  function renderDetail(detail) {
    const header = (
      <View>
        <MatchHero {...detail} />
        <SegmentTabs {...tabProps} />
      </View>
    );
    if (selectedTab.value === "comments") {
      return (
        <CommentList
          targetType="match"
          targetId={matchId}
          header={header}
          onRefresh={matchQuery.refetch}
        />
      );
    }
    return (
      <RefreshablePage header={header} onRefresh={matchQuery.refetch}>
        <selectedTab.Content {...detail} />
      </RefreshablePage>
    );
  }

  return (
    <Screen
      isKeyboardAvoiding
      glow="violet"
      backdrop={match && <TeamGlows match={match} y={150} radius={280} />}
      header={match ? <MatchHeader match={match} /> : <ScreenHeader isCompact title="Match" />}
    >
      <QueryBoundary query={matchQuery} skeleton={<MatchSkeleton />}>
        {renderDetail}
      </QueryBoundary>
    </Screen>
  );
}
