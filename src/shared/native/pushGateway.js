import * as Notifications from "expo-notifications";
import { sendJson } from "../http";
/** @import { PushGateway } from "../services" */

const ANDROID_CHANNEL_ID = "activity";

const isRemote = (notification) => notification.request.trigger?.type === "push";

// While the app is in the foreground, a remote push goes to onReceive instead of being shown.
Notifications.setNotificationHandler({
  async handleNotification(notification) {
    const isShown = !isRemote(notification);
    return {
      shouldShowBanner: isShown,
      shouldShowList: isShown,
      shouldPlaySound: isShown,
      shouldSetBadge: false,
    };
  },
});

/** @type {PushGateway} */
export const pushGateway = {
  async hasPermission() {
    return (await Notifications.getPermissionsAsync()).granted;
  },

  async requestPermission() {
    // Android 13 shows its prompt only after a channel exists.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: "Replies, messages and friends",
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.requestPermissionsAsync();
  },

  async getDeviceToken() {
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return { platform: type, deviceToken: data };
  },

  register: (token) => sendJson("PUT", "/push-token", token),

  async unregister() {
    // Unregistering rejects in an Android build that has no push service.
    await Promise.allSettled([
      Notifications.unregisterForNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
    ]);
  },

  showNotification: ({ identifier, title, body, reference }) =>
    Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, data: reference, sound: true },
      trigger: { channelId: ANDROID_CHANNEL_ID },
    }),

  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      if (isRemote(notification)) {
        handler(notification.request.content.data);
      }
    });
    return () => subscription.remove();
  },

  onOpen(handler) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
