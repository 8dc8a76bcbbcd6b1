import { fetchJson, sendJson } from "@shared/http";
/** @import * as Api from "@shared/http/schema" */

/** @returns {Promise<Api.SectionList>} */
export function fetchSections() {
  return fetchJson("/sections");
}

/** @param {Api.SectionInput} input Without a sectionId it creates a section. */
export function saveSection(sectionId, input, idempotencyKey) {
  return sectionId
    ? sendJson("PUT", `/sections/${sectionId}`, input)
    : sendJson("POST", "/sections", input, idempotencyKey);
}

export function deleteSection(sectionId) {
  return sendJson("DELETE", `/sections/${sectionId}`);
}

/** @returns {Promise<Api.TopicPage>} */
export function fetchTopicPage({ sectionId, filter, after }) {
  return fetchJson("/topics", { sectionId, filter, after });
}

/** @returns {Promise<Api.Topic>} */
export function fetchTopic(topicId) {
  return fetchJson(`/topics/${topicId}`);
}

/**
 * @param {Api.TopicInput} input
 * @returns {Promise<Api.Topic>}
 */
export function createTopic(input, idempotencyKey) {
  return sendJson("POST", "/topics", input, idempotencyKey);
}

/** @param {Api.TopicSettingsInput} input */
export function updateTopic(topicId, input) {
  return sendJson("PUT", `/topics/${topicId}`, input);
}

export function setReadPosition(topicId, postNumber) {
  return sendJson("PUT", `/topics/${topicId}/read`, { postNumber });
}

export function markAllTopicsRead(sectionId) {
  return sendJson("PUT", sectionId ? `/topic-reads?sectionId=${sectionId}` : "/topic-reads");
}

export function setTopicFollowed(topicId, isFollowed) {
  return sendJson(isFollowed ? "PUT" : "DELETE", `/topics/${topicId}/follow`);
}

/** @returns {Promise<Api.PostPage>} */
export function fetchPostPage(topicId, after) {
  return fetchJson(`/topics/${topicId}/posts`, { after });
}

/** @returns {Promise<Api.Post>} */
export function fetchPost(postId) {
  return fetchJson(`/posts/${postId}`);
}

/**
 * @param {Api.PostInput} input
 * @returns {Promise<Api.Post>}
 */
export function createPost(input, idempotencyKey) {
  return sendJson("POST", "/posts", input, idempotencyKey);
}

/**
 * @param {Api.PostUpdateInput} input
 * @returns {Promise<Api.Post>}
 */
export function updatePost(postId, input) {
  return sendJson("PUT", `/posts/${postId}`, input);
}

export function deletePost(postId) {
  return sendJson("DELETE", `/posts/${postId}`);
}

/**
 * @param {Api.ReactionKind | null} kind null removes the reaction.
 * @returns {Promise<Api.ReactionState>}
 */
export function setReaction(postId, kind) {
  const path = `/posts/${postId}/reaction`;
  return kind ? sendJson("PUT", path, { kind }) : sendJson("DELETE", path);
}

/** @returns {Promise<Api.ReactionPage>} */
export function fetchReactionPage(postId, after) {
  return fetchJson(`/posts/${postId}/reactions`, { after });
}
