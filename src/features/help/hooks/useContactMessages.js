import { useMutation } from "@tanstack/react-query";
import { playHaptic, showToast } from "@shared/feedback";
import { queryClient, useIdempotentMutation, usePaginatedQuery } from "@shared/query";
import { buildInboxKey, INBOX_KEY } from "../services/helpQueryKeys";
import {
  deleteContactMessage,
  fetchContactMessagePage,
  sendContactMessage,
  setContactMessageStatus,
} from "../services/helpRequests";

const invalidateInbox = () => queryClient.invalidateQueries({ queryKey: INBOX_KEY });

export function useSendContactMessage() {
  return useIdempotentMutation({
    mutationFn: sendContactMessage,
    onSuccess() {
      playHaptic("success");
      showToast("Sent. A moderator will answer by email");
    },
    meta: { isErrorShownInline: true },
  });
}

export function useContactInbox(status) {
  return usePaginatedQuery({
    queryKey: buildInboxKey(status),
    fetchPage: (after) => fetchContactMessagePage(status, after),
    // Several moderators work through the same inbox.
    staleTime: 0,
  });
}

export function useSetContactMessageStatus() {
  return useMutation({ mutationFn: setContactMessageStatus, onSuccess: invalidateInbox });
}

export function useDeleteContactMessage() {
  return useMutation({ mutationFn: deleteContactMessage, onSuccess: invalidateInbox });
}
