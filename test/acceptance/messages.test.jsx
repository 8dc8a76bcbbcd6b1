import { screen, within } from "@testing-library/react-native";
import { pressButton, pressControl, typeText } from "@test";
import { callApi, executeSql } from "../realServer/client";
import { createFriends, sendMessage } from "../realServer/social";
import { launchApp } from "./launchApp";

test("check 9: an archived conversation returns to the inbox when the friend writes", async () => {
  const { session, friend } = await createFriends();
  await sendMessage(friend, session, "Are you in?");
  await launchApp(session);
  await pressControl("tab", /Messages/);
  await pressButton(/Are you in/);
  await pressButton("Archive");
  await screen.findByText("No messages — add friends to chat");

  await sendMessage(friend, session, "One slot left");

  expect(await screen.findByText("One slot left")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Inbox" })).toBeSelected();
});

test("check 10: a word sent last month finds its conversation", async () => {
  const { session, friend } = await createFriends();
  const { id } = await sendMessage(session, friend, "Bring the monitor");
  executeSql("UPDATE messages SET created_at = now() - interval '1 month' WHERE id = :'id'", {
    id,
  });
  await sendMessage(friend, session, "Will do");
  await launchApp(session, "messages");

  await typeText("Search all conversations", "monitor");

  const row = await screen.findByRole("button", { name: /Bring the monitor/ });
  expect(within(row).getByText(friend.user.username)).toBeOnTheScreen();
});

test("a tapped notification opens its conversation from a cold start", async () => {
  const { session, friend } = await createFriends();
  await sendMessage(friend, session, "We start at nine");
  const { items } = await callApi(session, "GET", "/notifications");

  await launchApp(session, undefined, { launchReference: items[0] });

  expect(await screen.findByText("We start at nine")).toBeOnTheScreen();
});

test("a session that is revoked elsewhere signs the open app out", async () => {
  const { session, friend } = await createFriends();
  await launchApp(session, "messages");
  await screen.findByText("No messages — add friends to chat");
  await sendMessage(friend, session, "This arrives once the socket is open");
  await screen.findByText("This arrives once the socket is open");

  await callApi(session, "POST", "/auth/logout");

  expect(await screen.findByLabelText("Password")).toBeOnTheScreen();
});
