import { formatCount } from "@shared/format";
/** @import * as Api from "@shared/http/schema" */

/** Returns the final scores of a series, from team A's clearest win to team B's. */
export function listSeriesScores(bestOf) {
  const requiredWins = Math.floor(bestOf / 2) + 1;
  const winsOfA = Array.from({ length: bestOf - requiredWins + 1 }, (_, lossCount) => [
    requiredWins,
    lossCount,
  ]);
  const draws = bestOf % 2 === 0 ? [[bestOf / 2, bestOf / 2]] : [];
  return [...winsOfA, ...draws, ...winsOfA.map(([scoreA, scoreB]) => [scoreB, scoreA]).reverse()];
}

/**
 * Returns the only final score of a map in which the loser takes loserRounds.
 *
 * @param {"a" | "b" | "draw"} winner
 */
export function buildMapPick({ roundsPerHalf, overtimeRoundsPerHalf }, winner, loserRounds) {
  if (winner === "draw") {
    return [roundsPerHalf, roundsPerHalf];
  }
  const overtimeCount = Math.max(
    0,
    Math.floor((loserRounds - roundsPerHalf) / overtimeRoundsPerHalf) + 1,
  );
  const winnerRounds = roundsPerHalf + overtimeCount * overtimeRoundsPerHalf + 1;
  return winner === "a" ? [winnerRounds, loserRounds] : [loserRounds, winnerRounds];
}

export function getPickedWinner({ pickA, pickB }) {
  if (pickA === pickB) return "draw";
  return pickA > pickB ? "a" : "b";
}

export function getOutcomeLabels(match) {
  return { a: match.teamA.name, draw: "Draw", b: match.teamB.name };
}

/** @param {Api.Match} match */
export function isPickOpen(match, now) {
  return match.acceptsPicks && now < Date.parse(match.startsAt);
}

/**
 * Returns undefined while the pick awaits its result.
 *
 * @param {Api.Prediction} prediction
 */
export function formatAward({ isVoid, pointsAwarded }) {
  if (isVoid) return "Void";
  if (pointsAwarded === null) return undefined;
  return pointsAwarded > 0 ? `+${formatCount(pointsAwarded, "point")}` : "No points";
}
