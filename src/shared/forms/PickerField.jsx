import ChevronDown from "lucide-react-native/icons/chevron-down";
import { View } from "react-native";
import { FieldError, Icon, PressableArea, Typography } from "../components";

/** Looks like a TextField, and opens a picker. */
export function PickerField({ label, valueText, error, icon = ChevronDown, onPress }) {
  return (
    <View className="gap-1">
      <PressableArea
        aria-label={label}
        aria-valuetext={valueText}
        className={`min-h-[58px] flex-row items-center gap-3 rounded-control border bg-cardBackground px-4 py-2 ${error ? "border-danger" : "border-borderSubtle"}`}
        onPress={onPress}
      >
        <View className="flex-1">
          <Typography variant="metadata" tone="textMuted">
            {label}
          </Typography>
          <Typography tone={valueText ? "text" : "textMuted"}>{valueText ?? "Choose"}</Typography>
        </View>
        <Icon icon={icon} size={20} tone="textMuted" />
      </PressableArea>
      <FieldError message={error} className="px-1" />
    </View>
  );
}
