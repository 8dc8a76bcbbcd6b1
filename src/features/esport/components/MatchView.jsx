import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Pencil from "lucide-react-native/icons/pencil";
import Radio from "lucide-react-native/icons/radio";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { View } from "react-native";
import { CommentList } from "@features/comment";
import {
  ActionSheet,
  CardSkeleton,
  IconButton,
  QueryBoundary,
  RefreshablePage,
  Screen,
  ScreenHeader,
  SegmentTabs,
  StaffButton,
} from "@shared/components";
import { joinDetails } from "@shared/format";
import { useDisclosure } from "@shared/hooks";
import { useShareLink } from "@shared/links";
import { openScreen } from "@shared/navigation";
import { useMatch } from "../hooks/useMatchQueries";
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

/** A match as a screen or as a detail pane. Its tab is local state, since a pane shares the list's route. */
export function MatchView({ matchId, initialTab }) {
  const matchQuery = useMatch(matchId);
  const [tabValue, setTabValue] = useState(initialTab);
  const selectedTab = TABS.find((tab) => tab.value === tabValue) ?? TABS[0];
  const match = matchQuery.data?.match;

  function renderDetail(detail) {
    const header = (
      <View>
        <MatchHero {...detail} />
        <SegmentTabs options={TABS} value={selectedTab.value} onChange={setTabValue} />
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
      <QueryBoundary query={matchQuery} skeleton={<CardSkeleton />}>
        {renderDetail}
      </QueryBoundary>
    </Screen>
  );
}

function MatchHeader({ match }) {
  const shareLink = useShareLink();
  const editSheet = useDisclosure();
  const params = { matchId: match.id };
  const editActions = [
    { icon: Radio, label: "Live score", onPress: () => openScreen("LiveScore", params) },
    {
      icon: ClipboardList,
      label: "Status, maps and scores",
      onPress: () => openScreen("ResultEditor", params),
    },
    {
      icon: Pencil,
      label: "Teams, time and format",
      onPress: () => openScreen("MatchEditor", params),
    },
  ];
  return (
    <ScreenHeader
      title={match.tournament?.name ?? (match.isClanMatch ? "Clan match" : "Match")}
      subtitle={joinDetails(match.stage, `Best of ${match.bestOf}`)}
    >
      <StaffButton icon={Pencil} label="Edit match" onPress={editSheet.onOpen} />
      <IconButton
        icon={Share}
        label="Share match"
        onPress={() =>
          shareLink({
            title: `${match.teamA.name} vs ${match.teamB.name}`,
            path: `matches/${match.id}`,
          })
        }
      />
      <ActionSheet {...editSheet} title="Edit match" actions={editActions} />
    </ScreenHeader>
  );
}
