import { View } from "react-native";
import { Typography } from "@shared/components";
import { colors } from "@shared/theme/tokens";
import { ShareBar } from "./ShareBar";

/** A labelled bar that is filled to count out of total. */
export function RatioRow({ label, detail, count, total }) {
  return (
    <View className="gap-2 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Typography variant="bodyBold">{label}</Typography>
        <Typography variant="footnote" tone="textSecondary">
          {detail}
        </Typography>
      </View>
      <ShareBar
        shares={[
          { count, color: colors.accent },
          { count: total - count, color: colors.controlBackground },
        ]}
      />
    </View>
  );
}
