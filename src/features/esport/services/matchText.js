import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { formatDay, formatTime, joinDetails } from "@shared/format";
import { countRounds, isMatchUnreported } from "./matchState";
/** @import { Match } from "@shared/http/schema" */

const MINUTES_PER_HOUR = 60;

/** Thin spaces keep the colon clear of condensed digits. */
export function formatScore(scoreA, scoreB) {
  return `${scoreA}\u2009:\u2009${scoreB}`;
}

/**
 * Returns the map that is being played, or the last one once the match is decided.
 *
 * @param {Match} match
 */
export function describeCurrentMap({ maps, completedMapCount, isDecided, roundsPerHalf }) {
  const index = isDecided ? completedMapCount - 1 : completedMapCount;
  const map = maps[index];
  const [roundsA, roundsB] = map ? countRounds(map) : [0, 0];
  const halfIndex = Math.floor((roundsA + roundsB) / (map?.roundsPerHalf ?? roundsPerHalf));
  return {
    title: joinDetails(`Map ${index + 1}`, map?.mapName),
    period: isDecided ? "Ended" : (["1st half", "2nd half"][halfIndex] ?? "Overtime"),
    roundsA,
    roundsB,
  };
}

/** @param {Match} match */
export function formatEventName({ tournament, stage, isClanMatch }) {
  return joinDetails(tournament?.name, stage) || (isClanMatch ? "Clan match" : "Match");
}

function formatStart(startsAt, now) {
  const minuteCount = differenceInMinutes(startsAt, now, { roundingMethod: "ceil" });
  if (minuteCount <= 0) return "Delayed";
  return minuteCount < MINUTES_PER_HOUR ? `in ${minuteCount} min` : formatDay(startsAt);
}

/**
 * Returns the score or start time that stands between two teams, and the line under it.
 *
 * @param {Match} match
 */
export function summarizeMatch(match, now) {
  const score = formatScore(match.scoreA, match.scoreB);
  switch (match.status) {
    case "scheduled":
      return isMatchUnreported(match, now)
        ? { headline: "vs", caption: "Result due" }
        : { headline: formatTime(match.startsAt), caption: formatStart(match.startsAt, now) };
    case "live": {
      const { roundsA, roundsB, period } = describeCurrentMap(match);
      return {
        headline: formatScore(roundsA, roundsB),
        caption: match.bestOf === 1 ? period : `Series ${match.scoreA}:${match.scoreB}`,
      };
    }
    case "finished":
      return match.forfeitedBy
        ? {
            headline: match.winner === "a" ? formatScore("W", "L") : formatScore("L", "W"),
            caption: "Forfeit",
          }
        : { headline: score, caption: match.winner ? "Finished" : "Draw" };
    default:
      return { headline: "vs", caption: match.status === "postponed" ? "Postponed" : "Cancelled" };
  }
}

export function formatPairing({ teamA, teamB }) {
  return `${teamA.name} vs ${teamB.name}`;
}
