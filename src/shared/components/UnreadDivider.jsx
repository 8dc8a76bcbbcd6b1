import ArrowDown from "lucide-react-native/icons/arrow-down";
import { View } from "react-native";
import { Icon } from "./Icon";
import { Typography } from "./Typography";

export function UnreadDivider({ label, className = "" }) {
  return (
    <View className={`min-h-6 flex-row items-center gap-1.5 ${className}`}>
      <View className="h-px flex-1 bg-textSelection" />
      <Icon icon={ArrowDown} size={12} tone="textAccent" />
      <Typography variant="overline" tone="textAccent" className="shrink">
        {label}
      </Typography>
      <View className="h-px flex-1 bg-textSelection" />
    </View>
  );
}
