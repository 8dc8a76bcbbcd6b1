import { View } from "react-native";
import { Circle, Line, Svg } from "react-native-svg";
import { colors } from "@shared/theme/tokens";

const CHART_INSET_PERCENT = 6;
const POINT_RADIUS = 3.5;

/** A line through the ratings of history, as wide as its parent. */
export function RatingChart({ history, height, tone }) {
  const ratings = history.map((entry) => entry.rating);
  const [minRating, maxRating] = [Math.min(...ratings), Math.max(...ratings)];
  const points = ratings.map((rating, index) => ({
    x: `${CHART_INSET_PERCENT + ((100 - 2 * CHART_INSET_PERCENT) * index) / (ratings.length - 1)}%`,
    y:
      POINT_RADIUS +
      (height - 2 * POINT_RADIUS) *
        (maxRating === minRating ? 0.5 : (maxRating - rating) / (maxRating - minRating)),
  }));
  if (points.length < 2) {
    return null;
  }
  return (
    <View aria-hidden>
      <Svg width="100%" height={height}>
        {points.slice(1).map(({ x, y }, index) => (
          <Line
            key={x}
            x1={points[index].x}
            y1={points[index].y}
            x2={x}
            y2={y}
            stroke={colors[tone]}
            strokeWidth={2}
            strokeLinecap="round"
          />
        ))}
        <Circle cx={points.at(-1).x} cy={points.at(-1).y} r={POINT_RADIUS} fill={colors[tone]} />
      </Svg>
    </View>
  );
}
