import { useId } from "react";
import { View } from "react-native";
import { Circle, Defs, RadialGradient, Stop, Svg } from "react-native-svg";
import { glowColors } from "../theme/tokens";

/** Pairs of a gradient offset and a share of the peak opacity. */
const FALLOFF = [
  [0, 1],
  [0.35, 0.6],
  [0.7, 0.16],
  [1, 0],
];

const SECONDARY_GLOWS = {
  green: "violet",
  blue: "green",
  violet: "ember",
  teal: "blue",
  gold: "ember",
  ember: "violet",
  red: "violet",
};

/** One radial glow over its parent. `x` and `y` place its centre, in points or percent. */
export function Glow({ color, x, y, radius, opacity = 0.26 }) {
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId}>
            {FALLOFF.map(([offset, share]) => (
              <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity * share} />
            ))}
          </RadialGradient>
        </Defs>
        <Circle cx={x} cy={y} r={radius} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** @param {{ glow: keyof typeof glowColors }} props */
export function GlowBackdrop({ glow }) {
  // A phone keeps a bitmap as large as each Svg, so this view ends where the lower glow does.
  return (
    <View className="pointer-events-none absolute inset-x-0 top-0 h-[410px]">
      <Glow color={glowColors[glow]} x="10%" y={20} radius={300} opacity={0.3} />
      <Glow
        color={glowColors[SECONDARY_GLOWS[glow]]}
        x="105%"
        y={170}
        radius={240}
        opacity={0.16}
      />
    </View>
  );
}
