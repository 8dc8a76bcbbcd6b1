import { View } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { colors } from "@shared/theme/tokens";

const FORM_DOT_RADIUS = 3.5;
const FORM_DOT_SPACING = 12;
const FORM_FILLS = { win: colors.textAccent, draw: colors.textMuted, loss: "none" };

/** One dot per result, oldest first: green for a win, grey for a draw, hollow for a loss. */
export function FormDots({ results }) {
  if (results.length === 0) {
    return null;
  }
  return (
    <View accessible aria-label={`Recent form: ${results.join(", ")}`}>
      <Svg width={results.length * FORM_DOT_SPACING} height={FORM_DOT_SPACING}>
        {results.map((result, index) => (
          <Circle
            key={index}
            cx={(index + 0.5) * FORM_DOT_SPACING}
            cy={FORM_DOT_SPACING / 2}
            r={FORM_DOT_RADIUS}
            fill={FORM_FILLS[result]}
            stroke={result === "win" ? colors.textAccent : colors.textMuted}
          />
        ))}
      </Svg>
    </View>
  );
}
