import { useIsFocused } from "@react-navigation/native";

const POLL_INTERVAL_MS = 30_000;

/** Returns the query options that keep a game server's status current while its screen is shown. */
export function useStatusPolling() {
  return { refetchInterval: useIsFocused() && POLL_INTERVAL_MS };
}
