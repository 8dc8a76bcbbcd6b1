import { View } from "react-native";
import { colors } from "../theme/tokens";

/** A decorative Lucide icon in a theme colour. */
export function Icon({ icon: LucideIcon, size = 22, tone = "text", isFilled = false }) {
  return (
    <View aria-hidden>
      <LucideIcon
        size={size}
        color={colors[tone]}
        fill={isFilled ? colors[tone] : "none"}
        strokeWidth={size > 16 ? 1.9 : 2.2}
      />
    </View>
  );
}
