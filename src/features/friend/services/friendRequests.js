import { fetchJson, sendJson } from "@shared/http";
/** @import * as Api from "@shared/http/schema" */

/** @returns {Promise<Api.FriendPage>} */
export function fetchFriendPage(userId, after) {
  return fetchJson(`/users/${userId}/friends`, { after });
}

/** @returns {Promise<Api.RelatedUserPage>} */
export function fetchFriendRequestPage(after) {
  return fetchJson("/friend-requests", { after });
}

/** @returns {Promise<Api.RelatedUserPage>} */
export function fetchCandidatePage(query, after) {
  return fetchJson("/friend-candidates", { q: query, after });
}

/** @returns {Promise<Api.RelatedUserPage>} */
export function fetchBlockedUserPage(after) {
  return fetchJson("/blocked-users", { after });
}

/** @returns {Promise<Api.UserRelationship>} */
export function fetchRelationship(userId) {
  return fetchJson(`/users/${userId}/relationship`);
}

/** @returns {Promise<Api.UserRelationship>} */
export function sendFriendRequest(userId) {
  return sendJson("PUT", `/users/${userId}/friend-request`);
}

/** @returns {Promise<Api.UserRelationship>} */
export function acceptFriendRequest(userId) {
  return sendJson("PUT", `/users/${userId}/friendship`);
}

/** @returns {Promise<Api.UserRelationship>} */
export function deleteFriendship(userId) {
  return sendJson("DELETE", `/users/${userId}/friendship`);
}

/** @returns {Promise<Api.UserRelationship>} */
export function blockUser(userId) {
  return sendJson("PUT", `/users/${userId}/block`);
}

/** @returns {Promise<Api.UserRelationship>} */
export function unblockUser(userId) {
  return sendJson("DELETE", `/users/${userId}/block`);
}
