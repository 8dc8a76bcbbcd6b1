import { ScrollView, View } from "react-native";
import { useRefreshControl } from "./useRefreshControl";

/** A scrolling column of cards with pull to refresh. `header` has no gutter. */
export function RefreshablePage({ onRefresh, header, children }) {
  return (
    <ScrollView refreshControl={useRefreshControl(onRefresh)}>
      {header}
      <View className="gap-2.5 px-4 pb-6 pt-3">{children}</View>
    </ScrollView>
  );
}
