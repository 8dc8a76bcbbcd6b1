import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ConfirmationSheet, ToastHost } from "@shared/components";
import { navigationRef } from "@shared/navigation";
import { queryClient } from "@shared/query";
import { ServicesContext } from "@shared/services";
import { colors } from "@shared/theme/tokens";

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.screenBackground, primary: colors.textAccent },
};

export function ProviderTree({ services, navigationProps, children }) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <NavigationContainer ref={navigationRef} theme={navigationTheme} {...navigationProps}>
                <BottomSheetModalProvider>
                  {children}
                  <ConfirmationSheet />
                </BottomSheetModalProvider>
              </NavigationContainer>
              <ToastHost />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
