import { fetchJson } from "@shared/http";
/** @import { HomeFeed, MenuCounts } from "@shared/http/schema" */

/** @returns {Promise<HomeFeed>} */
export function fetchHomeFeed() {
  return fetchJson("/home");
}

/** @returns {Promise<MenuCounts>} */
export function fetchMenuCounts() {
  return fetchJson("/menu-counts");
}
