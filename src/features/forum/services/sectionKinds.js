import Gamepad2 from "lucide-react-native/icons/gamepad-2";
import KeyRound from "lucide-react-native/icons/key-round";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Shield from "lucide-react-native/icons/shield";

/** By SectionKind, in display order. */
export const SECTION_KINDS = {
  team: { title: "Team forums", icon: Shield, tone: "danger", glow: "red" },
  game: { title: "Games", icon: Gamepad2, tone: "sideCt", glow: "blue" },
  general: { title: "Community", icon: MessagesSquare, tone: "textAccent", glow: "green" },
  keys: { title: "Game keys", icon: KeyRound, tone: "gold", glow: "gold" },
};
