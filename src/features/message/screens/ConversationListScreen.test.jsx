import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import {
  buildPage,
  fakeServer,
  generateId,
  pressButton,
  renderScreen,
  setAppState,
  typeText,
  waitForNavigation,
} from "@test";
import { buildConversationSummary } from "@test/builders/social";
import { UnreadMessageBadge } from "../components/UnreadMessageBadge";
import { ConversationListScreen } from "./ConversationListScreen";

const conversation = buildConversationSummary();
const ARCHIVE_PATH = `/users/${conversation.user.id}/conversation/archive`;

function listConversationUnder(filter) {
  fakeServer.setResponse("GET /conversations", ({ params }) =>
    buildPage(params.filter === filter ? [conversation] : []),
  );
}

test("the Archived filter lists archived conversations", async () => {
  listConversationUnder("archived");
  await renderScreen(ConversationListScreen);

  await pressButton("Archived");

  expect(await screen.findByText("Are you in?")).toBeOnTheScreen();
});

test("Undo returns an archived conversation to the inbox", async () => {
  listConversationUnder("inbox");
  fakeServer.setResponse(`PUT ${ARCHIVE_PATH}`, () => listConversationUnder("archived"));
  fakeServer.setResponse(`DELETE ${ARCHIVE_PATH}`, () => listConversationUnder("inbox"));
  await renderScreen(ConversationListScreen);
  await fireEventAsync(await screen.findByText("Are you in?"), "accessibilityAction");
  await screen.findByText("No messages — add friends to chat");

  await fireEventAsync.press(await screen.findByText("Undo"));

  expect(await screen.findByText("Are you in?")).toBeOnTheScreen();
});

test("a search match opens its conversation at that message", async () => {
  const { user, lastMessage } = conversation;
  const snippet = [{ text: "monitor", isMatch: true }];
  const match = { id: generateId(), user, isOwn: false, snippet, createdAt: lastMessage.createdAt };
  fakeServer.setResponse("GET /message-search", buildPage([match]));
  await renderScreen(ConversationListScreen);

  await typeText("Search all conversations", " moni ");
  await pressButton(/monitor/);

  expect(await waitForNavigation("Conversation")).toEqual({ userId: user.id, messageId: match.id });
});

test("the badge clears on resume after the messages were read on another device", async () => {
  fakeServer.setResponse("GET /unread-message-count", { count: 3 });
  await renderScreen(UnreadMessageBadge);
  await screen.findByLabelText("3 unread");
  await setAppState("background");

  fakeServer.setResponse("GET /unread-message-count", { count: 0 });
  await setAppState("active");

  await waitFor(() => expect(screen.queryByLabelText(/unread/)).not.toBeOnTheScreen());
});

test("a guest is offered sign-in", async () => {
  await renderScreen(ConversationListScreen, { user: null });

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});
