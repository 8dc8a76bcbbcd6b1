const { execFileSync } = require("node:child_process");
const { defineConfig } = require("@playwright/test");

module.exports = defineConfig({
  globalSetup: "./test/browser/globalSetup.js",
  fullyParallel: true,
  workers: 2,
  reporter: "dot",
  timeout: 120000,
  expect: { timeout: 30000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        execFileSync("which", ["chromium"], { encoding: "utf8" }).trim(),
    },
  },
  projects: [
    { name: "layout", testDir: "test/layout" },
    { name: "screenshots", testDir: "test/browser", testMatch: "screenshots.spec.js" },
  ],
});
