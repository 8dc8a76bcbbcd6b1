import { useWindowDimensions } from "react-native";
import { useIsSmallPhone, useIsTablet } from "@shared/hooks";

const MIN_WIDE_TABLET_WIDTH = 1024;

/** Returns true on a small phone, and on a tablet whose two panes are about as narrow as one. */
export function useIsNarrowPane() {
  const { width } = useWindowDimensions();
  const isTablet = useIsTablet();
  return useIsSmallPhone() || (isTablet && width < MIN_WIDE_TABLET_WIDTH);
}
