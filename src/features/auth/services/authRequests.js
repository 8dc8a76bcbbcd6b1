import { sendJson } from "@shared/http";
/** @import { SignInInput, SignInResult } from "@shared/http/schema" */

/**
 * @param {SignInInput} input
 * @returns {Promise<SignInResult>}
 */
export function signIn(input) {
  return sendJson("POST", "/auth/login", input);
}

export function signOut() {
  return sendJson("POST", "/auth/logout");
}
