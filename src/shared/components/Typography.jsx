import { Text } from "react-native";
import { colors, DEFAULT_MAX_TEXT_SCALE, fontFamilies, maxTextScales } from "../theme/tokens";

const VARIANTS = {
  scoreLarge: { className: "font-condensedHeavy text-scoreLarge", isCondensed: true },
  wordmarkLarge: { className: "font-wordmark text-wordmarkLarge" },
  wordmark: { className: "font-wordmark text-wordmark" },
  display: { className: "font-condensedHeavy text-display", isCondensed: true },
  headline: { className: "font-condensed text-headline", isCondensed: true },
  score: { className: "font-condensed text-score", isCondensed: true },
  title: { className: "font-strong text-title" },
  headerTitle: { className: "font-strong text-headerTitle" },
  headerAction: { className: "font-strong text-headerAction" },
  headerSubtitle: { className: "font-regular text-headerSubtitle" },
  body: { className: "font-regular text-body" },
  bodyBold: { className: "font-strong text-bodyBold" },
  label: { className: "font-strong text-footnote" },
  footnote: { className: "font-regular text-footnote" },
  metadata: { className: "font-regular text-metadata" },
  overline: { className: "font-heavy text-overline uppercase tracking-[0.7px]" },
  badge: { className: "font-strong text-overline" },
  tabLabel: { className: "font-strong text-tabLabel" },
};

const TABULAR_FIGURES = { fontVariant: ["tabular-nums"] };
const NON_LATIN_FONT = { fontFamily: fontFamilies.strong };
// Greek, Cyrillic and the later alphabets, which Barlow Condensed lacks.
const NON_LATIN_PATTERN = /[\u0370-\u1cff\u1f00-\u1fff\u2c00-\ud7ff]/;

function selectCondensedStyle(children) {
  const hasNonLatinText = [children]
    .flat()
    .some((child) => typeof child === "string" && NON_LATIN_PATTERN.test(child));
  return hasNonLatinText ? NON_LATIN_FONT : TABULAR_FIGURES;
}

/** @param {{ variant?: keyof typeof VARIANTS, tone?: keyof typeof colors } & import("react-native").TextProps} props */
export function Typography({
  variant = "body",
  tone = "text",
  className = "",
  style,
  ...textProps
}) {
  const { className: variantClassName, isCondensed } = VARIANTS[variant];
  return (
    <Text
      className={`${variantClassName} ${className}`}
      style={[
        { color: colors[tone] },
        isCondensed && selectCondensedStyle(textProps.children),
        style,
      ]}
      maxFontSizeMultiplier={maxTextScales[variant] ?? DEFAULT_MAX_TEXT_SCALE}
      {...textProps}
    />
  );
}
