import { StyleSheet } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { colors } from "../theme/tokens";

/** The white of a selected chip or tab. It fills its parent, and fades in and out. */
export function SelectionFill({ isSelected }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        {
          backgroundColor: colors.inverse,
          opacity: isSelected ? 1 : 0,
          transitionProperty: "opacity",
          transitionDuration: isMotionReduced ? 120 : 180,
          transitionTimingFunction: "ease-out",
        },
      ]}
    />
  );
}
