import { fetchJson, sendJson } from "@shared/http";
/** @import * as Api from "@shared/http/schema" */

/** @param {Api.ContactMessageInput} input */
export function sendContactMessage(input, idempotencyKey) {
  return sendJson("POST", "/contact-messages", input, idempotencyKey);
}

/** @returns {Promise<Api.ContactMessagePage>} */
export function fetchContactMessagePage(status, after) {
  return fetchJson("/contact-messages", { status, after });
}

export function setContactMessageStatus(messageId, status) {
  return sendJson("PUT", `/contact-messages/${messageId}/status`, { status });
}

export function deleteContactMessage(messageId) {
  return sendJson("DELETE", `/contact-messages/${messageId}`);
}
