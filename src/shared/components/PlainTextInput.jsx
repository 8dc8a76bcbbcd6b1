import { Platform, TextInput } from "react-native";
import { colors, DEFAULT_MAX_TEXT_SCALE } from "../theme/tokens";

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
