import { generateId } from "./common";
import { buildMatch, buildMatchMap } from "./esport";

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
      answerDueAt: "2099-01-01T18:00:00Z",
      disputeNote: "",
    },
    ...fields,
  };
}
