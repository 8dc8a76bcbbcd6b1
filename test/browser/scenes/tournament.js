const { buildPath, buildTabScenes } = require("../scenePaths");

const LARGE_TEAM_COUNT = 32;

const selectTournament = (name) => `tournaments WHERE name = '${name}'`;
const buildTournamentPath = (name, suffix = "") =>
  buildPath(`tournaments/:id${suffix}`, selectTournament(name));

/** The seed has too few teams for a round of 32, so this repeats those of the loaded bracket. */
async function showLargeBracket(page) {
  await page.route("**/tournaments/*/bracket", async (route) => {
    const response = await route.fetch();
    const { teams, nodes } = await response.json();
    const buildRound = (round, slotCount) =>
      Array.from({ length: slotCount / 2 }, (_, index) => ({
        ...nodes[index % 6],
        round,
        position: index + 1,
        stage: `Round of ${slotCount}`,
      }));
    const laterNodes = nodes.map((node) => ({ ...node, round: node.round + 2 }));
    await route.fulfill({
      response,
      json: {
        teams,
        standings: [],
        nodes: [
          ...buildRound(1, LARGE_TEAM_COUNT),
          ...buildRound(2, LARGE_TEAM_COUNT / 2),
          ...laterNodes,
        ],
      },
    });
  });
  await page.reload();
  await page.getByRole("button", { name: "Round of 32" }).click();
}

const staffScenes = [
  {
    name: "edit",
    routeName: "TournamentEditor",
    path: buildPath("esport/edit/tournament?tournamentId=:id", selectTournament("Clan League")),
  },
  { name: "rules", routeName: "TournamentRules", path: buildTournamentPath("Retro LAN", "/rules") },
  {
    name: "seeds",
    routeName: "TournamentSeeds",
    path: buildTournamentPath("Spring Masters", "/seeds"),
  },
];

module.exports = [
  { name: "list", routeName: "TournamentList", path: "tournaments" },
  { name: "bracket", routeName: "Tournament", path: buildTournamentPath("Winter Cup") },
  {
    name: "bracket-32",
    routeName: "Tournament",
    path: buildTournamentPath("Winter Cup"),
    interact: showLargeBracket,
  },
  {
    name: "bracket-byes",
    routeName: "Tournament",
    path: buildTournamentPath("Retro LAN", "?tab=bracket"),
  },
  {
    name: "bracket-double",
    routeName: "Tournament",
    path: buildTournamentPath("Spring Masters", "?tab=bracket"),
  },
  { name: "round-robin", routeName: "Tournament", path: buildTournamentPath("Veterans League") },
  {
    name: "sign-up",
    routeName: "Tournament",
    path: buildTournamentPath("Retro LAN"),
    username: "Brokkr",
  },
  ...buildTabScenes("Tournament", "tournaments/:id", selectTournament("Clan League"), [
    "matches",
    "teams",
    "statistics",
  ]),
  ...staffScenes.map((scene) => ({ ...scene, username: "nadequeen" })),
];
