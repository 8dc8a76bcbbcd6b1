import { Children } from "react";
import { View } from "react-native";
import { PressableArea } from "./PressableArea";

/** A translucent surface, pressable when it has `onPress`. */
export function Card({ isInverse = false, className = "", ...props }) {
  const Container = props.onPress ? PressableArea : View;
  const surface = isInverse ? "bg-inverse" : "border border-borderSubtle bg-cardBackground";
  return (
    <Container className={`overflow-hidden rounded-card ${surface} ${className}`} {...props} />
  );
}

/** A Card with a hairline between its children. */
export function RowCard({ className, children }) {
  return (
    <Card className={className}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} className={index > 0 ? "border-t border-borderSubtle" : ""}>
          {child}
        </View>
      ))}
    </Card>
  );
}
