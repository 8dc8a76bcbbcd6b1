import { fetchJson, sendJson } from "@shared/http";
/** @import * as Api from "@shared/http/schema" */

/** @returns {Promise<Api.CommentPage>} */
export function fetchCommentPage({ targetType, targetId }, after) {
  return fetchJson("/comments", { targetType, targetId, after });
}

/** @returns {Promise<Api.Comment>} */
export function fetchComment(commentId) {
  return fetchJson(`/comments/${commentId}`);
}

/**
 * @param {Api.CommentInput} input
 * @returns {Promise<Api.Comment>}
 */
export function createComment(input, idempotencyKey) {
  return sendJson("POST", "/comments", input, idempotencyKey);
}

/** @returns {Promise<Api.Comment>} */
export function updateComment(commentId, body) {
  return sendJson("PUT", `/comments/${commentId}`, { body });
}

export function deleteComment(commentId) {
  return sendJson("DELETE", `/comments/${commentId}`);
}
