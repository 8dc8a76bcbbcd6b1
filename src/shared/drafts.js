import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { useShallow } from "zustand/react/shallow";
import { showErrorToast } from "./feedback";
import { createIdempotencyKey } from "./http";
import { getCurrentUser, useCurrentUser } from "./session";

/**
 * @typedef {object} Draft A feature's own fields, and these two.
 * @property {number} savedAt Milliseconds since the epoch.
 * @property {string} idempotencyKey Changes with each edit, so resending an unchanged draft writes once.
 */

const NO_DRAFTS = {};

const draftStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  setItem: (key, value) =>
    AsyncStorage.setItem(key, value).catch(() =>
      showErrorToast("Your draft couldn’t be saved. Free up some space on this device"),
    ),
};

const useDraftStore = create(
  persist(() => ({ draftsByUserId: {} }), {
    name: "drafts",
    version: 1,
    storage: createJSONStorage(() => draftStorage),
    skipHydration: true,
  }),
);

function updateOwnDrafts(update) {
  const userId = getCurrentUser()?.id;
  if (userId) {
    useDraftStore.setState(({ draftsByUserId }) => ({
      draftsByUserId: { ...draftsByUserId, [userId]: update(draftsByUserId[userId] ?? NO_DRAFTS) },
    }));
  }
}

export function restoreDrafts() {
  return useDraftStore.persist.rehydrate();
}

/** Merges fields into the signed-in user's draft. Start draftKey with the feature's name. */
export function saveDraft(draftKey, fields) {
  updateOwnDrafts((drafts) => ({
    ...drafts,
    [draftKey]: {
      ...drafts[draftKey],
      ...fields,
      savedAt: Date.now(),
      idempotencyKey: createIdempotencyKey(),
    },
  }));
}

export function deleteDraft(draftKey) {
  updateOwnDrafts(({ [draftKey]: deletedDraft, ...otherDrafts }) => otherDrafts);
}

/** Keeps the draft when it was edited during the request that sent it with idempotencyKey. */
export function deleteSentDraft(draftKey, idempotencyKey) {
  if (getDraft(draftKey)?.idempotencyKey === idempotencyKey) {
    deleteDraft(draftKey);
  }
}

export function deleteUserDrafts(userId) {
  useDraftStore.setState(({ draftsByUserId: { [userId]: deletedDrafts, ...otherDrafts } }) => ({
    draftsByUserId: otherDrafts,
  }));
}

/** @returns {Draft | undefined} */
export function getDraft(draftKey) {
  return useDraftStore.getState().draftsByUserId[getCurrentUser()?.id]?.[draftKey];
}

/** @returns {Draft | undefined} */
export function useDraft(draftKey) {
  const userId = useCurrentUser()?.id;
  return useDraftStore((state) => state.draftsByUserId[userId]?.[draftKey]);
}

/** @returns {Record<string, Draft>} The signed-in user's drafts by key. */
export function useDrafts() {
  const userId = useCurrentUser()?.id;
  return useDraftStore((state) => state.draftsByUserId[userId] ?? NO_DRAFTS);
}

/** @returns {Draft[]} The signed-in user's drafts whose key starts with keyPrefix, oldest first. */
export function useDraftsWithPrefix(keyPrefix) {
  const userId = useCurrentUser()?.id;
  return useDraftStore(
    useShallow((state) =>
      Object.entries(state.draftsByUserId[userId] ?? NO_DRAFTS)
        .filter(([draftKey]) => draftKey.startsWith(keyPrefix))
        .map(([, draft]) => draft),
    ),
  );
}
