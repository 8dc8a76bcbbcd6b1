import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { restoreDrafts } from "@shared/drafts";
import { configureHttpClient, startConnectivityMonitor } from "@shared/http";
import { expireSession, getSessionToken, restoreSession } from "@shared/session";
import { fontFiles } from "@shared/theme/fontFiles";

/** Loads the fonts and the stored state without any request. Returns true once screens can render. */
export function useStartup({ apiUrl, crashReporter, tokenStorage }) {
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  const [isStateRestored, setIsStateRestored] = useState(false);

  useEffect(() => {
    configureHttpClient({
      apiUrl,
      crashReporter,
      getToken: getSessionToken,
      onSessionExpired: () => expireSession(tokenStorage),
    });
    Promise.all([restoreSession(tokenStorage), restoreDrafts()])
      .catch(crashReporter.reportError)
      .finally(() => setIsStateRestored(true));
    return startConnectivityMonitor();
  }, [apiUrl, crashReporter, tokenStorage]);

  return isStateRestored && (areFontsLoaded || fontError !== null);
}
