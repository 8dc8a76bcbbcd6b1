import { screen } from "@testing-library/react-native";
import {
  buildCurrentUser,
  buildParagraph,
  buildUserSummary,
  fakeServer,
  pressButton,
  pressControl,
  renderScreen,
  setNetworkConnected,
  typeText,
  waitForNavigation,
} from "@test";
import { buildPost, serveThread } from "@test/builders/forum";
import { ThreadScreen } from "./ThreadScreen";

async function renderThread(posts, topicFields) {
  const topic = serveThread(posts, topicFields);
  return { topic, ...(await renderScreen(ThreadScreen, { params: { topicId: topic.id } })) };
}

async function selectPostAction(postNumber, label) {
  await pressButton(`Reactions and actions for post ${postNumber}`);
  await pressButton(label);
}

test("shows a thumbs up before the server answers", async () => {
  const post = buildPost({ reactions: [{ kind: "thumb", count: 2 }] });
  fakeServer.setResponse(`PUT /posts/${post.id}/reaction`, () => new Promise(() => {}));
  await renderThread([post]);

  await pressButton("Give a thumbs up");

  expect(await screen.findByRole("button", { name: "Thumbs up: 3" })).toBeSelected();
});

test("restores the previous reaction when the request fails", async () => {
  const post = buildPost({ reactions: [{ kind: "fire", count: 1 }], ownReaction: "fire" });
  fakeServer.setError(`PUT /posts/${post.id}/reaction`, 429, { message: "Too fast" });
  await renderThread([post]);

  await pressButton("Give a thumbs up");

  await screen.findByText("Too fast");
  expect(await screen.findByRole("button", { name: "Fire: 1" })).toBeSelected();
});

test("removes the user's own reaction when its chip is pressed", async () => {
  const post = buildPost({ reactions: [{ kind: "gg", count: 2 }], ownReaction: "gg" });
  fakeServer.setResponse(`DELETE /posts/${post.id}/reaction`, {
    reactions: [{ kind: "gg", count: 5 }],
    ownReaction: null,
  });
  await renderThread([post]);

  await pressButton("GG: 2");

  expect(await screen.findByRole("button", { name: "GG: 5" })).not.toBeSelected();
});

test("keeps the second of two quick reactions when the first one is confirmed", async () => {
  const post = buildPost({ reactions: [{ kind: "fire", count: 1 }] });
  const route = `PUT /posts/${post.id}/reaction`;
  let sendResponse;
  fakeServer.setResponse(route, () => new Promise((resolve) => (sendResponse = resolve)));
  await renderThread([post]);
  await pressButton("Give a thumbs up");
  await screen.findByRole("button", { name: "Thumbs up: 1" });
  await pressButton("Fire: 1");
  await screen.findByRole("button", { name: "Fire: 2" });

  sendResponse({ reactions: [{ kind: "thumb", count: 1 }], ownReaction: "thumb" });

  await fakeServer.waitForRequest(route, 1);
  expect(screen.getByRole("button", { name: "Fire: 2" })).toBeSelected();
});

test("replaces an unused mention when another post is answered", async () => {
  const author = buildUserSummary({ username: "lowping" });
  await renderThread([buildPost({ postNumber: 1 }), buildPost({ postNumber: 2, author })]);
  await pressButton("Reply to post 1");

  await pressButton("Reply to post 2");

  expect(screen.getByLabelText("Your reply").props.value).toBe("@lowping ");
});

test("collects quotes of several posts in one draft", async () => {
  const author = buildUserSummary({ username: '[TAG]"X"' });
  const [first, second] = [buildPost({ postNumber: 1, author }), buildPost({ postNumber: 2 })];
  await renderThread([first, second]);

  await selectPostAction(1, "Quote all");
  await selectPostAction(2, "Quote all");

  expect(screen.getByLabelText("Your reply").props.value).toBe(
    `[quote="[TAG]\\"X\\"" post_id=${first.id}]Post 1[/quote]\n\n[quote="m0th" post_id=${second.id}]Post 2[/quote]\n`,
  );
});

test("opens the source of a quote", async () => {
  const quote = {
    type: "quote",
    username: "[TAG]Mr.X",
    postId: "source-id",
    children: [buildParagraph("rush B")],
  };
  await renderThread([buildPost({ bodyNodes: [quote] })]);

  await pressControl("link", "[TAG]Mr.X");

  expect(await waitForNavigation("Post")).toEqual({ postId: "source-id" });
});

test("shares a deep link to the post", async () => {
  const post = buildPost();
  const { services, topic } = await renderThread([post]);

  await selectPostAction(1, "Share post");

  expect(services.shareService.shareLink).toHaveBeenCalledWith({
    title: topic.title,
    url: `homespawn://posts/${post.id}`,
  });
});

test("offers no edit or delete on another user's post", async () => {
  await renderThread([buildPost()]);

  await pressButton("Reactions and actions for post 1");

  await screen.findByText("Share post");
  expect(screen.queryByText(/Edit post|Delete post/)).not.toBeOnTheScreen();
});

test("deletes the user's own post after a confirmation", async () => {
  const post = buildPost({ author: buildUserSummary({ id: buildCurrentUser().id }) });
  fakeServer.setResponse(`DELETE /posts/${post.id}`);
  await renderThread([post]);

  await selectPostAction(1, "Delete post");
  await pressButton("Delete");

  expect(await screen.findByText("Post deleted")).toBeOnTheScreen();
});

test("has no reply field in a locked topic", async () => {
  await renderThread([buildPost()], { locked: true });

  await screen.findByText("This topic is locked");
  expect(screen.queryByLabelText("Your reply")).not.toBeOnTheScreen();
});

test("has no reply button on the posts of a locked topic", async () => {
  await renderThread([buildPost()], { locked: true });

  await screen.findByText("Post 1");
  expect(screen.queryByRole("button", { name: "Reply to post 1" })).not.toBeOnTheScreen();
});

test("continues past a page whose posts were all removed", async () => {
  await renderThread([buildPost({ postNumber: 1 }), buildPost({ postNumber: 45 })]);

  expect(await screen.findByText("Post 45")).toBeOnTheScreen();
});

test("does not send a reply that was refused offline when the network returns", async () => {
  await renderThread([buildPost()]);
  await typeText("Your reply", "gg");
  await setNetworkConnected(false);
  await pressButton("Send reply");
  await screen.findByText("You’re offline. Try again when you’re back online");

  await setNetworkConnected(true);

  expect(screen.getByLabelText("Your reply")).toHaveDisplayValue("gg");
  expect(fakeServer.getRequests("POST /posts")).toEqual([]);
});
