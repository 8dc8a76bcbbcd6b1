import { useMutation } from "@tanstack/react-query";
import { showToast } from "@shared/feedback";
import { queryClient, useIdempotentMutation } from "@shared/query";
import { MODERATION_KEY } from "../services/moderationQueryKeys";
import {
  banUser,
  createReport,
  liftBan,
  moderateContent,
  updateBlockedTerms,
} from "../services/moderationRequests";

const INLINE_ERROR = { isErrorShownInline: true };
const DECISION_MESSAGES = {
  hide: "Hidden from everyone",
  restore: "Visible again",
  resolve: "Reports resolved",
  reject: "Reports rejected",
};

function confirmChange(message) {
  showToast(message);
  queryClient.invalidateQueries({ queryKey: MODERATION_KEY });
}

export function useCreateReport() {
  return useIdempotentMutation({
    mutationFn: createReport,
    onSuccess: () => showToast("Thanks. A moderator will take a look"),
    meta: INLINE_ERROR,
  });
}

export function useModerateContent() {
  return useMutation({
    mutationFn: moderateContent,
    onSuccess: (result, { decision }) => {
      showToast(DECISION_MESSAGES[decision]);
      // Any feature may have cached the content.
      queryClient.invalidateQueries();
    },
  });
}

export function useBanUser(userId) {
  return useMutation({
    mutationFn: (input) => banUser(userId, input),
    onSuccess: () => confirmChange("Member banned"),
    meta: INLINE_ERROR,
  });
}

export function useLiftBan() {
  return useMutation({ mutationFn: liftBan, onSuccess: () => confirmChange("Ban lifted") });
}

export function useUpdateBlockedTerms() {
  return useMutation({
    mutationFn: updateBlockedTerms,
    onSuccess: () => confirmChange("Blocked terms saved"),
    meta: INLINE_ERROR,
  });
}
