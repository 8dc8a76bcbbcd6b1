import { NotificationListScreen } from "./screens/NotificationListScreen";
import { NotificationPreferencesScreen } from "./screens/NotificationPreferencesScreen";

export const notificationRoutes = [
  {
    name: "NotificationList",
    component: NotificationListScreen,
    path: "notifications",
    tab: "HomeTab",
  },
  {
    name: "NotificationPreferences",
    component: NotificationPreferencesScreen,
    path: "notifications/preferences",
    tab: "HomeTab",
  },
];
