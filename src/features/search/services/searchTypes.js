import { openScreen } from "@shared/navigation";

/** By the API's SearchType, in the order of the segments. */
export const SEARCH_TYPES = {
  topics: {
    label: "Topics",
    noun: "topics",
    hasFilters: true,
    hasSections: true,
    openResult: ({ id }) => openScreen("Thread", { topicId: id }),
  },
  posts: {
    label: "Posts",
    noun: "posts",
    hasFilters: true,
    hasSections: true,
    openResult: ({ topicId, postNumber }) => openScreen("Thread", { topicId, postNumber }),
  },
  users: {
    label: "Users",
    noun: "members",
    openResult: ({ id }) => openScreen("UserDetail", { userId: id }),
  },
  news: {
    label: "News",
    noun: "news",
    hasFilters: true,
    openResult: ({ id }) => openScreen("Article", { articleId: id }),
  },
  ads: {
    label: "Marketplace",
    noun: "ads",
    hasFilters: true,
    openResult: ({ id }) => openScreen("Ad", { adId: id }),
  },
};

/** Returns the request parameters of those filters that apply to type. */
export function buildFilterParams(type, { author, sectionId, year }) {
  const { hasFilters, hasSections } = SEARCH_TYPES[type];
  return { ...(hasFilters && { authorId: author?.id, year }), ...(hasSections && { sectionId }) };
}
