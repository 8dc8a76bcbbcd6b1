export { FriendActionButton } from "./components/FriendActionButton";
export { useRelationshipStatus } from "./hooks/useFriendQueries";
export { useFriendEvents } from "./hooks/useFriendEvents";
export { useBlockAction } from "./hooks/useBlockAction";
export { friendRoutes } from "./routes";
