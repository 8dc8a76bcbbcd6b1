import LifeBuoy from "lucide-react-native/icons/life-buoy";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Newspaper from "lucide-react-native/icons/newspaper";
import Server from "lucide-react-native/icons/server";
import Shield from "lucide-react-native/icons/shield";
import Swords from "lucide-react-native/icons/swords";
import Tag from "lucide-react-native/icons/tag";
import Trophy from "lucide-react-native/icons/trophy";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { View } from "react-native";
import { GlowTile, ListRow, RowCard, SectionHeader, TileGrid } from "@shared/components";
import { openScreen, openTab } from "@shared/navigation";
import { useIsModerator } from "@shared/session";

const CREATION_LINKS = [
  {
    icon: MessagesSquare,
    glow: "blue",
    label: "Forum",
    detail: "Start a topic",
    onPress: () => openTab("ForumTab"),
  },
  {
    icon: Swords,
    glow: "green",
    label: "Lobby",
    detail: "Host a 5v5",
    onPress: () => openScreen("LobbyHub"),
  },
  {
    icon: Shield,
    glow: "red",
    label: "Clans",
    detail: "Build a roster",
    onPress: () => openScreen("ClanList"),
  },
  {
    icon: UserRoundPlus,
    glow: "gold",
    label: "Friends",
    detail: "Find your crew",
    onPress: () => openScreen("FriendList"),
  },
];

const BROWSING_LINKS = [
  { icon: Tag, label: "Buy and sell gear", onPress: () => openScreen("AdList") },
  { icon: Server, label: "Find a server", onPress: () => openScreen("GameServerList") },
  { icon: LifeBuoy, label: "Ask the staff", onPress: () => openScreen("Help") },
];

const STAFF_LINKS = [
  {
    icon: MessagesSquare,
    label: "Set up the forum’s sections",
    onPress: () => openScreen("SectionAdmin"),
  },
  {
    icon: Newspaper,
    label: "Write a news article",
    onPress: () => openScreen("ArticleEditor", { kind: "news" }),
  },
  { icon: Trophy, label: "Announce a tournament", onPress: () => openScreen("TournamentEditor") },
];

/** Fills a Home that has little content with ways to create some. */
export function StarterLinks() {
  const isModerator = useIsModerator();
  return (
    <View>
      <SectionHeader title="Get things going" />
      <TileGrid columnCount={2}>
        {CREATION_LINKS.map((link) => (
          <GlowTile key={link.label} {...link} />
        ))}
      </TileGrid>
      <SectionHeader title={isModerator ? "For staff" : "Look around"} className="mt-1.5" />
      <RowCard>
        {(isModerator ? STAFF_LINKS : BROWSING_LINKS).map((link) => (
          <ListRow key={link.label} hasChevron {...link} />
        ))}
      </RowCard>
    </View>
  );
}
