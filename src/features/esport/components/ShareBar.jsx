import { View } from "react-native";

/** @param {{ shares: { count: number, color: string }[] }} props */
export function ShareBar({ shares }) {
  return (
    <View aria-hidden className="h-1.5 flex-row gap-0.5">
      {shares.map(
        ({ count, color }, index) =>
          count > 0 && (
            <View
              key={index}
              className="rounded-full"
              style={{ flex: count, backgroundColor: color }}
            />
          ),
      )}
    </View>
  );
}
