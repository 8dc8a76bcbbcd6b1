import BookOpen from "lucide-react-native/icons/book-open";
import Compass from "lucide-react-native/icons/compass";
import Download from "lucide-react-native/icons/download";
import Gamepad2 from "lucide-react-native/icons/gamepad-2";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Newspaper from "lucide-react-native/icons/newspaper";
import Radio from "lucide-react-native/icons/radio";
import Server from "lucide-react-native/icons/server";
import Shield from "lucide-react-native/icons/shield";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import Swords from "lucide-react-native/icons/swords";
import Tag from "lucide-react-native/icons/tag";
import Trophy from "lucide-react-native/icons/trophy";
import arenaImage from "@shared/assets/scene-arena-stage.jpg";
import lanHallImage from "@shared/assets/scene-lan-hall.jpg";
import nightSkyImage from "@shared/assets/scene-night-sky.jpg";
import { formatCount, formatNumber } from "@shared/format";
import { openTab } from "@shared/navigation";
/** @import { CurrentUser, MenuCounts } from "@shared/http/schema" */

const defineEntry = (label, routeName, params) => ({
  label,
  onPress: () => openTab("HomeTab", routeName, params),
});
const describeCount = (count, text) => (count ? `${formatNumber(count)} ${text}` : undefined);

/**
 * @param {Partial<MenuCounts>} counts
 * @param {CurrentUser | null} user
 */
export function buildMenuEntries(counts, user) {
  return {
    play: [
      {
        ...defineEntry("Esport", "EsportHub"),
        icon: Radio,
        glow: "red",
        detail: describeCount(counts.liveMatchCount, "live now"),
      },
      {
        ...defineEntry("Tournaments", "TournamentList"),
        icon: Trophy,
        glow: "gold",
        detail: describeCount(counts.openTournamentCount, "open"),
      },
      {
        ...defineEntry("Clans", "ClanList"),
        icon: Shield,
        glow: "blue",
        detail: describeCount(counts.activeClanCount, "active"),
      },
      {
        ...defineEntry("Lobby", "LobbyHub"),
        icon: Swords,
        glow: "green",
        detail: describeCount(counts.openLobbyCount, "open"),
      },
    ],
    read: [
      { ...defineEntry("News", "ArticleList", { kind: "news" }), icon: Newspaper },
      { ...defineEntry("Reviews", "ArticleList", { kind: "review" }), icon: Gamepad2 },
      { ...defineEntry("Guides", "ArticleList", { kind: "guide" }), icon: Compass },
      { ...defineEntry("Book", "Book"), icon: BookOpen },
    ],
    remember: [
      { ...defineEntry("Galleries", "GalleryList"), image: arenaImage },
      { ...defineEntry("Memories", "Memories"), image: lanHallImage },
      { ...defineEntry("In memoriam", "MemorialList"), image: nightSkyImage },
    ],
    more: [
      {
        ...defineEntry("Shop", "Shop"),
        icon: ShoppingBag,
        detail: user && formatCount(user.points, "point"),
        detailTone: "gold",
      },
      {
        ...defineEntry("Marketplace", "AdList"),
        icon: Tag,
        detail: describeCount(counts.newAdCount, "new this week"),
      },
      {
        ...defineEntry("Servers", "GameServerList"),
        icon: Server,
        detail: describeCount(counts.onlineServerCount, "online"),
      },
      { ...defineEntry("Downloads", "DownloadList"), icon: Download },
      { ...defineEntry("Help", "Help"), icon: LifeBuoy },
    ],
  };
}
