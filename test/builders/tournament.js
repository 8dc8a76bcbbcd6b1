import { generateId } from "./common";

const FUTURE_TIME = "2099-01-01T18:00:00Z";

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
