import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { colors, teamGradients } from "../theme/tokens";
import { GradientFill } from "./GradientFill";
import { Typography } from "./Typography";

const MAX_SHOWN_COUNT = 99;

const STATUS_VARIANTS = {
  accent: { surface: "border border-accent bg-accentTint", tone: "textAccent" },
  gold: { surface: "border border-goldBorder bg-goldTint", tone: "gold" },
  neutral: { surface: "bg-controlBackground", tone: "textSecondary" },
  danger: { surface: "bg-controlBackground", tone: "danger" },
  live: { surface: "bg-live", tone: "text" },
};

const PULSE_STYLE = {
  animationName: { "50%": { opacity: 0.3 } },
  animationDuration: "1.6s",
  animationIterationCount: "infinite",
};

export function TeamBadge({ team }) {
  return (
    <View className="min-h-5 max-w-full justify-center overflow-hidden rounded-badge px-1.5">
      <GradientFill colors={teamGradients[team.color]} />
      <Typography variant="badge" numberOfLines={1}>
        {team.name}
      </Typography>
    </View>
  );
}

/** @param {{ label: string, variant?: keyof typeof STATUS_VARIANTS }} props */
export function StatusBadge({ label, variant = "accent" }) {
  const { surface, tone } = STATUS_VARIANTS[variant];
  return (
    <View className={`min-h-5 flex-row items-center gap-1 rounded-badge px-1.5 ${surface}`}>
      {variant === "live" && <LiveDot tone={tone} />}
      <Typography variant="overline" tone={tone}>
        {label}
      </Typography>
    </View>
  );
}

export function LiveDot({ tone = "danger" }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { width: 6, height: 6, borderRadius: 3, backgroundColor: colors[tone] },
        !isMotionReduced && PULSE_STYLE,
      ]}
    />
  );
}

/** Returns count as text, or "99+". */
export function formatUnreadCount(count) {
  return count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
}

/** Renders nothing for a count of 0. */
export function UnreadCount({ count, isSmall = false }) {
  if (!count) {
    return null;
  }
  const size = isSmall ? "min-h-[18px] min-w-[18px] px-1" : "min-h-[22px] min-w-[22px] px-1.5";
  return (
    <View
      accessible
      aria-label={`${formatUnreadCount(count)} unread`}
      className={`items-center justify-center rounded-full bg-accent ${size}`}
    >
      <Typography variant={isSmall ? "tabLabel" : "label"} tone="onAccent">
        {formatUnreadCount(count)}
      </Typography>
    </View>
  );
}
