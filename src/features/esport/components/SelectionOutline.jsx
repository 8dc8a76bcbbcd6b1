import { View } from "react-native";

/** Marks its parent Card as the one that a tablet's detail pane shows. */
export function SelectionOutline() {
  return (
    <View className="pointer-events-none absolute inset-0 rounded-[15px] border-2 border-accent bg-selectedRow" />
  );
}
