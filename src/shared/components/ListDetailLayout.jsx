import { useWindowDimensions, View } from "react-native";
import { useIsTablet } from "../hooks";
import { EmptyPlaceholder } from "./EmptyPlaceholder";
import { DetailPaneContext } from "./layoutContexts";
import { Screen } from "./Screen";

const MIN_WIDE_LIST_WINDOW_WIDTH = 1024;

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
