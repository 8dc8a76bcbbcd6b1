import { openScreen } from "@shared/navigation";

/** Returns the two scores of a node, which are absent until its match has started. */
export function listNodeScores({ match }) {
  if (match?.forfeitedBy) return match.winner === "a" ? ["W", "L"] : ["L", "W"];
  return ["live", "finished"].includes(match?.status) ? [match.scoreA, match.scoreB] : [];
}

/** Returns undefined for a node without a match. */
export function buildNodePressHandler({ match }) {
  return match && (() => openScreen("Match", { matchId: match.id }));
}
