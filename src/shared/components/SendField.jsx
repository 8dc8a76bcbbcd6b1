import ArrowUp from "lucide-react-native/icons/arrow-up";
import { View } from "react-native";
import { IconButton } from "./IconButton";
import { PlainTextInput } from "./PlainTextInput";

/** A growing text input with a send button. Children are the leading actions. Other props go to the input. */
export function SendField({
  label,
  value,
  sendLabel,
  isSendDisabled,
  onSend,
  className = "",
  children,
  ...inputProps
}) {
  return (
    <View className={`flex-row items-end gap-1.5 ${className}`}>
      {children}
      <PlainTextInput
        multiline
        aria-label={label}
        className="max-h-32 min-h-11 flex-1 rounded-[22px] bg-controlBackground px-4 py-[11px]"
        rows={value === "" ? 1 : undefined}
        value={value}
        {...inputProps}
      />
      <IconButton
        isWrite
        icon={ArrowUp}
        label={sendLabel}
        surface="accent"
        tone="onAccent"
        disabled={isSendDisabled}
        onPress={onSend}
      />
    </View>
  );
}
