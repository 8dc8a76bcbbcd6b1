const { executeSql } = require("../realServer/client");

/** Returns a scene's path function. It replaces ":id" in pattern with the ID of the first of rows. */
const buildPath = (pattern, rows) => () =>
  pattern.replace(":id", executeSql(`SELECT id FROM ${rows} LIMIT 1`));

const buildTabScenes = (routeName, pattern, rows, tabs) =>
  tabs.map((tab) => ({
    name: `${routeName.toLowerCase()}-${tab}`,
    routeName,
    path: buildPath(`${pattern}?tab=${tab}`, rows),
  }));

module.exports = { buildPath, buildTabScenes };
