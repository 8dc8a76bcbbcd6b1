import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { pressButton, pressControl, selectText, setNetworkConnected, typeText } from "@test";
import { callApi, cloneUser, createMember } from "../realServer/client";
import { createPartlyReadThread, createThread } from "../realServer/forum";
import { launchApp } from "./launchApp";

async function openSection(topic) {
  await pressControl("tab", "Forum");
  await pressButton(topic.sectionTitle);
  await screen.findByRole("button", { name: "Follow topic" });
}

async function launchInNewThread(body) {
  const [session, topic] = await Promise.all([createMember(), createThread([body])]);
  await launchApp(session, `topics/${topic.id}`);
  return {
    fetchPosts: async () => (await callApi(session, "GET", `/topics/${topic.id}/posts`)).items,
  };
}

async function longPressText(text) {
  await fireEventAsync(await screen.findByText(text), "longPress");
}

test("check 1: a legacy account signs in with its old password", async () => {
  const username = cloneUser("rusher");
  const { services } = await launchApp();

  await typeText("Username", username);
  await typeText("Password", "de_dust2");
  await pressButton("Sign in");

  expect(await screen.findByText("Active topics")).toBeOnTheScreen();
  const user = await callApi({ token: await services.tokenStorage.getToken() }, "GET", "/me");
  expect(user.legacy).toBe(false);
});

test("check 2: a thread read to post 30 opens at post 31", async () => {
  const { session, topic } = await createPartlyReadThread(30);
  await launchApp(session);
  await openSection(topic);

  await pressButton(topic.title);

  expect(await screen.findByText("Post 31")).toBeOnTheScreen();
  expect(screen.getByText("15 unread posts")).toBeOnTheScreen();
  expect(screen.queryByText("Post 21")).not.toBeOnTheScreen();
});

test("check 3: a body of empty tags is refused and not saved", async () => {
  const { fetchPosts } = await launchInNewThread("First post");
  await pressButton("Reply to post 1");

  await typeText("Post text", "<b></b>");
  await pressButton("Post");

  expect(await screen.findByText("Post is empty")).toBeOnTheScreen();
  expect(await fetchPosts()).toHaveLength(1);
});

test("check 4: choosing fire and then heart leaves one heart", async () => {
  const { fetchPosts } = await launchInNewThread("Nice round");

  await longPressText("Nice round");
  await pressButton("React with Fire");
  await longPressText("Nice round");
  await pressButton("React with Heart");

  await waitFor(async () =>
    expect((await fetchPosts())[0].reactions).toEqual([{ kind: "heart", count: 1 }]),
  );
  expect(await screen.findByRole("button", { name: "Heart: 1" })).toBeSelected();
  expect(screen.queryByRole("button", { name: "Fire: 1" })).not.toBeOnTheScreen();
});

test("check 5: quoting a selection puts only that fragment in the composer", async () => {
  const { fetchPosts } = await launchInNewThread("🔥 then rush B now");
  const [post] = await fetchPosts();
  await longPressText(post.body);
  await pressButton("Quote a part");

  await selectText("Text to quote", "rush B");
  await pressButton("Quote");

  const { value } = (await screen.findByLabelText("Post text")).props;
  expect(value).toBe(`[quote="${post.author.username}" post_id=${post.id}]rush B[/quote]\n`);
});

test("check 12: offline, cached topics show with a banner and Reply is disabled", async () => {
  const topic = await createThread(["Saved for later"]);
  await launchApp(await createMember());
  await openSection(topic);
  await pressButton(topic.title);
  await screen.findByText("Saved for later");
  await pressButton("Back");

  await setNetworkConnected(false);

  expect(await screen.findByText("You’re offline")).toBeOnTheScreen();
  await pressButton(topic.title);
  expect(await screen.findByRole("button", { name: "Reply to post 1" })).toBeDisabled();
});

test("a guest who signs in to reply returns to the thread", async () => {
  const topic = await createThread(["Members only, almost"]);
  await launchApp(undefined, `topics/${topic.id}`);
  await pressButton("Sign in to reply");

  await typeText("Username", cloneUser("rusher"));
  await typeText("Password", "de_dust2");
  await pressButton("Sign in");

  await waitFor(() => expect(screen.getByLabelText("Your reply")).toBeOnTheScreen());
});

test("a revoked session leads to Sign-in", async () => {
  const session = await createMember();
  await callApi(session, "POST", "/auth/logout");

  await launchApp(session);

  expect(await screen.findByLabelText("Username")).toBeOnTheScreen();
});
