import { useMutation } from "@tanstack/react-query";
import { deleteRecentSearches } from "@features/search";
import { deleteUserDrafts } from "@shared/drafts";
import { showToast } from "@shared/feedback";
import { queryClient } from "@shared/query";
import { useServices } from "@shared/services";
import { endSession, getCurrentUser } from "@shared/session";
import { OWN_EMAIL_KEY, SESSIONS_KEY } from "../services/accountQueryKeys";
import {
  changePassword,
  confirmEmailChange,
  deleteAccount,
  fetchAccountExport,
  requestEmailChange,
  revokeSessions,
} from "../services/accountRequests";
import { saveExportFile } from "../services/exportFile";

const INLINE_ERROR_META = { isErrorShownInline: true };

const refreshSessions = () => queryClient.invalidateQueries({ queryKey: SESSIONS_KEY });

export function useChangePassword() {
  return useMutation({
    mutationFn: changePassword,
    onSuccess: () => {
      showToast("Password changed. Your other devices are signed out");
      refreshSessions();
    },
    meta: INLINE_ERROR_META,
  });
}

export function useRequestEmailChange() {
  return useMutation({ mutationFn: requestEmailChange, meta: INLINE_ERROR_META });
}

export function useConfirmEmailChange() {
  return useMutation({
    mutationFn: confirmEmailChange,
    onSuccess: () => {
      showToast("Email address verified");
      queryClient.invalidateQueries({ queryKey: OWN_EMAIL_KEY });
    },
    meta: INLINE_ERROR_META,
  });
}

export function useRevokeSessions() {
  return useMutation({ mutationFn: revokeSessions, onSuccess: refreshSessions });
}

export function useExportAccount() {
  return useMutation({
    mutationFn: async () => saveExportFile(await fetchAccountExport()),
    onSuccess: (fileName) => fileName && showToast(`Saved as ${fileName}`),
  });
}

/** Also removes the user's drafts and searches from this device, which signing out would keep. */
export function useDeleteAccount() {
  const { tokenStorage } = useServices();
  return useMutation({
    mutationFn: deleteAccount,
    // The revoked socket can end the session before the response arrives.
    onMutate: () => ({ userId: getCurrentUser().id }),
    onSuccess: (response, input, { userId }) => {
      deleteUserDrafts(userId);
      deleteRecentSearches(userId);
      return endSession(tokenStorage);
    },
    meta: INLINE_ERROR_META,
  });
}
