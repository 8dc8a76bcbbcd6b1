import { Children } from "react";
import { View } from "react-native";
import { useIsLargeText } from "../hooks";

/** Equal columns with a gap of 8, which become one column with large text. A child with `grow` fills its row. */
export function TileGrid({ columnCount, children }) {
  const width = useIsLargeText() ? "100%" : `${Math.floor(10000 / columnCount) / 100}%`;
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.toArray(children).map((child) => (
        <View key={child.key} className="p-1" style={{ width }}>
          {child}
        </View>
      ))}
    </View>
  );
}
