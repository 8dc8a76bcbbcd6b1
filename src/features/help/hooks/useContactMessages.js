import { playHaptic, showToast } from "@shared/feedback";
import {
  queryClient,
  useIdempotentMutation,
  usePaginatedQuery,
  useRequestAction,
} from "@shared/query";
import { buildInboxKey, INBOX_KEY } from "../services/helpQueryKeys";
import { fetchContactMessagePage, sendContactMessage } from "../services/helpRequests";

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
    // Several moderators work through the same inbox, and it holds email addresses.
    staleTime: 0,
    meta: { isPersisted: false },
  });
}

export function useInboxAction() {
  return useRequestAction(() => queryClient.invalidateQueries({ queryKey: INBOX_KEY }));
}
