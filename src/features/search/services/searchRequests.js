import { fetchJson } from "@shared/http";
/** @import * as Api from "@shared/http/schema" */

/**
 * @param {{ type: Api.SearchType, q: string, authorId?: string, sectionId?: string, year?: number }} criteria
 * @returns {Promise<Api.SearchResultPage>}
 */
export function fetchResultPage(criteria, after, signal) {
  return fetchJson("/search", { ...criteria, after }, { signal });
}
