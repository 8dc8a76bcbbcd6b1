import { useMutation, useQuery } from "@tanstack/react-query";
import { showToast } from "@shared/feedback";
import { FORM_QUERY_OPTIONS } from "@shared/forms";
import { useIdempotentMutation } from "@shared/query";
import {
  fetchGuestbookEntry,
  saveGuestbookEntry,
  setGuestbookEntryHidden,
} from "../services/guestbookRequests";
import { invalidateProfileQueries } from "../services/profileCache";
import { buildGuestbookEntryKey } from "../services/profileQueryKeys";

export function useEditedGuestbookEntry(entryId) {
  return useQuery({
    queryKey: buildGuestbookEntryKey(entryId),
    queryFn: () => fetchGuestbookEntry(entryId),
    ...FORM_QUERY_OPTIONS,
  });
}

export function useSaveGuestbookEntry() {
  return useIdempotentMutation({
    mutationFn: saveGuestbookEntry,
    onSuccess: invalidateProfileQueries,
    meta: { isErrorShownInline: true },
  });
}

/** Returns a function that hides an entry of the viewer's own guestbook and offers Undo. */
export function useHideGuestbookEntry() {
  const { mutate: restoreEntry } = useMutation({
    mutationFn: (entryId) => setGuestbookEntryHidden({ entryId, isHidden: false }),
    onSuccess: invalidateProfileQueries,
  });
  return useMutation({
    mutationFn: (entryId) => setGuestbookEntryHidden({ entryId, isHidden: true }),
    onSuccess: (result, entryId) => {
      showToast("Entry hidden", { label: "Undo", onPress: () => restoreEntry(entryId) });
      return invalidateProfileQueries();
    },
  }).mutate;
}
