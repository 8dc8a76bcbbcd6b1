import { Text } from "react-native";
import { colors, fontFamilies } from "../theme/tokens";

const VARIANTS = {
  scoreLarge: {
    className: "font-condensedHeavy text-scoreLarge",
    isCondensed: true,
    maxScale: 1.3,
  },
  wordmarkLarge: { className: "font-wordmark text-wordmarkLarge", maxScale: 1 },
  wordmark: { className: "font-wordmark text-wordmark", maxScale: 1 },
  display: { className: "font-condensedHeavy text-display", isCondensed: true, maxScale: 1.3 },
  headline: { className: "font-condensed text-headline", isCondensed: true },
  score: { className: "font-condensed text-score", isCondensed: true },
  title: { className: "font-strong text-title" },
  body: { className: "font-regular text-body" },
  bodyBold: { className: "font-strong text-bodyBold" },
  label: { className: "font-strong text-footnote" },
  footnote: { className: "font-regular text-footnote" },
  metadata: { className: "font-regular text-metadata" },
  overline: { className: "font-heavy text-overline uppercase tracking-[0.7px]" },
  badge: { className: "font-strong text-overline" },
  tabLabel: { className: "font-strong text-overline", maxScale: 1.3 },
};

const DEFAULT_MAX_SCALE = 2;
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
  const {
    className: variantClassName,
    isCondensed,
    maxScale = DEFAULT_MAX_SCALE,
  } = VARIANTS[variant];
  return (
    <Text
      className={`${variantClassName} ${className}`}
      style={[
        { color: colors[tone] },
        isCondensed && selectCondensedStyle(textProps.children),
        style,
      ]}
      maxFontSizeMultiplier={maxScale}
      {...textProps}
    />
  );
}
