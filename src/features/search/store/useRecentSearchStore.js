import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** The queries of the last user who searched on this device, newest first. userId is null for a guest. */
export const useRecentSearchStore = create(
  persist(() => ({ userId: null, queries: [] }), {
    name: "recentSearches",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function deleteRecentSearches(userId) {
  if (useRecentSearchStore.getState().userId === userId) {
    useRecentSearchStore.setState({ userId: null, queries: [] });
  }
}
