import Target from "lucide-react-native/icons/target";
import { View } from "react-native";
import { Screen, ScreenHeader, SegmentTabs, SignInPlaceholder } from "@shared/components";
import { useRouteTabs } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { useCurrentUser } from "@shared/session";
import { LeaderboardTab } from "../components/LeaderboardTab";
import { MatchList } from "../components/MatchList";
import { StatisticTiles } from "../components/StatisticTiles";
import { useOwnLeaderboardEntry } from "../hooks/usePredictions";

const TABS = [
  { value: "picks", label: "My picks", Content: OwnPicksTab },
  { value: "leaderboard", label: "Leaderboard", Content: LeaderboardTab },
];

const EMPTY_STATE = {
  icon: Target,
  title: "No predictions — pick a match",
  message: "The exact score earns 3 points, and the right winner 1.",
  action: { label: "See upcoming matches", onPress: () => openScreen("EsportHub") },
};

export function PredictionsScreen() {
  const { selectedTab, tabProps } = useRouteTabs(TABS);
  return (
    <Screen glow="violet" header={<ScreenHeader title="Predictions" />}>
      <SegmentTabs {...tabProps} />
      <selectedTab.Content />
    </Screen>
  );
}

function OwnPicksTab() {
  if (!useCurrentUser()) {
    return (
      <SignInPlaceholder
        title="Call the result"
        message="Sign in to predict matches and earn points."
      />
    );
  }
  return <MatchList path="/predictions" header={<OwnTotals />} emptyState={EMPTY_STATE} />;
}

function OwnTotals() {
  const entry = useOwnLeaderboardEntry("all").data;
  if (!entry) {
    return null;
  }
  return (
    <View className="px-4 pt-3.5">
      <StatisticTiles
        statistics={[
          ["Points earned", entry.points],
          ["Exact scores", entry.exactCount],
          ["All-time rank", entry.rank],
        ]}
      />
    </View>
  );
}
