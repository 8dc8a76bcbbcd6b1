import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import {
  buildCurrentUser,
  buildImage,
  buildPage,
  buildUserSummary,
  fakeServer,
  fakeSocket,
  pressButton,
  renderScreen,
  setNetworkConnected,
  typeText,
  waitForNavigation,
} from "@test";
import { buildConversation, buildMessage } from "@test/builders/social";
import { useMessageEvents } from "../hooks/useMessageEvents";
import { ConversationScreen } from "./ConversationScreen";

const friend = buildUserSummary();
const CONVERSATION_PATH = `/users/${friend.id}/conversation`;

function LiveConversationScreen(props) {
  useMessageEvents();
  return <ConversationScreen {...props} />;
}

/** The server answers from `messages`, so a test adds to that array what arrives later. */
async function renderConversation(messages, conversationFields) {
  fakeServer.setResponse(`GET ${CONVERSATION_PATH}`, () =>
    buildConversation({ user: friend, lastMessageNumber: messages.length, ...conversationFields }),
  );
  fakeServer.setResponse(`GET ${CONVERSATION_PATH}/messages`, ({ params }) =>
    buildPage(messages.slice(params.after, params.after + 20)),
  );
  await renderScreen(LiveConversationScreen, { params: { userId: friend.id } });
  await screen.findByText(messages.at(-1)?.plainText ?? "No messages yet");
}

async function sendText(text) {
  await typeText("Your message", text);
  await pressButton("Send message");
}

async function renderFailedMessage(text) {
  fakeServer.setError("POST /messages", 500, { message: "Something went wrong" });
  await renderConversation([]);
  await sendText(text);
  await screen.findByText("Not sent · Something went wrong");
}

test("a message is shown before the server answers", async () => {
  fakeServer.setResponse("POST /messages", () => new Promise(() => {}));
  await renderConversation([]);

  await sendText("On my way");

  expect(await screen.findByText("On my way")).toBeOnTheScreen();
  expect(screen.getByText("Sending…")).toBeOnTheScreen();
});

test("a message that arrives by socket, response and refetch is shown once", async () => {
  const messages = [];
  let sendResponse;
  fakeServer.setResponse(
    "POST /messages",
    () => new Promise((resolve) => (sendResponse = resolve)),
  );
  await renderConversation(messages);
  await sendText("On my way");
  const { headers } = await fakeServer.waitForRequest("POST /messages");
  messages.push(
    buildMessage({ body: "On my way", isOwn: true, idempotencyKey: headers["Idempotency-Key"] }),
  );

  await fakeSocket.emitEvent("message:new", {
    senderId: buildCurrentUser().id,
    recipientId: friend.id,
    messageNumber: 1,
  });
  await waitFor(() => expect(screen.queryByText("Sending…")).not.toBeOnTheScreen());
  sendResponse(messages[0]);
  messages.push(buildMessage({ body: "Good", messageNumber: 2 }));
  await fakeSocket.closeConnection();
  await screen.findByText("Good");

  expect(screen.getAllByText("On my way")).toHaveLength(1);
});

test("25 messages that arrive during a drop are all shown, in order", async () => {
  const measureItem = jest
    .spyOn(
      require("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
      "measureItemLayout",
    )
    .mockReturnValue({ x: 0, y: 0, width: 390, height: 20 });
  const messages = [];
  const bodies = Array.from({ length: 25 }, (_, index) => `Line ${index + 1}`);
  await renderConversation(messages);

  messages.push(...bodies.map((body, index) => buildMessage({ body, messageNumber: index + 1 })));
  await fakeSocket.closeConnection();

  await waitFor(() => expect(screen.getAllByText(/^Line \d+$/)).toHaveLength(25));
  measureItem.mockRestore();
  const rows = screen.UNSAFE_getByProps({ keyboardDismissMode: "on-drag" }).props.data;
  expect(rows.map(({ message }) => message.plainText)).toEqual(bodies);
});

test("a failed message survives a restart and is retried with the same key", async () => {
  await renderFailedMessage("On my way");
  await renderScreen(LiveConversationScreen, { params: { userId: friend.id } });

  await pressButton("Send again");

  const retry = await fakeServer.waitForRequest("POST /messages", 1);
  expect(retry).toEqual(fakeServer.getRequests("POST /messages")[0]);
});

test("Edit moves a failed message back into the field", async () => {
  await renderFailedMessage("On my way");

  await pressButton("Edit");

  expect(screen.getByLabelText("Your message")).toHaveDisplayValue("On my way");
});

test("an image is sent without text", async () => {
  const image = buildImage();
  fakeServer.setResponse("POST /uploads", image);
  await renderConversation([]);

  await pressButton("Add a photo");
  await screen.findByRole("button", { name: "Remove image 1" });
  await pressButton("Send message");

  const { body } = await fakeServer.waitForRequest("POST /messages");
  expect(body).toEqual({ recipientId: friend.id, body: "", imageId: image.id });
});

test("offline, sending is refused and the text stays", async () => {
  await renderConversation([]);
  await setNetworkConnected(false);

  await sendText("On my way");

  expect(fakeServer.getRequests("POST /messages")).toEqual([]);
  expect(screen.getByLabelText("Your message")).toHaveDisplayValue("On my way");
});

test("a message on screen is marked as read", async () => {
  await renderConversation([buildMessage({ body: "Are you in?" })]);

  const { body } = await fakeServer.waitForRequest(`PUT ${CONVERSATION_PATH}/read`);

  expect(body).toEqual({ messageNumber: 1 });
});

test("a conversation with a former friend has no send box", async () => {
  await renderConversation([buildMessage({ body: "Bye" })], { canSend: false });

  expect(screen.getByText("Only friends can message each other")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Your message")).not.toBeOnTheScreen();
});

test("a received message can be reported", async () => {
  const message = buildMessage({ body: "Cheap skins" });
  await renderConversation([message]);

  await fireEventAsync(screen.getByText("Cheap skins"), "longPress");
  await pressButton("Report");

  expect(await waitForNavigation("Report")).toEqual({
    targetType: "message",
    targetId: message.id,
  });
});
