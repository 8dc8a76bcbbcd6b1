import { fetchJson, sendJson } from "@shared/http";
/** @import * as Api from "@shared/http/schema" */

/** @returns {Promise<Api.GuestbookEntry>} */
export function fetchGuestbookEntry(entryId) {
  return fetchJson(`/guestbook-entries/${entryId}`);
}

/** Creates an entry in the guestbook of userId when entryId is undefined. */
export function saveGuestbookEntry({ userId, entryId, body }, idempotencyKey) {
  return entryId
    ? sendJson("PUT", `/guestbook-entries/${entryId}`, { body })
    : sendJson("POST", `/users/${userId}/guestbook-entries`, { body }, idempotencyKey);
}

export function deleteGuestbookEntry(entryId) {
  return sendJson("DELETE", `/guestbook-entries/${entryId}`);
}

export function setGuestbookEntryHidden({ entryId, isHidden }) {
  return sendJson("PUT", `/guestbook-entries/${entryId}/visibility`, { isHidden });
}
