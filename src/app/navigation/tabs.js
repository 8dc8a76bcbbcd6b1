import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import House from "lucide-react-native/icons/house";
import Mail from "lucide-react-native/icons/mail";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Search from "lucide-react-native/icons/search";
import { UnreadMessageBadge } from "@features/message";

/** An entry may also have `Badge`, a component that is drawn over its icon. */
export const tabs = [
  { name: "HomeTab", label: "Home", icon: House, rootRouteName: "HomeFeed" },
  { name: "ForumTab", label: "Forum", icon: MessagesSquare, rootRouteName: "SectionList" },
  { name: "SearchTab", label: "Search", icon: Search, rootRouteName: "GlobalSearch" },
  {
    name: "MessagesTab",
    label: "Messages",
    icon: Mail,
    rootRouteName: "ConversationList",
    Badge: UnreadMessageBadge,
  },
  { name: "ProfileTab", label: "Profile", icon: CircleUserRound, rootRouteName: "OwnProfile" },
];
