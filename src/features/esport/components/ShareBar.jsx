import { View } from "react-native";
import { Typography } from "@shared/components";
import { colors } from "@shared/theme/tokens";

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
