export const SIDE_NAMES = { a: "Team A", b: "Team B" };

export function listSidePlayers(lobby, side) {
  return lobby.players.filter((player) => player.side === side);
}

/** Returns the side with fewer players, and "a" when they are level. */
export function findSmallerSide(lobby) {
  return listSidePlayers(lobby, "b").length < listSidePlayers(lobby, "a").length ? "b" : "a";
}

/** Returns undefined without a score, and for a draw. */
export function findWinningSide({ score }) {
  if (!score || score.scoreA === score.scoreB) return undefined;
  return score.scoreA > score.scoreB ? "a" : "b";
}
