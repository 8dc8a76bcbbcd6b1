const fs = require("node:fs");
const path = require("node:path");

/**
 * @typedef {object} Scene One screen of the seeded app. Each file of scenes/ exports a list of them.
 * @property {string} name The screenshot's file name.
 * @property {string} routeName The route that it shows.
 * @property {string | (() => string)} path The deep link, or a function that looks it up in the seed.
 * @property {string | null} [username] The seeded user; null is a guest. The default is "ecoTom".
 * @property {(page: import("@playwright/test").Page) => Promise<void>} [interact] Opens a sheet or a tab.
 */

const SCENE_DIRECTORY = path.join(__dirname, "scenes");

/** @type {(Scene & { featureName: string })[]} */
const scenes = fs.readdirSync(SCENE_DIRECTORY).flatMap((fileName) =>
  require(path.join(SCENE_DIRECTORY, fileName)).map((scene) => ({
    ...scene,
    featureName: path.parse(fileName).name,
  })),
);

module.exports = { scenes };
