import { act, screen, waitFor } from "@testing-library/react-native";
import { endSession, useCurrentUser } from "@shared/session";
import { fakeServer, fakeSocket, generateId, renderScreen, waitForNavigation } from "@test";
import { buildNotification } from "@test/builders/social";
import { useMutedNotification } from "../hooks/useMutedNotification";
import { NotificationBell } from "./NotificationBell";
import { NotificationEffects } from "./NotificationEffects";

const OPEN_CONVERSATION_USER_ID = generateId();

function BellScreen() {
  useMutedNotification("message", OPEN_CONVERSATION_USER_ID);
  return (
    <>
      {useCurrentUser() && <NotificationEffects />}
      <NotificationBell />
    </>
  );
}

async function renderEffects({ isRelayConfigured = false, ...pushOptions } = {}) {
  fakeServer.setResponse("GET /push-relay", { isConfigured: isRelayConfigured });
  fakeServer.setResponse("GET /unread-notification-count", { count: 0 });
  const { services } = await renderScreen(BellScreen, { pushOptions });
  await fakeServer.waitForRequest("GET /unread-notification-count");
  return services;
}

async function receiveBySocket(notification) {
  fakeServer.setResponse(`GET /notifications/${notification.id}`, notification);
  fakeServer.setResponse("GET /unread-notification-count", { count: 1 });
  await fakeSocket.emitEvent("notification:new", notification);
  await screen.findByRole("button", { name: "Notifications, 1 unread" });
}

test("a reply that arrives by socket and by push shows one banner", async () => {
  const { pushGateway } = await renderEffects();
  const notification = buildNotification();

  await receiveBySocket(notification);
  await act(async () => pushGateway.emitReplyNotification(notification));

  expect(pushGateway.showNotification.mock.calls).toEqual([
    [expect.objectContaining({ title: "m0th replied", body: "Your best LAN memory" })],
  ]);
});

test("with permission denied the bell still updates, without a banner", async () => {
  const { pushGateway } = await renderEffects({ isPermitted: false });

  await receiveBySocket(buildNotification());

  expect(pushGateway.showNotification).not.toHaveBeenCalled();
});

test("a message in the open conversation shows no banner", async () => {
  const { pushGateway } = await renderEffects();

  await receiveBySocket(
    buildNotification({ type: "message", targetId: OPEN_CONVERSATION_USER_ID }),
  );

  expect(pushGateway.showNotification).not.toHaveBeenCalled();
});

test("a tap opens the target", async () => {
  const { pushGateway } = await renderEffects();
  const notification = buildNotification();

  pushGateway.tapNotification(notification);

  expect(await waitForNavigation("Post")).toEqual({ postId: notification.targetId });
});

test("the device registers when the server has a relay", async () => {
  const { pushGateway } = await renderEffects({ isRelayConfigured: true });

  await waitFor(() =>
    expect(pushGateway.register).toHaveBeenCalledWith({
      platform: "ios",
      deviceToken: "test-device",
    }),
  );
});

test("no device token is requested without a relay", async () => {
  const { pushGateway } = await renderEffects();

  await fakeServer.waitForRequest("GET /push-relay");

  expect(pushGateway.getDeviceToken).not.toHaveBeenCalled();
});

test("signing out unregisters the device", async () => {
  const { pushGateway, tokenStorage } = await renderEffects({ isRelayConfigured: true });

  await act(() => endSession(tokenStorage));

  expect(pushGateway.unregister).toHaveBeenCalled();
});
