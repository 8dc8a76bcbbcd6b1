export { CommentList } from "./components/CommentList";
export { commentRoutes } from "./routes";
