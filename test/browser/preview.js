const { expect } = require("@playwright/test");
const { signIn } = require("../realServer/client");

const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, fontScale: 1 },
  small: { viewport: { width: 320, height: 568 }, fontScale: 1 },
  largeText: { viewport: { width: 320, height: 568 }, fontScale: 2 },
  tablet: { viewport: { width: 1180, height: 820 }, fontScale: 1 },
};

/** Opens the preview at a deep link path, signed in as session or else as a guest. */
async function openPreview(page, path, { session, device = "phone" } = {}) {
  const { viewport, fontScale } = DEVICES[device];
  await page.setViewportSize(viewport);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Page.setFontSizes", { fontSizes: { standard: 16 * fontScale } });
  await page.addInitScript(
    ({ apiUrl, token, user }) => {
      globalThis.homespawnApiUrl = apiUrl;
      if (token) localStorage.setItem("sessionToken", token);
      localStorage.setItem(
        "session",
        JSON.stringify({ version: 1, state: { user, isGuest: !user } }),
      );
    },
    { apiUrl: process.env.REAL_SERVER_URL, token: session?.token, user: session?.user ?? null },
  );
  await page.goto(`${process.env.PREVIEW_URL}/${path}`);
  await page.getByRole("button").or(page.getByRole("tab")).first().waitFor();
}

const sessionsByUsername = {};

async function openScene(page, { path: scenePath, username = "ecoTom" }, device) {
  const session = username && (sessionsByUsername[username] ??= await signIn(username));
  await openPreview(page, typeof scenePath === "function" ? scenePath() : scenePath, {
    session,
    device,
  });
}

/** Waits until no request is open and no skeleton is shown. */
async function waitUntilLoaded(page) {
  await expect(page.getByRole("progressbar", { name: "Loading", exact: true })).toHaveCount(0);
  await page.waitForLoadState("networkidle");
}

const findText = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

module.exports = { DEVICES, findText, openPreview, openScene, waitUntilLoaded };
