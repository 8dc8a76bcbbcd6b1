import { showToast } from "../feedback";
import { getIsOffline } from "../http";
import { openScreen } from "../navigation";
import { getCurrentUser } from "./sessionStore";

/** Returns true for a signed-in user. For a guest it opens Sign-in, which then returns to this screen. */
export function requireSession() {
  const isSignedIn = getCurrentUser() !== null;
  if (!isSignedIn) {
    openScreen("SignIn");
  }
  return isSignedIn;
}

/** Returns true when a write can be sent now. Otherwise it shows a toast or opens Sign-in. */
export function requireWriteAccess() {
  if (getIsOffline()) {
    showToast("You’re offline. Try again when you’re back online");
    return false;
  }
  return requireSession();
}
