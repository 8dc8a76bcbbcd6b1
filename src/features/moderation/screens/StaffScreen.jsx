import Ban from "lucide-react-native/icons/ban";
import BookOpen from "lucide-react-native/icons/book-open";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Compass from "lucide-react-native/icons/compass";
import Download from "lucide-react-native/icons/download";
import Film from "lucide-react-native/icons/film";
import Flag from "lucide-react-native/icons/flag";
import Flame from "lucide-react-native/icons/flame";
import Gamepad2 from "lucide-react-native/icons/gamepad-2";
import Images from "lucide-react-native/icons/images";
import Inbox from "lucide-react-native/icons/inbox";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import LogOut from "lucide-react-native/icons/log-out";
import Medal from "lucide-react-native/icons/medal";
import MessageSquareOff from "lucide-react-native/icons/message-square-off";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Newspaper from "lucide-react-native/icons/newspaper";
import Radio from "lucide-react-native/icons/radio";
import Scale from "lucide-react-native/icons/scale";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Server from "lucide-react-native/icons/server";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import Trophy from "lucide-react-native/icons/trophy";
import { Fragment } from "react";
import { ScrollView } from "react-native";
import {
  GlowTile,
  GroupLabel,
  ListRow,
  RowCard,
  Screen,
  ScreenHeader,
  StaffBoundary,
  TileGrid,
} from "@shared/components";
import { openScreen } from "@shared/navigation";

const buildTool = (icon, label, routeName, params) => ({
  icon,
  label,
  onPress: () => openScreen(routeName, params),
});

const QUEUES = [
  { ...buildTool(Flag, "Reports", "ModerationQueue"), detail: "Review and hide", glow: "red" },
  { ...buildTool(Scale, "Disputes", "ClanDisputeList"), detail: "Clan results", glow: "gold" },
  { ...buildTool(Inbox, "Inbox", "ContactInbox"), detail: "Contact form", glow: "blue" },
  { ...buildTool(ScrollText, "Audit log", "AuditLog"), detail: "Who did what", glow: "green" },
];

const TOOLS_BY_GROUP = {
  Community: [
    buildTool(Ban, "Bans", "BanList"),
    buildTool(MessageSquareOff, "Blocked terms", "BlockedTerms"),
    buildTool(MessagesSquare, "Forum sections", "SectionAdmin"),
    buildTool(Medal, "Medals", "MedalList"),
    buildTool(ShoppingBag, "Shop items", "Shop"),
  ],
  Competition: [
    buildTool(Radio, "Matches, teams and rankings", "EsportAdmin"),
    buildTool(Trophy, "Tournaments", "TournamentList"),
    buildTool(LogOut, "Late lobby leaves", "LobbyLateLeaveList"),
  ],
  Publishing: [
    buildTool(Newspaper, "News", "ArticleList", { kind: "news" }),
    buildTool(Gamepad2, "Reviews", "ArticleList", { kind: "review" }),
    buildTool(Compass, "Guides", "ArticleList", { kind: "guide" }),
    buildTool(BookOpen, "Book", "Book"),
    buildTool(Images, "Galleries", "GalleryList"),
    buildTool(CalendarDays, "Picture of the day", "PictureSchedule"),
    buildTool(Film, "Memories and demos", "Memories"),
    buildTool(Flame, "In memoriam", "MemorialList"),
    buildTool(Download, "Downloads", "DownloadList"),
    buildTool(Server, "Servers", "GameServerList"),
    buildTool(LifeBuoy, "Help questions", "Help"),
  ],
};

export function StaffScreen() {
  return (
    <Screen glow="red" header={<ScreenHeader title="Staff" />}>
      <StaffBoundary>
        <StaffTools />
      </StaffBoundary>
    </Screen>
  );
}

function StaffTools() {
  return (
    <ScrollView contentContainerClassName="px-4 pb-6 pt-2">
      <TileGrid columnCount={2}>
        {QUEUES.map((queue) => (
          <GlowTile key={queue.label} {...queue} />
        ))}
      </TileGrid>
      {Object.entries(TOOLS_BY_GROUP).map(([title, tools]) => (
        <Fragment key={title}>
          <GroupLabel title={title} />
          <RowCard>
            {tools.map((tool) => (
              <ListRow key={tool.label} hasChevron {...tool} />
            ))}
          </RowCard>
        </Fragment>
      ))}
    </ScrollView>
  );
}
