import { fetchJson, sendJson } from "@shared/http";
/** @import * as Api from "@shared/http/schema" */

/**
 * @param {Api.SignInInput} input
 * @returns {Promise<Api.SignInResult>}
 */
export function signIn(input) {
  return sendJson("POST", "/auth/login", input);
}

export function signOut() {
  return sendJson("POST", "/auth/logout");
}

/** @returns {Promise<Api.AccountOptions>} */
export function fetchAccountOptions() {
  return fetchJson("/account-options");
}

/**
 * @param {Api.RegistrationInput} input
 * @returns {Promise<Api.Registration>}
 */
export function createRegistration(input) {
  return sendJson("POST", "/registrations", input);
}

/** @returns {Promise<Api.SignInResult>} */
export function confirmRegistration({ registrationId, ...input }) {
  return sendJson("POST", `/registrations/${registrationId}/confirmation`, input);
}

export function requestPasswordReset(username) {
  return sendJson("POST", "/password-resets", { username });
}

/**
 * @param {Api.PasswordResetConfirmationInput} input
 * @returns {Promise<Api.SignInResult>}
 */
export function confirmPasswordReset(input) {
  return sendJson("POST", "/password-resets/confirmation", input);
}
