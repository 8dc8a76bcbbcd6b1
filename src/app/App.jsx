import "./global.css";
import { StatusBar } from "expo-status-bar";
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
        <AppNavigator />
      </RenderErrorBoundary>
    </ProviderTree>
  );
}
