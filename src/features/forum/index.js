export { CompactTopicRow } from "./components/CompactTopicRow";
export { useSections } from "./hooks/useForumQueries";
export { forumRoutes } from "./routes";
