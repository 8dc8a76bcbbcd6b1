import { mapPageItems, queryClient } from "@shared/query";
import {
  buildPostPagesKey,
  buildTopicKey,
  buildTopicListKey,
  TOPIC_LISTS_KEY,
} from "./forumQueryKeys";

/** Merges fields into a cached topic and its rows in the topic lists. */
export function updateCachedTopic(topicId, fields) {
  const updateTopic = (topic) => (topic?.id === topicId ? { ...topic, ...fields } : topic);
  queryClient.setQueryData(buildTopicKey(topicId), updateTopic);
  queryClient.setQueriesData({ queryKey: TOPIC_LISTS_KEY }, (data) =>
    mapPageItems(data, updateTopic),
  );
}

/** Merges fields into a post of a cached thread. The other posts keep their identity, so one row renders. */
export function updateCachedPost(post, fields) {
  queryClient.setQueriesData({ queryKey: buildPostPagesKey(post.topicId) }, (posts) =>
    posts?.some(({ id }) => id === post.id)
      ? posts.map((item) => (item.id === post.id ? { ...item, ...fields } : item))
      : undefined,
  );
}

/** Caches a list's row as stale data of its topic, so that the thread opens without waiting for it. */
export function seedTopic(topic) {
  queryClient.setQueryData(buildTopicKey(topic.id), topic);
  queryClient.invalidateQueries({ queryKey: buildTopicKey(topic.id), refetchType: "none" });
}

/** Refetches a topic, its pages and the lists after a post was added or removed. */
export function invalidateTopic(topicId) {
  queryClient.invalidateQueries({ queryKey: TOPIC_LISTS_KEY });
  return queryClient.invalidateQueries({ queryKey: buildTopicKey(topicId) });
}

export function invalidateTopicList(sectionId, filter) {
  return queryClient.invalidateQueries({ queryKey: buildTopicListKey(sectionId, filter) });
}

/** Refetches the queries with `meta: { hasReadMarks: true }`, whose topics updateCachedTopic does not reach. */
export function invalidateReadMarks() {
  queryClient.invalidateQueries({ predicate: (query) => query.meta?.hasReadMarks === true });
}
