import { buildUserSummary, generateId } from "./common";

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
    startsAt: "2099-01-01T18:00:00Z",
    status: "open",
    slots: 10,
    acceptsJoins: true,
    players: [{ user: host, side: "a" }],
    ...fields,
  };
}
