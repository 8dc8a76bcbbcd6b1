const { expect, test } = require("@playwright/test");
const { DEVICES, openScene, waitUntilLoaded } = require("./preview");
const { scenes } = require("./sceneList");

const SERVER_ERROR = {
  code: "internal_error",
  message: "Something went wrong on our side. Try again",
};
// Sheets and images move without a signal that a test can wait for.
const SETTLE_DURATION_MS = 500;

function interceptApi(page, handleRoute) {
  return page.route(
    (url) => url.origin === process.env.REAL_SERVER_URL && !/^\/(me$|media\/)/.test(url.pathname),
    handleRoute,
  );
}

async function answerWithEmptyLists(route) {
  const response = await route.fetch();
  const entries = Object.entries(JSON.parse((await response.text()) || "{}"));
  await route.fulfill({
    response,
    json: Object.fromEntries(
      entries
        .map(([key, value]) => [key, Array.isArray(value) ? [] : value])
        .filter(([key]) => key !== "pictureOfDay")
        .concat([["nextCursor", null]]),
    ),
  });
}

async function openLoadedScene(page, scene, device) {
  await openScene(page, scene, device);
  await waitUntilLoaded(page);
  await scene.interact?.(page);
  await waitUntilLoaded(page);
}

const STATES = {
  async loading(page, scene) {
    await interceptApi(page, () => {});
    await openScene(page, scene);
  },
  async empty(page, scene) {
    await interceptApi(page, answerWithEmptyLists);
    await openLoadedScene(page, scene);
  },
  async error(page, scene) {
    await interceptApi(page, (route) => route.fulfill({ status: 500, json: SERVER_ERROR }));
    await openLoadedScene(page, scene);
  },
  async offline(page, scene) {
    await openLoadedScene(page, scene);
    await interceptApi(page, (route) => route.abort());
    await page.route("**/me", (route) => route.abort());
    await page.reload();
    await waitUntilLoaded(page);
  },
  guest: (page, scene) => openLoadedScene(page, { ...scene, username: null }),
};

function defineScreenshot(scene, variant, preparePage) {
  // Select screenshots by title, such as: npm run screenshots -- --grep "forum/.* phone"
  test(`${scene.featureName}/${scene.name} ${variant}`, async ({ page }) => {
    await preparePage(page);
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({
      path: `screenshots/${scene.featureName}/${scene.name}.${variant}.png`,
    });
    await page.unrouteAll({ behavior: "ignoreErrors" });
    expect(await page.getByRole("button", { name: "Start again" }).count()).toBe(0);
  });
}

for (const scene of scenes) {
  for (const device of Object.keys(DEVICES)) {
    defineScreenshot(scene, device, (page) => openLoadedScene(page, scene, device));
  }
  for (const [state, openInState] of Object.entries(scene.interact ? {} : STATES)) {
    defineScreenshot(scene, state, (page) => openInState(page, scene));
  }
}
