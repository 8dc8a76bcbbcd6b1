const { expect, test } = require("@playwright/test");
const { DEVICES, findText, openPreview } = require("../browser/preview");
const { callApi, createMember } = require("../realServer/client");
const { createPartlyReadThread } = require("../realServer/forum");

async function openThreadReadTo(page, readPostNumber, device) {
  const { session, topic } = await createPartlyReadThread(readPostNumber);
  await openPreview(page, `topics/${topic.id}`, { session, device });
  return { session, topic };
}

async function selectTopicOnTablet(page) {
  const { session, topic } = await createPartlyReadThread(30);
  await openPreview(page, `topics?sectionId=${topic.sectionId}`, { session, device: "tablet" });
  await page.getByRole("button", { name: topic.title }).click();
}

for (const readPostNumber of [20, 30, 39]) {
  test(`a thread read to post ${readPostNumber} opens with the next post at the top`, async ({
    page,
  }) => {
    await openThreadReadTo(page, readPostNumber);

    await expect(findText(page, `Post ${readPostNumber + 1}`)).toBeInViewport();
    await expect(findText(page, `Post ${readPostNumber - 1}`)).not.toBeInViewport();
  });
}

test("a reply sent from page 1 is shown at the end of the thread", async ({ page }) => {
  await openThreadReadTo(page, 40);
  await expect(findText(page, "Post 41")).toBeInViewport();
  await page.getByRole("button", { name: "First post" }).click();
  await expect(findText(page, "Post 1")).toBeInViewport();

  await page.getByLabel("Your reply").fill("Late to the party");
  await page.getByRole("button", { name: "Send reply" }).click();

  await expect(findText(page, "#46")).toBeInViewport();
});

test("the read position advances only to the posts on screen", async ({ page }) => {
  const { session, topic } = await openThreadReadTo(page, 20);
  const fetchFirstUnread = async () =>
    (await callApi(session, "GET", `/topics/${topic.id}`)).firstUnreadPostNumber;

  await expect.poll(fetchFirstUnread).toBeGreaterThan(21);

  await expect(findText(page, `#${(await fetchFirstUnread()) - 1}`)).toBeInViewport();
});

test("scrolling up from the last page reaches the first post", async ({ page }) => {
  await openThreadReadTo(page, 44);
  await findText(page, "Post 45").hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(findText(page, "Post 1")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test("a tablet shows the topic list beside the thread", async ({ page }) => {
  await selectTopicOnTablet(page);

  await expect(findText(page, "Post 31")).toBeInViewport();
  await expect(page.getByRole("button", { name: "My topics" })).toBeInViewport();
});

test("rotating a tablet keeps the selected topic and its draft", async ({ page }) => {
  const { width, height } = DEVICES.tablet.viewport;
  await selectTopicOnTablet(page);
  await page.getByLabel("Your reply").fill("Half a thought");

  await page.setViewportSize({ width: height, height: width });

  await expect(page.getByRole("button", { name: "Unread", exact: true })).toBeInViewport();
  await expect(page.getByLabel("Your reply")).toHaveValue("Half a thought");
});

test("narrowing a tablet's window keeps the selected topic and its draft", async ({ page }) => {
  await selectTopicOnTablet(page);
  await page.getByLabel("Your reply").fill("Half a thought");

  await page.setViewportSize(DEVICES.phone.viewport);

  await expect(page.getByRole("button", { name: "My topics" })).toBeHidden();
  await expect(page.getByLabel("Your reply")).toHaveValue("Half a thought");
});

test("widening the window again mounts no second copy of the thread", async ({ page }) => {
  await selectTopicOnTablet(page);
  await page.setViewportSize(DEVICES.phone.viewport);
  await page.getByRole("button", { name: "My topics" }).waitFor({ state: "hidden" });

  await page.setViewportSize(DEVICES.tablet.viewport);

  await expect(page.getByText("Pick a topic")).toBeAttached();
});

test("every thread control is on screen with 200% text at 320 points", async ({ page }) => {
  await openThreadReadTo(page, 30, "largeText");

  for (const name of ["Topic options", "Reply to post 31", "Last post", "Send reply"]) {
    await expect(page.getByRole("button", { name })).toBeInViewport({ ratio: 1 });
  }
});

test("the composer keeps room for its text above the smileys with 200% text", async ({ page }) => {
  await openPreview(page, "compose", { session: await createMember(), device: "largeText" });

  await page.getByRole("button", { name: "Smiley picker" }).click();

  await page.getByRole("button", { name: "Recent" }).waitFor();
  expect((await page.getByLabel("Post text").boundingBox()).height).toBeGreaterThan(150);
});
