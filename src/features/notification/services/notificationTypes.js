import AlarmClock from "lucide-react-native/icons/alarm-clock";
import AtSign from "lucide-react-native/icons/at-sign";
import Beer from "lucide-react-native/icons/beer";
import Bell from "lucide-react-native/icons/bell";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Mail from "lucide-react-native/icons/mail";
import Quote from "lucide-react-native/icons/quote";
import Reply from "lucide-react-native/icons/reply";
import Shield from "lucide-react-native/icons/shield";
import Swords from "lucide-react-native/icons/swords";
import Tag from "lucide-react-native/icons/tag";
import Trophy from "lucide-react-native/icons/trophy";
import UserRoundCheck from "lucide-react-native/icons/user-round-check";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { openScreen } from "@shared/navigation";
/** @import { NotificationType } from "@shared/http/schema" */

/**
 * @typedef {object} TypeDefinition
 * @property {import("react").ComponentType} icon
 * @property {string} phrase Follows the actor's name, or stands alone for a type without an actor.
 * @property {string} preferenceLabel
 * @property {(targetId: string) => void} openTarget
 */

const openPost = (postId) => openScreen("Post", { postId });
const openUser = (userId) => openScreen("UserDetail", { userId });
const openChallenge = (challengeId) => openScreen("ClanChallenge", { challengeId });
const openLobby = (lobbyId) => openScreen("Lobby", { lobbyId });

const FORUM_TYPES = {
  reply: {
    icon: Reply,
    phrase: "replied",
    preferenceLabel: "Replies in topics you start or follow",
    openTarget: openPost,
  },
  quote: {
    icon: Quote,
    phrase: "quoted you",
    preferenceLabel: "Quotes of your posts",
    openTarget: openPost,
  },
  mention: {
    icon: AtSign,
    phrase: "mentioned you",
    preferenceLabel: "Mentions",
    openTarget: openPost,
  },
};

const FRIEND_TYPES = {
  message: {
    icon: Mail,
    phrase: "sent you a message",
    preferenceLabel: "Private messages",
    openTarget: (userId) => openScreen("Conversation", { userId }),
  },
  friend: {
    icon: UserRoundPlus,
    phrase: "wants to be friends",
    preferenceLabel: "Friend requests",
    openTarget: () => openScreen("FriendList", { filter: "requests" }),
  },
  friend_accepted: {
    icon: UserRoundCheck,
    phrase: "accepted your friend request",
    preferenceLabel: "Accepted requests",
    openTarget: openUser,
  },
  beer: {
    icon: Beer,
    phrase: "bought you a beer",
    preferenceLabel: "Beers",
    openTarget: openUser,
  },
  tag: {
    icon: Tag,
    phrase: "thinks you’re in a photo or demo",
    preferenceLabel: "Tags in photos and demos",
    openTarget: () => openScreen("TagSuggestions"),
  },
};

const COMPETITION_TYPES = {
  clan_invitation: {
    icon: Shield,
    phrase: "invited you to a clan",
    preferenceLabel: "Clan invitations",
    openTarget: (teamId) => openScreen("Clan", { teamId }),
  },
  clan_challenge: {
    icon: Swords,
    phrase: "challenged your clan",
    preferenceLabel: "Challenges to your clan",
    openTarget: openChallenge,
  },
  clan_result: {
    icon: ClipboardCheck,
    phrase: "reported a result for you to confirm",
    preferenceLabel: "Clan results to confirm",
    openTarget: openChallenge,
  },
  clan_match: {
    icon: Swords,
    phrase: "updated your clan match",
    preferenceLabel: "Answers in clan matches",
    openTarget: openChallenge,
  },
  tournament_match: {
    icon: Trophy,
    phrase: "Your next tournament match is set",
    preferenceLabel: "Your tournament matches",
    openTarget: (matchId) => openScreen("Match", { matchId }),
  },
  lobby_reminder: {
    icon: AlarmClock,
    phrase: "Your lobby starts soon",
    preferenceLabel: "Lobby reminders",
    openTarget: openLobby,
  },
  lobby_change: {
    icon: CalendarClock,
    phrase: "changed a lobby you joined",
    preferenceLabel: "Moved or cancelled lobbies",
    openTarget: openLobby,
  },
};

/** The sections of the preferences screen. */
export const NOTIFICATION_GROUPS = [
  { title: "Forum", definitionsByType: FORUM_TYPES },
  { title: "Friends", definitionsByType: FRIEND_TYPES },
  { title: "Clans and matches", definitionsByType: COMPETITION_TYPES },
];

/** @type {Record<NotificationType, TypeDefinition>} */
const NOTIFICATION_TYPES = { ...FORUM_TYPES, ...FRIEND_TYPES, ...COMPETITION_TYPES };

const UNKNOWN_TYPE = {
  icon: Bell,
  phrase: "· Update the app to see this",
  openTarget: () => {},
};

/** Also accepts a type that a newer server has added. */
export function getTypeDefinition(type) {
  return NOTIFICATION_TYPES[type] ?? UNKNOWN_TYPE;
}
