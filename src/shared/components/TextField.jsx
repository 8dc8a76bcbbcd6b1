import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useImperativeHandle, useRef, useState } from "react";
import { Pressable, View } from "react-native";
import { FieldError } from "./FieldError";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { PlainTextInput } from "./PlainTextInput";
import { Typography } from "./Typography";

/** A labelled input with its `error`, or else its `hint`, below. Other props go to the TextInput. */
export function TextField({
  ref,
  label,
  icon,
  error,
  hint,
  isPassword = false,
  onBlur,
  ...inputProps
}) {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  useImperativeHandle(ref, () => inputRef.current);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  const focusBorder = isFocused ? "border-textAccent" : "border-borderSubtle";
  return (
    <View className="gap-1">
      <Pressable
        accessible={false}
        tabIndex={-1}
        className={`min-h-[58px] flex-row items-center gap-3 rounded-control border bg-cardBackground pl-4 pr-2 ${error ? "border-danger" : focusBorder}`}
        onPress={() => inputRef.current.focus()}
      >
        {icon && <Icon icon={icon} size={20} tone="textMuted" />}
        <View className="flex-1 py-2">
          <Typography aria-hidden variant="metadata" tone="textMuted">
            {label}
          </Typography>
          <PlainTextInput
            ref={inputRef}
            aria-label={label}
            className={`p-0 ${inputProps.multiline ? "min-h-28" : ""}`}
            {...(isPassword && {
              secureTextEntry: !isPasswordShown,
              autoCapitalize: "none",
              autoCorrect: false,
            })}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            {...inputProps}
          />
        </View>
        {isPassword && (
          <IconButton
            icon={isPasswordShown ? EyeOff : Eye}
            label={isPasswordShown ? "Hide password" : "Show password"}
            tone="textMuted"
            onPress={() => setIsPasswordShown(!isPasswordShown)}
          />
        )}
      </Pressable>
      <FieldError message={error} className="px-1" />
      {Boolean(hint) && !error && (
        <Typography variant="metadata" tone="textMuted" className="px-1">
          {hint}
        </Typography>
      )}
    </View>
  );
}
