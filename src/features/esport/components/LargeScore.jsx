import { View } from "react-native";
import Animated, { FadeInDown, LayoutAnimationConfig } from "react-native-reanimated";
import { Typography } from "@shared/components";

const SCORE_ENTRANCE = FadeInDown.duration(240);

/** A number that slides up when it changes. */
export function AnimatedScore({ value, tone }) {
  return (
    <LayoutAnimationConfig skipEntering>
      <Animated.View key={value} entering={SCORE_ENTRANCE}>
        <Typography variant="scoreLarge" tone={tone}>
          {value}
        </Typography>
      </Animated.View>
    </LayoutAnimationConfig>
  );
}

export function LargeScore({ scoreA, scoreB }) {
  return (
    <View accessible aria-label={`Score ${scoreA} to ${scoreB}`} className="flex-row gap-1.5">
      <AnimatedScore value={scoreA} tone={scoreA < scoreB ? "textMuted" : "text"} />
      <Typography variant="scoreLarge" tone="textMuted">
        :
      </Typography>
      <AnimatedScore value={scoreB} tone={scoreB < scoreA ? "textMuted" : "text"} />
    </View>
  );
}
