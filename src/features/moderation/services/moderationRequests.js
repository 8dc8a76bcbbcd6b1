import { fetchJson, sendJson } from "@shared/http";
/** @import * as Api from "@shared/http/schema" */

/** @param {Api.ReportInput} input */
export function createReport(input, idempotencyKey) {
  return sendJson("POST", "/reports", input, idempotencyKey);
}

/** @returns {Promise<Api.ModerationCasePage>} */
export function fetchCasePage(filter, after) {
  return fetchJson("/moderation-cases", { filter, after });
}

/** @param {Api.ModerationDecisionInput} input */
export function moderateContent(input) {
  return sendJson("POST", "/moderation-decisions", input);
}

/** @returns {Promise<Api.BanPage>} */
export function fetchBanPage(after) {
  return fetchJson("/bans", { after });
}

/** @param {Api.BanInput} input */
export function banUser(userId, input) {
  return sendJson("PUT", `/users/${userId}/ban`, input);
}

export function liftBan(userId) {
  return sendJson("DELETE", `/users/${userId}/ban`);
}

/** @returns {Promise<Api.BlockedTermList>} */
export function fetchBlockedTerms() {
  return fetchJson("/blocked-terms");
}

/** @param {Api.BlockedTermChanges} changes */
export function updateBlockedTerms(changes) {
  return sendJson("PUT", "/blocked-terms", changes);
}

/** @returns {Promise<Api.AuditEntryPage>} */
export function fetchAuditPage(after) {
  return fetchJson("/audit-entries", { after });
}
