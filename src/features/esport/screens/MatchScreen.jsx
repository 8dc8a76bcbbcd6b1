import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Pencil from "lucide-react-native/icons/pencil";
import Radio from "lucide-react-native/icons/radio";
import Share from "lucide-react-native/icons/share";
import { View } from "react-native";
import { CommentList } from "@features/comment";
import { ActionSheet, CardSkeleton, IconButton, QueryBoundary, RefreshablePage, Screen, ScreenHeader, SegmentTabs } from "@shared/components";
import { joinDetails } from "@shared/format";
import { useDisclosure, useRouteTabs } from "@shared/hooks";
import { useShareLink } from "@shared/links";
import { openScreen } from "@shared/navigation";
import { EditButton } from "../components/EditButton";
import { MatchHero } from "../components/MatchHero";
import { MatchHistoryTab } from "../components/MatchHistoryTab";
import { MatchLineupsTab } from "../components/MatchLineupsTab";
import { MatchMapsTab } from "../components/MatchMapsTab";
import { TeamGlows } from "../components/TeamGlows";
import { useMatch } from "../hooks/useMatchQueries";

const TABS = [
  { value: "maps", label: "Maps", Content: MatchMapsTab },
  { value: "history", label: "Head-to-head", Content: MatchHistoryTab },
  { value: "lineups", label: "Lineups", Content: MatchLineupsTab },
  { value: "comments", label: "Comments" },
];

export function MatchScreen({ route }) {
  const { matchId } = route.params;
  const matchQuery = useMatch(matchId);
  const { selectedTab, tabProps } = useRouteTabs(TABS);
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
      <EditButton label="Edit match" onPress={editSheet.onOpen} />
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
