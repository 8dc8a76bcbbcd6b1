import { View } from "react-native";
import { StatusBadge, Typography } from "@shared/components";
import { formatPrice } from "../services/prices";

/** @param {{ ad: { price: string, currency: string }, isSold: boolean, variant?: string }} props */
export function AdPrice({ ad, isSold, variant = "score" }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Typography
        variant={variant}
        tone={isSold ? "textMuted" : "textAccent"}
        className="max-w-full"
      >
        {formatPrice(ad)}
      </Typography>
      {isSold && <StatusBadge label="Sold" variant="neutral" />}
    </View>
  );
}
