import { focusManager, useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef } from "react";
import { restartQueries } from "@shared/query";
import { useRealtimeEvent } from "@shared/realtime";
import { useServices } from "@shared/services";
import { ACTIVITY_KEY } from "../services/notificationQueryKeys";
import { fetchNotification } from "../services/notificationRequests";
import { getTypeDefinition } from "../services/notificationTypes";
import { isNotificationMuted } from "./useMutedNotification";
import { usePushPermission } from "./usePushRegistration";

async function showBanner(pushGateway, reference) {
  const { actor, subject, type, targetId } = await fetchNotification(reference.id);
  await pushGateway.showNotification({
    identifier: `${type}:${targetId}`,
    title: [actor?.username, getTypeDefinition(type).phrase].filter(Boolean).join(" "),
    body: subject,
    reference,
  });
}

/** Updates the bell and shows one banner per notification, whether it arrives by socket, push or both. */
export function useIncomingNotifications(isRelayRegistered) {
  const { pushGateway } = useServices();
  const isPermitted = usePushPermission();
  const receivedIdsRef = useRef(new Set());
  const { mutate: announceNotification } = useMutation({
    mutationFn: (reference) => showBanner(pushGateway, reference),
    // A notification without its banner is still behind the bell.
    meta: { isErrorShownInline: true },
  });

  function receiveNotification(reference) {
    if (receivedIdsRef.current.has(reference.id)) {
      return;
    }
    receivedIdsRef.current.add(reference.id);
    restartQueries(ACTIVITY_KEY);
    // In the background, the system shows the relay's push itself.
    const isRedundant = focusManager.isFocused()
      ? isNotificationMuted(reference)
      : isRelayRegistered;
    if (isPermitted !== false && !isRedundant) {
      announceNotification(reference);
    }
  }

  useRealtimeEvent("notification:new", receiveNotification);
  useRealtimeEvent("message:read", () => restartQueries(ACTIVITY_KEY));
  const receivePush = useEffectEvent(receiveNotification);
  useEffect(() => pushGateway.onReceive((reference) => receivePush(reference)), [pushGateway]);
}
