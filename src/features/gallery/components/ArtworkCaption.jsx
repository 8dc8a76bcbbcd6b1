import { View } from "react-native";
import { GradientFill, Typography } from "@shared/components";
import { useIsLargeText } from "@shared/hooks";
import { colors } from "@shared/theme/tokens";

const SCRIM_COLORS = ["transparent", colors.backdrop, colors.black];
const SCRIM_LOCATIONS = [0, 0.35, 1];

/** A label and a title on a scrim, at the bottom of a picture. */
export function ArtworkCaption({ label, title }) {
  return (
    <View className="mt-auto px-3.5 pb-3 pt-8">
      <GradientFill direction="down" colors={SCRIM_COLORS} locations={SCRIM_LOCATIONS} />
      <Typography variant="overline" tone="gold">
        {label}
      </Typography>
      <Typography variant="headline" numberOfLines={useIsLargeText() ? 4 : 2}>
        {title}
      </Typography>
    </View>
  );
}
