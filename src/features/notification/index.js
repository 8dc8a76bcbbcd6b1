export { NotificationBell } from "./components/NotificationBell";
export { NotificationEffects } from "./components/NotificationEffects";
export { useMutedNotification } from "./hooks/useMutedNotification";
export { notificationRoutes } from "./routes";
