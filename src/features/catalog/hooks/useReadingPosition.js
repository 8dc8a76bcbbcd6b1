import { useEffect, useRef, useState } from "react";
import { saveBookmark, useBookmark } from "../store/useBookmarkStore";

const SAVE_INTERVAL_MS = 250;

/**
 * Restores and saves the scroll position of a chapter. It is stored as a fraction, so that it survives
 * a change of text size. Spread `scrollViewProps` into the chapter's ScrollView.
 */
export function useReadingPosition(chapterId) {
  const progress = useBookmark().progressByChapterId[chapterId] ?? 0;
  const scrollViewRef = useRef(null);
  const isRestoredRef = useRef(false);
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const maxOffset = contentHeight - viewportHeight;
  const isMeasured = contentHeight > 0 && viewportHeight > 0;

  useEffect(() => {
    if (isMeasured && !isRestoredRef.current) {
      isRestoredRef.current = true;
      scrollViewRef.current.scrollTo({ y: progress * Math.max(maxOffset, 0), animated: false });
      saveBookmark(chapterId, maxOffset > 0 ? progress : 1);
    }
  }, [chapterId, isMeasured, maxOffset, progress]);

  function savePosition({ nativeEvent }) {
    if (isRestoredRef.current && maxOffset > 0) {
      saveBookmark(chapterId, Math.min(Math.max(nativeEvent.contentOffset.y / maxOffset, 0), 1));
    }
  }

  return {
    progress,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: SAVE_INTERVAL_MS,
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (width, height) => setContentHeight(height),
      onScroll: savePosition,
      onScrollEndDrag: savePosition,
      onMomentumScrollEnd: savePosition,
    },
  };
}
