import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { useIsLargeText } from "../hooks";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { PlainTextInput } from "./PlainTextInput";

export function SearchField({ value, placeholder, onChangeText, className = "", ...inputProps }) {
  const isLargeText = useIsLargeText();
  return (
    <View
      className={`min-h-11 flex-row items-center gap-2 rounded-control bg-controlBackground pl-3 ${className}`}
    >
      <Icon icon={Search} size={20} tone="textMuted" />
      <PlainTextInput
        role="searchbox"
        aria-label={placeholder}
        className="min-h-11 flex-1 p-0"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholder={isLargeText ? "Search" : placeholder}
        value={value}
        onChangeText={onChangeText}
        {...inputProps}
      />
      {value !== "" && (
        <IconButton
          icon={X}
          label="Clear search"
          size={18}
          tone="textMuted"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}
