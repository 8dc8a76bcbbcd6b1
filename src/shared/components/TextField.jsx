import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useImperativeHandle, useRef, useState } from "react";
import { Platform, Pressable, TextInput, View } from "react-native";
import { colors, DEFAULT_MAX_TEXT_SCALE } from "../theme/tokens";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Typography } from "./Typography";

// With a line height, a single-line iOS input draws its text too low and cuts long text off at a word break.
const SINGLE_LINE_STYLE = Platform.select({ ios: { lineHeight: undefined } });

/** A TextInput in the theme's colours, with no frame. `fontClassName` replaces the body font. */
export function PlainTextInput({
  className = "",
  fontClassName = "font-regular text-body",
  style,
  ...inputProps
}) {
  return (
    <TextInput
      className={`min-w-0 text-text ${fontClassName} ${className}`}
      style={[
        { outlineWidth: 0, outlineStyle: "solid" },
        !inputProps.multiline && SINGLE_LINE_STYLE,
        style,
      ]}
      cursorColor={colors.textAccent}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={DEFAULT_MAX_TEXT_SCALE}
      placeholderTextColor={colors.textMuted}
      selectionColor={Platform.select({
        android: colors.textSelection,
        default: colors.textAccent,
      })}
      selectionHandleColor={colors.textAccent}
      textAlignVertical={inputProps.multiline ? "top" : "center"}
      {...inputProps}
    />
  );
}

/** Renders nothing without a message. */
export function FieldError({ message, className = "" }) {
  if (!message) {
    return null;
  }
  return (
    <Typography
      role="alert"
      aria-live="polite"
      variant="footnote"
      tone="danger"
      className={className}
    >
      {message}
    </Typography>
  );
}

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

export function SearchField({ value, placeholder, onChangeText, className = "", ...inputProps }) {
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
        placeholder={placeholder}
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
