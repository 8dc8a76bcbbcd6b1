import { generateId } from "./common";

export function buildTeam(fields) {
  return {
    id: generateId(),
    name: "Northpack",
    tag: "NP",
    game: "CS2",
    color: "blue",
    revision: 1,
    ...fields,
  };
}

export function buildMatchMap(fields) {
  return {
    mapName: "Archway",
    roundsPerHalf: 12,
    overtimeRoundsPerHalf: 3,
    outcome: "in_progress",
    h1A: 0,
    h1B: 0,
    h2A: 0,
    h2B: 0,
    overtimeA: 0,
    overtimeB: 0,
    ...fields,
  };
}

/** Returns a live best of 3 between Northpack and Ember Five. */
export function buildMatch(fields) {
  return {
    id: generateId(),
    teamA: buildTeam(),
    teamB: buildTeam({ name: "Ember Five", tag: "E5", color: "ember" }),
    stage: "",
    startsAt: "2024-05-01T18:00:00Z",
    bestOf: 3,
    roundsPerHalf: 12,
    overtimeRoundsPerHalf: 3,
    allowsDraw: false,
    allowsAllRounds: false,
    isClanMatch: false,
    acceptsPicks: false,
    status: "live",
    scoreA: 0,
    scoreB: 0,
    maps: [],
    completedMapCount: 0,
    isDecided: false,
    canUndoRound: false,
    revision: 1,
    ...fields,
  };
}

export function buildMatchDetail(match) {
  return {
    match,
    lineupA: [],
    lineupB: [],
    headToHead: { winCountA: 0, winCountB: 0, drawCount: 0, recentMatches: [] },
  };
}
