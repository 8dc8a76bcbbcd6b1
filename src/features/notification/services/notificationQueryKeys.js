const NOTIFICATION_KEY = ["notification"];

export const ACTIVITY_KEY = [...NOTIFICATION_KEY, "activity"];
export const NOTIFICATION_LIST_KEY = [...ACTIVITY_KEY, "list"];
export const UNREAD_COUNT_KEY = [...ACTIVITY_KEY, "unreadCount"];
export const PREFERENCES_KEY = [...NOTIFICATION_KEY, "preferences"];
export const PUSH_PERMISSION_KEY = [...NOTIFICATION_KEY, "pushPermission"];
export const PUSH_REGISTRATION_KEY = [...NOTIFICATION_KEY, "pushRegistration"];
