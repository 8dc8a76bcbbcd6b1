export const FORUM_KEY = ["forum"];
export const SECTIONS_KEY = [...FORUM_KEY, "sections"];
export const TOPIC_LISTS_KEY = [...FORUM_KEY, "topicList"];

export const buildTopicListKey = (sectionId, filter) => [...TOPIC_LISTS_KEY, { sectionId, filter }];
export const buildTopicKey = (topicId) => [...FORUM_KEY, "topic", topicId];
export const buildPostPagesKey = (topicId) => [...buildTopicKey(topicId), "page"];
export const buildPostPageKey = (topicId, pageNumber) => [
  ...buildPostPagesKey(topicId),
  pageNumber,
];
export const buildPostKey = (postId) => [...FORUM_KEY, "post", postId];
export const buildEditedPostKey = (postId) => [...buildPostKey(postId), "edited"];
export const buildReactionListKey = (postId) => [...buildPostKey(postId), "reactions"];
