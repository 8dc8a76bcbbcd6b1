import { buildPostPageKey } from "./forumQueryKeys";
import { fetchPostPage } from "./forumRequests";

export const POSTS_PER_PAGE = 20;

export function getPageNumber(postNumber) {
  return Math.max(1, Math.ceil(postNumber / POSTS_PER_PAGE));
}

/**
 * A page is a fixed range of post numbers, so its cache entry serves any position at which the
 * thread opens. Removed posts make a page shorter, possibly empty.
 */
export function buildPostPageQuery(topicId, pageNumber) {
  return {
    queryKey: buildPostPageKey(topicId, pageNumber),
    queryFn: async () => {
      const { items } = await fetchPostPage(topicId, (pageNumber - 1) * POSTS_PER_PAGE);
      return items.filter((post) => getPageNumber(post.postNumber) === pageNumber);
    },
  };
}
