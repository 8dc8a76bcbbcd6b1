import { fetchJson, sendJson } from "@shared/http";
/** @import * as Api from "@shared/http/schema" */

/** @returns {Promise<Api.NotificationPage>} */
export function fetchNotificationPage(after) {
  return fetchJson("/notifications", { after });
}

/** @returns {Promise<Api.Notification>} */
export function fetchNotification(notificationId) {
  return fetchJson(`/notifications/${notificationId}`);
}

/** @returns {Promise<Api.UnreadNotificationCount>} */
export function fetchUnreadNotificationCount() {
  return fetchJson("/unread-notification-count");
}

export function markNotificationRead(notificationId) {
  return sendJson("PUT", `/notifications/${notificationId}/read`);
}

export function markAllNotificationsRead() {
  return sendJson("PUT", "/notification-reads");
}

/** @returns {Promise<Api.NotificationPreferences>} */
export function fetchNotificationPreferences() {
  return fetchJson("/notification-preferences");
}

/** @param {Api.NotificationPreferenceInput} input */
export function setNotificationPreference(input) {
  return sendJson("PUT", "/notification-preferences", input);
}

/** @returns {Promise<Api.PushRelayStatus>} */
export function fetchPushRelayStatus() {
  return fetchJson("/push-relay");
}
