import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { IconButton, Typography } from "@shared/components";
import { playHaptic } from "@shared/feedback";
import { formatNumber } from "@shared/format";
import { useIsLargeText } from "@shared/hooks";
import { getPageNumber, ITEMS_PER_PAGE } from "@shared/query";

const MIN_POST_COUNT = 6;
const MAX_MARKED_PAGE_COUNT = 12;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** Renders nothing for a thread that is short enough to scroll. */
export function PageSlider({ postNumber, lastPostNumber, onJump }) {
  const [draggedPostNumber, setDraggedPostNumber] = useState(null);
  const isLargeText = useIsLargeText();
  const shownPostNumber = draggedPostNumber ?? Math.min(postNumber, lastPostNumber);
  if (lastPostNumber < MIN_POST_COUNT) {
    return null;
  }

  function dragToPost(newPostNumber) {
    if (newPostNumber !== null && getPageNumber(newPostNumber) !== getPageNumber(shownPostNumber)) {
      playHaptic("selection");
    }
    setDraggedPostNumber(newPostNumber);
  }

  return (
    <View className="-mb-2 flex-row items-center px-1.5">
      <IconButton
        icon={ChevronsLeft}
        label="First post"
        tone="textMuted"
        onPress={() => onJump(1)}
      />
      {!isLargeText && (
        <Typography variant="label">
          Page {formatNumber(getPageNumber(shownPostNumber))} of{" "}
          {formatNumber(getPageNumber(lastPostNumber))}
        </Typography>
      )}
      <SliderTrack
        postNumber={shownPostNumber}
        lastPostNumber={lastPostNumber}
        onDrag={dragToPost}
        onJump={onJump}
      />
      <Typography variant="metadata" tone="textMuted">
        {formatNumber(shownPostNumber)} / {formatNumber(lastPostNumber)}
      </Typography>
      <IconButton
        icon={ChevronsRight}
        label="Last post"
        tone="textMuted"
        onPress={() => onJump(lastPostNumber)}
      />
    </View>
  );
}

function SliderTrack({ postNumber, lastPostNumber, onDrag, onJump }) {
  const [trackWidth, setTrackWidth] = useState(1);
  const clampPostNumber = (value) => Math.min(Math.max(Math.round(value), 1), lastPostNumber);
  const getPostNumberAt = (x) => clampPostNumber(1 + (x / trackWidth) * (lastPostNumber - 1));
  const getOffset = (value) => `${(100 * (value - 1)) / (lastPostNumber - 1)}%`;
  const pageCount = getPageNumber(lastPostNumber);
  const boundaryCount = pageCount <= MAX_MARKED_PAGE_COUNT ? pageCount - 1 : 0;

  const jumpToTouch = ({ x }, isCompleted) => isCompleted && onJump(getPostNumberAt(x));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(2)
      .onUpdate(({ x }) => onDrag(getPostNumberAt(x)))
      .onEnd(jumpToTouch)
      .onFinalize(() => onDrag(null)),
    Gesture.Tap().runOnJS(true).onEnd(jumpToTouch),
  );

  function stepPage({ nativeEvent }) {
    onJump(
      clampPostNumber(
        postNumber + (nativeEvent.actionName === "increment" ? ITEMS_PER_PAGE : -ITEMS_PER_PAGE),
      ),
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label="Position in topic"
        aria-valuetext={`Post ${postNumber} of ${lastPostNumber}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        className="mx-4 h-11 flex-1 justify-center"
        onAccessibilityAction={stepPage}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      >
        <View className="h-1 overflow-hidden rounded-full bg-borderStrong">
          <View className="h-full bg-accent" style={{ width: getOffset(postNumber) }} />
          {Array.from({ length: boundaryCount }, (_, index) => (
            <View
              key={index}
              className="absolute inset-y-0 w-[3px] bg-screenBackground"
              style={{ left: getOffset((index + 1) * ITEMS_PER_PAGE) }}
            />
          ))}
        </View>
        <View
          className="absolute -ml-2 size-4 rounded-full bg-inverse"
          style={{ left: getOffset(postNumber) }}
        />
      </View>
    </GestureDetector>
  );
}
