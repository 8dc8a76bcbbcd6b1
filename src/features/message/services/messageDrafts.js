import { deleteDraft, getDraft, saveDraft } from "@shared/drafts";
import { createIdempotencyKey } from "@shared/http";

/**
 * @typedef {object} PendingMessage A message that the server has not confirmed. It is stored as a draft,
 *   so it outlives the app, and keeps its idempotencyKey for a retry.
 * @property {string} draftKey
 * @property {string} body
 * @property {object[]} images
 * @property {string} [adId]
 * @property {string} idempotencyKey
 * @property {number} savedAt
 */

const DEFAULT_AD_QUESTION = "Hi! Is this still for sale?";

export const buildPendingKeyPrefix = (userId) => `message:pending:${userId}:`;
export const buildComposerKey = (userId) => `message:composer:${userId}`;

/** Attaches an ad to the draft for userId. A draft without text also gets a question. */
export function attachAdToDraft(userId, adId) {
  const draftKey = buildComposerKey(userId);
  saveDraft(draftKey, { adId, body: getDraft(draftKey)?.body || DEFAULT_AD_QUESTION });
}

/** @returns {PendingMessage} The composer's content, which this removes from the composer. */
export function createPendingMessage(userId) {
  const { body = "", images = [], adId } = getDraft(buildComposerKey(userId));
  const draftKey = buildPendingKeyPrefix(userId) + createIdempotencyKey();
  saveDraft(draftKey, { draftKey, body: body.trim(), images, adId });
  deleteDraft(buildComposerKey(userId));
  return getDraft(draftKey);
}

/** Moves a failed message back into the composer, before any text that is there. */
export function editPendingMessage(userId, pendingMessage) {
  const { body, images = [], adId } = getDraft(buildComposerKey(userId)) ?? {};
  saveDraft(buildComposerKey(userId), {
    body: [pendingMessage.body, body].filter(Boolean).join("\n"),
    images: images.length > 0 ? images : pendingMessage.images,
    adId: adId ?? pendingMessage.adId,
  });
  deleteDraft(pendingMessage.draftKey);
}
