import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import MapIcon from "lucide-react-native/icons/map";
import Radio from "lucide-react-native/icons/radio";
import Shield from "lucide-react-native/icons/shield";
import Swords from "lucide-react-native/icons/swords";
import Trophy from "lucide-react-native/icons/trophy";
import UserRound from "lucide-react-native/icons/user-round";
import { ScrollView, View } from "react-native";
import {
  ActionButton,
  GroupLabel,
  ListRow,
  RowCard,
  Screen,
  ScreenHeader,
  StaffBoundary,
} from "@shared/components";
import { formatDateTime } from "@shared/format";
import { openScreen } from "@shared/navigation";
import { useMatchList } from "../hooks/useMatchQueries";
import { formatPairing } from "../services/matchText";

const MAX_SCORED_MATCH_COUNT = 4;

const COLLECTIONS = [
  { icon: Swords, label: "Matches", noun: "match", editorName: "MatchEditor", tab: "live" },
  {
    icon: Trophy,
    label: "Tournaments",
    noun: "tournament",
    editorName: "TournamentEditor",
    tab: "tournaments",
  },
  { icon: Shield, label: "Teams", noun: "team", editorName: "TeamEditor", tab: "teams" },
  { icon: UserRound, label: "Players", noun: "player", editorName: "PlayerEditor", tab: "players" },
  {
    icon: ArrowLeftRight,
    label: "Transfers",
    noun: "transfer",
    editorName: "TransferEditor",
    tab: "transfers",
  },
  {
    icon: ListOrdered,
    label: "Rankings",
    noun: "ranking",
    editorName: "RankingEditor",
    tab: "rankings",
  },
  {
    icon: MapIcon,
    label: "Maps",
    noun: "map",
    editorName: "GameMapEditor",
    listName: "GameMapList",
  },
];

export function EsportAdminScreen() {
  return (
    <Screen glow="violet" header={<ScreenHeader title="Manage esport" />}>
      <StaffBoundary>
        <ScrollView contentContainerClassName="px-4 pb-6">
          <LiveScoreLinks />
          <GroupLabel title="Add or edit" />
          <RowCard>
            {COLLECTIONS.map((collection) => (
              <CollectionRow key={collection.noun} {...collection} />
            ))}
          </RowCard>
        </ScrollView>
      </StaffBoundary>
    </Screen>
  );
}

function LiveScoreLinks() {
  const matches = useMatchList("/matches").data?.slice(0, MAX_SCORED_MATCH_COUNT) ?? [];
  if (matches.length === 0) {
    return null;
  }
  return (
    <>
      <GroupLabel title="Live score" />
      <RowCard>
        {matches.map(({ id, teamA, teamB, status, startsAt }) => (
          <ListRow
            key={id}
            hasChevron
            icon={Radio}
            label={formatPairing({ teamA, teamB })}
            detail={status === "live" ? "Live" : formatDateTime(startsAt)}
            detailTone={status === "live" ? "danger" : "textMuted"}
            onPress={() => openScreen("LiveScore", { matchId: id })}
          />
        ))}
      </RowCard>
    </>
  );
}

function CollectionRow({ icon, label, noun, editorName, listName = "EsportHub", tab }) {
  return (
    <View className="flex-row flex-wrap items-center justify-end py-1">
      <View className="min-w-[70%] grow">
        <ListRow icon={icon} label={label} onPress={() => openScreen(listName, { tab })} />
      </View>
      <ActionButton
        isCompact
        isWrite
        variant="secondary"
        label="New"
        aria-label={`New ${noun}`}
        className="mr-3"
        onPress={() => openScreen(editorName)}
      />
    </View>
  );
}
