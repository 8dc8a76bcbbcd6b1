import { useContext } from "react";
import { ActivityIndicator, View } from "react-native";
import { useIsOffline } from "../http";
import { colors, goldGradient } from "../theme/tokens";
import { GradientFill } from "./GradientFill";
import { Icon } from "./Icon";
import { HeaderActionContext } from "./layoutContexts";
import { PressableArea } from "./PressableArea";
import { Typography } from "./Typography";

const VARIANTS = {
  primary: { surface: "bg-inverse", tone: "onInverse" },
  confirm: { surface: "bg-accent", tone: "onAccent" },
  purchase: { surface: "bg-gold", tone: "onInverse", gradient: goldGradient },
  secondary: { surface: "bg-controlBackground", tone: "text" },
  outline: { surface: "border border-borderStrong", tone: "text" },
  destructive: { surface: "bg-controlBackground", tone: "danger" },
  disabled: { surface: "bg-controlBackground", tone: "textMuted" },
};

/** `isCompact` draws a pill. `isWrite` is described at PressableArea. */
export function ActionButton({
  label,
  icon,
  variant = "primary",
  isCompact = false,
  isLoading = false,
  isWrite = false,
  disabled = false,
  className = "",
  ...pressableProps
}) {
  const isOffline = useIsOffline();
  const compactTextVariant = useContext(HeaderActionContext) ? "headerAction" : "label";
  const { surface, tone, gradient } =
    VARIANTS[disabled || (isWrite && isOffline) ? "disabled" : variant];
  const shape = isCompact
    ? "min-h-[34px] gap-1 rounded-full px-4 py-1"
    : "min-h-12 gap-2 rounded-control px-4 py-2";
  return (
    <PressableArea
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      isWrite={isWrite}
      className={`min-h-11 justify-center ${className}`}
      {...pressableProps}
    >
      <View className={`flex-row items-center justify-center overflow-hidden ${shape} ${surface}`}>
        {gradient && <GradientFill colors={gradient} />}
        {isLoading && <ActivityIndicator color={colors[tone]} />}
        {icon && !isLoading && <Icon icon={icon} size={isCompact ? 16 : 20} tone={tone} />}
        {Boolean(label) && (
          <Typography
            variant={isCompact ? compactTextVariant : "bodyBold"}
            tone={tone}
            className="shrink text-center"
          >
            {label}
          </Typography>
        )}
      </View>
    </PressableArea>
  );
}
