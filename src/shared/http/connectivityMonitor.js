import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { getIsOffline, useConnectivityStore } from "./connectivityStore";
import { httpClient } from "./httpClient";

const PROBE_INTERVAL_MS = 5000;

/** Sends a probe. The HTTP client's interceptors record its outcome. */
export async function checkApiReachability() {
  await Promise.allSettled([httpClient.get("/healthz", { timeout: PROBE_INTERVAL_MS })]);
}

function probeUnreachableApi() {
  const { hasNetwork, isApiReachable } = useConnectivityStore.getState();
  if (hasNetwork && !isApiReachable && focusManager.isFocused()) {
    checkApiReachability();
  }
}

function handleAppStateChange(appState) {
  const isActive = appState === "active";
  focusManager.setFocused(isActive);
  if (isActive) {
    // iOS reports no network change to an app in the background.
    NetInfo.refresh();
  }
}

/** Makes queries follow the network, the API and the app state. Returns the function that stops it. */
export function startConnectivityMonitor() {
  const unsubscribeFromStore = useConnectivityStore.subscribe(() =>
    onlineManager.setOnline(!getIsOffline()),
  );
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  // NetInfo's own reachability test would request a Google address every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    useConnectivityStore.setState({ hasNetwork: isConnected !== false });
    probeUnreachableApi();
  });
  const appStateSubscription = AppState.addEventListener("change", handleAppStateChange);
  const probeTimer = setInterval(probeUnreachableApi, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeFromStore();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}
