const { executeSql } = require("../../realServer/client");

const findRowId = (tableName, title) =>
  executeSql(`SELECT id FROM ${tableName} WHERE title = '${title}'`);

const staffScenes = [
  { name: "download-editor", routeName: "DownloadEditor", path: "downloads/edit" },
  { name: "server-editor", routeName: "GameServerEditor", path: "servers/edit" },
  {
    name: "chapter-editor",
    routeName: "ChapterEditor",
    path: () => `book/edit?chapterId=${findRowId("book_entries", "The Sugar Mill")}`,
  },
].map((scene) => ({ ...scene, username: "nadequeen" }));

module.exports = [
  { name: "downloads", routeName: "DownloadList", path: "downloads" },
  {
    name: "download",
    routeName: "Download",
    path: () => `downloads/${findRowId("downloads", "CS 1.6 match config")}`,
  },
  { name: "servers", routeName: "GameServerList", path: "servers" },
  {
    name: "server",
    routeName: "GameServer",
    path: () => `servers/${findRowId("game_servers", "Public 1.6")}`,
  },
  { name: "book", routeName: "Book", path: "book" },
  {
    name: "chapter",
    routeName: "Chapter",
    path: () => `book/${findRowId("book_entries", "A server in a cupboard")}`,
  },
  ...staffScenes,
];
