import { fetchJson, sendJson } from "@shared/http";
/** @import * as Api from "@shared/http/schema" */

/** @returns {Promise<Api.MedalList>} */
export function fetchMedals() {
  return fetchJson("/medals");
}

/** @param {Api.MedalInput} input Creates a medal when medalId is undefined. */
export function saveMedal(medalId, input, idempotencyKey) {
  return medalId
    ? sendJson("PUT", `/medals/${medalId}`, input)
    : sendJson("POST", "/medals", input, idempotencyKey);
}

export function deleteMedal(medalId) {
  return sendJson("DELETE", `/medals/${medalId}`);
}

export function awardMedal({ userId, medalId, awardedAt }) {
  return sendJson("PUT", `/users/${userId}/medals/${medalId}`, { awardedAt });
}

export function revokeMedal({ userId, medalId }) {
  return sendJson("DELETE", `/users/${userId}/medals/${medalId}`);
}
