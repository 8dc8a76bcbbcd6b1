import "./global.css";
import { StatusBar } from "expo-status-bar";
import { View } from "react-native";
import { useIsAnySheetOpen } from "@shared/components";
import { LoadingScreen } from "./LoadingScreen";
import { AppNavigator } from "./navigation/AppNavigator";
import { linking } from "./navigation/linking";
import { ProviderTree } from "./ProviderTree";
import { RenderErrorBoundary } from "./RenderErrorBoundary";
import { SessionEffects } from "./SessionEffects";
import { useStartup } from "./useStartup";
/** @import { Services } from "@shared/services" */

/** @param {{ services: Services }} props */
export function App({ services }) {
  const isReady = useStartup(services);
  if (!isReady) {
    return <LoadingScreen />;
  }
  return (
    <ProviderTree services={services} navigationProps={{ linking, fallback: <LoadingScreen /> }}>
      <StatusBar style="light" />
      <SessionEffects />
      <RenderErrorBoundary crashReporter={services.crashReporter}>
        <HiddenUnderSheets>
          <AppNavigator />
        </HiddenUnderSheets>
      </RenderErrorBoundary>
    </ProviderTree>
  );
}

/** A sheet is not a native modal, so screen readers would otherwise reach the screen under it. */
function HiddenUnderSheets({ children }) {
  return (
    <View aria-hidden={useIsAnySheetOpen()} collapsable={false} className="flex-1">
      {children}
    </View>
  );
}
