export { CompactTopicRow } from "./components/CompactTopicRow";
export { forumRoutes } from "./routes";
