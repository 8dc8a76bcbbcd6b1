import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
/** @import { CurrentUser } from "../http/schema" */

// The user is persisted so that the app starts signed in while offline. The token is in secure storage.
export const useSessionStore = create(
  persist(() => ({ token: null, user: null, isGuest: false }), {
    name: "session",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ user, isGuest }) => ({ user, isGuest }),
    skipHydration: true,
  }),
);

export function getSessionToken() {
  return useSessionStore.getState().token;
}

/** @returns {CurrentUser | null} */
export function getCurrentUser() {
  return useSessionStore.getState().user;
}

/** Returns false until the user has signed in or chosen guest access. */
export function hasChosenAccess() {
  const { user, isGuest } = useSessionStore.getState();
  return user !== null || isGuest;
}

/** @returns {CurrentUser | null} null for a guest. */
export function useCurrentUser() {
  return useSessionStore((state) => state.user);
}

export function useIsModerator() {
  return useSessionStore((state) => state.user?.role === "moderator");
}
