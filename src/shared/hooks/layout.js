import { useWindowDimensions } from "react-native";

const MIN_REGULAR_PHONE_WIDTH = 375;
const MIN_TABLET_WIDTH = 768;
// A phone in landscape is as wide as a tablet, but too short for the navigation rail.
const MIN_TABLET_HEIGHT = 500;
const MIN_LARGE_FONT_SCALE = 1.3;
const MIN_REGULAR_HEIGHT = 700;

export function useIsSmallPhone() {
  return useWindowDimensions().width < MIN_REGULAR_PHONE_WIDTH;
}

export function useIsTablet() {
  const { width, height } = useWindowDimensions();
  return width >= MIN_TABLET_WIDTH && height >= MIN_TABLET_HEIGHT;
}

/** Returns true when the system text size calls for one column instead of a grid or a row. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}

/** Returns true when few lines of text fit the window: on a small phone, in landscape or with large text. */
export function useIsShortWindow() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
