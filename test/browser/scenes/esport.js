const { buildPath, buildTabScenes } = require("../scenePaths");

const LIVE_MATCH = "matches WHERE status = 'live' AND best_of = 3";
const TEAM = "teams WHERE name = 'Northpack'";
const PLAYER = "players WHERE nickname = 'brisk'";
const GAME_MAP = "game_maps WHERE name = 'Archway'";

const staffScenes = [
  { name: "admin", routeName: "EsportAdmin", path: "esport/edit" },
  {
    name: "live-score",
    routeName: "LiveScore",
    path: buildPath("matches/:id/live-score", LIVE_MATCH),
  },
  {
    name: "edit-result",
    routeName: "ResultEditor",
    path: buildPath("matches/:id/result", LIVE_MATCH),
  },
  {
    name: "edit-match",
    routeName: "MatchEditor",
    path: buildPath("esport/edit/match?matchId=:id", LIVE_MATCH),
  },
  {
    name: "edit-team",
    routeName: "TeamEditor",
    path: buildPath("esport/edit/team?teamId=:id", TEAM),
  },
  {
    name: "edit-player",
    routeName: "PlayerEditor",
    path: buildPath("esport/edit/player?playerId=:id", PLAYER),
  },
  {
    name: "edit-map",
    routeName: "GameMapEditor",
    path: buildPath("esport/edit/map?mapId=:id", GAME_MAP),
  },
  {
    name: "edit-ranking",
    routeName: "RankingEditor",
    path: buildPath("esport/edit/ranking?rankingId=:id", "ranking_tables WHERE region = 'North'"),
  },
  {
    name: "new-transfer",
    routeName: "TransferEditor",
    path: "esport/edit/transfer",
    interact: (page) => page.getByRole("button", { name: "Joins" }).click(),
  },
];

module.exports = [
  ...["live", "results", "rankings", "teams", "players", "transfers", "tournaments"].map((tab) => ({
    name: `hub-${tab}`,
    routeName: "EsportHub",
    path: `esport?tab=${tab}`,
  })),
  ...Object.entries({
    live: "Northpack",
    rankings: "Iron Rooks",
    players: "brisk",
    tournaments: "Winter Cup",
  }).map(([tab, name]) => ({
    name: `hub-${tab}-selected`,
    routeName: "EsportHub",
    path: `esport?tab=${tab}`,
    interact: (page) => page.getByRole("button", { name }).first().click(),
  })),
  ...buildTabScenes("Match", "matches/:id", LIVE_MATCH, ["maps", "history", "lineups", "comments"]),
  {
    name: "match-pick",
    routeName: "Match",
    path: buildPath("matches/:id", "matches WHERE status = 'scheduled' AND best_of = 1"),
    interact: (page) => page.getByRole("radio").first().click(),
  },
  ...buildTabScenes("Team", "teams/:id", TEAM, ["roster", "matches", "statistics"]),
  { name: "player", routeName: "Player", path: buildPath("players/:id", PLAYER) },
  { name: "maps", routeName: "GameMapList", path: "maps" },
  { name: "map", routeName: "GameMap", path: buildPath("maps/:id", GAME_MAP) },
  { name: "picks", routeName: "Predictions", path: "predictions" },
  { name: "leaderboard", routeName: "Predictions", path: "predictions?tab=leaderboard" },
  ...staffScenes.map((scene) => ({ ...scene, username: "nadequeen" })),
];
