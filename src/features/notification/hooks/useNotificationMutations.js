import { useMutation } from "@tanstack/react-query";
import { useCallback } from "react";
import { queryClient, restartQueries } from "@shared/query";
import { ACTIVITY_KEY, PREFERENCES_KEY } from "../services/notificationQueryKeys";
import {
  markAllNotificationsRead,
  markNotificationRead,
  setNotificationPreference,
} from "../services/notificationRequests";
import { getTypeDefinition } from "../services/notificationTypes";

const refetchActivity = () => restartQueries(ACTIVITY_KEY);

/** Returns the function that opens the target of a NotificationReference and marks it as read. */
export function useOpenNotification() {
  const { mutate: markRead } = useMutation({
    mutationFn: markNotificationRead,
    onSuccess: refetchActivity,
    // After a failure the row stays unread, which needs no message.
    meta: { isErrorShownInline: true },
  });
  return useCallback(
    ({ id, type, targetId }) => {
      getTypeDefinition(type).openTarget(targetId);
      markRead(id);
    },
    [markRead],
  );
}

export function useMarkAllNotificationsRead() {
  return useMutation({ mutationFn: markAllNotificationsRead, onSuccess: refetchActivity });
}

function updateCachedPreference({ type, isEnabled }) {
  queryClient.setQueryData(PREFERENCES_KEY, (preferences) => {
    const otherTypes = preferences?.disabledTypes.filter((disabledType) => disabledType !== type);
    return preferences && { disabledTypes: isEnabled ? otherTypes : [...otherTypes, type] };
  });
}

export function useSetNotificationPreference() {
  return useMutation({
    mutationFn: setNotificationPreference,
    scope: { id: "notificationPreference" },
    onMutate: async (input) => {
      await queryClient.cancelQueries({ queryKey: PREFERENCES_KEY });
      updateCachedPreference(input);
    },
    onError: (error, { type, isEnabled }) =>
      updateCachedPreference({ type, isEnabled: !isEnabled }),
  });
}
