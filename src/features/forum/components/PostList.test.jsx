import { screen } from "@testing-library/react-native";
import { fakeServer, pressButton, renderScreen } from "@test";
import { buildPost, serveThread } from "@test/builders/forum";
import { ThreadScreen } from "../screens/ThreadScreen";
import { PostHeader } from "./PostHeader";

// Each row renders one PostHeader, so its calls count the rows' renders.
jest.mock("./PostHeader", () => ({ PostHeader: jest.fn(() => null) }));

test("a reaction renders only its own row again", async () => {
  const posts = [
    buildPost({ postNumber: 1 }),
    buildPost({ postNumber: 2, reactions: [{ kind: "gg", count: 1 }] }),
  ];
  fakeServer.setResponse(`PUT /posts/${posts[1].id}/reaction`, {
    reactions: [{ kind: "gg", count: 7 }],
    ownReaction: "gg",
  });
  await renderScreen(ThreadScreen, { params: { topicId: serveThread(posts).id } });
  await screen.findByText("Post 2");
  PostHeader.mockClear();

  await pressButton("GG: 1");

  await screen.findByRole("button", { name: "GG: 7" });
  expect(new Set(PostHeader.mock.calls.map(([{ post }]) => post.postNumber))).toEqual(new Set([2]));
});

test("opening a long thread requests only the pages around the first unread post", async () => {
  const posts = Array.from({ length: 200 }, (_, index) => buildPost({ postNumber: index + 1 }));
  const topic = serveThread(posts, { firstUnreadPostNumber: 105 });

  await renderScreen(ThreadScreen, { params: { topicId: topic.id } });

  await screen.findByText("Post 105");
  expect(
    fakeServer.getRequests(`GET /topics/${topic.id}/posts`).map(({ params }) => params.after),
  ).toEqual([80, 100]);
});

test("a refresh shows a new post that starts a page", async () => {
  const lastPost = buildPost({ postNumber: 20 });
  const topic = serveThread([lastPost]);
  await renderScreen(ThreadScreen, { params: { topicId: topic.id, postNumber: 20 } });
  await screen.findByText("Post 20");
  serveThread([lastPost, buildPost({ postNumber: 21 })], { id: topic.id });

  await pressButton("Topic options");
  await pressButton("Check for new posts");

  expect(await screen.findByText("Post 21")).toBeOnTheScreen();
});
