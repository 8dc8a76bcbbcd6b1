import { ActivityIndicator, View } from "react-native";
import { colors } from "../theme/tokens";
import { ActionButton } from "./ActionButton";
import { Typography } from "./Typography";

/** Stands for a page at the start or the end of a list until `query` has loaded it. */
export function PageLoadIndicator({ query: { isError, isPaused, refetch } }) {
  return (
    <View className="min-h-16 items-center justify-center px-4">
      {isPaused && (
        <Typography variant="footnote" tone="textMuted" className="text-center">
          The rest will load when you’re back online
        </Typography>
      )}
      {!isPaused && isError && (
        <ActionButton
          isCompact
          variant="secondary"
          label="Couldn’t load more. Retry"
          onPress={refetch}
        />
      )}
      {!isPaused && !isError && (
        <ActivityIndicator accessibilityLabel="Loading more" color={colors.textMuted} />
      )}
    </View>
  );
}
