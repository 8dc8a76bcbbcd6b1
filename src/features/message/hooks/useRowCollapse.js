import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const COLLAPSE_DURATION_MS = 200;

/** Spread `rowProps` into an Animated.View whose parent has `overflow-hidden`. */
export function useRowCollapse() {
  const rowHeight = useSharedValue(0);
  const progress = useSharedValue(0);
  // A negative margin shrinks the parent while the row keeps its natural height.
  const style = useAnimatedStyle(() => ({
    marginBottom: -rowHeight.get() * progress.get(),
    opacity: 1 - progress.get(),
  }));

  const animateTo = (value) => progress.set(withTiming(value, { duration: COLLAPSE_DURATION_MS }));

  /** Resolves by a timer, because the animation is cancelled when the list recycles the row. */
  function collapseRow() {
    animateTo(1);
    return new Promise((resolve) => setTimeout(resolve, COLLAPSE_DURATION_MS));
  }

  return {
    rowProps: { style, onLayout: ({ nativeEvent }) => rowHeight.set(nativeEvent.layout.height) },
    collapseRow,
    expandRow: () => animateTo(0),
  };
}
