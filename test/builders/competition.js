import { buildUserSummary, generateId } from "./common";
import { buildMatch, buildMatchMap } from "./esport";

const FUTURE_TIME = "2099-01-01T18:00:00Z";

/** Returns a best of 1 in which Northpack, side a, has reported a 13:9 against Ember Five. */
export function buildChallenge(fields) {
  const match = buildMatch({ status: "scheduled", bestOf: 1, isClanMatch: true });
  const { teamA, teamB, startsAt, bestOf, roundsPerHalf } = match;
  const maps = [buildMatchMap({ h1A: 8, h1B: 4, h2A: 5, h2B: 5, outcome: "a" })];
  return {
    id: generateId(),
    teamA,
    teamB,
    startsAt,
    bestOf,
    roundsPerHalf,
    match,
    status: "reported",
    revision: 2,
    report: {
      side: "a",
      result: { status: "finished", maps },
      scoreA: 13,
      scoreB: 9,
      answerDueAt: FUTURE_TIME,
      disputeNote: "",
    },
    ...fields,
  };
}

export function buildTournament(fields) {
  return {
    id: generateId(),
    name: "Winter Cup",
    game: "CS2",
    status: "live",
    format: "",
    location: "",
    startsAt: FUTURE_TIME,
    teamCount: 0,
    revision: 1,
    rules: {
      format: "single_elimination",
      capacity: 32,
      signUpEndsAt: FUTURE_TIME,
      bestOf: 1,
      championPoints: 100,
    },
    ...fields,
  };
}

export function buildBracketNode(fields) {
  return {
    section: "upper",
    round: 1,
    position: 1,
    stage: "Grand final",
    isBye: false,
    bestOf: 1,
    startsAt: FUTURE_TIME,
    ...fields,
  };
}

/** Returns an open lobby whose only player is its host. */
export function buildLobby(fields) {
  const host = buildUserSummary();
  return {
    id: generateId(),
    kind: "five_v_five",
    title: "Saturday 5v5",
    game: "CS2",
    mapName: "",
    host,
    startsAt: FUTURE_TIME,
    status: "open",
    slots: 10,
    acceptsJoins: true,
    players: [{ user: host, side: "a" }],
    ...fields,
  };
}
