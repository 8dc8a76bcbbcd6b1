import { fetchJson, sendJson } from "@shared/http";
/** @import * as Api from "@shared/http/schema" */

/** @returns {Promise<Api.Profile>} */
export function fetchProfile(userId) {
  return fetchJson(`/users/${userId}`);
}

/** @returns {Promise<Api.UserSummary>} */
export function fetchUserByName(username) {
  return fetchJson("/user-lookup", { username });
}

/** @returns {Promise<Api.ProfileDetails>} */
export function fetchProfileDetails(userId) {
  return fetchJson(`/users/${userId}/details`);
}

/** @returns {Promise<Api.ProfileStory>} */
export function fetchStory(userId) {
  return fetchJson(`/users/${userId}/story`);
}

/** @returns {Promise<Api.SharedHistory>} */
export function fetchSharedHistory(userId) {
  return fetchJson(`/users/${userId}/shared-history`);
}

/** Returns one page of a list below a user, such as "posts". */
export function fetchUserListPage(userId, listName, after) {
  return fetchJson(`/users/${userId}/${listName}`, { after });
}

/** @returns {Promise<Api.FavouritePage>} */
export function fetchFavouriteOptionPage(kind, query) {
  return fetchJson("/favourite-options", { kind, q: query });
}

/** @param {Api.ProfileInput} input */
export function updateProfile(input) {
  return sendJson("PUT", "/me/profile", input);
}

export function buyBeer(userId, idempotencyKey) {
  return sendJson("POST", `/users/${userId}/beers`, undefined, idempotencyKey);
}
