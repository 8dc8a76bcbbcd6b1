import { fetchJson, sendJson } from "@shared/http";
/** @import * as Api from "@shared/http/schema" */

/** @returns {Promise<Api.CurrentPictureOfDay>} */
export function fetchPictureOfDay() {
  return fetchJson("/picture-of-day");
}

/** @returns {Promise<Api.MemoryCounts>} */
export function fetchMemoryCounts(year) {
  return fetchJson("/memories/counts", { year });
}

export function schedulePicture({ date, photoId }) {
  return sendJson("PUT", `/picture-schedule/${date}`, { photoId });
}

/** @param {Api.UserTagInput} input */
export function createTag(input, idempotencyKey) {
  return sendJson("POST", "/user-tags", input, idempotencyKey);
}

export function confirmTag(tagId) {
  return sendJson("PUT", `/user-tags/${tagId}/confirmation`);
}

export function removeWrongTag(tagId) {
  return sendJson("PUT", `/user-tags/${tagId}/removal`);
}
