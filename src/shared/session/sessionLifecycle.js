import { Image } from "expo-image";
import { showToast } from "../feedback";
import { navigationRef } from "../navigation";
import { clearQueryCache } from "../query";
import { getCurrentUser, useSessionStore } from "./sessionStore";
/** @import { SignInResult } from "../http/schema" */

export async function restoreSession(tokenStorage) {
  const token = await tokenStorage.getToken();
  await useSessionStore.persist.rehydrate();
  // The iOS keychain outlives an uninstall, so a token can exist without a stored user.
  useSessionStore.setState(token && getCurrentUser() ? { token } : { token: null, user: null });
}

/** @param {SignInResult} result */
export async function startSession(tokenStorage, { token, user }) {
  await tokenStorage.setToken(token);
  useSessionStore.setState({ token, user, isGuest: false });
  await clearQueryCache();
}

export function continueAsGuest() {
  useSessionStore.setState({ isGuest: true });
}

/** Removes the session and its cached data from this device. Drafts stay, keyed by user. */
export async function endSession(tokenStorage) {
  useSessionStore.setState({ token: null, user: null, isGuest: false });
  if (navigationRef.isReady()) {
    navigationRef.resetRoot({ routes: [{ name: "SignIn" }] });
  }
  await Promise.all([
    tokenStorage.deleteToken(),
    clearQueryCache(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}

/** Ends a session that the server has revoked. */
export function expireSession(tokenStorage) {
  showToast("You’ve been signed out. Sign in again to continue");
  return endSession(tokenStorage);
}
