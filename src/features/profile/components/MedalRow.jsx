import { View } from "react-native";
import { Typography } from "@shared/components";
import { formatDate } from "@shared/format";
import { useIsLargeText } from "@shared/hooks";
import { MedalIcon } from "./MedalIcon";

/** Children are the row's buttons. */
export function MedalRow({ medal, children }) {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 border-b border-borderSubtle py-3 pl-4 pr-2">
      <MedalIcon uri={medal.iconUrl} size={52} />
      <View className={useIsLargeText() ? "grow basis-3/4" : "flex-1"}>
        <Typography variant="bodyBold">{medal.name}</Typography>
        {Boolean(medal.description) && (
          <Typography variant="footnote" tone="textSecondary">
            {medal.description}
          </Typography>
        )}
        {Boolean(medal.awardedAt) && (
          <Typography variant="metadata" tone="textMuted">
            {formatDate(medal.awardedAt)}
          </Typography>
        )}
      </View>
      <View className="flex-row">{children}</View>
    </View>
  );
}
