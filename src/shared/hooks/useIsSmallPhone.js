import { useWindowDimensions } from "react-native";

const MIN_REGULAR_PHONE_WIDTH = 375;

export function useIsSmallPhone() {
  return useWindowDimensions().width < MIN_REGULAR_PHONE_WIDTH;
}
