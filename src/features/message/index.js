export { UnreadMessageBadge } from "./components/UnreadMessageBadge";
export { useMessageEvents } from "./hooks/useMessageEvents";
export { messageRoutes } from "./routes";
