import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsTablet } from "../hooks";
import { GlowBackdrop } from "./GlowBackdrop";
import { DetailPaneContext } from "./layoutContexts";
import { OfflineBanner } from "./OfflineBanner";

/**
 * The frame of every screen: background, safe areas, header, offline banner and a centred column.
 * `backdrop` replaces the glows. `isKeyboardAvoiding` keeps the bottom of the content above the keyboard.
 */
export function Screen({ glow = "green", backdrop, header, isKeyboardAvoiding = false, children }) {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isTablet = useIsTablet();
  const isDetailPane = useContext(DetailPaneContext);
  const paddingBottom = isInTab && !isTablet ? 0 : insets.bottom;

  const column = (
    <View className={`w-full max-w-[720px] flex-1 self-center ${isDetailPane ? "lg:px-4" : ""}`}>
      {header}
      {!isDetailPane && <OfflineBanner />}
      {children}
    </View>
  );
  return (
    <View className="flex-1 overflow-hidden bg-screenBackground">
      {backdrop ?? <GlowBackdrop glow={glow} />}
      <View
        className="flex-1"
        style={{
          paddingTop: insets.top,
          paddingBottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        {isKeyboardAvoiding ? (
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            {column}
          </KeyboardAvoidingView>
        ) : (
          column
        )}
      </View>
    </View>
  );
}
