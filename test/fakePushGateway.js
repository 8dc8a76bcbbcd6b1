/**
 * Returns a PushGateway of Jest mocks, with functions that act as the operating system.
 * `launchReference` is the notification whose tap started the app.
 */
export function createFakePushGateway({ isPermitted = true, launchReference } = {}) {
  const gateway = {
    hasPermission: jest.fn(async () => isPermitted),
    requestPermission: jest.fn(async () => {}),
    getDeviceToken: jest.fn(async () => ({ platform: "ios", deviceToken: "test-device" })),
    register: jest.fn(async () => {}),
    unregister: jest.fn(async () => {}),
    showNotification: jest.fn(async () => {}),
    onReceive: jest.fn(() => () => {}),
    onOpen: jest.fn((handler) => {
      if (launchReference) handler(launchReference);
      return () => {};
    }),

    emitReplyNotification({ id, targetId }) {
      gateway.onReceive.mock.lastCall[0]({ id, type: "reply", targetType: "post", targetId });
    },
    tapNotification(reference) {
      gateway.onOpen.mock.lastCall[0](reference);
    },
  };
  return gateway;
}
