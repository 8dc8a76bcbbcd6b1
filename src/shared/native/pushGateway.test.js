import * as Notifications from "expo-notifications";
import { pushGateway } from "./pushGateway";

jest.mock("expo-notifications", () => ({
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
const buildNotification = (id, trigger) => ({ request: { trigger, content: { data: { id } } } });
const REMOTE_NOTIFICATION = buildNotification("remote", { type: "push" });
const LOCAL_NOTIFICATION = buildNotification("local", null);

test("in the foreground only local notifications are shown", async () => {
  expect(await handleNotification(LOCAL_NOTIFICATION)).toMatchObject({ shouldShowBanner: true });
  expect(await handleNotification(REMOTE_NOTIFICATION)).toMatchObject({ shouldShowBanner: false });
});

test("onReceive reports only remote notifications", () => {
  const handler = jest.fn();
  pushGateway.onReceive(handler);
  const [listener] = Notifications.addNotificationReceivedListener.mock.lastCall;

  listener(LOCAL_NOTIFICATION);
  listener(REMOTE_NOTIFICATION);

  expect(handler.mock.calls).toEqual([[{ id: "remote" }]]);
});

test("onOpen reports and clears the tap that launched the app", () => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: REMOTE_NOTIFICATION });

  pushGateway.onOpen(handler);

  expect(handler).toHaveBeenCalledWith({ id: "remote" });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
