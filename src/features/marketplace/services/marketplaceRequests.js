import { fetchJson, sendJson } from "@shared/http";
/** @import * as Api from "@shared/http/schema" */

/** @returns {Promise<Api.AdPage>} */
export function fetchAdPage(filter, after) {
  return fetchJson("/ads", { filter, after });
}

/** @returns {Promise<Api.Ad>} */
export function fetchAd(adId) {
  return fetchJson(`/ads/${adId}`);
}

/**
 * @param {Api.AdInput} input
 * @returns {Promise<Api.Ad>}
 */
export function createAd(input, idempotencyKey) {
  return sendJson("POST", "/ads", input, idempotencyKey);
}

/** @returns {Promise<Api.Ad>} */
export function updateAd(adId, input) {
  return sendJson("PUT", `/ads/${adId}`, input);
}

/** @returns {Promise<Api.Ad>} */
export function setAdStatus(adId, status) {
  return sendJson("PUT", `/ads/${adId}/status`, { status });
}

export function deleteAd(adId) {
  return sendJson("DELETE", `/ads/${adId}`);
}

/**
 * Changes nothing when the seller is already a friend.
 *
 * @returns {Promise<Api.UserRelationship>}
 */
export function requestSellerFriendship({ id, seller }) {
  return sendJson("PUT", `/users/${seller.id}/friend-request?adId=${id}`);
}
