import Swords from "lucide-react-native/icons/swords";
import { View } from "react-native";
import { CommentList } from "@features/comment";
import { MatchList, RecordSkeleton, TeamBackdrop } from "@features/esport";
import { QueryBoundary, Screen, ScreenHeader, SegmentTabs } from "@shared/components";
import { useRouteTabs } from "@shared/hooks";
import { ChallengeList } from "../components/ChallengeList";
import { ClanHero } from "../components/ClanHero";
import { ClanMenu } from "../components/ClanMenu";
import { RosterTab } from "../components/RosterTab";
import { useChallengeList, useClan } from "../hooks/useClanQueries";

const TABS = [
  { value: "roster", label: "Roster", Content: RosterTab },
  { value: "challenges", label: "Challenges", Content: ChallengesTab, isPrivate: true },
  { value: "matches", label: "Matches", Content: MatchesTab },
  { value: "comments", label: "Comments", Content: CommentsTab },
];

export function ClanScreen({ route }) {
  const clanQuery = useClan(route.params.teamId);
  const clan = clanQuery.data?.clan;
  const { selectedTab, tabProps } = useRouteTabs(
    TABS.filter((tab) => !tab.isPrivate || clan?.ownRole),
  );

  function renderDetail(detail) {
    const header = (
      <View>
        <ClanHero {...detail} />
        <SegmentTabs {...tabProps} />
      </View>
    );
    return <selectedTab.Content detail={detail} header={header} onRefresh={clanQuery.refetch} />;
  }

  const screenHeader = (
    <ScreenHeader isCompact title="Clan">
      {clan && <ClanMenu clan={clan} />}
    </ScreenHeader>
  );
  return (
    <Screen
      isKeyboardAvoiding
      glow="violet"
      backdrop={clan && <TeamBackdrop team={clan.team} />}
      header={screenHeader}
    >
      <QueryBoundary query={clanQuery} skeleton={<RecordSkeleton />}>
        {renderDetail}
      </QueryBoundary>
    </Screen>
  );
}

function ChallengesTab({ detail, header }) {
  return (
    <ChallengeList
      query={useChallengeList(detail.clan.id)}
      header={header}
      emptyState={{
        isCompact: true,
        icon: Swords,
        title: "No challenges yet",
        message: "The captain can challenge any other clan.",
      }}
    />
  );
}

function MatchesTab({ detail, header }) {
  return (
    <MatchList
      path={`/teams/${detail.clan.id}/matches`}
      header={header}
      emptyState={{ isCompact: true, icon: Swords, title: "No matches yet" }}
    />
  );
}

function CommentsTab({ detail, ...listProps }) {
  return <CommentList targetType="team" targetId={detail.clan.id} {...listProps} />;
}
