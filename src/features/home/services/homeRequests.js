import { fetchJson } from "@shared/http";
/** @import { HomeFeed } from "@shared/http/schema" */

/** @returns {Promise<HomeFeed>} */
export function fetchHomeFeed() {
  return fetchJson("/home");
}
