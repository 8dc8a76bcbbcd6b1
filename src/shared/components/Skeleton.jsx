import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

const SHIMMER_STYLE = {
  animationName: { "50%": { opacity: 0.5 } },
  animationDuration: "1.2s",
  animationIterationCount: "infinite",
};

/** Announces its SkeletonBlock children as loading, and animates them together. */
export function Skeleton({ className = "", children }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={isMotionReduced ? undefined : SHIMMER_STYLE}
    >
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

/** className sets the size and the radius. */
export function SkeletonBlock({ className }) {
  return <View className={`bg-controlBackground ${className}`} />;
}

/** Rows of an avatar and two lines. */
export function ListSkeleton({ rowCount = 8 }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="h-[72px] flex-row items-center gap-3 px-4">
          <SkeletonBlock className="size-10 rounded-full" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className={`h-3.5 rounded-full ${index % 2 ? "w-3/5" : "w-4/5"}`} />
            <SkeletonBlock className="h-2.5 w-2/5 rounded-full" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
