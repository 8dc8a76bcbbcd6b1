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

const defineTool = (icon, label, routeName, params) => ({
  icon,
  label,
  onPress: () => openScreen(routeName, params),
});

const QUEUES = [
  { ...defineTool(Flag, "Reports", "ModerationQueue"), detail: "Review and hide", glow: "red" },
  { ...defineTool(Scale, "Disputes", "ClanDisputeList"), detail: "Clan results", glow: "gold" },
  { ...defineTool(Inbox, "Inbox", "ContactInbox"), detail: "Contact form", glow: "blue" },
  { ...defineTool(ScrollText, "Audit log", "AuditLog"), detail: "Who did what", glow: "green" },
];

const TOOLS_BY_GROUP = {
  Community: [
    defineTool(Ban, "Bans", "BanList"),
    defineTool(MessageSquareOff, "Blocked terms", "BlockedTerms"),
    defineTool(MessagesSquare, "Forum sections", "SectionAdmin"),
    defineTool(Medal, "Medals", "MedalList"),
    defineTool(ShoppingBag, "Shop items", "Shop"),
  ],
  Competition: [
    defineTool(Radio, "Matches, teams and rankings", "EsportAdmin"),
    defineTool(Trophy, "Tournaments", "TournamentList"),
    defineTool(LogOut, "Late lobby leaves", "LobbyLateLeaveList"),
  ],
  Publishing: [
    defineTool(Newspaper, "News", "ArticleList", { kind: "news" }),
    defineTool(Gamepad2, "Reviews", "ArticleList", { kind: "review" }),
    defineTool(Compass, "Guides", "ArticleList", { kind: "guide" }),
    defineTool(BookOpen, "Book", "Book"),
    defineTool(Images, "Galleries", "GalleryList"),
    defineTool(CalendarDays, "Picture of the day", "PictureSchedule"),
    defineTool(Film, "Memories and demos", "Memories"),
    defineTool(Flame, "In memoriam", "MemorialList"),
    defineTool(Download, "Downloads", "DownloadList"),
    defineTool(Server, "Servers", "GameServerList"),
    defineTool(LifeBuoy, "Help questions", "Help"),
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
