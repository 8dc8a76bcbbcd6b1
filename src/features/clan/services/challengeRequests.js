import { sendEdit } from "@features/esport";
import { sendJson } from "@shared/http";
/** @import * as Api from "@shared/http/schema" */

// Each request returns the changed Api.ClanChallenge.

/** @param {Api.ClanChallengeInput} input */
export function createChallenge(input, idempotencyKey) {
  return sendJson("POST", "/clan-challenges", input, idempotencyKey);
}

export function acceptChallenge({ id }) {
  return sendJson("PUT", `/clan-challenges/${id}/acceptance`);
}

export function cancelChallenge({ id }) {
  return sendJson("PUT", `/clan-challenges/${id}/cancellation`);
}

/** @param {Api.ClanReportInput} input */
export function reportResult({ id }, input) {
  return sendJson("PUT", `/clan-challenges/${id}/report`, input);
}

export function confirmResult({ id, revision }) {
  return sendEdit("PUT", `/clan-challenges/${id}/confirmation`, revision);
}

/** @param {Api.ClanDisputeInput} input */
export function disputeResult({ id, revision }, input) {
  return sendEdit("PUT", `/clan-challenges/${id}/dispute`, revision, input);
}

/** @param {Api.MatchResultInput} result */
export function settleResult({ id, revision }, result) {
  return sendEdit("PUT", `/clan-challenges/${id}/ruling`, revision, result);
}
