const { callApi, cloneUser, signIn } = require("./client");

const HOUR_MS = 60 * 60 * 1000;
const ROUND_FORMAT = { roundsPerHalf: 12, overtimeRoundsPerHalf: 3 };

/** Schedules a best of 3 between new teams, Alpha and Bravo, in an hour. `editMatch` writes as a moderator. */
async function createMatch() {
  const moderator = await signIn(cloneUser("nadequeen"));
  const [teamA, teamB] = await Promise.all(
    ["Alpha", "Bravo"].map((name) =>
      callApi(moderator, "POST", "/teams", { name, tag: name[0], game: "CS2", color: "blue" }),
    ),
  );
  let match = await callApi(moderator, "POST", "/matches", {
    teamAId: teamA.id,
    teamBId: teamB.id,
    startsAt: new Date(Date.now() + HOUR_MS),
    bestOf: 3,
    ...ROUND_FORMAT,
  });

  async function editMatch(method, pathSuffix, body) {
    match = await callApi(
      moderator,
      method,
      `/matches/${match.id}${pathSuffix}?revision=${match.revision}`,
      body,
    );
  }

  return { matchId: match.id, editMatch };
}

/** Returns a map that winner, "a" or "b", took 13:9. */
function buildWonMap(winner) {
  const [h1A, h1B] = winner === "a" ? [8, 4] : [4, 8];
  return { mapName: "Archway", h1A, h1B, h2A: 5, h2B: 5, ...ROUND_FORMAT };
}

module.exports = { buildWonMap, createMatch };
