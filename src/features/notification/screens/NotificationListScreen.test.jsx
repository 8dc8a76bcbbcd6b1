import { screen, waitFor } from "@testing-library/react-native";
import {
  buildPage,
  fakeServer,
  generateId,
  pressButton,
  renderScreen,
  waitForNavigation,
} from "@test";
import { buildNotification } from "@test/builders/social";
import { NotificationListScreen } from "./NotificationListScreen";

const targetId = generateId();

async function renderList(notification) {
  const markRead = () =>
    fakeServer.setResponse("GET /notifications", buildPage([{ ...notification, isRead: true }]));
  fakeServer.setResponse("GET /notifications", buildPage([notification]));
  fakeServer.setResponse("GET /unread-notification-count", { count: 1 });
  fakeServer.setResponse("PUT /notification-reads", markRead);
  fakeServer.setResponse(`PUT /notifications/${notification.id}/read`, markRead);
  await renderScreen(NotificationListScreen);
  await screen.findByLabelText("Unread");
}

test.each([
  ["quote", "Post", { postId: targetId }],
  ["message", "Conversation", { userId: targetId }],
  ["friend", "FriendList", { filter: "requests" }],
  ["beer", "UserDetail", { userId: targetId }],
])("a %s notification opens %s", async (type, routeName, expectedParams) => {
  await renderList(buildNotification({ type, targetId }));

  await pressButton(/m0th/);

  expect(await waitForNavigation(routeName)).toEqual(expectedParams);
});

test.each([/m0th replied/, "Mark all read"])(
  "pressing %s clears the unread mark",
  async (buttonName) => {
    await renderList(buildNotification());

    await pressButton(buttonName);

    await waitFor(() => expect(screen.queryByLabelText("Unread")).not.toBeOnTheScreen());
  },
);

test("a type from a newer server is listed", async () => {
  await renderList(buildNotification({ type: "future_type" }));

  expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
});
