import { useState } from "react";
import { RefreshControl } from "react-native";
import { useIsOffline } from "../http";
import { colors } from "../theme/tokens";

/** Returns the `refreshControl` element of a scroll view. Its spinner shows only for the user's own pull. */
export function useRefreshControl(refetch) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  // A refetch does not settle while offline.
  const isOffline = useIsOffline();

  async function refreshContent() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && !isOffline}
      tintColor={colors.textMuted}
      colors={[colors.textAccent]}
      progressBackgroundColor={colors.sheetBackground}
      onRefresh={refreshContent}
    />
  );
}
