import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import { View } from "react-native";
import { Icon, PressableArea, Typography } from "../components";

export function SpoilerBlock({ children }) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View className="rounded-thumbnail border border-dashed border-borderStrong px-3">
      <PressableArea
        aria-expanded={isRevealed}
        className="min-h-11 flex-row items-center gap-2"
        onPress={() => setIsRevealed(!isRevealed)}
      >
        <Icon icon={isRevealed ? EyeOff : Eye} size={16} tone="textMuted" />
        <Typography variant="label" tone="textSecondary">
          {isRevealed ? "Hide spoiler" : "Show spoiler"}
        </Typography>
      </PressableArea>
      {isRevealed && <View className="pb-3">{children}</View>}
    </View>
  );
}
