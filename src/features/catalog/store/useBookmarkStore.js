import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { getCurrentUser, useCurrentUser } from "@shared/session";

const EMPTY_BOOKMARK = { lastChapterId: null, progressByChapterId: {} };

const getReaderId = (user) => user?.id ?? "guest";

export const useBookmarkStore = create(
  persist(() => ({ isRestored: false, bookmarksByReaderId: {} }), {
    name: "bookmarks",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ bookmarksByReaderId }) => ({ bookmarksByReaderId }),
    onRehydrateStorage: () => () => useBookmarkStore.setState({ isRestored: true }),
  }),
);

/** Returns the chapter that the user opened last, and the scrolled fraction of each opened chapter. */
export function useBookmark() {
  const readerId = getReaderId(useCurrentUser());
  return useBookmarkStore((state) => state.bookmarksByReaderId[readerId] ?? EMPTY_BOOKMARK);
}

export function saveBookmark(chapterId, progress) {
  const readerId = getReaderId(getCurrentUser());
  useBookmarkStore.setState(({ bookmarksByReaderId }) => {
    const progressByChapterId = {
      ...bookmarksByReaderId[readerId]?.progressByChapterId,
      [chapterId]: progress,
    };
    return {
      bookmarksByReaderId: {
        ...bookmarksByReaderId,
        [readerId]: { lastChapterId: chapterId, progressByChapterId },
      },
    };
  });
}
