const { buildPath } = require("../scenePaths");

const staffScenes = [
  { name: "download-editor", routeName: "DownloadEditor", path: "downloads/edit" },
  { name: "server-editor", routeName: "GameServerEditor", path: "servers/edit" },
  {
    name: "chapter-editor",
    routeName: "ChapterEditor",
    path: buildPath("book/edit?chapterId=:id", "book_entries WHERE title = 'The Sugar Mill'"),
  },
].map((scene) => ({ ...scene, username: "nadequeen" }));

module.exports = [
  { name: "downloads", routeName: "DownloadList", path: "downloads" },
  {
    name: "download",
    routeName: "Download",
    path: buildPath("downloads/:id", "downloads WHERE title = 'CS 1.6 match config'"),
  },
  { name: "servers", routeName: "GameServerList", path: "servers" },
  {
    name: "server",
    routeName: "GameServer",
    path: buildPath("servers/:id", "game_servers WHERE title = 'Public 1.6'"),
  },
  { name: "book", routeName: "Book", path: "book" },
  {
    name: "chapter",
    routeName: "Chapter",
    path: buildPath("book/:id", "book_entries WHERE title = 'A server in a cupboard'"),
  },
  ...staffScenes,
];
