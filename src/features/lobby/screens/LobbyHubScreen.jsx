import ClockAlert from "lucide-react-native/icons/clock-alert";
import { HeaderAddButton, IconButton, Screen, ScreenHeader, SegmentTabs } from "@shared/components";
import { useRouteTabs } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { useIsModerator } from "@shared/session";
import { LobbyList } from "../components/LobbyList";
import { LobbyPostList } from "../components/LobbyPostList";

const buildLobbyTab = (kind) => ({
  value: kind,
  List: LobbyList,
  createLabel: "New lobby",
  onCreate: () => openScreen("LobbyEditor", { kind }),
});
const buildPostTab = (kind) => ({
  value: kind,
  List: LobbyPostList,
  createLabel: "New post",
  onCreate: () => openScreen("LobbyPostEditor", { kind }),
});

const TABS = [
  {
    ...buildLobbyTab("five_v_five"),
    label: "5v5",
    emptyState: { title: "No open lobbies", message: "Pick a time, and nine others will come." },
  },
  {
    ...buildLobbyTab("cs16_night"),
    label: "CS 1.6 night",
    emptyState: {
      title: "No night planned",
      message: "Dust off your config and host the next one.",
    },
  },
  {
    ...buildPostTab("looking_for_team"),
    label: "Looking for team",
    emptyState: { title: "Nobody is looking", message: "Say what you play, and when." },
  },
  {
    ...buildPostTab("free_game"),
    label: "Free games",
    emptyState: { title: "No free games now", message: "Seen a giveaway? Tell the others." },
  },
  {
    ...buildLobbyTab("five_v_five"),
    value: "past",
    label: "Played",
    emptyState: {
      title: "Nothing played yet",
      message: "Past lobbies and their scores appear here.",
    },
  },
];

export function LobbyHubScreen() {
  const { selectedTab, tabProps } = useRouteTabs(TABS);
  const { value, List, createLabel, onCreate, emptyState } = selectedTab;
  const isModerator = useIsModerator();
  const header = (
    <ScreenHeader title="Lobby">
      {isModerator && (
        <IconButton
          icon={ClockAlert}
          size={20}
          label="Late leaves"
          onPress={() => openScreen("LobbyLateLeaveList")}
        />
      )}
      <HeaderAddButton isWrite label={createLabel} onPress={onCreate} />
    </ScreenHeader>
  );
  return (
    <Screen glow="violet" header={header}>
      <SegmentTabs {...tabProps} />
      <List
        key={value}
        filter={value}
        emptyState={{
          ...emptyState,
          action: { isWrite: true, label: createLabel, onPress: onCreate },
        }}
      />
    </Screen>
  );
}
