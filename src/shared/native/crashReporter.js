import * as Sentry from "@sentry/react-native";

/** Keeps the user's ID alone. Breadcrumbs and request data can hold search terms, bodies and tokens. */
function removePersonalData({ breadcrumbs, extra, request, user, ...event }) {
  return { ...event, user: user?.id ? { id: user.id } : undefined };
}

/** Starts Sentry, which also captures unhandled errors. Without a dsn nothing is sent. */
export function createCrashReporter(dsn) {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: removePersonalData,
  });
  return {
    reportError: (error) => Sentry.captureException(error),
    setUserId: (userId) => Sentry.setUser(userId ? { id: userId } : null),
  };
}
