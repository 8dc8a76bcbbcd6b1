import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

const START_POINT = { x: 0, y: 0 };
const END_POINTS = { down: { x: 0, y: 1 }, right: { x: 1, y: 0 }, diagonal: { x: 1, y: 1 } };

/** Fills its parent, which needs `overflow-hidden` when it has rounded corners. */
export function GradientFill({ colors, locations, direction = "diagonal" }) {
  return (
    <LinearGradient
      colors={colors}
      locations={locations}
      start={START_POINT}
      end={END_POINTS[direction]}
      style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}
    />
  );
}
