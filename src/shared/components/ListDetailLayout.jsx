import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useIsTablet } from "../hooks";
import { openScreen } from "../navigation";
import { EmptyPlaceholder } from "./EmptyPlaceholder";
import { Screen } from "./Screen";
import { DetailPaneContext } from "./ScreenHeader";

const MIN_WIDE_LIST_WINDOW_WIDTH = 1024;

/**
 * `openDetail(params)` selects a row on a tablet, and pushes detailRouteName on a phone.
 * `selectedParams` is null on a phone. When the window narrows, the selection opens as a screen.
 */
export function useDetailSelection(detailRouteName) {
  const isTablet = useIsTablet();
  const isFocused = useIsFocused();
  const [selectedParams, setSelectedParams] = useState(null);

  const openSelectionAsScreen = useEffectEvent(() => {
    if (selectedParams && isFocused) {
      openScreen(detailRouteName, selectedParams);
    }
  });
  useEffect(() => {
    if (!isTablet) {
      openSelectionAsScreen();
    }
  }, [isTablet]);

  const openDetail = useCallback(
    (params) => (isTablet ? setSelectedParams(params) : openScreen(detailRouteName, params)),
    [detailRouteName, isTablet],
  );
  return { selectedParams: isTablet ? selectedParams : null, openDetail };
}

/** Shows children, the list's Screen, alone on a phone, and beside `detail` or `emptyState` on a tablet. */
export function ListDetailLayout({ detail, emptyState, children }) {
  const isTablet = useIsTablet();
  const listWidth = useWindowDimensions().width >= MIN_WIDE_LIST_WINDOW_WIDTH ? 390 : 320;
  return (
    <View className="flex-1 flex-row bg-screenBackground">
      <View style={isTablet ? { width: listWidth } : { flex: 1 }}>{children}</View>
      {isTablet && (
        <View className="flex-1 border-l border-borderSubtle">
          <DetailPaneContext value={true}>
            {detail ?? (
              <Screen glow="violet">
                <EmptyPlaceholder {...emptyState} />
              </Screen>
            )}
          </DetailPaneContext>
        </View>
      )}
    </View>
  );
}
