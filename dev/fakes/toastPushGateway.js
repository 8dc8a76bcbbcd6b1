import { showToast } from "@shared/feedback";
import { fetchJson, sendJson } from "@shared/http";
/** @import { PushGateway } from "@shared/services" */

const handlers = {};

function subscribeHandler(name, handler) {
  handlers[name] = handler;
  return () => delete handlers[name];
}

/**
 * Shows notifications as toasts. The dev server prints what it would push to this device.
 *
 * @type {PushGateway}
 */
export const toastPushGateway = {
  hasPermission: async () => true,
  requestPermission: async () => {},
  getDeviceToken: async () => ({ platform: "ios", deviceToken: "preview-device" }),
  register: (token) => sendJson("PUT", "/push-token", token),
  unregister: async () => {},
  showNotification: async ({ title, reference }) =>
    showToast(title, { label: "Open", onPress: () => handlers.open?.(reference) }),
  onReceive: (handler) => subscribeHandler("receive", handler),
  onOpen: (handler) => subscribeHandler("open", handler),
};

/** Call this from the JavaScript console to receive the user's newest reply notification as a push. */
globalThis.emitReplyNotification = async () => {
  const { items } = await fetchJson("/notifications");
  const reply = items.find(({ type }) => type === "reply");
  if (!reply) {
    throw new Error("The first page of the user's notifications has no reply");
  }
  handlers.receive(reply);
};
