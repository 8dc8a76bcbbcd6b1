import { useIsOffline } from "../http";
import { Icon } from "./Icon";
import { PressableArea } from "./PressableArea";

const SURFACES = {
  none: "bg-transparent",
  control: "bg-controlBackground",
  artwork: "bg-scrim",
  accent: "bg-accent",
  selected: "bg-accentTint",
};

/** A 44-point target. `label` is its accessible name; children are drawn over the icon. */
export function IconButton({
  icon,
  label,
  tone = "text",
  size,
  surface = "none",
  isFilled,
  children,
  ...pressableProps
}) {
  const isOffline = useIsOffline();
  const isUnavailable = pressableProps.disabled || (pressableProps.isWrite && isOffline);
  const shownSurface = isUnavailable && surface === "accent" ? "control" : surface;
  return (
    <PressableArea
      aria-label={label}
      className={`size-11 items-center justify-center rounded-full ${SURFACES[shownSurface]}`}
      {...pressableProps}
    >
      <Icon icon={icon} size={size} tone={isUnavailable ? "textMuted" : tone} isFilled={isFilled} />
      {children}
    </PressableArea>
  );
}
