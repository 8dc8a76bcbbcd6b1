import { useEffect } from "react";
import { navigationRef } from "@shared/navigation";
import { useServices } from "@shared/services";
import { useIncomingNotifications } from "../hooks/useIncomingNotifications";
import { useOpenNotification } from "../hooks/useNotificationMutations";
import { usePushRegistration } from "../hooks/usePushRegistration";

/** The tap that launches the app is reported before the navigator has mounted. */
function waitForNavigator() {
  return new Promise((resolve) => {
    if (navigationRef.isReady()) {
      resolve();
    } else {
      navigationRef.addListener("ready", resolve);
    }
  });
}

/** Receives, shows and opens notifications. Mount it once, while a user is signed in. */
export function NotificationEffects() {
  const { pushGateway } = useServices();
  const openNotification = useOpenNotification();

  useIncomingNotifications(usePushRegistration());
  useEffect(
    () =>
      pushGateway.onOpen(async (reference) => {
        await waitForNavigator();
        openNotification(reference);
      }),
    [openNotification, pushGateway],
  );

  return null;
}
