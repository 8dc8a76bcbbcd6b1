import Gamepad2 from "lucide-react-native/icons/gamepad-2";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Trophy from "lucide-react-native/icons/trophy";
import UserRound from "lucide-react-native/icons/user-round";
import { View } from "react-native";
import { useIsShortWindow } from "../hooks";
import { useIsOffline } from "../http";
import { glowColors } from "../theme/tokens";
import { ActionButton } from "./ActionButton";
import { Glow } from "./GlowBackdrop";
import { Icon } from "./Icon";
import { LogoMark } from "./LogoMark";
import { Typography } from "./Typography";

const ORBIT_ICONS = [
  { icon: UserRound, position: { left: 44, top: 34 } },
  { icon: MessageCircle, position: { left: 216, top: 48 } },
  { icon: Gamepad2, position: { left: 62, top: 140 } },
  { icon: Trophy, position: { left: 196, top: 146 } },
];

/**
 * An empty or error state. `icon` replaces the logo, `action` holds ActionButton props,
 * and `isCompact` is for a part of a screen.
 */
export function EmptyPlaceholder({ title, message, icon, action, isCompact = false }) {
  const isOffline = useIsOffline();
  const isShortWindow = useIsShortWindow();
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      {isCompact || isShortWindow ? (
        <CompactIllustration icon={icon} />
      ) : (
        <Illustration icon={icon} />
      )}
      <Typography
        role="heading"
        variant={isCompact ? "headline" : "display"}
        className="max-w-[280px] text-center"
      >
        {title}
      </Typography>
      {Boolean(message) && (
        <Typography tone="textSecondary" className="text-center">
          {message}
        </Typography>
      )}
      {action && <ActionButton className="mt-4 min-w-40" {...action} />}
      {action?.isWrite && isOffline && (
        <Typography variant="metadata" tone="textMuted">
          Available when you’re back online
        </Typography>
      )}
    </View>
  );
}

function CompactIllustration({ icon }) {
  return (
    <View className="mb-1 size-16 items-center justify-center rounded-full border border-borderSubtle bg-selectedRow">
      {icon ? <Icon icon={icon} size={28} tone="textAccent" /> : <LogoMark size={36} />}
    </View>
  );
}

function Illustration({ icon }) {
  return (
    <View aria-hidden className="mb-4 h-[200px] w-[300px] items-center justify-center">
      <Glow color={glowColors.green} x="50%" y="50%" radius={100} opacity={0.42} />
      <View className="absolute size-[194px] rounded-full border border-dashed border-borderSubtle" />
      <View className="size-[124px] items-center justify-center rounded-full border border-borderSubtle">
        {icon ? <Icon icon={icon} size={52} tone="textAccent" /> : <LogoMark size={72} />}
      </View>
      {ORBIT_ICONS.map(({ icon: orbitIcon, position }) => (
        <View
          key={position.left}
          className="absolute size-11 items-center justify-center rounded-full border border-borderSubtle bg-sheetBackground"
          style={position}
        >
          <Icon icon={orbitIcon} size={20} tone="textMuted" />
        </View>
      ))}
    </View>
  );
}
