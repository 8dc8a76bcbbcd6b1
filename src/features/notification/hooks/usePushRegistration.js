import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { restartQueries } from "@shared/query";
import { useServices } from "@shared/services";
import { getCurrentUser } from "@shared/session";
import { PUSH_PERMISSION_KEY, PUSH_REGISTRATION_KEY } from "../services/notificationQueryKeys";
import { fetchPushRelayStatus } from "../services/notificationRequests";

// The system may replace a device token, so a running app registers again daily.
const REGISTRATION_STALE_TIME_MS = 24 * 60 * 60 * 1000;

/** Returns whether the system allows notifications, or undefined until known. It is read again on resume. */
export function usePushPermission() {
  const { pushGateway } = useServices();
  return useQuery({
    queryKey: PUSH_PERMISSION_KEY,
    queryFn: () => pushGateway.hasPermission(),
    staleTime: 0,
    networkMode: "always",
    meta: { isPersisted: false },
  }).data;
}

async function registerDevice({ crashReporter, pushGateway }) {
  const { isConfigured } = await fetchPushRelayStatus();
  if (!isConfigured) {
    return false;
  }
  let token;
  try {
    token = await pushGateway.getDeviceToken();
  } catch (error) {
    crashReporter.reportError(error);
    return false;
  }
  await pushGateway.register(token);
  return true;
}

/**
 * Asks for permission, registers the device when the server has a push relay, and unregisters it
 * when the session ends. Returns true while the relay delivers to this device.
 */
export function usePushRegistration() {
  const { crashReporter, pushGateway } = useServices();
  const { data: isRegistered = false } = useQuery({
    queryKey: PUSH_REGISTRATION_KEY,
    queryFn: () => registerDevice({ crashReporter, pushGateway }),
    enabled: usePushPermission() === true,
    staleTime: REGISTRATION_STALE_TIME_MS,
    meta: { isPersisted: false },
  });

  useEffect(() => {
    pushGateway
      .requestPermission()
      .then(() => restartQueries(PUSH_PERMISSION_KEY))
      .catch(crashReporter.reportError);
    return () => {
      // Android also unmounts the app when it destroys the activity, and pushes must then continue.
      if (getCurrentUser() === null) {
        pushGateway.unregister();
      }
    };
  }, [crashReporter, pushGateway]);

  return isRegistered;
}
