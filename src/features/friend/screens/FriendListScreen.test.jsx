import { screen } from "@testing-library/react-native";
import {
  buildCurrentUser,
  buildPage,
  buildUserSummary,
  fakeServer,
  pressButton,
  renderScreen,
  typeText,
  waitForNavigation,
} from "@test";
import { BlockedUsersScreen } from "./BlockedUsersScreen";
import { FriendListScreen } from "./FriendListScreen";

const user = buildUserSummary();
const FRIENDS_ROUTE = `GET /users/${buildCurrentUser().id}/friends`;
const buildRelatedUser = (status) => ({ id: user.id, user, status });

/** listRoute answers with itemsBefore until writeRoute is requested, and with itemsAfter from then on. */
function setChangingList(listRoute, itemsBefore, writeRoute, itemsAfter = []) {
  fakeServer.setResponse(listRoute, buildPage(itemsBefore));
  fakeServer.setResponse(writeRoute, () => {
    fakeServer.setResponse(listRoute, buildPage(itemsAfter));
    return { status: itemsAfter[0]?.status ?? "none" };
  });
}

test("a member who is found by name gets a request", async () => {
  setChangingList(
    "GET /friend-candidates",
    [buildRelatedUser("none")],
    `PUT /users/${user.id}/friend-request`,
    [buildRelatedUser("request_sent")],
  );
  await renderScreen(FriendListScreen);

  await typeText("Find a member by name", "m0");
  await pressButton("Add friend");

  expect(await screen.findByRole("button", { name: "Requested" })).toBeOnTheScreen();
});

test.each([
  ["Accept", "PUT"],
  ["Decline m0th", "DELETE"],
])("%s closes a received request", async (buttonName, method) => {
  setChangingList(
    "GET /friend-requests",
    [buildRelatedUser("request_received")],
    `${method} /users/${user.id}/friendship`,
  );
  await renderScreen(FriendListScreen);

  await pressButton("Requests · 1");
  await pressButton(buttonName);

  expect(await screen.findByText("No open requests")).toBeOnTheScreen();
});

test("a conversation starts from the friend list", async () => {
  fakeServer.setResponse(FRIENDS_ROUTE, buildPage([user]));
  await renderScreen(FriendListScreen);

  await pressButton("Message m0th");

  expect(await waitForNavigation("Conversation")).toEqual({ userId: user.id });
});

test.each([
  ["Remove friend", "Remove", `DELETE /users/${user.id}/friendship`],
  ["Block m0th", "Block", `PUT /users/${user.id}/block`],
])("%s takes effect after a confirmation", async (actionName, confirmLabel, writeRoute) => {
  setChangingList(FRIENDS_ROUTE, [user], writeRoute);
  await renderScreen(FriendListScreen);

  await pressButton("Actions for m0th");
  await pressButton(actionName);
  await pressButton(confirmLabel);

  expect(await screen.findByText("No friends yet")).toBeOnTheScreen();
});

test("a blocked member can be unblocked", async () => {
  setChangingList(
    "GET /blocked-users",
    [buildRelatedUser("blocked")],
    `DELETE /users/${user.id}/block`,
  );
  await renderScreen(BlockedUsersScreen);

  await pressButton("Unblock");

  expect(await screen.findByText("Nobody is blocked")).toBeOnTheScreen();
});
