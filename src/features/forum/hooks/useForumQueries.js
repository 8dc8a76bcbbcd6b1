import { useQuery } from "@tanstack/react-query";
import { FORM_QUERY_OPTIONS } from "@shared/forms";
import { usePageRange, usePaginatedQuery } from "@shared/query";
import {
  buildEditedPostKey,
  buildPostKey,
  buildPostPageKey,
  buildReactionListKey,
  buildTopicKey,
  buildTopicListKey,
  SECTIONS_KEY,
} from "../services/forumQueryKeys";
import {
  fetchPost,
  fetchPostPage,
  fetchReactionPage,
  fetchSections,
  fetchTopic,
  fetchTopicPage,
} from "../services/forumRequests";

const MAX_POSTS_ON_SCREEN = 8;

const selectItems = (list) => list.items;

export function useSections() {
  return useQuery({
    queryKey: SECTIONS_KEY,
    queryFn: fetchSections,
    select: selectItems,
    meta: { hasReadMarks: true },
  });
}

/** Without a sectionId it lists the topics of all sections. */
export function useTopicList(sectionId, filter) {
  return usePaginatedQuery({
    queryKey: buildTopicListKey(sectionId, filter),
    fetchPage: (after) => fetchTopicPage({ sectionId, filter, after }),
    // Reading and following change which topics a filter selects.
    staleTime: 0,
  });
}

export function useTopic(topicId) {
  return useQuery({ queryKey: buildTopicKey(topicId), queryFn: () => fetchTopic(topicId) });
}

export function useThreadPosts(topic, startPostNumber) {
  return usePageRange({
    buildPageKey: (pageNumber) => buildPostPageKey(topic.id, pageNumber),
    fetchPage: (after) => fetchPostPage(topic.id, after),
    getItemNumber: (post) => post.postNumber,
    startNumber: startPostNumber,
    lastNumber: topic.lastPostNumber,
    screenItemCount: MAX_POSTS_ON_SCREEN,
  });
}

export function usePost(postId) {
  return useQuery({ queryKey: buildPostKey(postId), queryFn: () => fetchPost(postId) });
}

export function useEditedPost(postId) {
  return useQuery({
    queryKey: buildEditedPostKey(postId),
    queryFn: () => fetchPost(postId),
    ...FORM_QUERY_OPTIONS,
  });
}

export function useReactionList(postId) {
  return usePaginatedQuery({
    queryKey: buildReactionListKey(postId),
    fetchPage: (after) => fetchReactionPage(postId, after),
    staleTime: 0,
  });
}
