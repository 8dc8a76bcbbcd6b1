module.exports = [
  { name: "list", routeName: "NotificationList", path: "notifications" },
  { name: "preferences", routeName: "NotificationPreferences", path: "notifications/preferences" },
];
