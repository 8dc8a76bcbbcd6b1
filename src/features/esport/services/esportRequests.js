import { sendJson } from "@shared/http";
/** @import * as Api from "@shared/http/schema" */

export function createRecord(collectionPath, input, idempotencyKey) {
  return sendJson("POST", collectionPath, input, idempotencyKey);
}

/** The server refuses the edit with the code edit_conflict unless revision is the current one. */
export function sendEdit(method, path, revision, input) {
  return sendJson(method, `${path}?revision=${revision}`, input);
}

/** @returns {Promise<Api.Match>} */
export function setMatchStatus({ id, revision, maps }, status) {
  return sendEdit("PUT", `/matches/${id}/result`, revision, { status, maps });
}

/** @returns {Promise<Api.Match>} */
export function addRound({ id, revision }, winner) {
  return sendEdit("POST", `/matches/${id}/rounds`, revision, { winner });
}

/** @returns {Promise<Api.Match>} */
export function undoRound({ id, revision }) {
  return sendEdit("DELETE", `/matches/${id}/rounds/last`, revision);
}

export function deleteTransfer({ id, revision }) {
  return sendEdit("DELETE", `/transfers/${id}`, revision);
}

/** @param {Api.TeamMember} member */
export function setMemberRole({ team, player, role }) {
  return sendJson("PUT", `/teams/${team.id}/member-role`, { playerId: player.id, role });
}

/**
 * @param {Api.PredictionInput} input
 * @returns {Promise<Api.Prediction>}
 */
export function savePrediction(input) {
  return sendJson("POST", "/predictions", input);
}
