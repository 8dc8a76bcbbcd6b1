import { View } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { Card, Typography } from "@shared/components";
import { colors } from "@shared/theme/tokens";

const MAX_SCORE = 100;
const RING = { cx: 50, cy: 50, r: 46, strokeWidth: 8, fill: "none" };
const RING_LENGTH = 2 * Math.PI * RING.r;

const GRADES = [
  { minScore: 90, label: "Essential", tone: "gold" },
  { minScore: 75, label: "Recommended", tone: "textAccent" },
  { minScore: 55, label: "Decent", tone: "textSecondary" },
  { minScore: 0, label: "Skip it", tone: "danger" },
];

const findGrade = (score) => GRADES.find(({ minScore }) => score >= minScore);

export function ScoreRing({ score, isLarge = false }) {
  const { tone } = findGrade(score);
  const size = isLarge ? 76 : 54;
  return (
    <View
      accessible
      role="img"
      aria-label={`Score ${score} out of ${MAX_SCORE}`}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View className="absolute inset-0">
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...RING} stroke={colors.controlBackground} />
          <Circle
            {...RING}
            stroke={colors[tone]}
            strokeLinecap="round"
            strokeDasharray={[(RING_LENGTH * score) / MAX_SCORE, RING_LENGTH]}
            transform="rotate(-90 50 50)"
          />
        </Svg>
      </View>
      <Typography
        variant={isLarge ? "display" : "headline"}
        tone={tone}
        maxFontSizeMultiplier={1.3}
      >
        {score}
      </Typography>
    </View>
  );
}

export function VerdictCard({ score }) {
  return (
    <Card className="flex-row flex-wrap items-center gap-4 p-4">
      <ScoreRing isLarge score={score} />
      <View className="gap-0.5">
        <Typography variant="overline" tone="textMuted">
          Our verdict
        </Typography>
        <Typography variant="display">{findGrade(score).label}</Typography>
      </View>
    </Card>
  );
}
