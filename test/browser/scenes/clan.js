const { buildPath, buildTabScenes } = require("../scenePaths");

const OWN_CLAN = "teams WHERE name = 'Old Guard'";
const OTHER_CLAN = "teams WHERE name = 'Zero Ping'";

const buildChallengePath = (status, suffix = "") =>
  buildPath(
    `clan-challenges/:id${suffix}`,
    `clan_challenges WHERE status = '${status}' ORDER BY starts_at DESC`,
  );

const captainScenes = [
  ...buildTabScenes("Clan", "clans/:id", OWN_CLAN, ["roster", "challenges"]),
  { name: "edit", routeName: "ClanEditor", path: buildPath("clan-editor?teamId=:id", OWN_CLAN) },
  { name: "invite", routeName: "ClanInvitation", path: buildPath("clans/:id/invite", OWN_CLAN) },
  {
    name: "new-challenge",
    routeName: "ClanChallengeEditor",
    path: buildPath("clans/:id/challenge", OTHER_CLAN),
  },
  { name: "challenge-pending", routeName: "ClanChallenge", path: buildChallengePath("pending") },
  { name: "challenge-reported", routeName: "ClanChallenge", path: buildChallengePath("reported") },
  {
    name: "report",
    routeName: "ClanResultReport",
    path: buildChallengePath("accepted", "/report"),
  },
  { name: "dispute", routeName: "ClanDispute", path: buildChallengePath("reported", "/dispute") },
];

const staffScenes = [
  { name: "disputes", routeName: "ClanDisputeList", path: "clan-disputes" },
  { name: "challenge-disputed", routeName: "ClanChallenge", path: buildChallengePath("disputed") },
  { name: "ruling", routeName: "ClanRuling", path: buildChallengePath("disputed", "/ruling") },
];

module.exports = [
  { name: "list", routeName: "ClanList", path: "clans" },
  { name: "clan-invited", routeName: "Clan", path: buildPath("clans/:id", OTHER_CLAN) },
  ...captainScenes.map((scene) => ({ ...scene, username: "Brokkr" })),
  ...staffScenes.map((scene) => ({ ...scene, username: "nadequeen" })),
];
