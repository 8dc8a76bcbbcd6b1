export {
  continueAsGuest,
  endSession,
  expireSession,
  restoreSession,
  startSession,
} from "./sessionLifecycle";
export {
  getCurrentUser,
  getSessionToken,
  hasChosenAccess,
  useCurrentUser,
  useIsModerator,
} from "./sessionStore";
export { refreshCurrentUser, useCurrentUserRefresh } from "./useCurrentUserRefresh";
export { useStaffAddAction } from "./useStaffAddAction";
export { requireSession, requireWriteAccess } from "./writeAccess";
