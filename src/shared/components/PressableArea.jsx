import { useState } from "react";
import { Animated, Pressable } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useIsOffline } from "../http";
import { requireWriteAccess } from "../session";

export const LONG_PRESS_DELAY_MS = 350;
const PRESS_DURATION_MS = 90;

// NativeWind applies className only to elements that the app's own JSX creates.
const AnimatedPressable = Animated.createAnimatedComponent((props) => <Pressable {...props} />);

function createPressAnimation(isMotionReduced) {
  const progress = new Animated.Value(0);
  const interpolateFromOne = (pressedValue) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedValue] });
  return {
    style: {
      opacity: interpolateFromOne(0.75),
      transform: [{ scale: interpolateFromOne(isMotionReduced ? 1 : 0.97) }],
    },
    animateTo: (toValue) =>
      Animated.timing(progress, {
        toValue,
        duration: PRESS_DURATION_MS,
        useNativeDriver: true,
      }).start(),
  };
}

/**
 * The base of every control. With `isWrite`, a guest's press opens Sign-in, and while offline
 * the control is announced as disabled and a press explains why.
 */
export function PressableArea({
  isWrite = false,
  role = "button",
  disabled,
  onPress,
  style,
  ...pressableProps
}) {
  const isMotionReduced = useReducedMotion();
  const [animation] = useState(() => createPressAnimation(isMotionReduced));
  const isOffline = useIsOffline();

  function handlePress() {
    if (!isWrite || requireWriteAccess()) {
      onPress?.();
    }
  }

  return (
    <AnimatedPressable
      role={role}
      // A `disabled` of false would override aria-disabled.
      disabled={disabled || undefined}
      aria-disabled={disabled || (isWrite && isOffline)}
      delayLongPress={LONG_PRESS_DELAY_MS}
      style={[animation.style, style]}
      onPress={handlePress}
      onPressIn={() => animation.animateTo(1)}
      onPressOut={() => animation.animateTo(0)}
      {...pressableProps}
    />
  );
}
