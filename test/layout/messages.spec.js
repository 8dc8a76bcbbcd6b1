const { expect, test } = require("@playwright/test");
const { findText, openPreview } = require("../browser/preview");
const { createFriends, sendMessage, sendNumberedMessages } = require("../realServer/social");

async function createConversation(messageCount) {
  const { session, friend } = await createFriends();
  const messages = await sendNumberedMessages(friend, session, messageCount);
  return { session, friend, messages, path: `messages/${friend.user.id}` };
}

async function swipeRowLeft(page, rowText) {
  const { y } = await findText(page, rowText).boundingBox();
  await page.mouse.move(340, y);
  await page.mouse.down();
  await page.mouse.move(180, y, { steps: 8 });
  await page.mouse.up();
}

test("a conversation opens at its end and follows a live message", async ({ page }) => {
  const { session, friend, path } = await createConversation(45);
  await openPreview(page, path, { session });
  await expect(findText(page, "Message 45")).toBeInViewport();

  await sendMessage(friend, session, "One more");

  await expect(findText(page, "One more")).toBeInViewport();
});

test("a search match opens at its message", async ({ page }) => {
  const { session, messages, path } = await createConversation(55);

  await openPreview(page, `${path}?messageId=${messages[24].id}`, { session });

  await expect(findText(page, "Message 25")).toBeInViewport();
});

test("scrolling up loads the oldest messages", async ({ page }) => {
  const { session, path } = await createConversation(45);
  await openPreview(page, path, { session });
  await findText(page, "Message 45").hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(findText(page, "Message 1")).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test("a swipe archives a conversation", async ({ page }) => {
  const { session } = await createConversation(1);
  await openPreview(page, "messages", { session });

  await swipeRowLeft(page, "Message 1");

  await expect(findText(page, "No messages — add friends to chat")).toBeInViewport();
});

test("a swiped conversation collapses before the server answers", async ({ page }) => {
  const { session } = await createConversation(1);
  await page.route("**/conversation/archive", () => {});
  await page.emulateMedia({ reducedMotion: "no-preference" });
  await openPreview(page, "messages", { session });

  await swipeRowLeft(page, "Message 1");

  await expect(findText(page, "Message 1")).not.toBeInViewport();
});

test("a conversation returns when archiving fails", async ({ page }) => {
  const { session } = await createConversation(1);
  await page.route("**/conversation/archive", (route) => route.abort());
  await openPreview(page, "messages", { session });

  await swipeRowLeft(page, "Message 1");

  await page.getByText("Can’t reach Homespawn").waitFor();
  await expect(findText(page, "Message 1")).toBeInViewport();
});

test("a tablet shows the inbox beside the conversation", async ({ page }) => {
  const { session } = await createConversation(1);
  await openPreview(page, "messages", { session, device: "tablet" });

  await findText(page, "Message 1").click();

  await expect(page.getByLabel("Your message")).toBeInViewport();
  await expect(page.getByLabel("Search all conversations")).toBeInViewport();
});
