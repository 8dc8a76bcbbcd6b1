const { buildPath } = require("../scenePaths");

const openLobbyPath = buildPath("lobbies/:id", "lobbies WHERE status = 'open' ORDER BY starts_at");
const FINISHED_LOBBY = "lobbies WHERE title = 'Midweek mix'";

module.exports = [
  { name: "hub", routeName: "LobbyHub", path: "lobbies" },
  { name: "hub-posts", routeName: "LobbyHub", path: "lobbies?tab=looking_for_team" },
  { name: "hub-past", routeName: "LobbyHub", path: "lobbies?tab=past" },
  { name: "lobby", routeName: "Lobby", path: openLobbyPath },
  { name: "lobby-joined", routeName: "Lobby", path: openLobbyPath, username: "Brokkr" },
  { name: "lobby-finished", routeName: "Lobby", path: buildPath("lobbies/:id", FINISHED_LOBBY) },
  { name: "new-lobby", routeName: "LobbyEditor", path: "lobby-editor" },
  {
    name: "result",
    routeName: "LobbyResult",
    path: buildPath("lobbies/:id/result", FINISHED_LOBBY),
    username: "Brokkr",
  },
  {
    name: "post",
    routeName: "LobbyPost",
    path: buildPath("lobby-posts/:id", "lobby_posts ORDER BY created_at DESC"),
  },
  { name: "new-post", routeName: "LobbyPostEditor", path: "lobby-post-editor?kind=free_game" },
  {
    name: "late-leaves",
    routeName: "LobbyLateLeaveList",
    path: "lobby-late-leaves",
    username: "nadequeen",
  },
];
