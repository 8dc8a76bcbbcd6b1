import { deleteDraft, getDraft, saveDraft } from "@shared/drafts";

/**
 * @typedef {object} ComposerTarget The Composer route's parameters.
 * @property {string} [postId] The post to edit.
 * @property {string} [topicId] Without a postId, the topic to reply to.
 * @property {string} [topicTitle]
 * @property {string} [sectionId] Without either ID, the initial section of a new topic.
 */

const DRAFT_KEY_PREFIX = "forum:";

/** By the result of getComposerMode. */
export const COMPOSER_TITLES = { topic: "New topic", reply: "Reply", edit: "Edit post" };

/** @param {ComposerTarget} target */
export function getComposerMode({ postId, topicId }) {
  if (postId) return "edit";
  return topicId ? "reply" : "topic";
}

/** @param {ComposerTarget} target */
export function buildDraftKey(target) {
  return `${DRAFT_KEY_PREFIX}${getComposerMode(target)}:${target.postId ?? target.topicId ?? target.sectionId ?? ""}`;
}

/** Merges fields into the draft of target, and deletes a draft that is left without content. */
export function saveForumDraft(target, fields) {
  const draftKey = buildDraftKey(target);
  const { title, body, images } = { ...getDraft(draftKey), ...fields };
  if (title || body || images?.length > 0) {
    saveDraft(draftKey, { ...fields, target });
  } else {
    deleteDraft(draftKey);
  }
}

/** Returns the forum's drafts, newest first, each with its key as `id`. */
export function listForumDrafts(draftsByKey) {
  return Object.entries(draftsByKey)
    .filter(([key]) => key.startsWith(DRAFT_KEY_PREFIX))
    .map(([id, draft]) => ({ ...draft, id }))
    .sort((first, second) => second.savedAt - first.savedAt);
}
