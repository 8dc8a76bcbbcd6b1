import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { useIsTablet } from "../hooks";
import { openScreen } from "../navigation";

/**
 * `openDetail(params)` selects a row on a tablet, and pushes detailRouteName on a phone.
 * `selectedParams` is null on a phone. When the window narrows, the selection opens as a screen.
 */
export function useDetailSelection(detailRouteName) {
  const isTablet = useIsTablet();
  const navigation = useNavigation();
  const [selectedParams, setSelectedParams] = useState(null);

  const openSelectionAsScreen = useEffectEvent(() => {
    if (selectedParams && navigation.isFocused()) {
      openScreen(detailRouteName, selectedParams);
    }
  });
  useEffect(() => {
    if (!isTablet) {
      openSelectionAsScreen();
    }
  }, [isTablet]);
  // Otherwise widening the window would mount the detail again, under the screen that shows it.
  useEffect(
    () => (isTablet ? undefined : navigation.addListener("blur", () => setSelectedParams(null))),
    [isTablet, navigation],
  );

  const openDetail = useCallback(
    (params) => (isTablet ? setSelectedParams(params) : openScreen(detailRouteName, params)),
    [detailRouteName, isTablet],
  );
  return {
    selectedParams: isTablet ? selectedParams : null,
    openDetail,
    closeDetail: () => setSelectedParams(null),
  };
}
