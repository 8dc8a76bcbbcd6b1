// tailwind.config.js reads this module, so each colour is also a class such as bg-cardBackground.
export const colors = {
  screenBackground: "#121212",
  tabBarBackground: "#161617",
  sheetBackground: "#222224",
  cardBackground: "#FFFFFF0E",
  controlBackground: "#FFFFFF17",
  borderSubtle: "#FFFFFF1C",
  borderStrong: "#FFFFFF33",
  backdrop: "#00000099",
  scrim: "#00000073",
  black: "#000000",

  text: "#F9F9F9",
  textSecondary: "#CFCFD4",
  textMuted: "#ABABB3",
  textAccent: "#9FD072",
  gold: "#F4C860",
  danger: "#FF8F8F",
  sideCt: "#8CC2FF",
  sideT: "#F5B57A",

  // accent is a fill only: as a text colour its contrast is below 4.5.
  accent: "#6F9D48",
  onAccent: "#0B1205",
  accentTint: "#6F9D4833",
  selectedRow: "#6F9D4824",
  textSelection: "#6F9D486B",
  goldTint: "#F4C8601C",
  goldBorder: "#F4C86066",
  live: "#CF2B3C",
  inverse: "#F9F9F9",
  onInverse: "#121212",
  onInverseMuted: "#5C5C64",
  onInverseAccent: "#3F6B1C",
};

export const glowColors = {
  green: "#6F9D48",
  blue: "#2F7BE0",
  violet: "#7446D0",
  teal: "#1FA8A0",
  gold: "#D8A030",
  ember: "#D0522C",
  red: "#CF2B3C",
};

export const logoGradient = ["#C2EC8E", "#6F9D48"];
export const goldGradient = ["#FBDD8A", "#E8AC3A"];

/** By the API's TeamColor. */
export const teamGradients = {
  blue: ["#2B6FD0", "#123C8C"],
  ember: ["#C8481C", "#96182A"],
  slate: ["#5E6A80", "#2E3648"],
  violet: ["#7E4CDC", "#3E1C8C"],
  teal: ["#0E7C84", "#0A4A68"],
  amber: ["#8E6A08", "#5E4204"],
  green: ["#3E7E2A", "#1A4E26"],
  crimson: ["#BC3658", "#64122E"],
};

export const fontFamilies = {
  regular: "NotoSans_400Regular",
  regularItalic: "NotoSans_400Regular_Italic",
  strong: "NotoSans_600SemiBold",
  strongItalic: "NotoSans_600SemiBold_Italic",
  heavy: "NotoSans_700Bold",
  condensed: "BarlowCondensed_600SemiBold",
  condensedHeavy: "BarlowCondensed_700Bold",
  wordmark: "BarlowCondensed_800ExtraBold_Italic",
};

/** Font size and line height, in points. */
export const textSizes = {
  scoreLarge: [56, 60],
  wordmarkLarge: [46, 54],
  display: [30, 36],
  wordmark: [28, 32],
  headline: [22, 26],
  score: [20, 24],
  title: [17, 24],
  body: [15, 22],
  bodyBold: [15, 20],
  footnote: [13, 18],
  metadata: [12, 16],
  overline: [11, 14],
  headerTitle: [17, 24],
  headerAction: [13, 18],
  headerSubtitle: [12, 16],
  tabLabel: [11, 14],
};

export const DEFAULT_MAX_TEXT_SCALE = 2;

/** The textSizes that scale less: they are large already, or are in a bar that does not scroll. */
export const maxTextScales = {
  scoreLarge: 1.3,
  wordmarkLarge: 1,
  display: 1.3,
  wordmark: 1,
  headerTitle: 1.3,
  headerAction: 1.3,
  headerSubtitle: 1.3,
  tabLabel: 1.3,
};
