import Cpu from "lucide-react-native/icons/cpu";
import Crosshair from "lucide-react-native/icons/crosshair";
import Gamepad2 from "lucide-react-native/icons/gamepad-2";
import Headphones from "lucide-react-native/icons/headphones";
import Keyboard from "lucide-react-native/icons/keyboard";
import MapPinned from "lucide-react-native/icons/map-pinned";
import Monitor from "lucide-react-native/icons/monitor";
import Mouse from "lucide-react-native/icons/mouse";
import RectangleHorizontal from "lucide-react-native/icons/rectangle-horizontal";
import Shield from "lucide-react-native/icons/shield";
import UserRound from "lucide-react-native/icons/user-round";
import { openScreen } from "@shared/navigation";

/** The API's GearKind values, in display order. */
export const GEAR_KINDS = [
  { kind: "mouse", label: "Mouse", icon: Mouse },
  { kind: "keyboard", label: "Keyboard", icon: Keyboard },
  { kind: "monitor", label: "Monitor", icon: Monitor },
  { kind: "sensitivity", label: "Sensitivity", icon: Crosshair },
  { kind: "headset", label: "Headset", icon: Headphones },
  { kind: "mousepad", label: "Mousepad", icon: RectangleHorizontal },
  { kind: "computer", label: "Computer", icon: Cpu },
];

/** The API's FavouriteKind values, in display order. `onOpen` receives a favourite's refId. */
export const FAVOURITE_KINDS = [
  { kind: "team", label: "Team", icon: Shield, onOpen: (teamId) => openScreen("Team", { teamId }) },
  {
    kind: "player",
    label: "Player",
    icon: UserRound,
    onOpen: (playerId) => openScreen("Player", { playerId }),
  },
  {
    kind: "map",
    label: "Map",
    icon: MapPinned,
    onOpen: (mapId) => openScreen("GameMap", { mapId }),
  },
  { kind: "game", label: "Game", icon: Gamepad2 },
];

/** Returns items in the order of kinds, each merged with the entry of its kind. */
export function sortByKind(items, kinds) {
  return kinds.flatMap((entry) =>
    items.filter((item) => item.kind === entry.kind).map((item) => ({ ...entry, ...item })),
  );
}

export function getFavouriteKey({ kind, refId, name }) {
  return `${kind}:${refId ?? name}`;
}
