import AtSign from "lucide-react-native/icons/at-sign";
import Beer from "lucide-react-native/icons/beer";
import Bell from "lucide-react-native/icons/bell";
import Mail from "lucide-react-native/icons/mail";
import Quote from "lucide-react-native/icons/quote";
import Reply from "lucide-react-native/icons/reply";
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

/** @type {Record<NotificationType, TypeDefinition>} In the order of the preferences screen. */
export const NOTIFICATION_TYPES = {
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
};

const UNKNOWN_TYPE = {
  icon: Bell,
  phrase: "· Update the app to see this",
  openTarget: () => {},
};

/** Also accepts a type that a newer server has added. */
export function getTypeDefinition(type) {
  return NOTIFICATION_TYPES[type] ?? UNKNOWN_TYPE;
}
