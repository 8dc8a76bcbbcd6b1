import { useQuery } from "@tanstack/react-query";
import { usePaginatedQuery } from "@shared/query";
import { useCurrentUser } from "@shared/session";
import {
  NOTIFICATION_LIST_KEY,
  PREFERENCES_KEY,
  UNREAD_COUNT_KEY,
} from "../services/notificationQueryKeys";
import {
  fetchNotificationPage,
  fetchNotificationPreferences,
  fetchUnreadNotificationCount,
} from "../services/notificationRequests";

export function useNotifications() {
  return usePaginatedQuery({
    queryKey: NOTIFICATION_LIST_KEY,
    fetchPage: fetchNotificationPage,
    meta: { isRealtime: true },
  });
}

/** Returns 0 for a guest. */
export function useUnreadNotificationCount() {
  const { data } = useQuery({
    queryKey: UNREAD_COUNT_KEY,
    queryFn: fetchUnreadNotificationCount,
    enabled: useCurrentUser() !== null,
    meta: { isRealtime: true },
  });
  return data?.count ?? 0;
}

export function useNotificationPreferences() {
  return useQuery({ queryKey: PREFERENCES_KEY, queryFn: fetchNotificationPreferences });
}
