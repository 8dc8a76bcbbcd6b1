import { fetchJson, httpClient, sendJson } from "@shared/http";
/** @import * as Api from "@shared/http/schema" */

/** @returns {Promise<Api.OwnEmail>} */
export function fetchOwnEmail() {
  return fetchJson("/me/email");
}

/** @param {Api.EmailChangeInput} input */
export function requestEmailChange(input) {
  return sendJson("POST", "/me/email-changes", input);
}

/** @param {Api.EmailConfirmationInput} input */
export function confirmEmailChange(input) {
  return sendJson("PUT", "/me/email", input);
}

/** @param {Api.PasswordChangeInput} input */
export function changePassword(input) {
  return sendJson("PUT", "/me/password", input);
}

/** @returns {Promise<Api.DeviceSessionPage>} */
export function fetchSessionPage(after) {
  return fetchJson("/me/sessions", { after });
}

/** Revokes the session sessionId, or without it every session but the current one. */
export function revokeSessions(sessionId) {
  return sendJson("DELETE", sessionId ? `/me/sessions/${sessionId}` : "/me/sessions");
}

/** @returns {Promise<Api.AccountExport>} It can be many megabytes, so the request has no timeout. */
export async function fetchAccountExport() {
  const response = await httpClient.post("/me/export", undefined, { timeout: 0 });
  return response.data;
}

/** @param {Api.AccountDeletionInput} input */
export function deleteAccount(input) {
  return sendJson("POST", "/me/deletion", input);
}
