/** @import * as Api from "@shared/http/schema" */

/** @param {Api.MatchMap} map */
export function countRounds(map) {
  return [map.h1A + map.h2A + map.overtimeA, map.h1B + map.h2B + map.overtimeB];
}

export function isMatchOver({ status }) {
  return status === "finished" || status === "cancelled";
}

/** A clan match stays scheduled after its start, until its captains agree on the result. */
export function isMatchUnreported({ isClanMatch, status, startsAt }, now) {
  return isClanMatch && status === "scheduled" && Date.parse(startsAt) <= now;
}
