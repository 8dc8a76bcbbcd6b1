import { fetchJson, sendJson } from "@shared/http";
/** @import * as Api from "@shared/http/schema" */

/** @returns {Promise<Api.FaqPage>} */
export function fetchFaqPage(after) {
  return fetchJson("/faqs", { after });
}

/** @returns {Promise<Api.Faq>} */
export function fetchFaq(faqId) {
  return fetchJson(`/faqs/${faqId}`);
}

/** @param {Api.FaqInput} input */
export function createFaq(input, idempotencyKey) {
  return sendJson("POST", "/faqs", input, idempotencyKey);
}

export function updateFaq(faqId, input) {
  return sendJson("PUT", `/faqs/${faqId}`, input);
}

export function deleteFaq(faqId) {
  return sendJson("DELETE", `/faqs/${faqId}`);
}

/** @param {Api.ContactMessageInput} input */
export function sendContactMessage(input, idempotencyKey) {
  return sendJson("POST", "/contact-messages", input, idempotencyKey);
}

/** @returns {Promise<Api.ContactMessagePage>} */
export function fetchContactMessagePage(status, after) {
  return fetchJson("/contact-messages", { status, after });
}

export function setContactMessageStatus({ id, status }) {
  return sendJson("PUT", `/contact-messages/${id}/status`, { status });
}

export function deleteContactMessage(messageId) {
  return sendJson("DELETE", `/contact-messages/${messageId}`);
}
